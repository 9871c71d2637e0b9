import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type AccessibilityActionEvent, type ViewProps } from "react-native";
import type { Handle } from "../domain/scene";
import { clampToImage, convertToImage } from "../domain/view-transform";
import type { SettledView } from "../store/viewport";
import type { CanvasHandlers } from "./use-canvas-events";
import type { NudgeHandler } from "./use-nudge";
import { useStableCallback } from "./use-stable-callback";

export type PointActionProps = Pick<ViewProps, "accessibilityActions" | "onAccessibilityAction">;

interface PointActionOptions extends Pick<CanvasHandlers, "onPlacePoint" | "onSelectHandle"> {
  view: SettledView;
  handles?: readonly Handle[];
  selectedHandleKey?: string | null;
}

const NUDGE_DIRECTIONS = ["left", "up", "down", "right"] as const;

/** Lets a screen reader or a switch place, select and move points. The result's identity survives a drag. */
export function usePointActions(
  { view, handles = [], selectedHandleKey, onPlacePoint, onSelectHandle }: PointActionOptions,
  onNudge: NudgeHandler | undefined,
): PointActionProps {
  const { t } = useTranslation("canvas");
  const canPlace = onPlacePoint !== undefined;
  const canSelect = onSelectHandle !== undefined && handles.length > 0;
  const canNudge = onNudge !== undefined;

  function placeCenterPoint(): void {
    const { viewport, image } = view.bounds;
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    onPlacePoint?.(clampToImage(convertToImage(center, view.transform), image));
  }

  function selectNextHandle(): void {
    const index = (handles.findIndex(({ key }) => key === selectedHandleKey) + 1) % handles.length;
    const handle = handles[index];
    if (!handle) return;
    onSelectHandle?.(handle.key);
    AccessibilityInfo.announceForAccessibility(t("step", { number: index + 1, total: handles.length }));
  }

  const onAccessibilityAction = useStableCallback(
    ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
      const direction = NUDGE_DIRECTIONS.find((name) => name === actionName);
      if (direction) onNudge?.(direction);
      else if (actionName === "place") placeCenterPoint();
      else if (actionName === "selectNext") selectNextHandle();
    },
  );

  return useMemo(
    () => ({
      accessibilityActions: [
        ...(canPlace ? [{ name: "place", label: t("points.place") }] : []),
        ...(canSelect ? [{ name: "selectNext", label: t("points.selectNext") }] : []),
        ...(canNudge ? NUDGE_DIRECTIONS.map((name) => ({ name, label: t(`nudge.${name}`) })) : []),
      ],
      onAccessibilityAction,
    }),
    [canPlace, canSelect, canNudge, onAccessibilityAction, t],
  );
}
