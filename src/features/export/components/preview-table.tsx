import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { createStylesHook } from "../../../theme/surface";
import { spacing } from "../../../theme/tokens";
import type { BlockOfKind } from "../../report/domain/report";

/** In points at the default text size. A narrower column breaks words and numbers. */
const MIN_COLUMN_WIDTH = 54;

type PreviewTableProps = BlockOfKind<"table"> & { width: number };

/** Returns percentages. If a column is too narrow, the first takes a line and the others share the next. */
function computeCellWidths({ columns }: BlockOfKind<"table">, tableWidth: number): number[] {
  const widthPcts = columns.map(({ widthPct }) => widthPct);
  if ((tableWidth * Math.min(...widthPcts)) / 100 >= MIN_COLUMN_WIDTH) return widthPcts;
  const cellsPerLine = Math.max(1, Math.min(columns.length - 1, Math.floor(tableWidth / MIN_COLUMN_WIDTH)));
  return widthPcts.map((_widthPct, index) => (index === 0 ? 100 : Math.floor(100 / cellsPerLine)));
}

export function PreviewTable({ width, ...table }: PreviewTableProps): ReactElement {
  const styles = useStyles();
  const widthPcts = computeCellWidths(table, width / useWindowDimensions().fontScale);
  const cellStyles = widthPcts.map((widthPct) => [styles.cell, { width: `${widthPct}%` as const }]);
  const rowStyle = [styles.row, widthPcts[0] === 100 && styles.wrapped];
  return (
    <View>
      <View style={[rowStyle, styles.header]}>
        {table.columns.map(({ title }, index) => (
          <AppText key={index} variant="smallStrong" color="onPrimary" style={cellStyles[index]}>
            {title}
          </AppText>
        ))}
      </View>
      {table.rows.map((cells, rowIndex) => (
        <View key={rowIndex} accessible style={[rowStyle, rowIndex % 2 === 1 && styles.stripe]}>
          {cells.map(({ text, color, isStrong }, index) => (
            <AppText
              key={index}
              variant={isStrong ? "smallStrong" : "small"}
              color={color}
              style={cellStyles[index]}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row" },
  wrapped: { flexWrap: "wrap" },
  header: { backgroundColor: palette.primary },
  stripe: { backgroundColor: palette.field },
  cell: { padding: spacing.xs },
}));
