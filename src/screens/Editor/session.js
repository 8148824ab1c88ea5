import { createContext, use, useLayoutEffect } from "react";
import { useStore } from "zustand";

export const SessionContext = createContext(null);

/** A slice of the open editor's state. Narrow slices keep a keystroke cheap. */
export const useEditor = (selector) => useStore(use(SessionContext), selector);

/** The session's actions, without rendering again when its state changes. */
export const useEditorActions = () => use(SessionContext).getInitialState();

/** Has the header preview a sheet's draft, before the frame is painted. */
export function useDraft(draft) {
  const { setDraft } = useEditorActions();
  useLayoutEffect(() => setDraft(draft), [setDraft, draft]);
}
