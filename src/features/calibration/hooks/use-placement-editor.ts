import { useEffect, useState } from "react";
import type { Point } from "../../../core/geometry/point";
import { expandRect, getBoundingRect } from "../../../core/geometry/rect";
import type { ImageCanvasProps } from "../../canvas/components/image-canvas";
import { createHistory, getCommittedState, recordEdit, replacePresent } from "../../canvas/domain/history";
import { createHistoryControls, type HistoryControls } from "../../canvas/domain/history-controls";
import {
  getNextKey,
  movePoint,
  placeNextPoint,
  selectPoint,
  type Placement,
} from "../../canvas/domain/placement";
import { useViewport } from "../../canvas/hooks/use-viewport";
import { RELIABLE_SPAN_PX } from "../domain/calibration-draft";
import { listPositions, MARK_COLOR } from "../domain/marked-line";

/** The space shown around points that are already placed, as a fraction of their extent. */
const FOCUS_MARGIN = 0.5;

interface PlacementEditor<Key> {
  placement: Placement;
  /** Keeps its identity during a drag. */
  committedPlacement: Placement;
  nextKey: Key | null;
  historyControls: HistoryControls;
  canvasProps: Pick<
    ImageCanvasProps,
    | "viewport"
    | "handles"
    | "selectedHandleKey"
    | "placementColor"
    | "onPlacePoint"
    | "onDragHandle"
    | "onSelectHandle"
  >;
}

/** Places and drags the points named by `keys`, with undo. */
export function usePlacementEditor<Key extends string>(
  initialPlacement: Placement,
  keys: readonly Key[],
): PlacementEditor<Key> {
  const viewport = useViewport();
  const [history, setHistory] = useState(() => createHistory(initialPlacement));
  const [initialPositions] = useState(() =>
    getNextKey(initialPlacement, keys) === null ? listPositions(initialPlacement, keys) : [],
  );
  const placement = history.present;
  const nextKey = getNextKey(placement, keys);

  useEffect(() => {
    if (initialPositions.length === 0) return;
    const bounds = getBoundingRect(initialPositions);
    viewport.focusRegion(
      expandRect(bounds, FOCUS_MARGIN * Math.max(bounds.width, bounds.height, RELIABLE_SPAN_PX)),
    );
  }, [viewport, initialPositions]);

  const placePoint = (position: Point): void =>
    setHistory((current) => recordEdit(current, placeNextPoint(current.present, keys, position)));

  return {
    placement,
    committedPlacement: getCommittedState(history),
    nextKey,
    historyControls: createHistoryControls(history, setHistory),
    canvasProps: {
      viewport,
      handles: keys.flatMap((key) =>
        listPositions(placement, [key]).map((position) => ({ key, position, color: MARK_COLOR })),
      ),
      selectedHandleKey: keys.find((key) => key === placement.selectedKey) ?? null,
      placementColor: MARK_COLOR,
      onPlacePoint: nextKey === null ? undefined : placePoint,
      onDragHandle: (key, position, phase) =>
        setHistory((current) => recordEdit(current, movePoint(current.present, key, position), phase)),
      onSelectHandle: (key) =>
        setHistory((current) => replacePresent(current, selectPoint(current.present, key))),
    },
  };
}
