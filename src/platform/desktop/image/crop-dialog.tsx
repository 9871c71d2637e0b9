import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReactCrop, type PercentCrop } from "react-image-crop";
import { Modal, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Screen } from "../../../components/screen";
import type { Rect, Size } from "../../../core/geometry/rect";
import type { ImageFile } from "../../../core/services/image-services";
import { useImageUri } from "../../../hooks/use-image-uri";
import { createStylesHook } from "../../../theme/surface";
import { overlayColors, palettes, sizes, spacing } from "../../../theme/tokens";
import type { PendingCrop } from "./crop-store";

const FULL_CROP: PercentCrop = { unit: "%", x: 0, y: 0, width: 100, height: 100 };
const MIN_CROP_EDGE = 16;
/** Keeps the handles of a full crop inside the viewport. */
const VIEWPORT_MARGIN = spacing.lg;

const LIBRARY_STYLESHEET_URL = new URL("react-image-crop/dist/ReactCrop.css", import.meta.url).href;

/** Gives each handle a full touch target, of which only a dot is drawn. */
const THEME_CSS = `
  .ReactCrop {
    --rc-drag-handle-size: ${sizes.touchTarget}px;
    --rc-drag-handle-mobile-size: ${sizes.touchTarget}px;
    --rc-drag-bar-size: ${spacing.lg}px;
    --rc-focus-color: ${palettes.dark.primary};
  }
  .ReactCrop .ReactCrop__crop-selection.ReactCrop__crop-selection {
    animation: none;
    background: none;
    outline: 2px solid ${palettes.dark.primary};
  }
  .ReactCrop .ReactCrop__drag-handle.ReactCrop__drag-handle {
    border: none;
    border-radius: 50%;
    background: radial-gradient(circle, ${overlayColors.reference} 7px, ${overlayColors.halo} 8px 9px, transparent 10px);
  }`;

function convertToPixels(crop: PercentCrop, { widthPx, heightPx }: ImageFile): Rect {
  const x = Math.round((crop.x / 100) * widthPx);
  const y = Math.round((crop.y / 100) * heightPx);
  const right = Math.round(((crop.x + crop.width) / 100) * widthPx);
  const bottom = Math.round(((crop.y + crop.height) / 100) * heightPx);
  return { x, y, width: right - x, height: bottom - y };
}

export default function CropDialog({ image, labels, resolveCrop }: PendingCrop): ReactElement {
  const { t } = useTranslation("images");
  const styles = useStyles();
  const { data: uri } = useImageUri(image.filePath);
  const [crop, setCrop] = useState(FULL_CROP);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const cropRect = convertToPixels(crop, image);
  const displayScale = Math.min(
    (viewport.width - 2 * VIEWPORT_MARGIN) / image.widthPx,
    (viewport.height - 2 * VIEWPORT_MARGIN) / image.heightPx,
  );
  const cancelCrop = (): void => resolveCrop(null);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="section">
          {labels.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t("pixelSize", { width: cropRect.width, height: cropRect.height })}
        </AppText>
      </View>
      <Button
        variant="link"
        label={t("crop.reset")}
        isDisabled={crop === FULL_CROP}
        onPress={() => setCrop(FULL_CROP)}
      />
    </View>
  );

  return (
    <Modal aria-label={labels.title} onRequestClose={cancelCrop}>
      <Screen
        header={header}
        secondaryAction={<Button variant="secondary" label={labels.cancel} onPress={cancelCrop} />}
        mainAction={
          <Button
            label={labels.confirm}
            isDisabled={cropRect.width < 1 || cropRect.height < 1}
            onPress={() => resolveCrop(cropRect)}
          />
        }
      >
        <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
          {uri !== undefined && displayScale > 0 && (
            <ReactCrop
              crop={crop}
              keepSelection
              ruleOfThirds
              minWidth={MIN_CROP_EDGE}
              minHeight={MIN_CROP_EDGE}
              ariaLabels={t("crop.handles", { returnObjects: true })}
              onChange={(_pixelCrop, percentCrop) => setCrop(percentCrop)}
            >
              <img
                alt=""
                src={uri}
                style={{ width: image.widthPx * displayScale, height: image.heightPx * displayScale }}
              />
            </ReactCrop>
          )}
        </View>
      </Screen>
      <link rel="stylesheet" precedence="default" href={LIBRARY_STYLESHEET_URL} />
      <style>{THEME_CSS}</style>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    backgroundColor: palette.bar,
  },
  titles: { flex: 1 },
  viewport: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: overlayColors.canvas,
  },
}));
