import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { Size } from "../../../core/geometry/rect";
import { overlayColors, palettes } from "../../../theme/tokens";
import { ImageScene } from "../../canvas/components/image-scene";
import type { EditedImage } from "../domain/edited-image";
import { buildRedactionOutline } from "../domain/redaction";

export function ReviewPreview({ image, isBusy }: { image: EditedImage; isBusy: boolean }): ReactElement {
  const { t } = useTranslation(["images", "common"]);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const { file, redactions } = image;
  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.viewport}>
      <View accessible role="img" aria-label={t("review.preview")} style={StyleSheet.absoluteFill}>
        {size.width > 0 && size.height > 0 && (
          <ImageScene
            key={file.filePath}
            image={file}
            width={size.width}
            height={size.height}
            masks={redactions}
            shapes={redactions.map(buildRedactionOutline)}
          />
        )}
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-label={t("common:loading")}
          size="large"
          color={palettes.dark.primary}
          style={[StyleSheet.absoluteFill, styles.busy]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden", backgroundColor: overlayColors.canvas },
  busy: { backgroundColor: palettes.dark.backdrop },
});
