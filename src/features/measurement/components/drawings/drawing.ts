import type { Point } from "../../../../core/geometry/point";
import type { AnatomyPart } from "./anatomy/anatomy-part";
import type { Mark } from "./marks";

/** A square region of a drawing, centered on (`x`, `y`). */
export interface Frame extends Point {
  size: number;
  /** Whether the region holds so many bones that their outlines are drawn thinner. */
  isDense?: boolean;
}

export interface Drawing {
  /** In painting order. */
  anatomy: readonly AnatomyPart[];
  /** The input that mirrors the drawing. Unmirrored, it shows a right side, or anterior on the right. */
  mirroredBy: "side" | "anteriorDirection" | null;
  /** The region that shows the tool as a whole. */
  frame: Frame;
  /** A prompt shows the first of these that contains its landmark, and otherwise `frame`. */
  detailFrames?: readonly Frame[];
  landmarks: Readonly<Record<string, Point>>;
  /** The tool's lines and angles. */
  marks: readonly Mark[];
}

export function isInsideFrame(point: Point, frame: Frame): boolean {
  return Math.max(Math.abs(point.x - frame.x), Math.abs(point.y - frame.y)) < frame.size / 2;
}

export function selectFrame(drawing: Drawing, activePoint: Point | undefined): Frame {
  if (activePoint === undefined) return drawing.frame;
  return drawing.detailFrames?.find((frame) => isInsideFrame(activePoint, frame)) ?? drawing.frame;
}
