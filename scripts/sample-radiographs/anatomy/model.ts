import { rotateVector } from "../../../src/core/geometry/angle";
import { parseContour, transformContour, type Contour } from "../../../src/core/geometry/contour";
import { addVectors, type Point } from "../../../src/core/geometry/point";

/** A band with a Gaussian profile: a plate of bone seen edge-on or, with a negative `attenuation`, a hollow. */
export interface DensityBand {
  path: Contour;
  sigmaMm: number;
  attenuation: number;
}

export interface Bone {
  /** The silhouette, followed by its holes. */
  outlines: readonly Contour[];
  /** Anteroposterior depth relative to a circular cross-section. */
  depthRatio: number;
  /** See `inflateSilhouette`. */
  endRoundness: number;
  /** Cortical thickness, interpolated between levels in ascending order of y. */
  cortexProfile: readonly (readonly [y: number, thicknessMm: number])[];
  /** The width over which the bone thins out to its silhouette. Without it the edge is rounded. */
  edgeFadeMm?: number;
  /** The stress trajectories along which trabeculae are oriented. */
  trajectories: readonly Contour[];
  bands: readonly DensityBand[];
}

/** The local coordinate system of a joint. Its methods return model coordinates. */
export class JointFrame {
  constructor(
    readonly origin: Point,
    private readonly rotationDeg: number,
  ) {}

  getPoint(x: number, y: number): Point {
    return addVectors(this.origin, rotateVector({ x, y }, this.rotationDeg));
  }

  parseContour(source: string): Contour {
    return transformContour(parseContour(source), ({ x, y }) => this.getPoint(x, y));
  }

  createBand(source: string, sigmaMm: number, attenuation: number): DensityBand {
    return { path: this.parseContour(source), sigmaMm, attenuation };
  }

  /** Returns a rounded cancellous bone with a thin cortex. */
  createCancellousBone(source: string, depthRatio: number, bands: readonly DensityBand[] = []): Bone {
    const outlines = [this.parseContour(source)];
    return {
      outlines,
      depthRatio,
      endRoundness: 1,
      cortexProfile: [[0, 0.1]],
      edgeFadeMm: 2,
      trajectories: [this.parseContour("0,0 0,10")],
      bands,
    };
  }
}
