import { StyleSheet, View } from "react-native";
import { colours, sizes } from "../theme.js";
import AppText from "./AppText.js";
import Tappable from "./Tappable.js";

/** A picture, a name and a line of detail; `children` sit at the right end. */
export default function ListRow({
  picture,
  name,
  detail,
  children,
  ...pressProps
}) {
  return (
    <View style={styles.row}>
      <Tappable {...pressProps} style={styles.body}>
        {picture}
        <View style={styles.texts}>
          <AppText size="name">{name}</AppText>
          <AppText size="detail" tone="quiet">
            {detail}
          </AppText>
        </View>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 2,
    backgroundColor: colours.ground,
    borderBottomWidth: 1,
    borderColor: colours.hairline,
  },
  body: {
    flex: 1,
    minHeight: sizes.listRow - 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: sizes.gutter,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
});
