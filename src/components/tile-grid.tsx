import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { spacing } from "../theme/tokens";

/** Rounds down, because Yoga wraps a row whose widths add up to slightly more than 100%. */
export function getColumnsWidth(columnSpan: number, columnCount: number): DimensionValue {
  return `${Math.floor((9999 * columnSpan) / columnCount) / 100}%`;
}

/** Lays out its children in `columnCount` columns of equal width. */
export function TileGrid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}): ReactElement {
  const width = getColumnsWidth(1, columnCount);
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { width }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
