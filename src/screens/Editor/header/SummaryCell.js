import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import Tappable from "../../../components/Tappable.js";
import {
  FIXED_LINE_FONT_SCALE,
  colours,
  sizes,
  textSizes,
} from "../../../theme.js";
import { clamp } from "../../../utils/rounding.js";
import { useEditorActions } from "../session.js";

// Widths in Inter, with a little to spare. The web has no adjustsFontSizeToFit.
const CHARACTER_EM = { ".": 0.35, ",": 0.35, " ": 0.35, "%": 1.1, M: 1 };
const DIGIT_EM = 0.72;
const SMALL_LETTER_EM = 0.6;
const widthInEm = (text) =>
  Array.from(text).reduce(
    (sum, character) =>
      sum +
      (CHARACTER_EM[character] ??
        (/[a-z]/.test(character) ? SMALL_LETTER_EM : DIGIT_EM)),
    0,
  );

/** One line that shrinks to fit `width`, and follows the system's text size while there is room. */
const FittedText = memo(function FittedText({
  text,
  width,
  size = "caption",
  ...props
}) {
  const fittingSize = width / widthInEm(text);
  const room = fittingSize / textSizes[size];
  return (
    <AppText
      {...props}
      tabular
      size={size}
      numberOfLines={1}
      maxFontSizeMultiplier={clamp(room, 1, FIXED_LINE_FONT_SCALE)}
      style={room < 1 && { fontSize: fittingSize }}
    >
      {/* An empty line keeps its height, so the header never jumps. */}
      {text || "\u00a0"}
    </AppText>
  );
});

function SummaryCell({
  id,
  label,
  value,
  note = "",
  change,
  width,
  isFolded,
  showsChange,
  isTarget,
  isLocked,
}) {
  const { openSheet } = useEditorActions();
  const lines = (
    <>
      <FittedText text={label} width={width} tone="quiet" />
      <FittedText
        text={value}
        width={width}
        size={isFolded ? "body" : "title"}
        strong
        testID={`summary-${id}`}
      />
      {!isFolded && <FittedText text={note} width={width} tone="quiet" />}
      {showsChange && (
        <FittedText text={change} width={width} tone="control" strong />
      )}
    </>
  );
  if (!isTarget)
    return (
      <View accessible style={styles.cell}>
        {lines}
      </View>
    );

  return (
    <Tappable
      accessibilityHint="Define um alvo e calcula as quantidades"
      disabled={isLocked}
      onPress={() => openSheet({ type: "target", kind: id })}
      style={[styles.cell, styles.target]}
    >
      {lines}
    </Tappable>
  );
}

export default memo(SummaryCell);

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", paddingVertical: 2 },
  target: { borderRadius: sizes.inputRadius, backgroundColor: colours.tint },
});
