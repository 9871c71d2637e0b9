import { convertToScreen, followView, moveView } from "../view-transform";

const BOUNDS = { image: { widthPx: 1400, heightPx: 4096 }, viewport: { width: 390, height: 512 } };
const FITTED = { scale: 0.125, x: 107.5, y: 0 };
const CENTER = { x: 195, y: 256 };

test("the zoom reaches 8 points per image pixel", () => {
  expect(moveView(FITTED, CENTER, CENTER, 1000, BOUNDS).scale).toBe(8);
});

test("the image cannot be panned out of the viewport", () => {
  const transform = moveView(FITTED, CENTER, { x: 5000, y: -5000 }, 1, BOUNDS);
  expect(convertToScreen({ x: 0, y: 4096 }, transform)).toEqual(CENTER);
});

test("an image beyond the pan limit does not jump when a pan starts", () => {
  expect(moveView({ ...FITTED, y: 400 }, CENTER, { x: 195, y: 251 }, 1, BOUNDS).y).toBe(395);
});

test("a following view zooms about the same screen point as its leader", () => {
  const follower = { scale: 0.5, x: 95, y: 56 };
  const zoomed = followView(follower, FITTED, moveView(FITTED, CENTER, CENTER, 2, BOUNDS));
  expect(zoomed).toEqual({ scale: 1, x: -5, y: -144 });
});
