import type { Point } from "../../../core/geometry/point";
import { expandRect } from "../../../core/geometry/rect";
import { getRectCenter, moveRectInside } from "../../canvas/domain/rect-queries";
import { getImageRect, type ImageSize } from "../../canvas/domain/scene";
import type { TextShape } from "../../canvas/domain/shape";
import { estimateTextWidth, getTextRect } from "../../canvas/domain/text-metrics";
import type { AnnotationStyle } from "./annotation-style";

/** The font size as a fraction of the geometric mean of the image's edges. */
const BASE_FONT_RATIO = 0.016;
const FONT_RATIO_PER_WIDTH = 0.008;
const PADDING_EM = 0.25;

/** Breaks `line` between words, and inside a word that is wider than `maxWidth` by itself. */
function wrapLine(line: string, fontSize: number, maxWidth: number): string[] {
  const isTooWide = (text: string): boolean => estimateTextWidth(text.trimEnd(), fontSize) > maxWidth;
  const tokens = (line.match(/\S+\s*/g) ?? []).flatMap((word) => (isTooWide(word) ? [...word] : [word]));
  const lines: string[] = [];
  let currentLine = "";
  for (const token of tokens) {
    if (currentLine !== "" && isTooWide(currentLine + token)) {
      lines.push(currentLine.trimEnd());
      currentLine = "";
    }
    currentLine += token;
  }
  return [...lines, currentLine.trimEnd()];
}

/** Wraps `text` to the image's width, and shifts it from `position` as far as needed to stay inside. */
export function buildTextShape(
  text: string,
  position: Point,
  { color, width }: AnnotationStyle,
  image: ImageSize,
): TextShape {
  const fontSizePx =
    Math.sqrt(image.widthPx * image.heightPx) * (BASE_FONT_RATIO + FONT_RATIO_PER_WIDTH * width);
  const bounds = expandRect(getImageRect(image), -PADDING_EM * fontSizePx);
  const lines = text.split("\n").flatMap((line) => wrapLine(line, fontSizePx, bounds.width));
  const shape: TextShape = { kind: "text", position, text: lines.join("\n"), color, fontSizePx };
  return { ...shape, position: getRectCenter(moveRectInside(getTextRect(shape), bounds)) };
}
