import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../theme.js";
import EmptyState from "./EmptyState.js";

// FlashList would otherwise hold its place, and hide a row added at the top.
const FOLLOW_NEW_ROWS = { disabled: true };

const idOf = ({ id }) => id;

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
