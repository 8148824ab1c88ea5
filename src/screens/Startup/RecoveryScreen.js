import ActionButton from "../../components/ActionButton.js";
import EmptyState from "../../components/EmptyState.js";
import Screen from "../../components/Screen.js";

export default function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Algo deu errado"
        text="Não foi possível mostrar esta tela. Suas receitas continuam guardadas."
      >
        <ActionButton
          label="Tentar de novo"
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </Screen>
  );
}
