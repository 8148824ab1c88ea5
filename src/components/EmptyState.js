import { ScrollView, StyleSheet, View } from "react-native";
import { colours, sizes } from "../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

/** Fills a screen that has nothing else to show, and says what to do next. */
export default function EmptyState({ icon, title, text, children }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color={colours.control} />
      </View>
      <AppText role="heading" size="title" strong style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="quiet" style={styles.centred}>
        {text}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 24,
    paddingBottom: sizes.floatingClearance,
  },
  disc: { padding: 16, borderRadius: 32, backgroundColor: colours.tint },
  centred: { textAlign: "center", maxWidth: 340 },
  actions: { gap: 12, marginTop: 8 },
});
