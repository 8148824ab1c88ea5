import { memo, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Notice from "../../components/Notice.js";
import TextAction from "../../components/TextAction.js";
import { selectEquipment } from "../../stores/editorSelectors.js";
import { colours, sizes } from "../../theme.js";
import BrewDayTab from "./brewDay/BrewDayTab.js";
import { useEditor, useEditorActions } from "./session.js";
import CalibrationSheet from "./sheets/CalibrationSheet.js";
import DetailsSheet from "./sheets/DetailsSheet.js";
import IngredientSheet from "./sheets/IngredientSheet.js";
import TargetSheet from "./sheets/TargetSheet.js";
import SubTabs from "./SubTabs.js";
import FermentablesTab from "./tabs/FermentablesTab.js";
import HopsTab from "./tabs/HopsTab.js";
import StyleTab from "./tabs/StyleTab.js";
import WaterTab from "./tabs/WaterTab.js";
import YeastTab from "./tabs/YeastTab.js";

const TABS = {
  Fermentáveis: FermentablesTab,
  Lúpulos: HopsTab,
  Levedura: YeastTab,
  "Água e volumes": WaterTab,
  Estilo: StyleTab,
  Brassagem: BrewDayTab,
};
const TAB_NAMES = Object.keys(TABS);

const SHEETS = {
  ingredient: IngredientSheet,
  target: TargetSheet,
  details: DetailsSheet,
  calibration: CalibrationSheet,
};

const Pages = memo(function Pages() {
  const [tab, setTab] = useState(TAB_NAMES[0]);
  const hasEquipment = useEditor((state) => selectEquipment(state) !== null);
  const { openSheet } = useEditorActions();
  const Page = TABS[tab];
  return (
    <>
      <SubTabs names={TAB_NAMES} current={tab} onChoose={setTab} />
      {!hasEquipment && (
        <View style={styles.notice}>
          <Notice
            tone="amber"
            text="O equipamento desta receita não foi encontrado, e as contas dependem dele."
          >
            <TextAction
              label="Escolher equipamento"
              onPress={() => openSheet({ type: "details" })}
            />
          </Notice>
        </View>
      )}
      <Page />
    </>
  );
});

/** All that is under the header: the sub-tabs, and over them the open sheet. */
export default function EditorBody() {
  const sheet = useEditor((state) => state.sheet);
  const OpenSheet = SHEETS[sheet?.type];
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={sheet !== null}
        style={[styles.fill, sheet && styles.covered]}
      >
        <Pages />
      </View>
      {sheet && (
        <View style={styles.sheet}>
          <OpenSheet key={sheet.kind} {...sheet} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { margin: sizes.gutter, marginBottom: 0 },
  // Stays mounted to keep its scroll position, but out of the Tab key's reach.
  covered: Platform.select({
    web: { visibility: "hidden" },
    default: { opacity: 0 },
  }),
  sheet: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colours.ground,
    boxShadow: "0 -3px 6px rgba(0, 0, 0, 0.1)",
  },
});
