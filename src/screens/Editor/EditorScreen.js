import { useEffect, useState } from "react";
import Screen from "../../components/Screen.js";
import { useStores } from "../../hooks/useStores.js";
import { createEditorSession } from "../../stores/editorSession.js";
import EditorBody from "./EditorBody.js";
import EditorTitleBar from "./header/EditorTitleBar.js";
import Summary from "./header/Summary.js";
import { SessionContext } from "./session.js";

export default function EditorScreen({ route }) {
  const stores = useStores();
  const [session] = useState(() =>
    createEditorSession(stores, route.params.recipeId),
  );

  useEffect(
    () =>
      stores.equipment.subscribe(({ data }) =>
        session.setState({ profiles: data }),
      ),
    [stores, session],
  );

  return (
    <SessionContext value={session}>
      <Screen>
        <EditorTitleBar />
        <Summary />
        <EditorBody />
      </Screen>
    </SessionContext>
  );
}
