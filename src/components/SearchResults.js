import { FlashList } from "@shopify/flash-list";
import { useEffect, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "../theme.js";
import EmptyState from "./EmptyState.js";

// FlashList would otherwise hold its place, and hide a row added at the top.
const FOLLOW_NEW_ROWS = { disabled: true };

const idOf = ({ id }) => id;

// A layout event can arrive after a search has removed or renumbered its row,
// and FlashList throws on the stale index. Only the row's present handler gets it.
function Cell({ onLayout, index, ...props }) {
  const handler = useRef(null);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => {
      handler.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handler.current?.(event)} />;
}

/** A searched list. It returns to its top for a new query or a new first row. */
export default function SearchResults({ query, noResultsTitle, ...listProps }) {
  const list = useRef(null);
  const firstId = listProps.data[0]?.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstId]);

  if (listProps.data.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={noResultsTitle}
        text="Confira a grafia ou busque por outra palavra."
      />
    );
  }
  return (
    <FlashList
      ref={list}
      keyExtractor={idOf}
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.floatingClearance },
});
