import { createFigureScaler, MAX_GROUP_PIXEL_COUNT } from "../figure-scale";

const GALLERY_FIGURE = { width: 339, height: 570, isGalleryImage: true };
const PLAN_FIGURE = { width: 211, height: 380 };

function createScaler(imageCount: number) {
  return createFigureScaler([PLAN_FIGURE, ...Array(imageCount).fill(GALLERY_FIGURE)]);
}

test("prints 10 long films at 240 dpi", () => {
  expect(createScaler(10)(GALLERY_FIGURE)).toBe(2.5);
});

test.each([100, 1000])("limits the total pixel count of %i images", (imageCount) => {
  const scale = createScaler(imageCount)(GALLERY_FIGURE);
  expect(imageCount * 339 * 570 * scale ** 2).toBeCloseTo(MAX_GROUP_PIXEL_COUNT);
});

test("prints a plan at 240 dpi beside 100 images", () => {
  expect(createScaler(100)(PLAN_FIGURE)).toBe(2.5);
});
