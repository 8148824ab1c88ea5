import { StyleSheet } from "react-native";
import { Button } from "react-native-paper";
import { colours, sizes } from "../theme.js";

export default function ActionButton({
  label,
  outlined,
  destructive,
  ...props
}) {
  return (
    <Button
      {...props}
      mode={outlined ? "outlined" : "contained"}
      buttonColor={destructive ? colours.error : undefined}
      style={styles.shape}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: sizes.touch / 2 },
  content: { minHeight: sizes.touch },
});
