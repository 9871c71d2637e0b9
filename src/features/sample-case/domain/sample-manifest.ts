import type { Point } from "../../../core/geometry/point";
import type { LandmarkPoint } from "../../measurement/domain/measurement";

/** A synthetic long-leg radiograph of a right leg. Points are in image pixels. */
export interface SampleRadiograph {
  assetPath: string;
  thumbnailAssetPath: string;
  widthPx: number;
  heightPx: number;
  ballDiameterMm: number;
  ballRimPoints: Point[];
  /** The landmarks of `coronalLimb`. */
  landmarks: LandmarkPoint[];
}

/** The content of `sample-manifest.generated.json`, which `scripts/sample-radiographs` writes. */
export interface SampleManifest {
  preop: SampleRadiograph;
  postop: SampleRadiograph;
  /** The osteotomy that `postop` shows, in the pixels of `preop`. */
  cut: { hinge: Point; cutEnd: Point };
}
