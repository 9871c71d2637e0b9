import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "../theme/surface";
import { spacing } from "../theme/tokens";

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t("loading")}
      size="large"
      color={palette.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.lg } });
