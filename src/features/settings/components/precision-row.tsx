import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Icon } from "../../../components/icon";
import { SegmentedControl } from "../../../components/segmented-control";
import { preferencesSchema } from "../../../core/preferences/preferences";
import { useFormatter, usePreferences } from "../../../core/preferences/preferences-provider";
import { spacing } from "../../../theme/tokens";
import { useUpdatePreferences } from "../hooks/use-update-preferences";

const EXAMPLE_ANGLE_DEG = 87.4;
const MIN_TEXT_WIDTH = 130;

export function PrecisionRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const options = [...preferencesSchema.shape.precision.values].map((value) => ({
    value,
    label: `${formatNumber(EXAMPLE_ANGLE_DEG, value)}°`,
  }));
  return (
    <View style={styles.row}>
      <Icon icon={DraftingCompass} color="primary" />
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong">{t("precision.title")}</AppText>
        <AppText variant="caption" color="textMuted">
          {t(preferences.precision === 0 ? "precision.wholeDegrees" : "precision.oneDecimal")}
        </AppText>
      </View>
      <SegmentedControl
        isCompact
        style={styles.control}
        label={t("precision.title")}
        options={options}
        value={preferences.precision}
        onChange={(precision) => updatePreferences({ precision })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  control: { marginLeft: "auto" },
});
