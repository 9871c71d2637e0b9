import { addRedaction, buildRedactionHandles, dragRedaction, removeSelectedRedaction } from "../redaction";

const image = { widthPx: 400, heightPx: 200 };
const firstRect = { x: 100, y: 50, width: 60, height: 40 };
const secondRect = { x: 0, y: 0, width: 10, height: 10 };
const center = { redactionIndex: 0, cornerIndex: null };
const topLeftCorner = { redactionIndex: 0, cornerIndex: 0 };
const state = { redactions: [firstRect, secondRect], selection: center };

const dragFirstRect = (target, position) => dragRedaction(state, target, position, image).redactions[0];

test("a new redaction covers every pixel that it touches", () => {
  expect(addRedaction(state, { x: 1.8, y: 2.8, width: 3.3, height: 4.3 }, image).redactions[2]).toEqual({
    x: 1,
    y: 2,
    width: 5,
    height: 6,
  });
});

test("a rectangle without area is not added", () => {
  expect(addRedaction(state, { x: 5, y: 5, width: 50, height: 0 }, image)).toBe(state);
});

test("dragging a corner keeps the opposite corner", () => {
  expect(dragFirstRect(topLeftCorner, { x: 90, y: 30 })).toEqual({ x: 90, y: 30, width: 70, height: 60 });
});

test("a corner can cross the opposite corner", () => {
  expect(dragFirstRect(topLeftCorner, { x: 200, y: 100 })).toEqual({ x: 160, y: 90, width: 40, height: 10 });
});

test("a moved redaction keeps its size at the edge of the image", () => {
  expect(dragFirstRect(center, { x: 400, y: 0 })).toEqual({ ...firstRect, x: 340, y: 0 });
});

test("only the selected redaction is removed", () => {
  expect(removeSelectedRedaction(state)).toEqual({ redactions: [secondRect], selection: null });
});

test("only the selected redaction has corner handles", () => {
  expect(buildRedactionHandles(state).map(({ target }) => target.redactionIndex)).toEqual([0, 0, 0, 0, 0, 1]);
});
