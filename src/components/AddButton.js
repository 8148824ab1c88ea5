import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { sizes } from "../theme.js";
import { useIsCramped } from "./AppFrame.js";

/** Floats over its list; above a keyboard it docks, clear of the row being typed in. */
export default function AddButton({ label, onPress }) {
  const isCramped = useIsCramped();
  return (
    <FAB
      icon="plus"
      label={label}
      onPress={onPress}
      animated={false}
      mode={isCramped ? "flat" : "elevated"}
      customSize={isCramped ? sizes.touch : undefined}
      style={isCramped ? styles.docked : styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", right: sizes.gutter, bottom: sizes.gutter },
  docked: {
    alignSelf: "flex-end",
    marginRight: sizes.gutter,
    marginVertical: 4,
  },
});
