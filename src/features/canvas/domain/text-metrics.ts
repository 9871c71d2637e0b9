import type { Rect } from "../../../core/geometry/rect";
import { createCenteredRect } from "./rect-queries";
import type { TextShape } from "./shape";

export const LINE_HEIGHT_RATIO = 1.3;

/** Upper bounds of the glyph advances of Source Sans 3 SemiBold, in em. Other characters count as wide. */
const ADVANCE_CLASSES: readonly (readonly [pattern: RegExp, advance: number])[] = [
  [/ /, 0.2],
  [/[.,:;'’·ijlI]/, 0.3],
  [/[()/°!frt-]/, 0.38],
  [/[0-9acegsvxyzFJLY+−–]/, 0.52],
  [/[mwMW%@]/, 0.88],
  [/[a-zà-ÿABCEKPRSTVXZ]/, 0.6],
  [/[!-~À-ß]/, 0.68],
];
const WIDE_ADVANCE = 1.2;

/** Returns a width that one line of `text` fits in. Layout needs it before any text is mounted. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let advanceSum = 0;
  for (const character of text) {
    advanceSum += ADVANCE_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? WIDE_ADVANCE;
  }
  return advanceSum * fontSize;
}

/** Returns the extent of `shape` in image pixels. */
export function getTextRect({ position, text, fontSizePx }: TextShape): Rect {
  const lines = text.split("\n");
  return createCenteredRect(position, {
    width: Math.max(...lines.map((line) => estimateTextWidth(line, fontSizePx))),
    height: lines.length * fontSizePx * LINE_HEIGHT_RATIO,
  });
}
