import Constants from "expo-constants";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import FieldScroll from "../../components/FieldScroll.js";
import Pills from "../../components/Pills.js";
import Screen from "../../components/Screen.js";
import TitleBar from "../../components/TitleBar.js";
import { BJCP_CREDIT, COLOUR_UNITS } from "../../constants/labels.js";
import { useColourUnit, useStores } from "../../hooks/useStores.js";

const CREDITS = [
  BJCP_CREDIT,
  "Amargor pela fórmula de Glenn Tinseth; cor pela de Dan Morey.",
  "Fonte Inter, de Rasmus Andersson. Ícones Material Design, da Pictogrammers.",
];

export default function SettingsScreen() {
  const { settings } = useStores();
  return (
    <Screen>
      <TitleBar title="Ajustes" />
      <FieldScroll>
        <Pills
          label="Unidade de cor"
          help="Vale para a cor da cerveja e dos estilos. A dos maltes é sempre em EBC."
          options={Object.entries(COLOUR_UNITS)}
          value={useColourUnit()}
          onChange={(colourUnit) => settings.getState().change({ colourUnit })}
        />
        <Card>
          <AppText size="name" strong>
            Mosteiro
          </AppText>
          <AppText tone="quiet">Versão {Constants.expoConfig?.version}</AppText>
          <AppText>
            Suas receitas ficam só neste aparelho, fora dos backups. Desinstalar
            o app apaga todas elas.
          </AppText>
        </Card>
        <AppText role="heading" strong>
          Créditos
        </AppText>
        {CREDITS.map((credit) => (
          <AppText key={credit} tone="quiet">
            {credit}
          </AppText>
        ))}
      </FieldScroll>
    </Screen>
  );
}
