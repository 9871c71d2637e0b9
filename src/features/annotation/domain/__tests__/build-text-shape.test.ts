import { computeOverlapFraction } from "../../../canvas/domain/rect-queries";
import { getImageRect } from "../../../canvas/domain/scene";
import { getTextRect } from "../../../canvas/domain/text-metrics";
import { DEFAULT_ANNOTATION_STYLE } from "../annotation-style";
import { buildTextShape } from "../build-text-shape";

const IMAGE = { widthPx: 1000, heightPx: 2400 };
const CORNER = { x: 1000, y: 2400 };
const SENTENCE = "Medial joint space narrowing with subchondral sclerosis and a marginal osteophyte";

test.each([
  ["a word", "Cyst"],
  ["a sentence", SENTENCE],
  ["a word wider than the image", "W".repeat(100)],
])("%s placed at a corner lies inside the image", (_, text) => {
  const rect = getTextRect(buildTextShape(text, CORNER, DEFAULT_ANNOTATION_STYLE, IMAGE));
  expect(computeOverlapFraction(rect, getImageRect(IMAGE))).toBeCloseTo(1, 6);
});

test("a long text breaks only between its words", () => {
  const { text } = buildTextShape(SENTENCE, CORNER, DEFAULT_ANNOTATION_STYLE, IMAGE);
  expect(text.split("\n").join(" ")).toBe(SENTENCE);
});
