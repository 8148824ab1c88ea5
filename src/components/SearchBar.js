import { StyleSheet, TextInput } from "react-native";
import { colours, fonts, sizes, textSizes } from "../theme.js";
import Icon from "./Icon.js";
import IconAction from "./IconAction.js";
import TitleBar from "./TitleBar.js";

export default function SearchBar({
  label,
  query,
  onChangeQuery,
  hasMenu = true,
}) {
  return (
    <TitleBar hasMenu={hasMenu}>
      <Icon name="magnify" size={22} color={colours.quiet} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.quiet}
        value={query}
        onChangeText={onChangeQuery}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.query}
      />
      {query !== "" && (
        <IconAction
          icon="close"
          label="Limpar busca"
          size={20}
          color={colours.quiet}
          onPress={() => onChangeQuery("")}
        />
      )}
    </TitleBar>
  );
}

const styles = StyleSheet.create({
  query: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 10,
    fontFamily: fonts.regular,
    fontSize: textSizes.name,
    color: colours.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
