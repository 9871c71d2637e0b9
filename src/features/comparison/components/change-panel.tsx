import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { joinDetails } from "../../../core/i18n/join-details";
import { radii, spacing } from "../../../theme/tokens";
import type { ValueChange } from "../domain/compare-images";
import { groupItems } from "../domain/group-items";
import { ValueTable } from "./value-table";

const TILE_COUNT = 3;

interface ChangeProps {
  changes: readonly ValueChange[];
  firstName: string;
  secondName: string;
}

export function ChangeSummary({ changes, firstName, secondName }: ChangeProps): ReactElement {
  const { t } = useTranslation("comparison");
  if (changes.length === 0) return <AppText color="textSecondary">{t("images.noSharedValues")}</AppText>;
  return (
    <View style={styles.summary}>
      <AppText role="heading" aria-level={2} variant="label" color="textSecondary">
        {t("images.summary", { firstName, secondName })}
      </AppText>
      <View style={styles.tiles}>
        {changes.slice(0, TILE_COUNT).map(({ values: [{ seriesId, name, qualifier }], difference }) => (
          <Card key={seriesId} style={styles.tile}>
            <View accessible>
              <AppText variant="value">{difference}</AppText>
              <AppText variant="small" color="textSecondary">
                {joinDetails([name, qualifier])}
              </AppText>
            </View>
          </Card>
        ))}
      </View>
    </View>
  );
}

/** One table for each side or spinal curve. */
export function ChangeTables({ changes, firstName, secondName }: ChangeProps): ReactElement[] {
  const { t } = useTranslation("comparison");
  return groupItems(changes, ({ values }) => values[0].qualifier).map((rows) => {
    const { seriesId, qualifier } = rows[0].values[0];
    return (
      <ValueTable
        key={seriesId}
        title={qualifier}
        columns={[firstName, secondName, t("change")]}
        rows={rows}
      />
    );
  });
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingBottom: spacing.xs },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
});
