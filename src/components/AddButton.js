import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";
import { sizes } from "../theme.js";
import { useIsShort } from "./AppFrame.js";

/** Floats over its list; when height is short it docks, clear of the row being typed in. */
export default function AddButton({ label, onPress }) {
  const isShort = useIsShort();
  return (
    <FAB
      icon="plus"
      label={label}
      onPress={onPress}
      animated={false}
      mode={isShort ? "flat" : "elevated"}
      customSize={isShort ? sizes.touch : undefined}
      style={isShort ? styles.docked : styles.floating}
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
