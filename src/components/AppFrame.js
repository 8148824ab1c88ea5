import { createContext, use, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { colours, sizes } from "../theme.js";

const IsShortContext = createContext(false);

/** True while little height is left, as under an open keyboard. */
export const useIsShort = () => use(IsShortContext);

/**
 * The column that every screen lives in, ending above the keyboard. Android
 * needs the padding too: edge-to-edge windows aren't resized for the keyboard.
 */
export default function AppFrame({ children }) {
  const [isShort, setIsShort] = useState(false);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View
        role="main"
        style={styles.column}
        onLayout={({ nativeEvent }) =>
          setIsShort(nativeEvent.layout.height < sizes.shortHeight)
        }
      >
        <IsShortContext value={isShort}>{children}</IsShortContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colours.tint },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: sizes.widestColumn,
    alignSelf: "center",
    backgroundColor: colours.ground,
  },
});
