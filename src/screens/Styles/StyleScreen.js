import { StyleSheet, View } from "react-native";
import ActionButton from "../../components/ActionButton.js";
import AppText from "../../components/AppText.js";
import BeerGlass from "../../components/BeerGlass.js";
import Card from "../../components/Card.js";
import FieldScroll from "../../components/FieldScroll.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Screen from "../../components/Screen.js";
import TitleBar from "../../components/TitleBar.js";
import { BJCP_CREDIT, NO_RANGES_NOTE } from "../../constants/labels.js";
import { categoryTitle, findStyle, styleTitle } from "../../data/styleGuide.js";
import { otherColourUnit } from "../../domain/colour.js";
import {
  rangeText,
  styleStatistics,
  typicalSrm,
} from "../../domain/styleStatistics.js";
import { useColourUnit } from "../../hooks/useStores.js";
import { sizes } from "../../theme.js";
import { joinDetails } from "../../utils/format.js";

const SECTIONS = {
  impressao: "Impressão geral",
  aroma: "Aroma",
  aparencia: "Aparência",
  sabor: "Sabor",
  sensacao: "Sensação na boca",
  comentarios: "Comentários",
};

function VitalStatistics({ beerStyle }) {
  const colourUnit = useColourUnit();
  const inOtherUnit = styleStatistics(beerStyle, otherColourUnit(colourUnit));
  const statistics = styleStatistics(beerStyle, colourUnit).flatMap(
    (statistic, index) =>
      statistic.key === "srm" ? [statistic, inOtherUnit[index]] : [statistic],
  );
  if (statistics.length === 0) return <Notice text={NO_RANGES_NOTE} />;

  return (
    <Card>
      <Row>
        <BeerGlass srm={typicalSrm(beerStyle)} height={92} />
        <View style={styles.statistics}>
          {statistics.map((statistic) => (
            <Row key={statistic.label} wraps>
              <AppText tone="quiet">{statistic.label}</AppText>
              <AppText strong tabular>
                {rangeText(statistic)}
              </AppText>
            </Row>
          ))}
        </View>
      </Row>
    </Card>
  );
}

export default function StyleScreen({ navigation, route }) {
  const { styleId, pickFor } = route.params;
  const style = findStyle(styleId);

  return (
    <Screen>
      <TitleBar title={styleTitle(style)} />
      <FieldScroll tabIndex={0}>
        <AppText tone="quiet">
          {joinDetails(
            categoryTitle(style),
            style.nameEn !== style.namePt && style.nameEn,
            style.provisional && "estilo provisório",
          )}
        </AppText>
        <VitalStatistics beerStyle={style} />
        {Object.entries(SECTIONS).map(([key, title]) => (
          <View key={key} style={styles.section}>
            <AppText role="heading" size="name" strong>
              {title}
            </AppText>
            <AppText style={styles.prose}>{style.sections[key]}</AppText>
          </View>
        ))}
        <AppText size="detail" tone="quiet">
          {BJCP_CREDIT}
        </AppText>
      </FieldScroll>
      {pickFor && (
        <View style={styles.footer}>
          <ActionButton
            label="Usar este estilo"
            onPress={() =>
              navigation.popTo(
                pickFor,
                { pickedStyleId: styleId },
                { merge: true },
              )
            }
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statistics: { flex: 1, gap: 4, marginLeft: 8 },
  section: { gap: 4, marginVertical: 2 },
  prose: { lineHeight: 22 },
  footer: { paddingHorizontal: sizes.gutter, paddingVertical: 8 },
});
