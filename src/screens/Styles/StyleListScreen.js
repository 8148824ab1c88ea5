import { memo, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import BeerGlass from "../../components/BeerGlass.js";
import ListRow from "../../components/ListRow.js";
import Screen from "../../components/Screen.js";
import SearchBar from "../../components/SearchBar.js";
import SearchResults from "../../components/SearchResults.js";
import { categoryTitle, searchStyles } from "../../data/styleGuide.js";
import { typicalSrm } from "../../domain/styleStatistics.js";
import { colours, sizes } from "../../theme.js";
import { formatNumber, joinDetails } from "../../utils/format.js";

// The guide lists each category's styles together.
const withCategories = (found) =>
  found.flatMap((style, index) =>
    style.category === found[index - 1]?.category
      ? [style]
      : [{ id: style.category, heading: categoryTitle(style) }, style],
  );

const rowType = ({ heading }) => (heading ? "category" : "style");

const StyleRow = memo(function StyleRow({ beerStyle, onOpen }) {
  const { id, code, namePt, provisional, ibu, abv } = beerStyle;
  const figures = ibu
    ? [
        `${ibu.join("–")} IBU`,
        `${abv.map((pct) => formatNumber(pct)).join("–")}%`,
      ]
    : ["varia com o estilo base"];
  return (
    <ListRow
      picture={<BeerGlass srm={typicalSrm(beerStyle)} />}
      name={namePt}
      detail={joinDetails(code, provisional && "provisório", ...figures)}
      onPress={() => onOpen(id)}
    />
  );
});

/** The guide. With `pickFor`, the name of a screen below, it chooses a style for that screen. */
export default function StyleListScreen({ navigation, route }) {
  const pickFor = route.params?.pickFor;
  const [query, setQuery] = useState("");

  const open = useCallback(
    (styleId) => navigation.navigate("Style", { styleId, pickFor }),
    [navigation, pickFor],
  );

  const renderRow = useCallback(
    ({ item }) =>
      item.heading ? (
        <AppText role="heading" strong tone="quiet" style={styles.category}>
          {item.heading}
        </AppText>
      ) : (
        <StyleRow beerStyle={item} onOpen={open} />
      ),
    [open],
  );

  return (
    <Screen aboveTabs={!pickFor}>
      <SearchBar
        label="Buscar estilo"
        query={query}
        onChangeQuery={setQuery}
        hasMenu={!pickFor}
      />
      <SearchResults
        query={query}
        data={withCategories(searchStyles(query))}
        renderItem={renderRow}
        getItemType={rowType}
        noResultsTitle="Nenhum estilo encontrado"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  category: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
    backgroundColor: colours.surface,
  },
});
