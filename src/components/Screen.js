import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours } from "../theme.js";
import { useIsCramped } from "./AppFrame.js";

/** Keeps content clear of the system bars. The tab bar or a keyboard covers the lower one. */
export default function Screen({ aboveTabs, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const insets = {
    paddingTop: top,
    paddingBottom: aboveTabs || isCramped ? 0 : bottom,
  };
  return <View style={[styles.screen, insets]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.ground },
});
