import { StyleSheet, View } from "react-native";
import IconAction from "../../../components/IconAction.js";
import LiveNumberField from "../../../components/LiveNumberField.js";
import {
  CORRECTION_KINDS,
  withCorrection,
} from "../../../domain/brewDay/corrections.js";
import { colours } from "../../../theme.js";
import { useEditor } from "../session.js";
import { selectBrewLog, useEditLog } from "./useBrewLog.js";

const LABELS = {
  extraMin: "Fervura a mais",
  sugarG: "Açúcar adicionado",
  waterL: "Água adicionada",
};

/** The remedies that were followed, each with an amount that can be corrected. */
export default function CorrectionsDone({ stage }) {
  const done = useEditor((state) => selectBrewLog(state).corrections?.[stage]);
  const editLog = useEditLog();

  return Object.entries(LABELS)
    .filter(([kind]) => done?.[kind] != null)
    .map(([kind, label]) => {
      const setAmount = (amount, gesture) =>
        editLog((log) => withCorrection(log, stage, kind, amount), gesture);
      return (
        <View key={kind} style={styles.correction}>
          <View style={styles.amount}>
            <LiveNumberField
              label={label}
              help="Registrado. Corrija se a quantidade foi outra."
              limit={CORRECTION_KINDS[kind].limit}
              value={done[kind]}
              onChange={setAmount}
            />
          </View>
          <IconAction
            icon="close"
            label={`Apagar registro: ${label}`}
            size={20}
            color={colours.quiet}
            onPress={() => setAmount(null)}
          />
        </View>
      );
    });
}

const styles = StyleSheet.create({
  correction: { flexDirection: "row", alignItems: "center" },
  amount: { flex: 1 },
});
