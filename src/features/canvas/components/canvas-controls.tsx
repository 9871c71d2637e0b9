import Contrast from "lucide-react-native/icons/contrast";
import Move from "lucide-react-native/icons/move";
import PenTool from "lucide-react-native/icons/pen-tool";
import Scan from "lucide-react-native/icons/scan";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/icon-button";
import type { Size } from "../../../core/geometry/rect";
import { spacing } from "../../../theme/tokens";
import { CORNER_MARGIN, type Corner } from "../domain/corner-layout";
import { DEFAULT_DISPLAY_SETTINGS } from "../domain/display-settings";
import type { NudgeHandler } from "../hooks/use-nudge";
import { useStylusMode } from "../hooks/use-stylus-mode";
import { useDisplaySettings } from "../store/display-store";
import { useStylusStore } from "../store/stylus-store";
import { CanvasHint } from "./canvas-hint";
import { DisplayControls, supportsDisplayControls } from "./display-controls";
import { NudgePad } from "./nudge-pad";

/** Content that floats over the canvas. Labels stay clear of it. */
export interface CanvasSlots {
  /** Further outlined icon buttons, after the canvas's own. */
  buttons?: ReactNode;
  topLeft?: ReactNode;
  /** Beside the buttons. */
  topRight?: ReactNode;
  bottomLeft?: ReactNode;
  hint?: string;
}

export type OpenControl = "display" | "nudge" | null;

interface CanvasControlsProps extends CanvasSlots {
  filePath: string;
  viewportHeight: number;
  canNudge: boolean;
  openControl: OpenControl;
  onOpenControl: (control: OpenControl) => void;
  onFit: () => void;
  onNudge: NudgeHandler;
  onCornerLayout: (corner: Corner, size: Size) => void;
}

/** In a lower viewport the buttons form two columns. */
const MIN_COLUMN_HEIGHT = 330;
/** In a lower viewport the nudge button would cover the buttons above it. */
const MIN_NUDGE_HEIGHT = 165;

export const CanvasControls = memo(function CanvasControls(props: CanvasControlsProps): ReactElement {
  const { filePath, viewportHeight, canNudge, openControl, onOpenControl, onCornerLayout } = props;
  const { t } = useTranslation("canvas");
  const stylusMode = useStylusMode();
  const isStylusHintVisible = useStylusStore((state) => state.isHintVisible);
  const hint = isStylusHintVisible && stylusMode.isOn ? t("stylus.hint") : props.hint;
  const isAdjusted = useDisplaySettings(filePath) !== DEFAULT_DISPLAY_SETTINGS;
  const hasNudgeButton = canNudge && openControl !== "display" && viewportHeight >= MIN_NUDGE_HEIGHT;
  const hasTwoColumns = viewportHeight < MIN_COLUMN_HEIGHT;

  function getToggleProps(control: OpenControl): { isOn: boolean; onPress: () => void } {
    const isOn = openControl === control;
    return { isOn, onPress: () => onOpenControl(isOn ? null : control) };
  }

  function renderCorner(corner: Corner, content: ReactNode): ReactElement {
    return (
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          onCornerLayout(corner, { width: layout.width, height: layout.height })
        }
        style={[styles.corner, styles[corner]]}
      >
        {content}
      </View>
    );
  }

  return (
    <>
      {renderCorner("topLeft", props.topLeft)}
      {renderCorner(
        "topRight",
        <>
          {props.topRight}
          <View style={[styles.group, hasTwoColumns && styles.columns]}>
            <View style={styles.group}>
              <IconButton variant="outlined" icon={Scan} label={t("fitImage")} onPress={props.onFit} />
              {supportsDisplayControls() && (
                <IconButton
                  variant="outlined"
                  icon={Contrast}
                  color={isAdjusted ? "primary" : "text"}
                  label={t("display.toggle")}
                  {...getToggleProps("display")}
                />
              )}
            </View>
            {(Boolean(props.buttons) || stylusMode.isAvailable) && (
              <View style={styles.group}>
                {props.buttons}
                {stylusMode.isAvailable && (
                  <IconButton
                    variant="outlined"
                    icon={PenTool}
                    label={t("stylus.toggle")}
                    isOn={stylusMode.isOn}
                    onPress={stylusMode.toggleMode}
                  />
                )}
              </View>
            )}
          </View>
        </>,
      )}
      {renderCorner(
        "bottomLeft",
        openControl === "display" ? <DisplayControls filePath={filePath} /> : props.bottomLeft,
      )}
      {renderCorner(
        "bottomRight",
        hasNudgeButton && (
          <>
            {openControl === "nudge" && <NudgePad onNudge={props.onNudge} />}
            <IconButton
              variant="outlined"
              icon={Move}
              label={t("nudge.toggle")}
              {...getToggleProps("nudge")}
            />
          </>
        ),
      )}
      {hint !== undefined && openControl !== "display" && <CanvasHint text={hint} />}
    </>
  );
});

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  topLeft: { top: CORNER_MARGIN, left: CORNER_MARGIN },
  topRight: { top: CORNER_MARGIN, right: CORNER_MARGIN },
  bottomLeft: { bottom: CORNER_MARGIN, left: CORNER_MARGIN },
  bottomRight: { bottom: CORNER_MARGIN, right: CORNER_MARGIN },
  group: { gap: spacing.sm, pointerEvents: "box-none" },
  columns: { flexDirection: "row-reverse" },
});
