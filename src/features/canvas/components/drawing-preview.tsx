import { memo, type ReactElement } from "react";
import type { Point } from "../../../core/geometry/point";
import type { Drawing } from "../domain/scene";
import { buildShapePaths, type Projection } from "../domain/shape-paths";
import type { Stroke } from "../domain/stroke";
import { ColorPath, HaloPath, OverlaySvg } from "./shape-paths";

interface PreviewProps extends Pick<Drawing, "buildPreview"> {
  projection: Projection;
}

const SectionPaths = memo(function SectionPaths({
  samples,
  isHalo,
  buildPreview,
  projection,
}: PreviewProps & { samples: readonly Point[]; isHalo: boolean }): ReactElement[] {
  if (samples.length < 2) return [];
  const SectionPath = isHalo ? HaloPath : ColorPath;
  return buildShapePaths(buildPreview(samples), projection).map(({ styleKey, ...path }) => (
    <SectionPath key={styleKey} {...path} overlayScale={projection.overlayScale} opacity={1} />
  ));
});

/** Draws every halo before any color, so that no seam shows between the sections of `stroke`. */
export function DrawingPreview({ stroke, ...previewProps }: PreviewProps & { stroke: Stroke }): ReactElement {
  return (
    <OverlaySvg size={previewProps.projection.bounds}>
      {[true, false].map((isHalo) =>
        stroke.map((samples, index) => (
          <SectionPaths key={index} samples={samples} isHalo={isHalo} {...previewProps} />
        )),
      )}
    </OverlaySvg>
  );
}
