import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import Notice from "../../../components/Notice.js";
import Tappable from "../../../components/Tappable.js";
import { followRemedy } from "../../../domain/brewDay/corrections.js";
import { fullKettleDeviations } from "../../../domain/brewDay/deviations.js";
import {
  postBoilOutlook,
  preBoilOutlook,
} from "../../../domain/brewDay/remedies.js";
import { selectFigures, selectPlan } from "../../../stores/editorSelectors.js";
import { colours, sizes } from "../../../theme.js";
import { useEditor } from "../session.js";
import { deviationsText, outlookText, remedyTexts } from "./outlookTexts.js";
import { selectBrewLog, useEditLog } from "./useBrewLog.js";

const STAGES = {
  preBoil: (brewLog, plan) => ({
    outlook: preBoilOutlook(brewLog, plan),
    alarm: deviationsText(fullKettleDeviations(brewLog, plan)),
    alarmTestID: "full-kettle-hint",
  }),
  postBoil(brewLog, plan) {
    const outlook = postBoilOutlook(brewLog, plan);
    return {
      outlook,
      alarm: deviationsText({ gravityPct: outlook?.offPlanPct }),
      alarmTestID: "end-of-boil-hint",
    };
  },
};

function Remedy({ stage, remedy, isAlternative }) {
  const editLog = useEditLog();
  const [action, ending] = remedyTexts(remedy);
  return (
    <Tappable
      accessibilityHint="Registra que esta correção foi feita"
      onPress={() =>
        editLog((log) =>
          followRemedy(log, stage, remedy.kind, remedy.measuredOut),
        )
      }
      style={styles.remedy}
    >
      <View style={styles.texts}>
        <AppText strong>
          {isAlternative ? `Ou ${action.toLowerCase()}` : action}
        </AppText>
        <AppText size="detail" tone="quiet">
          {ending}
        </AppText>
      </View>
      <AppText strong tone="control">
        Fiz isso
      </AppText>
    </Tappable>
  );
}

/** Where the kettle is heading, and how to hit the target. Amber only past the 5% tolerance. */
export default function Outlook({ stage }) {
  const brewLog = useEditor(selectBrewLog);
  const plan = useEditor(selectPlan);
  const targetOg = useEditor((state) => selectFigures(state).og);
  const { outlook, alarm, alarmTestID } = plan
    ? STAGES[stage](brewLog, plan)
    : {};
  if (!outlook && !alarm) return null;

  return (
    <Notice
      tone={alarm ? "amber" : "text"}
      testID={alarm ? alarmTestID : undefined}
      title={alarm}
      text={outlook && outlookText(outlook, plan, targetOg)}
    >
      {outlook &&
        !outlook.isPast &&
        outlook.remedies.map((remedy, index) => (
          <Remedy
            key={remedy.kind}
            stage={stage}
            remedy={remedy}
            isAlternative={index > 0}
          />
        ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  remedy: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: sizes.inputRadius,
    backgroundColor: colours.ground,
  },
  texts: { flex: 1 },
});
