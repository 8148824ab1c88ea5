import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { sizes } from "../theme.js";
import AppText from "./AppText.js";
import IconAction from "./IconAction.js";

/** A screen's top bar: the menu button on a tab's first screen, else the way back. */
export default function TitleBar({ title, hasMenu, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {hasMenu ? (
        <IconAction
          icon="menu"
          label="Menu de ajustes"
          onPress={() => navigation.navigate("Settings")}
        />
      ) : (
        <IconAction
          icon="arrow-left"
          label="Voltar"
          onPress={() => navigation.goBack()}
        />
      )}
      {title ? (
        <AppText role="heading" size="title" strong style={styles.heading}>
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 6,
  },
  heading: { flex: 1, marginHorizontal: 6, marginVertical: 4 },
});
