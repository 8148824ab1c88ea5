import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import { colours } from "../../../theme.js";

/** A value as it is, and as it would be if that differs. */
function BeforeAndAfter({ name, before, after }) {
  return (
    <View accessible style={styles.line}>
      <AppText style={styles.label}>{name}</AppText>
      <AppText tone="quiet" tabular>
        {before}
      </AppText>
      {after !== before && <AppText strong tabular>{`→ ${after}`}</AppText>}
    </View>
  );
}

export default memo(BeforeAndAfter);

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 6,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
