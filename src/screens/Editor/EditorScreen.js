import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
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

  // A field that a sheet covers must not go on taking keys.
  useEffect(
    () =>
      session.subscribe(({ sheet }, before) => {
        if (sheet && !before.sheet) Keyboard.dismiss();
      }),
    [session],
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
