import { useEffect, useRef, type ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View, type DimensionValue } from "react-native";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { sizes, spacing } from "../../../theme/tokens";
import type { CaseFilter } from "../domain/case-filter";
import type { CaseSummary } from "../domain/case-summary";
import { CaseRow } from "./case-row";

const MIN_COLUMN_WIDTH = 370;
const CELL_PADDING = 5;
const MIN_ROW_HEIGHT = 100;
/** The header and the bottom bar together. */
const MIN_BARS_HEIGHT = 180;
/** Rows out of view render in small batches, between which the app responds to touches. */
const BATCH_ROW_COUNT = 4;

interface CaseListProps {
  /** A change of filter scrolls the list to its start. */
  filter: CaseFilter;
  summaries: readonly CaseSummary[];
  emptyState: ReactElement | null;
  onEndReached: () => void;
}

export function CaseList({ filter, summaries, emptyState, onEndReached }: CaseListProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isWide } = useWindowLayout();
  const columnCount = isWide ? Math.floor(Math.min(width, sizes.contentMaxWidth) / MIN_COLUMN_WIDTH) : 1;
  const cellWidth: DimensionValue = `${100 / columnCount}%`;
  const visibleRowCount = Math.max(1, Math.ceil((height - MIN_BARS_HEIGHT) / MIN_ROW_HEIGHT));
  const listRef = useRef<FlatList<CaseSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <FlatList
      ref={listRef}
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={summaries}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: cellWidth }]}>
          <CaseRow summary={item} />
        </View>
      )}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    padding: spacing.gutter - CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
});
