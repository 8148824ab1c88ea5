import { useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import AppText from "../../../components/AppText.js";
import FieldMessage from "../../../components/FieldMessage.js";
import { FieldArea } from "../../../components/FieldScroll.js";
import NumberInput from "../../../components/NumberInput.js";
import Tappable from "../../../components/Tappable.js";
import { inputStyles } from "../../../components/TextField.js";
import { LIMITS } from "../../../constants/limits.js";
import { INGREDIENTS } from "../../../domain/ingredients.js";
import { useLiveNumber } from "../../../hooks/useLiveNumber.js";
import { usePatientError } from "../../../hooks/usePatientError.js";
import { colours, fonts, sizes } from "../../../theme.js";
import { clamp } from "../../../utils/rounding.js";
import { TRAITS_TEXT } from "../ingredientTexts.js";
import { useEditorActions } from "../session.js";
import StepButton from "./StepButton.js";

const AMOUNT_LABELS = {
  fermentable: "Quilos de",
  hop: "Gramas de",
  yeast: "Atenuação de",
};
const DIGIT_WIDTH = 10.5;

/** An ingredient's row: its name, which opens its sheet, and its amount between − and +. */
export default function IngredientLine({ kind, item, stripeHex, children }) {
  const { amountField: field, put } = INGREDIENTS[kind];
  const limit = LIMITS[field];
  const { edit, openSheet } = useEditorActions();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  const setAmount = (amount, gesture) =>
    edit((recipe) => put(recipe, { ...item, [field]: amount }), gesture);
  const { text, error, onChangeText, onBlur } = usePatientError(
    useLiveNumber(item[field], limit, setAmount),
    limit,
  );

  return (
    <View style={styles.row}>
      {stripeHex && (
        <View style={[styles.stripe, { backgroundColor: stripeHex }]} />
      )}
      <FieldArea isFocused={isFocused}>
        <View style={styles.main}>
          <Tappable
            accessibilityHint="Abre para editar"
            onPress={() => openSheet({ type: "ingredient", kind, id: item.id })}
            style={styles.texts}
          >
            <AppText size="name">{item.name}</AppText>
            <AppText size="detail" tone="quiet">
              {TRAITS_TEXT[kind](item)}
            </AppText>
          </Tappable>
          <View
            style={[
              inputStyles.box,
              isFocused && inputStyles.focused,
              error && inputStyles.invalid,
            ]}
          >
            <StepButton
              kind={kind}
              id={item.id}
              name={item.name}
              direction={-1}
            />
            <NumberInput
              testID={`${kind}-${field}`}
              aria-label={`${AMOUNT_LABELS[kind]} ${item.name}`}
              aria-invalid={Boolean(error)}
              value={text}
              onChangeText={onChangeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                onBlur();
              }}
              style={[
                inputStyles.text,
                styles.amount,
                { width: clamp(text.length, 5, 9) * DIGIT_WIDTH * fontScale },
              ]}
            />
            <AppText size="detail" tone="quiet">
              {limit.unit}
            </AppText>
            <StepButton
              kind={kind}
              id={item.id}
              name={item.name}
              direction={1}
            />
          </View>
        </View>
        <View style={styles.message}>
          <FieldMessage error={error} />
        </View>
      </FieldArea>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: sizes.gutter,
    paddingTop: 10,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
  main: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  amount: {
    paddingHorizontal: 0,
    textAlign: "center",
    fontFamily: fonts.strong,
    fontVariant: ["tabular-nums"],
  },
  message: { alignItems: "flex-end" },
});
