import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { usePalette } from "../../../theme/surface";
import { spacing } from "../../../theme/tokens";
import type { FormattedValue } from "../../measurement/domain/format-value";
import type { ComparisonRow } from "../domain/image-values";

/** Beyond these limits, a name does not fit beside its values. */
const MAX_INLINE_FONT_SCALE = 1.3;
const MIN_INLINE_WINDOW_WIDTH = 360;

interface ValueTableProps {
  /** Heads the column of names. */
  title?: string | null;
  /** The title of each value of a row, then that of the difference. */
  columns: readonly string[];
  rows: readonly ComparisonRow[];
  /** Gives each row's full name a line of its own. */
  hasFullNames?: boolean;
}

function describeRow({ values, difference }: ComparisonRow, columns: readonly string[]): string {
  const texts = values.map(({ text, isOutOfRange, statusText }) =>
    isOutOfRange ? `${text} (${statusText})` : text,
  );
  const cells = [...texts, difference].map((text, index) => `${columns[index]} ${text}`);
  return `${values[0].name}: ${cells.join(", ")}`;
}

function ValueCell({ value }: { value: FormattedValue }): ReactElement {
  const { quantity, direction, isOutOfRange, statusText } = value;
  const remark = direction ?? (isOutOfRange ? statusText : null);
  return (
    <View style={styles.cell}>
      <AppText color={isOutOfRange ? "warning" : "text"} style={styles.number}>
        {quantity}
      </AppText>
      {remark !== null && (
        <AppText variant="small" color={isOutOfRange ? "warning" : "textSecondary"} style={styles.number}>
          {remark}
        </AppText>
      )}
    </View>
  );
}

/** Values in columns, with the difference at the end of each row. */
export function ValueTable({ title, columns, rows, hasFullNames }: ValueTableProps): ReactElement {
  const { divider } = usePalette();
  const { fontScale, width } = useWindowDimensions();
  const isInline = !hasFullNames && fontScale <= MAX_INLINE_FONT_SCALE && width >= MIN_INLINE_WINDOW_WIDTH;
  const rowStyle = [styles.row, isInline && styles.columns];
  const nameStyle = isInline && styles.cell;
  const cellsStyle = [styles.columns, isInline && { flex: columns.length }];
  return (
    <View>
      <View style={rowStyle}>
        <View style={nameStyle}>{Boolean(title) && <AppText variant="smallStrong">{title}</AppText>}</View>
        <View aria-hidden style={cellsStyle}>
          {columns.map((column, index) => (
            <AppText
              key={index}
              variant="smallStrong"
              color="textSecondary"
              style={[styles.cell, styles.number]}
            >
              {column}
            </AppText>
          ))}
        </View>
      </View>
      {rows.map((row) => (
        <View
          key={row.values[0].key}
          accessible
          role="group"
          aria-label={describeRow(row, columns)}
          style={[rowStyle, styles.bodyRow, { borderTopColor: divider }]}
        >
          <AppText variant={hasFullNames ? "captionStrong" : "bodyStrong"} style={nameStyle}>
            {hasFullNames ? row.values[0].fullName : row.values[0].name}
          </AppText>
          <View style={cellsStyle}>
            {row.values.map((value, index) => (
              <ValueCell key={index} value={value} />
            ))}
            <AppText variant="bodyStrong" color="primary" style={[styles.cell, styles.number]}>
              {row.difference}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  bodyRow: { borderTopWidth: 1 },
  columns: { flexDirection: "row", gap: spacing.xs },
  cell: { flex: 1 },
  number: { textAlign: "right" },
});
