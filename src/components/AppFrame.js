import { createContext, use, useEffect, useState } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colours, sizes } from "../theme.js";

const IsShortContext = createContext(false);
const IsCrampedContext = createContext(false);

/** True while little height is left, as above a small phone's keyboard. */
export const useIsShort = () => use(IsShortContext);

/** True while height is short, and above any keyboard. */
export const useIsCramped = () => use(IsCrampedContext);

function useHasKeyboard() {
  const [hasKeyboard, setHasKeyboard] = useState(false);
  useEffect(() => {
    // The moments at which KeyboardAvoidingView moves.
    const when = Platform.OS === "ios" ? "Will" : "Did";
    const subscriptions = [
      Keyboard.addListener(`keyboard${when}Show`, () => setHasKeyboard(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHasKeyboard(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return hasKeyboard;
}

/**
 * The column that every screen lives in, ending above the keyboard. Android
 * needs the padding too: edge-to-edge windows aren't resized for the keyboard.
 */
export default function AppFrame({ children }) {
  const [isShort, setIsShort] = useState(false);
  const hasKeyboard = useHasKeyboard();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View
        role="main"
        style={styles.column}
        onLayout={({ nativeEvent }) =>
          setIsShort(nativeEvent.layout.height - top < sizes.shortHeight)
        }
      >
        <IsShortContext value={isShort}>
          <IsCrampedContext value={isShort || hasKeyboard}>
            {children}
          </IsCrampedContext>
        </IsShortContext>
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
