import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useIsShort } from "../../../components/AppFrame.js";
import BeerGlass from "../../../components/BeerGlass.js";
import { balancePosition } from "../../../domain/balance.js";
import { useColourUnit } from "../../../hooks/useStores.js";
import {
  selectFigures,
  selectPreview,
} from "../../../stores/editorSelectors.js";
import { sizes } from "../../../theme.js";
import { useEditor } from "../session.js";
import BalanceGauge from "./BalanceGauge.js";
import SummaryCell from "./SummaryCell.js";
import { summaryCells } from "./summaryCells.js";

const PADDING = 10;
const GAP = 3;
const GLASS = { width: 32, height: 46 };
const SMALL_GLASS = { width: 16, height: 23 };
const TARGETS = ["og", "ibu", "colour"];

/** The fixed header. When height is short it folds to one line of figures. */
export default function Summary() {
  const preview = useEditor(selectPreview);
  const saved = useEditor(selectFigures);
  const sheetType = useEditor((state) => state.sheet?.type);
  const isFolded = useIsShort();
  const window = useWindowDimensions();
  const { buGu, ...cells } = summaryCells(preview, saved, useColourUnit());

  const glass = isFolded ? SMALL_GLASS : GLASS;
  const free =
    Math.min(window.width, sizes.widestColumn) - 2 * PADDING - glass.width;
  const layout = {
    isFolded,
    width: free / (isFolded ? 6 : 5) - GAP,
    showsChange: sheetType !== undefined,
  };
  // Another sheet may hold typed text, which opening a target would throw away.
  const isLocked = sheetType !== undefined && sheetType !== "target";

  return (
    <View style={styles.summary}>
      <View style={styles.cells}>
        {Object.values(cells).map((cell) => (
          <SummaryCell
            key={cell.id}
            {...cell}
            {...layout}
            isTarget={TARGETS.includes(cell.id)}
            isLocked={isLocked}
          />
        ))}
        {isFolded && <SummaryCell {...buGu} {...layout} />}
        <BeerGlass srm={preview.figures.srm} height={glass.height} />
      </View>
      {!isFolded && (
        <BalanceGauge
          {...buGu}
          position={balancePosition(preview.figures.buGu)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: PADDING, paddingTop: 2, paddingBottom: 6 },
  cells: { flexDirection: "row", alignItems: "center", gap: GAP },
});
