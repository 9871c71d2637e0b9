import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { spacing } from "../../../theme/tokens";
import { FigureView } from "../../report/components/figure-view";
import { FIGURE_GAP, type ReportFigure } from "../../report/domain/report";
import { HighlightedText } from "./highlighted-text";

const MAX_HEIGHT = 560;
/** Below this width a row holds one chart or two radiographs, so that their labels stay legible. */
const WRAP_WIDTH = 520;
const MIN_CAPTION_WIDTH = 80;

function applyPreviewPath(figure: ReportFigure): ReportFigure {
  if (!figure.scene) return figure;
  const { scene, previewPath = scene.image.filePath } = figure;
  return { ...figure, scene: { ...scene, image: { ...scene.image, filePath: previewPath } } };
}

function PreviewFigure({ figure, scale }: { figure: ReportFigure; scale: number }): ReactElement {
  const { t } = useTranslation("export");
  const [hasFailed, setHasFailed] = useState(false);
  const width = figure.width * scale;
  return (
    <View
      style={[
        styles.figure,
        figure.trend && styles.captionFirst,
        { width: Math.max(width, MIN_CAPTION_WIDTH) },
      ]}
    >
      <View accessible role="img" aria-label={figure.caption}>
        <FigureView
          figure={applyPreviewPath(figure)}
          width={width}
          height={figure.height * scale}
          onError={() => setHasFailed(true)}
        />
      </View>
      <AppText variant="smallStrong">{figure.caption}</AppText>
      {hasFailed && (
        <AppText variant="small" color="danger">
          {t("unreadableImage")}
        </AppText>
      )}
      {figure.userTexts.map((text, index) => (
        <HighlightedText key={index} variant="caption">
          {text}
        </HighlightedText>
      ))}
    </View>
  );
}

export function PreviewFigures({
  figures,
  width,
}: {
  figures: readonly ReportFigure[];
  width: number;
}): ReactElement {
  const narrowColumnCount = figures.some((figure) => figure.trend) ? 1 : 2;
  const firstRow = width < WRAP_WIDTH ? figures.slice(0, narrowColumnCount) : figures;
  const rowWidth = firstRow.reduce((sum, figure) => sum + figure.width, 0);
  // One point of slack keeps rounding from wrapping the row.
  const availableWidth = width - (firstRow.length - 1) * FIGURE_GAP - 1;
  const scale = Math.min(availableWidth / rowWidth, ...figures.map((figure) => MAX_HEIGHT / figure.height));
  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <PreviewFigure key={figure.caption} figure={figure} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: FIGURE_GAP },
  figure: { gap: spacing.xxs },
  captionFirst: { flexDirection: "column-reverse" },
});
