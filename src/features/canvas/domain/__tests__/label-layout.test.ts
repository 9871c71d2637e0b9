import fc from "fast-check";
import type { Point } from "../../../../core/geometry/point";
import { getPointObstacle, layOutLabels, updateLabels } from "../label-layout";
import { computeOverlapFraction, getRectCenter, intersectsRect, listRectCorners } from "../rect-queries";
import { getImageRect } from "../scene";
import type { LabelShape } from "../shape";

const IMAGE = { widthPx: 1400, heightPx: 4096 };
const PROJECTION = {
  transform: { scale: 0.125, x: 107.5, y: 0 },
  bounds: { x: 0, y: 0, width: 390, height: 512 },
  overlayScale: 1,
};
const KNEES = [
  { x: 400, y: 2100 },
  { x: 1000, y: 2100 },
] as const;

function buildLabel(anchor: Point, text = "HKA 17.2° varus"): LabelShape {
  return { kind: "label", anchor, text, color: "#FFFFFF" };
}

test("four values on each knee all get a label on a phone at fit zoom", () => {
  const texts = ["HKA 17.2° varus", "MPTA 83.5°", "LDFA 94.0°", "JLCA 6.7°"];
  const shapes = KNEES.flatMap((knee) => texts.map((text) => buildLabel(knee, text)));
  const handleRects = KNEES.map((knee) => getPointObstacle(knee, PROJECTION));
  expect(layOutLabels(shapes, IMAGE, PROJECTION, handleRects)).toHaveLength(8);
});

test("no label intersects another label or a reserved rectangle", () => {
  const point = fc.record({ x: fc.nat(IMAGE.widthPx), y: fc.nat(IMAGE.heightPx) });
  const property = fc.property(fc.array(point, { minLength: 1, maxLength: 30 }), (anchors) => {
    const reservedRects = anchors.map((anchor) => getPointObstacle(anchor, PROJECTION));
    const shapes = anchors.map((anchor) => buildLabel(anchor));
    const rects = layOutLabels(shapes, IMAGE, PROJECTION, reservedRects).map(({ rect }) => rect);
    for (const rect of rects) {
      expect([...rects, ...reservedRects].filter((other) => intersectsRect(rect, other))).toEqual([rect]);
    }
  });
  fc.assert(property, { seed: 1 });
});

test("labels at the four corners of an exported image lie inside it", () => {
  const bounds = getImageRect(IMAGE);
  const shapes = listRectCorners(bounds).map((corner) => buildLabel(corner));
  const labels = layOutLabels(shapes, IMAGE, {
    transform: { scale: 1, x: 0, y: 0 },
    bounds,
    overlayScale: 4,
  });
  expect(labels.map(({ rect }) => computeOverlapFraction(rect, bounds))).toEqual(
    Array(4).fill(expect.closeTo(1, 6)),
  );
});

test("a label prefers the margin beside a narrow image", () => {
  const [label] = layOutLabels([buildLabel(KNEES[0], "MPTA 83.5°")], IMAGE, PROJECTION);
  expect(getRectCenter(label!.rect).x).toBeLessThan(PROJECTION.transform.x);
});

test("a value whose anchor is out of view has no label", () => {
  expect(layOutLabels([buildLabel({ x: 400, y: 9000 })], IMAGE, PROJECTION)).toEqual([]);
});

test("during a drag a label shows the new value at its old position", () => {
  const labels = layOutLabels([buildLabel(KNEES[0], "MPTA 83.5°")], IMAGE, PROJECTION);
  const [updated] = updateLabels(labels, [buildLabel(KNEES[1], "MPTA 87.0°")], PROJECTION);
  expect(updated).toMatchObject({
    text: "MPTA 87.0°",
    rect: { x: expect.closeTo(labels[0]!.rect.x), y: expect.closeTo(labels[0]!.rect.y) },
  });
});
