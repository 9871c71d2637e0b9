import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Badge } from "../../../components/badge";
import { useServices } from "../../../core/services/services-context";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { palettes, sizes, spacing } from "../../../theme/tokens";
import type { LoadProgress } from "../store/import-session";
import { FrameContent, FrameText } from "./import-layout";
import { RadiographDrawing, TipDrawing } from "./import-drawings";

const FORMAT_NAMES = ["DICOM", "JPEG", "PNG", "WebP", "HEIC"];
const CAMERA_TIPS = ["squareOn", "fillFrame", "includeRuler"] as const;
const MIN_DRAWING_HEIGHT = 100;
const MAX_DRAWING_HEIGHT = 260;

/** Takes the window height that remains after `reservedHeight`, and is omitted in a low window. */
function FittedDrawing({
  variant,
  reservedHeight,
}: {
  variant: "stack" | "framed";
  reservedHeight: number;
}): ReactElement | null {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = Math.min(MAX_DRAWING_HEIGHT, windowHeight - reservedHeight * fontScale);
  return height < MIN_DRAWING_HEIGHT ? null : <RadiographDrawing variant={variant} height={height} />;
}

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation("images");
  const { subscribeToFileInput } = useServices();
  const { isWide } = useWindowLayout();
  const acceptsDrop = subscribeToFileInput !== null && isWide;
  return (
    <FrameContent>
      <FittedDrawing variant="stack" reservedHeight={490} />
      <FrameText
        title={t(acceptsDrop ? "import.dropHeading" : "import.heading")}
        message={t("import.advice")}
      />
      <View style={styles.formats}>
        {FORMAT_NAMES.map((name) => (
          <Badge key={name} tone="primary" label={name} />
        ))}
      </View>
    </FrameContent>
  );
}

export function CameraGuidance(): ReactElement {
  const { t } = useTranslation("images");
  return (
    <FrameContent>
      <FittedDrawing variant="framed" reservedHeight={560} />
      <FrameText title={t("guidance.title")} />
      {CAMERA_TIPS.map((tip) => (
        <View key={tip} style={styles.tip}>
          <TipDrawing tip={tip} />
          <View style={styles.tipText}>
            <AppText variant="bodyStrong">{t(`guidance.${tip}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`guidance.${tip}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </FrameContent>
  );
}

export function LoadingProgress({ fileIndex, fileCount, isSlow }: LoadProgress): ReactElement {
  const { t } = useTranslation("images");
  const title =
    fileCount === 1
      ? t("loading.single")
      : t("loading.several", { position: fileIndex + 1, total: fileCount });
  const notice = isSlow ? t("loading.slowNotice") : undefined;

  useEffect(() => {
    if (notice !== undefined) AccessibilityInfo.announceForAccessibility(notice);
  }, [notice]);

  return (
    <FrameContent>
      {/* The platform animates this indicator, so it keeps turning while decoding blocks JavaScript. */}
      <ActivityIndicator aria-label={title} size="large" color={palettes.dark.primary} />
      <FrameText title={title} message={notice} />
    </FrameContent>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.xs },
  tip: {
    width: "100%",
    maxWidth: sizes.dialogMaxWidth,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  tipText: { flex: 1 },
});
