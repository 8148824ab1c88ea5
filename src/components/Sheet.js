import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useBackGuard } from "../hooks/useBackGuard.js";
import { colours, sizes } from "../theme.js";
import ActionButton from "./ActionButton.js";
import AppText from "./AppText.js";
import FieldScroll from "./FieldScroll.js";
import QuestionDialog from "./QuestionDialog.js";
import Row from "./Row.js";

/** A form that scrolls above its two buttons. Going back cancels it, asking first if `isDirty`. */
export default function Sheet({
  title,
  titleAction,
  isDirty,
  confirmLabel = "Salvar",
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}) {
  const [isAsking, setIsAsking] = useState(false);
  useBackGuard(() => (isDirty ? setIsAsking(true) : onCancel()));

  return (
    <>
      <FieldScroll>
        <Row style={styles.top}>
          <AppText role="heading" size="title" strong style={styles.heading}>
            {title}
          </AppText>
          {titleAction}
        </Row>
        {children}
      </FieldScroll>
      <View style={styles.footer}>
        <ActionButton outlined label="Cancelar" onPress={onCancel} />
        <ActionButton
          label={confirmLabel}
          disabled={!canConfirm}
          onPress={onConfirm}
        />
      </View>
      {isAsking && (
        <QuestionDialog
          title="Descartar o que você digitou?"
          text="As alterações deste formulário ainda não foram salvas."
          dismissLabel="Continuar"
          confirmLabel="Descartar"
          onDismiss={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            onCancel();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: sizes.touch, marginVertical: -8 },
  heading: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
});
