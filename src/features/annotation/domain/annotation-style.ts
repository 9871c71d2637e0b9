import { overlayColors } from "../../../theme/tokens";
import type { Annotation } from "./annotation";

/** `width` is a line's width in points. It also sets the size of a text. */
export type AnnotationStyle = Pick<Annotation, "color" | "width">;

export const ANNOTATION_COLORS = [
  { name: "yellow", value: overlayColors.warning },
  { name: "pink", value: overlayColors.cut },
  { name: "cyan", value: overlayColors.femur },
  { name: "green", value: overlayColors.tibia },
  { name: "white", value: overlayColors.reference },
] as const;

export const ANNOTATION_WIDTHS = [
  { name: "thin", value: 2 },
  { name: "medium", value: 3 },
  { name: "thick", value: 6 },
] as const;

export const DEFAULT_ANNOTATION_STYLE: AnnotationStyle = {
  color: ANNOTATION_COLORS[0].value,
  width: ANNOTATION_WIDTHS[1].value,
};
