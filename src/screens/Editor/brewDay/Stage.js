import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import FieldMessage from "../../../components/FieldMessage.js";
import Row from "../../../components/Row.js";

export default function Stage({ title, help, control, children }) {
  return (
    <View style={styles.stage}>
      <Row>
        <View style={styles.texts}>
          <AppText role="heading" size="title" strong>
            {title}
          </AppText>
          <FieldMessage help={help} />
        </View>
        {control}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: 8, marginBottom: 10 },
  texts: { flex: 1 },
});
