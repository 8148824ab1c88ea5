import { useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useShallow } from "zustand/react/shallow";
import AddButton from "../../../components/AddButton.js";
import EmptyState from "../../../components/EmptyState.js";
import FieldScroll from "../../../components/FieldScroll.js";
import QuestionDialog from "../../../components/QuestionDialog.js";
import { MAX_INGREDIENTS_PER_LIST } from "../../../constants/limits.js";
import { sizes } from "../../../theme.js";
import { useEditor, useEditorActions } from "../session.js";

/**
 * A recipe's fermentables or hops. It follows only their ids; each row follows
 * its own figures. A FlatList, because a recycled row would carry half-typed
 * text over to another ingredient.
 */
export default function IngredientList({
  kind,
  list,
  plural,
  renderLine,
  Footer,
  empty,
}) {
  const ids = useEditor(
    useShallow((state) => state.recipe[list].map(({ id }) => id)),
  );
  const { openSheet } = useEditorActions();
  const [isRefusing, setIsRefusing] = useState(false);

  const scroller = useRef(null);
  const seenIds = useRef(new Set(ids));

  // Once its row has been laid out, a new ingredient comes into view.
  function revealNewest() {
    const newest = ids[ids.length - 1];
    if (!seenIds.current.has(newest))
      scroller.current?.getScrollResponder().scrollToEnd({ animated: false });
    seenIds.current.add(newest);
  }

  const add = () =>
    ids.length < MAX_INGREDIENTS_PER_LIST
      ? openSheet({ type: "ingredient", kind })
      : setIsRefusing(true);

  return (
    <>
      {ids.length === 0 ? (
        <EmptyState {...empty} />
      ) : (
        <FieldScroll
          as={FlatList}
          ref={scroller}
          onContentSizeChange={revealNewest}
          data={ids}
          keyExtractor={String}
          renderItem={renderLine}
          ListFooterComponent={Footer}
          initialNumToRender={7}
          windowSize={5}
          // On Android, clipping takes the focus from a field at the list's edge.
          removeClippedSubviews={false}
          contentContainerStyle={styles.content}
        />
      )}
      <AddButton label="Adicionar" onPress={add} />
      {isRefusing && (
        <QuestionDialog
          title="Limite atingido"
          text={`Uma receita aceita até ${MAX_INGREDIENTS_PER_LIST} ${plural}. Exclua um para adicionar outro.`}
          onDismiss={() => setIsRefusing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingClearance },
});
