import { StyleSheet, View } from "react-native";
import { colours } from "../theme.js";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";

/** One choice among `options`, a list of `[value, text]`. */
export default function Pills({
  label,
  hidesLabel,
  help,
  options,
  value,
  onChange,
}) {
  return (
    <View style={styles.group}>
      {!hidesLabel && <AppText strong>{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.pills}>
        {options.map(([option, text]) => {
          const isChosen = option === value;
          return (
            <Tappable
              key={String(option)}
              role="radio"
              accessibilityHint={label}
              aria-checked={isChosen}
              onPress={() => isChosen || onChange(option)}
              style={styles.target}
            >
              <View style={[styles.pill, isChosen && styles.chosen]}>
                <AppText tone={isChosen ? "onControl" : "text"}>{text}</AppText>
              </View>
            </Tappable>
          );
        })}
      </View>
      {help ? (
        <AppText size="detail" tone="quiet">
          {help}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  pills: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  target: { maxWidth: "100%", paddingVertical: 3 },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 19,
    backgroundColor: colours.tint,
  },
  chosen: { backgroundColor: colours.control },
});
