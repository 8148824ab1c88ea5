import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import Columns from "../../../components/Columns.js";
import FieldScroll from "../../../components/FieldScroll.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { recipeVolumes } from "../../../domain/volumes.js";
import {
  selectEquipment,
  selectPlan,
  selectRecipe,
} from "../../../stores/editorSelectors.js";
import { colours } from "../../../theme.js";
import { formatLitres } from "../../../utils/format.js";
import ProfileFitNotice from "../ProfileFitNotice.js";
import { useEditor } from "../session.js";
import StackedBar from "../StackedBar.js";

const TO_HEAT = {
  mashWaterL: "Água de mostura",
  spargeWaterL: "Água de lavagem",
};

const TOTALS = {
  totalWaterL: "Água total",
  preBoilL: "Volume pré-fervura",
  postBoilL: "Volume pós-fervura",
};

const DESTINATIONS = [
  ["grainAbsorbedL", "Fica no bagaço", colours.spentGrain],
  ["boilOffL", "Evapora na fervura", colours.steam],
  ["hopAbsorbedL", "Fica no lúpulo", colours.spentHops],
  ["deadSpaceL", "Fica na panela", colours.trub],
  ["fermenterLossL", "Fica no fermentador", colours.lees],
  ["batchL", "Vira cerveja (o lote)", colours.beer],
];

export default function WaterTab() {
  const volumes = recipeVolumes(
    useEditor(selectRecipe),
    useEditor(selectEquipment),
  );
  const plan = useEditor(selectPlan);
  const litres = (key) => formatLitres(volumes?.[key]);

  return (
    <FieldScroll tabIndex={0}>
      <ProfileFitNotice plan={plan} />
      <Columns>
        {Object.entries(TO_HEAT).map(([key, label]) => (
          <Card key={key} accessible>
            <AppText size="detail" tone="quiet">
              {label}
            </AppText>
            <AppText size="title" strong tabular>
              {litres(key)}
            </AppText>
          </Card>
        ))}
      </Columns>
      {plan?.targetPoints > 0 && !plan.hasMash && (
        <Notice text="Nada vai à mostura: ponha toda a água direto na panela." />
      )}
      {volumes && !volumes.hasSparge && (
        <Notice
          tone="amber"
          title="Receita sem lavagem."
          text={
            volumes.excessMashWaterL > 0
              ? `A mostura já leva ${litres("excessMashWaterL")} além do total necessário. Engrosse a mostura ou ferva por mais tempo.`
              : "Toda a água entra na mostura."
          }
        />
      )}
      {Object.entries(TOTALS).map(([key, label]) => (
        <Row key={key} wraps accessible>
          <AppText size="name">{label}</AppText>
          <AppText size="name" strong tabular>
            {litres(key)}
          </AppText>
        </Row>
      ))}
      {volumes && (
        <StackedBar
          title="Para onde vai a água"
          parts={DESTINATIONS.filter(([key]) => volumes[key] > 0).map(
            ([key, label, colour]) => ({
              label,
              colour,
              amount: volumes[key],
              text: litres(key),
            }),
          )}
        />
      )}
    </FieldScroll>
  );
}
