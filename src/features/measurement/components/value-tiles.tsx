import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinDetails } from "../../../core/i18n/join-details";
import { AppText } from "../../../components/app-text";
import { RangeGauge } from "../../../components/range-gauge";
import { createStylesHook } from "../../../theme/surface";
import { radii, spacing, typography } from "../../../theme/tokens";
import type { FormattedValue } from "../domain/format-value";
import { ValueQuantity } from "./value-quantity";

/** The number of values that fit in one row on a phone. */
const MAX_TILE_COUNT = 4;

interface ValueTileProps extends Pick<FormattedValue, "name" | "number" | "unitSuffix" | "isOutOfRange"> {
  caption: string;
  accessibleName: string;
  children?: ReactNode;
}

// Primitive props, so that a drag renders only the tiles whose text changes.
const ValueTile = memo(function ValueTile({
  name,
  caption,
  accessibleName,
  children,
  ...quantity
}: ValueTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={accessibleName} style={styles.tile}>
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="textSecondary">
          {name}
        </AppText>
        <ValueQuantity {...quantity} />
        <AppText variant="small" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
});

function TileGauge({ value }: { value: FormattedValue }): ReactElement | null {
  const { t } = useTranslation("measurement");
  const styles = useStyles();
  if (value.gauge === null) return null;
  return (
    <View style={styles.gauge}>
      <AppText variant="small" color="textSecondary">
        {t("range.reference", { range: value.rangeText })}
      </AppText>
      <RangeGauge {...value.gauge} value={value.roundedValue} isOutOfRange={value.isOutOfRange} />
    </View>
  );
}

/** The leading values of a measurement, side by side. */
export function ValueTiles({ values }: { values: readonly FormattedValue[] }): ReactElement {
  const { t } = useTranslation("measurement");
  const styles = useStyles();
  const tileValues = values.slice(0, MAX_TILE_COUNT);
  const getCaption = (value: FormattedValue): string => {
    const remarks = [value.direction, value.isUncalibrated ? t("uncalibrated") : value.statusText];
    return tileValues.length > 1 ? remarks.filter(Boolean).join("\n") : joinDetails(remarks);
  };
  const getAccessibleName = ({ name, text, statusText, rangeText }: FormattedValue): string => {
    const reference = tileValues.length === 1 && rangeText && t("range.reference", { range: rangeText });
    return [name, text, statusText, reference].filter(Boolean).join(", ");
  };
  return (
    <View style={styles.row}>
      {tileValues.map((value) => (
        <ValueTile
          key={value.key}
          name={value.name}
          number={value.number}
          unitSuffix={value.unitSuffix}
          isOutOfRange={value.isOutOfRange}
          caption={getCaption(value)}
          accessibleName={getAccessibleName(value)}
        >
          {tileValues.length === 1 && <TileGauge value={value} />}
        </ValueTile>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.button,
  },
  texts: { flexShrink: 1 },
  // A fixed share, so that the scale stands still while the number changes width.
  gauge: { width: "58%", alignSelf: "center", paddingRight: spacing.xs },
  caption: { minHeight: typography.small.lineHeight },
}));
