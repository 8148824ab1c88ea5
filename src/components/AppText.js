import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { colours, fonts, textSizes } from "../theme.js";

/** All of the app's text: a `size` and a `tone` from the theme. */
function AppText({
  size = "body",
  tone = "text",
  strong,
  tabular,
  style,
  ...props
}) {
  return (
    <Text
      {...props}
      style={[
        styles.text,
        sizeStyles[size],
        toneStyles[tone],
        strong && styles.strong,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

// Memoised because most instances receive identical props on each keystroke.
export default memo(AppText);

const stylesFor = (values, styleOf) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, styleOf(value)]),
    ),
  );

const sizeStyles = stylesFor(textSizes, (fontSize) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.36),
}));
const toneStyles = stylesFor(colours, (color) => ({ color }));

const styles = StyleSheet.create({
  text: { minWidth: 0, fontFamily: fonts.regular },
  strong: { fontFamily: fonts.strong },
  // For figures that move. Inter's tabular set also widens the hyphens in words.
  tabular: { fontVariant: ["tabular-nums"] },
});
