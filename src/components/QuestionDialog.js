import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { colours, sizes } from "../theme.js";
import ActionButton from "./ActionButton.js";
import AppText from "./AppText.js";

/** Asks before something is lost. With no `onConfirm` it only informs. */
export default function QuestionDialog({
  title,
  text,
  confirmLabel,
  dismissLabel = "Cancelar",
  onConfirm,
  onDismiss,
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <View style={styles.card}>
          <AppText role="heading" size="name" strong>
            {title}
          </AppText>
          <ScrollView tabIndex={0} style={styles.text}>
            <AppText tone="quiet">{text}</AppText>
          </ScrollView>
          <View style={styles.answers}>
            {onConfirm ? (
              <>
                <ActionButton
                  outlined
                  label={dismissLabel}
                  onPress={onDismiss}
                />
                <ActionButton
                  destructive
                  label={confirmLabel}
                  onPress={onConfirm}
                />
              </>
            ) : (
              <ActionButton label="Entendi" onPress={onDismiss} />
            )}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 20,
    backgroundColor: colours.scrim,
  },
  card: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "85%",
    gap: 12,
    padding: sizes.gutter,
    borderRadius: sizes.cardRadius,
    backgroundColor: colours.surface,
  },
  text: { flexGrow: 0 },
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
  },
});
