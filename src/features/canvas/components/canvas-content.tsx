import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useServices } from "../../../core/services/services-context";
import type { Size } from "../../../core/geometry/rect";
import { useAndroidBack } from "../../../hooks/use-android-back";
import { overlayColors } from "../../../theme/tokens";
import type { Corner, CornerSizes } from "../domain/corner-layout";
import type { Handle, Scene, ShapeGroup } from "../domain/scene";
import type { Shape } from "../domain/shape";
import { createCanvasProjection } from "../domain/shape-paths";
import { convertToScreen } from "../domain/view-transform";
import { useCanvasEvents, type ActiveMark, type CanvasHandlers } from "../hooks/use-canvas-events";
import { useCanvasLabels } from "../hooks/use-canvas-labels";
import { useFrozenValue } from "../hooks/use-frozen-value";
import { useNudge } from "../hooks/use-nudge";
import { usePointActions } from "../hooks/use-point-actions";
import { useDisplaySettings } from "../store/display-store";
import type { SettledView, Viewport } from "../store/viewport";
import { CanvasControls, type CanvasSlots, type OpenControl } from "./canvas-controls";
import { DrawingPreview } from "./drawing-preview";
import { GestureArea } from "./gesture-area";
import { HandleLayer, HandleMarker } from "./handle-layer";
import { ImageStack, type ImageStackProps } from "./image-stack";
import { Loupe } from "./loupe";
import { ShapeLayer } from "./shape-layer";
import { LiveFrame, ProjectedFrame } from "./view-frames";

export interface CanvasContentProps
  extends Pick<Scene, "image" | "layers" | "masks">, CanvasHandlers, CanvasSlots {
  viewport: Viewport;
  /** Dimmed while there is an active shape or a handle. Keep its identity during a drag. */
  savedGroups?: readonly ShapeGroup[];
  /** The shapes that a drag changes. */
  activeShapes?: readonly Shape[];
  handles?: readonly Handle[];
  selectedHandleKey?: string | null;
  /** The color of the point that a hold is about to place. */
  placementColor?: string;
  /** False hides the floating buttons and the slots, for a canvas that is too narrow for them. */
  hasControls?: boolean;
}

interface LoadedProps extends Pick<ImageStackProps, "uri" | "RotationFrame" | "onError"> {
  view: SettledView;
}

const EMPTY_LIST: readonly never[] = [];

/** The canvas once its size and its image's URI are known. */
export function CanvasContent(props: CanvasContentProps & LoadedProps): ReactElement {
  const { image, uri, masks, layers, RotationFrame, viewport, view, drawing, onDragHandle } = props;
  const { savedGroups = EMPTY_LIST, activeShapes = EMPTY_LIST, handles = EMPTY_LIST } = props;
  const { placementColor = overlayColors.femur } = props;
  const { CanvasInput } = useServices();
  const displaySettings = useDisplaySettings(image.filePath);
  const [mark, setMark] = useState<ActiveMark | null>(null);
  const [openControl, setOpenControl] = useState<OpenControl>(null);
  useAndroidBack(openControl === "display", () => setOpenControl(null));
  const [cornerSizes, setCornerSizes] = useState<CornerSizes>({});
  const recordCornerSize = useCallback((corner: Corner, size: Size) => {
    setCornerSizes((sizes) => ({ ...sizes, [corner]: size }));
  }, []);

  const isDragging = mark !== null;
  const isPlacing = props.onPlacePoint !== undefined;
  const settledHandles = useFrozenValue(handles, isDragging);
  const savedShapes = useMemo(() => savedGroups.flatMap((group) => group.shapes), [savedGroups]);
  const projection = useMemo(() => createCanvasProjection(view.transform, view.bounds), [view]);
  const labels = useCanvasLabels({
    savedShapes,
    activeShapes,
    settledHandles,
    cornerSizes,
    projection,
    image: view.bounds.image,
    isDragging,
    isPlacing,
  });
  const handleEvent = useCanvasEvents(
    { viewport, view, savedGroups, activeShapes, handles, ...labels },
    props,
    setMark,
  );

  const markedKey = mark?.target.kind === "handle" ? mark.target.key : null;
  const selectedKey = mark ? markedKey : props.selectedHandleKey;
  const selectedHandle = onDragHandle && handles.find(({ key }) => key === selectedKey);
  const canNudge = useFrozenValue(selectedHandle !== undefined, isDragging);
  const { nudgeHandle, handleArrowKey } = useNudge(
    isDragging ? undefined : selectedHandle,
    image,
    onDragHandle,
  );
  const actionProps = usePointActions(props, canNudge ? nudgeHandle : undefined);

  const isDrawingStroke = mark?.target.kind === "drawing" && drawing?.kind === "stroke";
  const hasLoupe = mark ? !isDrawingStroke && !selectedHandle?.dragRect : openControl === "nudge";
  const loupePosition = hasLoupe ? (selectedHandle?.position ?? mark?.position ?? null) : null;
  const stackProps = {
    uri,
    widthPx: image.widthPx,
    heightPx: image.heightPx,
    masks,
    displaySettings,
    RotationFrame,
  };
  const layerProps = { projection, size: projection.bounds };

  return (
    <CanvasInput onZoom={viewport.zoomAt} onKeyCommand={handleArrowKey}>
      <LiveFrame viewport={viewport}>
        <ImageStack {...stackProps} layers={layers} onError={props.onError} testID="canvas-image" />
        <ProjectedFrame view={view}>
          <ShapeLayer
            {...layerProps}
            shapes={savedShapes}
            labels={labels.savedLabels}
            isDimmed={activeShapes.length > 0 || handles.length > 0}
          />
          <ShapeLayer {...layerProps} shapes={activeShapes} labels={labels.activeLabels} />
          {mark?.target.kind === "drawing" && drawing && (
            <DrawingPreview
              stroke={mark.stroke}
              buildPreview={drawing.buildPreview}
              projection={projection}
            />
          )}
          <HandleLayer handles={handles} selectedKey={selectedKey} transform={view.transform} />
          {mark?.target.kind === "placement" && (
            <HandleMarker
              {...convertToScreen(mark.position, view.transform)}
              color={placementColor}
              isSelected
              isCompact={false}
            />
          )}
        </ProjectedFrame>
      </LiveFrame>
      <GestureArea
        viewport={viewport}
        bounds={view.bounds}
        handles={onDragHandle ? settledHandles : EMPTY_LIST}
        canPlace={isPlacing}
        canDraw={drawing !== undefined}
        actionProps={actionProps}
        onEvent={handleEvent}
      />
      {props.hasControls !== false && (
        <CanvasControls
          filePath={image.filePath}
          viewportHeight={view.bounds.viewport.height}
          canNudge={canNudge}
          openControl={openControl}
          onOpenControl={setOpenControl}
          onFit={viewport.fitImage}
          onNudge={nudgeHandle}
          onCornerLayout={recordCornerSize}
          buttons={props.buttons}
          topLeft={props.topLeft}
          topRight={props.topRight}
          bottomLeft={props.bottomLeft}
          hint={props.hint}
        />
      )}
      <Loupe position={loupePosition} color={selectedHandle?.color ?? placementColor} projection={projection}>
        <ImageStack {...stackProps} layers={loupePosition ? layers : undefined} />
      </Loupe>
    </CanvasInput>
  );
}
