import type toolMessages from "../../../core/i18n/locales/en/tools.json";
import type { Point } from "../../../core/geometry/point";
import type { Rect } from "../../../core/geometry/rect";
import type { Shape } from "../../canvas/domain/shape";
import type { LandmarkPoint, Measurement } from "./measurement";
import type { Orientation } from "./orientation";
import type { ReferenceDefinition } from "./reference-range";
import type { ToolKey } from "./tool-keys";

type ToolMessages = typeof toolMessages;

// Keys derive from the messages, so a tool whose strings are missing does not compile.
export type ValueKey = keyof ToolMessages["values"];
export type LandmarkKey = keyof ToolMessages["landmarks"];
type DirectionKey = keyof ToolMessages["directions"];
type ViewKey = keyof ToolMessages["views"];

export type ToolGroup = "limb" | "spine" | "trauma" | "general";
export type ValueUnit = Exclude<Measurement["unit"], "px">;
export type LandmarkPair = readonly [LandmarkKey, LandmarkKey];

/** The positions placed so far, among which each `Key` is present. */
export type Landmarks<Key extends LandmarkKey = never> = Record<Key, Point> &
  Partial<Record<LandmarkKey, Point>>;

/** A value and the figure that shows it. Both come from the same vectors, so they cannot disagree. */
export interface Construction {
  /** Lengths are in image pixels. NaN when the landmarks define no value. */
  value: number;
  shapes: readonly Shape[];
  /** Absent for a value that has no label on the image. */
  labelAnchor?: Point;
}

export interface ValueDefinition<Key extends LandmarkKey = LandmarkKey> {
  key: ValueKey;
  unit: ValueUnit;
  directions?: { negative?: DirectionKey; positive?: DirectionKey };
  reference?: ReferenceDefinition;
  /** The value appears as soon as these are placed. */
  landmarks: readonly Key[];
  evaluate(landmarks: Landmarks<NoInfer<Key>>, orientation: Orientation): Construction;
}

/** A solid line between two landmarks, which must not coincide. */
export interface SegmentDefinition {
  ends: LandmarkPair;
  color: string;
  /** The fraction of its length by which the line continues past each end. */
  overhang?: number;
}

interface SideCheck {
  /** Each pair is a medial landmark, then a lateral one. */
  pairs: readonly LandmarkPair[];
  /** Whether the landmarks of a pair look alike, so that the user may have exchanged them. */
  isSwappable: boolean;
  /** A proximal landmark, then a distal one. Without it, distal is the patient's inferior direction. */
  axis?: LandmarkPair;
}

export interface ToolDefinition {
  key: ToolKey;
  group: ToolGroup;
  view: ViewKey;
  /** In tap order. */
  landmarks: readonly LandmarkKey[];
  /** Maps a landmark whose key several bones share to the key of this tool's prompt for it. */
  promptKeys?: Partial<Record<LandmarkKey, LandmarkKey>>;
  values: readonly [ValueDefinition, ...ValueDefinition[]];
  segments: readonly SegmentDefinition[];
  /** Landmarks that must not coincide although no segment joins them. */
  distinctPairs?: readonly LandmarkPair[];
  /** The input without which the sign of a value is unknown. */
  needs?: "side" | "anteriorDirection";
  /** On a lateral view: a posterior landmark, then an anterior one. They show which way the patient faces. */
  anteriorPair?: LandmarkPair;
  /** Whether the tool offers end vertebrae and the supplement. */
  isSpinalCurve?: boolean;
  sideCheck?: SideCheck;
  /** A line that is nearer to `expected` than to the other axis on an upright image. A vertical one runs down. */
  uprightCheck?: { line: LandmarkPair; expected: "vertical" | "horizontal" };
  /** Each pair is a posterior corner, then an anterior one. Both endplates face the same way. */
  endplates?: { upper: LandmarkPair; lower: LandmarkPair };
  /** Returns the region to show once the last of `points` is placed, or null to keep the view. */
  getFocusRegion?(points: readonly LandmarkPoint[]): Rect | null;
}

/** Infers the parameter type of `evaluate` from `landmarks`. */
export function defineValue<Key extends LandmarkKey>(definition: ValueDefinition<Key>): ValueDefinition<Key> {
  return definition;
}
