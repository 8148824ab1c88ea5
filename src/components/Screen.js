import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours } from "../theme.js";
import { useIsShort } from "./AppFrame.js";

/** Keeps content clear of the system bars. The tab bar or a keyboard covers the lower one. */
export default function Screen({ aboveTabs, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useIsShort();
  const insets = {
    paddingTop: top,
    paddingBottom: aboveTabs || isShort ? 0 : bottom,
  };
  return <View style={[styles.screen, insets]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.ground },
});
