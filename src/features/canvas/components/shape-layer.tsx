import { memo, useMemo, type ReactElement } from "react";
import type { Size } from "../../../core/geometry/rect";
import { overlayColors } from "../../../theme/tokens";
import { getLeader, type PlacedLabel } from "../domain/label-layout";
import type { Shape } from "../domain/shape";
import { buildShapePaths, formatSegments, type Projection, type ShapePath } from "../domain/shape-paths";
import { ColorPath, HaloPath, OverlaySvg } from "./shape-paths";
import { UserText, ValueLabel } from "./shape-texts";

interface ShapeLayerProps {
  shapes: readonly Shape[];
  labels: readonly PlacedLabel[];
  projection: Projection;
  /** The size of the parent view. */
  size: Size;
  isDimmed?: boolean;
}

const DIMMED_OPACITY = 0.45;
const LEADER_WIDTH = 0.75;
const LEADER_HALO_OPACITY = 0.4;

function buildLeaderPath(labels: readonly PlacedLabel[], overlayScale: number): Omit<ShapePath, "styleKey"> {
  return {
    data: formatSegments(labels.map(getLeader)),
    color: overlayColors.reference,
    width: LEADER_WIDTH * overlayScale,
    isDashed: false,
    fillOpacity: 0,
  };
}

/** The one renderer of shapes: for the canvas, for thumbnails and for exported images. */
export const ShapeLayer = memo(function ShapeLayer(props: ShapeLayerProps): ReactElement | null {
  const { shapes, labels, projection, size, isDimmed = false } = props;
  const paths = useMemo(() => buildShapePaths(shapes, projection), [shapes, projection]);
  if (shapes.length === 0) return null;

  const { overlayScale } = projection;
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  const leaderPath = buildLeaderPath(labels, overlayScale);
  return (
    <>
      <OverlaySvg size={size}>
        {labels.length > 0 && (
          <>
            <HaloPath {...leaderPath} overlayScale={overlayScale} opacity={opacity * LEADER_HALO_OPACITY} />
            <ColorPath {...leaderPath} overlayScale={overlayScale} opacity={opacity} />
          </>
        )}
        {paths.map(({ styleKey, ...path }) => (
          <HaloPath key={styleKey} {...path} overlayScale={overlayScale} opacity={opacity} />
        ))}
        {paths.map(({ styleKey, ...path }) => (
          <ColorPath key={styleKey} {...path} overlayScale={overlayScale} opacity={opacity} />
        ))}
      </OverlaySvg>
      {shapes
        .filter((shape) => shape.kind === "text")
        .map((shape, index) => (
          <UserText key={index} shape={shape} projection={projection} />
        ))}
      {labels.map(({ index, rect, text, color }) => (
        <ValueLabel
          key={index}
          {...rect}
          text={text}
          color={color}
          overlayScale={overlayScale}
          isDimmed={isDimmed}
        />
      ))}
    </>
  );
});
