import { StyleSheet, View } from "react-native";
import TextAction from "../../../components/TextAction.js";
import { sizes } from "../../../theme.js";
import LiveText from "../LiveText.js";
import { useEditorActions } from "../session.js";
import { TARGETS } from "../sheets/targets.js";

/** The foot of an ingredient list: its totals, and links to the `targets` that change it. */
export default function ListTotals({ select, targets }) {
  const { openSheet } = useEditorActions();
  return (
    <View style={styles.totals}>
      <LiveText size="detail" tone="quiet" select={select} />
      <View style={styles.links}>
        {targets.map((kind) => (
          <TextAction
            key={kind}
            label={TARGETS[kind].title}
            onPress={() => openSheet({ type: "target", kind })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: sizes.gutter, paddingTop: 12 },
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: 20 },
});
