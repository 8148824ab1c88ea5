import QuestionDialog from "../../components/QuestionDialog.js";
import { useStores } from "../../hooks/useStores.js";

/** Asks before deleting a profile, or names the recipes (`users`) that block it. */
export default function DeleteProfileDialog({ profile, users, onClose }) {
  const { equipment } = useStores();

  if (users.length > 0) {
    const names = users.map(({ name }) => `• ${name}`).join("\n");
    return (
      <QuestionDialog
        title="Equipamento em uso"
        text={`Para excluir “${profile.name}”, troque antes o equipamento de:\n\n${names}`}
        onDismiss={onClose}
      />
    );
  }
  return (
    <QuestionDialog
      title="Excluir este equipamento?"
      text={`“${profile.name}” será apagado. Não dá para desfazer.`}
      confirmLabel="Excluir"
      onDismiss={onClose}
      onConfirm={() => {
        equipment.getState().remove(profile.id);
        onClose();
      }}
    />
  );
}
