import { StyleSheet, View } from "react-native";
import { colours, sizes } from "../theme.js";

export default function Card(props) {
  return <View {...props} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 2,
    padding: 12,
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: sizes.cardRadius,
    backgroundColor: colours.surface,
  },
});
