import { StyleSheet, View } from "react-native";
import { colours, sizes } from "../theme.js";
import AppText from "./AppText.js";

/** A remark in a tinted box. `tone` is "text", "amber" or "error". */
export default function Notice({
  tone = "text",
  title,
  text,
  testID,
  children,
}) {
  return (
    <View style={[styles.box, styles[tone]]}>
      <AppText tone={tone} testID={testID}>
        {title ? <AppText strong tone={tone}>{`${title} `}</AppText> : null}
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: 12, gap: 8, borderRadius: sizes.inputRadius },
  text: { backgroundColor: colours.tint },
  amber: { backgroundColor: colours.amberContainer },
  error: { backgroundColor: colours.errorContainer },
});
