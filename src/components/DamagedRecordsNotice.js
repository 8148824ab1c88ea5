import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useStores } from "../hooks/useStores.js";
import { sizes } from "../theme.js";
import { formatCount } from "../utils/format.js";
import Notice from "./Notice.js";

export default function DamagedRecordsNotice({ collection }) {
  const count = useStore(
    useStores()[collection],
    (state) => state.damagedCount,
  );
  if (count === 0) return null;
  return (
    <View style={styles.margin}>
      <Notice
        tone="amber"
        title={formatCount(
          count,
          "item danificado não abriu.",
          "itens danificados não abriram.",
        )}
        text="O conteúdo continua guardado no aparelho."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: sizes.gutter, marginBottom: 8 },
});
