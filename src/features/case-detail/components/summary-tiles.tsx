import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Badge } from "../../../components/badge";
import { Banner } from "../../../components/banner";
import { Card } from "../../../components/card";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { useAppNavigation } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { ValueQuantity } from "../../measurement/components/value-quantity";
import type { CaseContents } from "../../report/domain/case-contents";
import { getKeyFigures, type KeyFigure } from "../domain/key-figures";

const MIN_TILE_WIDTH = 88;

function SummaryTile({ figure, onPress }: { figure: KeyFigure; onPress: () => void }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [number = "", unitSuffix = ""] = figure.quantity.split(/(?=\s)/);
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <ValueQuantity number={number} unitSuffix={unitSuffix} isOutOfRange={figure.isOutOfRange} />
      <AppText variant="caption" color="textMuted">
        {figure.name}
      </AppText>
    </Card>
  );
}

export function SummaryTiles({ contents }: { contents: CaseContents }): ReactElement | null {
  const { t, i18n } = useTranslation("caseDetail");
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const keyFigures = getKeyFigures(contents, i18n, formatter);
  if (keyFigures === null) return null;
  const { source, measurement, figures, warningCount, scaleWarning } = keyFigures;

  function openSource({ planId }: KeyFigure): void {
    if (planId !== null) navigation.navigate("Planner", { caseId: contents.caseRecord.id, planId });
    else navigation.navigate("Workspace", { imageId: measurement.imageId, measurementId: measurement.id });
  }

  return (
    <View style={styles.summary}>
      <View style={styles.tiles}>
        {figures.map((figure) => (
          <SummaryTile key={figure.name} figure={figure} onPress={() => openSource(figure)} />
        ))}
      </View>
      <View style={styles.sourceRow}>
        <AppText variant="caption" color="textMuted" style={styles.source}>
          {source}
        </AppText>
        {warningCount > 0 && (
          <Badge tone="warning" icon={TriangleAlert} label={t("figures.warnings", { count: warningCount })} />
        )}
      </View>
      {scaleWarning !== null && <Banner tone="warning" message={scaleWarning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs + spacing.xxs },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.sm, paddingRight: spacing.xs },
  sourceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  source: { flexShrink: 1 },
});
