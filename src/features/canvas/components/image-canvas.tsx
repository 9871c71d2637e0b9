import ImageOff from "lucide-react-native/icons/image-off";
import { useCallback, useLayoutEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutChangeEvent } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { Button } from "../../../components/button";
import { LoadingState } from "../../../components/loading-state";
import { MessageState } from "../../../components/message-state";
import { useImageUri } from "../../../hooks/use-image-uri";
import { AnimatedRotationFrame, LayerProgressContext } from "./animated-rotation-frame";
import { CanvasContent, type CanvasContentProps } from "./canvas-content";
import { ViewportFrame } from "./view-frames";

export interface ImageCanvasProps extends CanvasContentProps {
  /** From 0 to 1. Multiplies the angle of every layer's rotations, on the UI thread. */
  layerProgress?: SharedValue<number>;
}

function MissingImageState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(["canvas", "common"]);
  return (
    <MessageState
      icon={ImageOff}
      tone="warning"
      title={t("missingImage.title")}
      message={t("missingImage.message")}
    >
      <Button variant="secondary" label={t("common:actions.retry")} onPress={onRetry} />
    </MessageState>
  );
}

/** A radiograph that can be panned, zoomed and marked. It fills its parent. */
export function ImageCanvas({ layerProgress, ...contentProps }: ImageCanvasProps): ReactElement {
  const { image, viewport } = contentProps;
  const { filePath, widthPx, heightPx } = image;
  const { data: uri, isError, refetch } = useImageUri(filePath);
  const view = useStore(viewport.settledView);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const recordFailure = useCallback(() => setFailedPath(filePath), [filePath]);

  const recordSize = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // On the desktop, a screen under the current one has no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }, []);

  useLayoutEffect(() => {
    if (width > 0) viewport.setBounds({ image: { widthPx, heightPx }, viewport: { width, height } });
  }, [viewport, widthPx, heightPx, width, height]);

  function retryLoading(): void {
    setFailedPath(null);
    void refetch();
  }

  function renderContent(): ReactElement {
    if (isError || failedPath === filePath) return <MissingImageState onRetry={retryLoading} />;
    if (uri === undefined || view === null) return <LoadingState />;
    return (
      <LayerProgressContext value={layerProgress}>
        <CanvasContent
          {...contentProps}
          uri={uri}
          view={view}
          RotationFrame={layerProgress && AnimatedRotationFrame}
          onError={recordFailure}
        />
      </LayerProgressContext>
    );
  }

  return <ViewportFrame onLayout={recordSize}>{renderContent()}</ViewportFrame>;
}
