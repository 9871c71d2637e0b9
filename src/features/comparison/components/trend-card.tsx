import ChevronDown from "lucide-react-native/icons/chevron-down";
import List from "lucide-react-native/icons/list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Banner } from "../../../components/banner";
import { Card } from "../../../components/card";
import { Chip } from "../../../components/chip";
import { IconButton } from "../../../components/icon-button";
import { MenuSheet } from "../../../components/modals/menu-sheet";
import { joinDetails } from "../../../core/i18n/join-details";
import { useFormatter } from "../../../core/preferences/preferences-provider";
import { spacing } from "../../../theme/tokens";
import type { Group } from "../domain/group-items";
import type { Trend } from "../domain/trends";
import { TrendChart } from "./trend-chart";
import { TrendLegend } from "./trend-legend";

const CHART_HEIGHT = 184;
/** Larger labels would leave no room for the plot. The list of values scales fully. */
const MAX_CHART_SCALE = 1.4;

function FittedChart({ trend }: { trend: Trend }): ReactElement {
  const { t } = useTranslation("comparison");
  const { formatDate } = useFormatter();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_CHART_SCALE);
  const [width, setWidth] = useState(0);
  const height = CHART_HEIGHT * scale;
  const values = trend.points.map(({ date, text }) => `${formatDate(date)}, ${text}`).join("; ");
  return (
    <View
      accessible
      role="img"
      aria-label={t("trends.chartLabel", { title: trend.title, values })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && <TrendChart trend={trend} width={width} height={height} scale={scale} />}
    </View>
  );
}

function PointList({ trend }: { trend: Trend }): ReactElement[] {
  const { formatDate } = useFormatter();
  return trend.points.map(({ date, text, warning }, index) => (
    <View key={index} accessible style={styles.wrappingRow}>
      <AppText color="textSecondary">{formatDate(date)}</AppText>
      <AppText variant="bodyStrong" color={warning === null ? "text" : "warning"}>
        {joinDetails([text, warning])}
      </AppText>
    </View>
  ));
}

/** Charts one of `trends` at a time. */
export function TrendCard({ trends }: { trends: Group<Trend> }): ReactElement {
  const { t } = useTranslation("comparison");
  const { formatDate } = useFormatter();
  const [selectedId, setSelectedId] = useState(trends[0].id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isListVisible, setIsListVisible] = useState(false);
  const trend = trends.find(({ id }) => id === selectedId) ?? trends[0];
  const menuItems = trends.map(({ id, title, lastPoint, change }) => ({
    title,
    description: `${lastPoint.text} (${change})`,
    isChecked: id === trend.id,
    onPress: () => setSelectedId(id),
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" aria-level={3} variant="bodyStrong" style={styles.title}>
          {trend.title}
        </AppText>
        {trends.length > 1 && (
          <Chip
            label={trend.name}
            isSelected={false}
            trailingIcon={ChevronDown}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      <View accessible style={styles.wrappingRow}>
        <AppText variant="value">{trend.lastPoint.text}</AppText>
        <AppText variant="captionStrong" color="primary">
          {t("trends.changeSince", { change: trend.change, date: formatDate(trend.baseline.date) })}
        </AppText>
      </View>
      <FittedChart trend={trend} />
      <View style={styles.row}>
        <TrendLegend trend={trend} />
        <IconButton
          icon={List}
          color="primary"
          label={t("trends.listValues")}
          isOn={isListVisible}
          onPress={() => setIsListVisible(!isListVisible)}
        />
      </View>
      {trend.scaleWarnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      {isListVisible && <PointList trend={trend} />}
      <MenuSheet
        title={t("trends.choose")}
        items={menuItems}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
