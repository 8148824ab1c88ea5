import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colours, fonts, sizes, textSizes } from "../theme.js";
import AppText from "./AppText.js";
import FieldMessage from "./FieldMessage.js";
import { FieldArea } from "./FieldScroll.js";

export default function TextField({
  Input = TextInput,
  label,
  text,
  unit,
  help,
  error,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldArea isFocused={isFocused} style={styles.area}>
      <AppText strong>{label}</AppText>
      <View
        style={[
          inputStyles.box,
          styles.filled,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          placeholderTextColor={colours.quiet}
          {...inputProps}
          value={text}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[inputStyles.text, styles.inset]}
        />
        {unit ? (
          <AppText size="detail" tone="quiet" style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
      <FieldMessage error={error} help={help} />
    </FieldArea>
  );
}

/** Shared with the steppers in ingredient rows. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: sizes.inputRadius,
  },
  focused: {
    borderColor: colours.control,
    boxShadow: `0 0 0 1px ${colours.control}`,
  },
  invalid: {
    borderColor: colours.error,
    boxShadow: `0 0 0 1px ${colours.error}`,
  },
  text: {
    minHeight: sizes.touch,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: textSizes.name,
    color: colours.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({
  area: { gap: 4 },
  filled: { backgroundColor: colours.surface },
  inset: { flex: 1, minWidth: 0, paddingHorizontal: 12 },
  unit: { paddingRight: 12 },
});
