import { findLabelGroup, findNearestGroup } from "../hit-test";
import { listRectCorners } from "../rect-queries";
import type { ShapeGroup } from "../scene";
import type { Shape } from "../shape";

const color = "#FFFFFF";
const LABEL: Shape = { kind: "label", anchor: { x: 0, y: 0 }, text: "35°", color };
const AREA_CORNERS = listRectCorners({ x: 400, y: 0, width: 100, height: 100 });
const GROUPS: ShapeGroup[] = [
  {
    id: "upper",
    shapes: [{ kind: "line", start: { x: 0, y: 0 }, end: { x: 100, y: 0 }, color }, LABEL, LABEL],
  },
  { id: "lower", shapes: [{ kind: "line", start: { x: 0, y: 10 }, end: { x: 100, y: 10 }, color }] },
  { id: "circle", shapes: [{ kind: "circle", center: { x: 250, y: 50 }, radius: 50, color }, LABEL] },
  { id: "area", shapes: [{ kind: "polygon", points: AREA_CORNERS, fillOpacity: 1, color }] },
  {
    id: "text",
    shapes: [{ kind: "text", position: { x: 100, y: 300 }, text: "Osteophyte", fontSizePx: 20, color }],
  },
];

test.each([
  ["the nearer of two lines", { x: 50, y: 4 }, "upper"],
  ["nothing on the extension of a line", { x: 130, y: 0 }, undefined],
  ["a circle at its rim", { x: 302, y: 50 }, "circle"],
  ["nothing at the center of a large circle", { x: 250, y: 50 }, undefined],
  ["a filled polygon anywhere inside it", { x: 450, y: 50 }, "area"],
  ["a text at its first letter", { x: 55, y: 300 }, "text"],
])("a tap selects %s", (_, point, expectedId) => {
  expect(findNearestGroup(GROUPS, point, 10)?.id).toBe(expectedId);
});

test("a label belongs to the group that built it", () => {
  expect(findLabelGroup(GROUPS, 2)?.id).toBe("circle");
});
