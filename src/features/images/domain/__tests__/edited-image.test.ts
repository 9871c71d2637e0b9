import { applyCrop, applyRotation } from "../edited-image";

const createFile = (widthPx, heightPx) => ({ filePath: "temporary/image.jpg", widthPx, heightPx });

const image = {
  file: createFile(400, 200),
  scale: { pxPerMm: 4, source: "dicomCalibrated" },
  redactions: [{ x: 10, y: 20, width: 100, height: 30 }],
};
const cropRect = { x: 50, y: 10, width: 200, height: 100 };

test("a quarter turn moves a redaction from the top left to the top right", () => {
  expect(applyRotation(image, createFile(200, 400)).redactions).toEqual([
    { x: 150, y: 10, width: 30, height: 100 },
  ]);
});

test("a quarter turn keeps the scale", () => {
  expect(applyRotation(image, createFile(200, 400)).scale).toEqual(image.scale);
});

test("a crop keeps the scale", () => {
  expect(applyCrop(image, { image: createFile(200, 100), cropRect }).scale).toEqual(image.scale);
});

test("a crop shifts and clips a redaction", () => {
  expect(applyCrop(image, { image: createFile(200, 100), cropRect }).redactions).toEqual([
    { x: 0, y: 10, width: 60, height: 30 },
  ]);
});

test("a crop drops a redaction outside it", () => {
  expect(
    applyCrop(image, { image: createFile(200, 100), cropRect: { ...cropRect, y: 100 } }).redactions,
  ).toEqual([]);
});

test("the scale and the redactions follow a cropper that halves its output", () => {
  expect(applyCrop(image, { image: createFile(100, 50), cropRect })).toMatchObject({
    scale: { pxPerMm: 2 },
    redactions: [{ x: 0, y: 5, width: 30, height: 15 }],
  });
});
