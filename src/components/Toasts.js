import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colours, sizes } from "../theme.js";
import AppText from "./AppText.js";

export function showToast(text1, text2, type = "success") {
  Toast.show({ type, text1, text2 });
  AccessibilityInfo.announceForAccessibility(text1);
}

export const showWriteFailure = ({ isTooLarge }) =>
  showToast(
    "Não foi possível salvar",
    isTooLarge
      ? "Exclua receitas antigas para abrir espaço."
      : "Tentaremos de novo na próxima alteração.",
    "error",
  );

// The library only fades a toast out; dropping it also hides it from screen readers.
const renderToast = ({ isVisible, type, text1, text2 }) =>
  isVisible && (
    <View
      role="alert"
      style={[styles.toast, type === "error" && styles.failure]}
    >
      <AppText strong tone="onControl">
        {text1}
      </AppText>
      <AppText size="detail" tone="onControl">
        {text2}
      </AppText>
    </View>
  );

const CONFIG = { success: renderToast, error: renderToast };

export default function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + 4} />;
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: "none",
    marginHorizontal: sizes.gutter,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 7,
    borderRadius: sizes.cardRadius,
    backgroundColor: colours.text,
  },
  failure: { backgroundColor: colours.error },
});
