import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import type { CanvasEvent } from "../domain/pointer-events";
import { useCanvasGesture, type GestureOptions } from "../hooks/use-canvas-gesture";
import type { PointActionProps } from "../hooks/use-point-actions";
import { useStylusMode } from "../hooks/use-stylus-mode";
import type { Viewport } from "../store/viewport";

interface GestureAreaProps extends Omit<GestureOptions, "isStylusMode"> {
  viewport: Viewport;
  actionProps: PointActionProps;
  onEvent: (event: CanvasEvent) => void;
}

/** A transparent sibling of the drawn content, so that a drag's renders do not reach the recognizer. */
export const GestureArea = memo(function GestureArea(props: GestureAreaProps): ReactElement {
  const { viewport, bounds, handles, canPlace, canDraw, actionProps, onEvent } = props;
  const { t } = useTranslation("canvas");
  const isStylusMode = useStylusMode().isOn;
  const options = useMemo(
    () => ({ bounds, handles, canPlace, canDraw, isStylusMode }),
    [bounds, handles, canPlace, canDraw, isStylusMode],
  );
  const gesture = useCanvasGesture(viewport, options, onEvent);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t("radiograph")}
          {...actionProps}
          collapsable={false}
          style={styles.area}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({ area: { flex: 1 } });
