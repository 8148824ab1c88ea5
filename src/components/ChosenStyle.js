import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { styleTitle } from "../data/styleGuide.js";
import { colours } from "../theme.js";
import AppText from "./AppText.js";
import IconAction from "./IconAction.js";
import Row from "./Row.js";
import Tappable from "./Tappable.js";
import TextAction from "./TextAction.js";

/** A recipe's style, to read about, change or remove. */
export default function ChosenStyle({ beerStyle, onChange, onRemove }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.row}>
      <Tappable
        accessibilityHint="Abre a descrição do estilo"
        onPress={() => navigation.navigate("Style", { styleId: beerStyle.id })}
        style={styles.name}
      >
        <AppText size="name" strong>
          {styleTitle(beerStyle)}
        </AppText>
      </Tappable>
      <TextAction
        label="Trocar"
        aria-label="Trocar estilo"
        onPress={onChange}
      />
      <IconAction
        icon="close"
        label="Remover estilo"
        size={20}
        color={colours.quiet}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6, marginRight: -12 },
  name: { flex: 1 },
});
