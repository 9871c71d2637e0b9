import { fitCircle, type Circle } from "../../../core/geometry/circle";
import type { Line } from "../../../core/geometry/line";
import type { LandmarkPoint, MeasurementOptions } from "./measurement";
import type { LandmarkKey, LandmarkPair, Landmarks, ToolDefinition } from "./tool-definition";

const HEAD_LANDMARKS: readonly LandmarkKey[] = [
  "hipCenter",
  "femoralHeadCenter",
  "secondFemoralHeadCenter",
  "contralateralHeadCenter",
];
const RIM_POINT_NUMBERS = [1, 2, 3];

/** Whether `landmark` is the center of a femoral head, which a fitted circle can give. */
export function isHeadLandmark(landmark: LandmarkKey): boolean {
  return HEAD_LANDMARKS.includes(landmark);
}

export function listRimKeys(landmark: LandmarkKey): string[] {
  return RIM_POINT_NUMBERS.map((pointNumber) => `${landmark}Rim${pointNumber}`);
}

/** Returns each head whose rim points are all placed. `circle` is null when they define none. */
export function listHeadCircles(
  points: readonly LandmarkPoint[],
): { landmark: LandmarkKey; circle: Circle | null }[] {
  return HEAD_LANDMARKS.flatMap((landmark) => {
    const rimKeys = listRimKeys(landmark);
    const rimPoints = points.filter((point) => rimKeys.includes(point.key));
    return rimPoints.length === rimKeys.length ? [{ landmark, circle: fitCircle(rimPoints) }] : [];
  });
}

export function indexLandmarks(points: readonly LandmarkPoint[]): Landmarks {
  return Object.fromEntries(points.map(({ key, x, y }) => [key, { x, y }]));
}

export function hasLandmarks<Key extends LandmarkKey>(
  landmarks: Landmarks,
  keys: readonly Key[],
): landmarks is Landmarks<Key> {
  return keys.every((key) => landmarks[key] !== undefined);
}

/** Returns null until both landmarks are placed. */
export function findLine(landmarks: Landmarks, [startKey, endKey]: LandmarkPair): Line | null {
  const start = landmarks[startKey];
  const end = landmarks[endKey];
  return start && end ? { start, end } : null;
}

/** Returns the landmarks that complete `tool` under `options`, in tap order. */
export function listRequiredLandmarks(tool: ToolDefinition, options: MeasurementOptions = {}): LandmarkKey[] {
  return tool.landmarks.filter((landmark) => landmark !== "secondFemoralHeadCenter" || options.hasSecondHead);
}
