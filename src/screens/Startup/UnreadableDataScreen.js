import { useState } from "react";
import ActionButton from "../../components/ActionButton.js";
import EmptyState from "../../components/EmptyState.js";
import QuestionDialog from "../../components/QuestionDialog.js";
import Screen from "../../components/Screen.js";

const COLLECTION_NAMES = {
  recipes: "Receitas",
  equipment: "Equipamentos",
  settings: "Ajustes",
  history: "Sugestões de ingredientes",
};

const CAUSES = {
  readFailed: "o aparelho não conseguiu ler.",
  garbled: "o conteúdo está danificado.",
  newerFormat: "o conteúdo é de uma versão mais nova; atualize o Mosteiro.",
};

export default function UnreadableDataScreen({
  status,
  faults,
  load,
  startOver,
}) {
  const [isAsking, setIsAsking] = useState(false);
  const isBusy = status === "reading";
  const names = faults.map(({ collection }) => COLLECTION_NAMES[collection]);
  const causes = faults.map(
    ({ fault }, index) => `${names[index]}: ${CAUSES[fault]}`,
  );
  // Text that can't be read can't be copied aside, so it must stay where it is.
  const canStartOver = faults.every(({ fault }) => fault !== "readFailed");

  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        title="Não foi possível ler seus dados"
        text={[
          ...causes,
          `Nada foi apagado.${canStartOver ? "" : " Se continuar, feche e reabra o app."}`,
        ].join("\n")}
      >
        <ActionButton label="Tentar de novo" disabled={isBusy} onPress={load} />
        {canStartOver && (
          <ActionButton
            outlined
            label="Começar do zero"
            disabled={isBusy}
            onPress={() => setIsAsking(true)}
          />
        )}
      </EmptyState>
      {isAsking && (
        <QuestionDialog
          title="Começar do zero?"
          text={`Só recomeça o que não abriu: ${names.join(", ")}. Uma cópia desse conteúdo fica guardada no aparelho, mas não aparece no app.`}
          confirmLabel="Recomeçar"
          onDismiss={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            startOver();
          }}
        />
      )}
    </Screen>
  );
}
