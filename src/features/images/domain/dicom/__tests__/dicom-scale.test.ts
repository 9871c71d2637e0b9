import { buildDicomFile } from "../../../../../../dev/testing/build-dicom-file";
import { computeStoredGeometry } from "../dicom-scale";
import { parseDataSet } from "../parse-data-set";

function computeGeometry(attributes, frameSize = { width: 100, height: 200 }) {
  return computeStoredGeometry(parseDataSet(buildDicomFile(attributes)), frameSize);
}

const DETECTOR = "0.2\\0.2";
const CORRECTED = "0.16\\0.16";

test.each([
  ["Pixel Spacing alone", "dicomDetector", 20, { pixelSpacing: DETECTOR }],
  ["Imager Pixel Spacing alone", "dicomDetector", 20, { imagerPixelSpacing: DETECTOR }],
  ["two equal spacings", "dicomDetector", 20, { pixelSpacing: DETECTOR, imagerPixelSpacing: DETECTOR }],
  [
    "a magnification factor of 1",
    "dicomDetector",
    20,
    { imagerPixelSpacing: DETECTOR, magnificationFactor: 1 },
  ],
  [
    "a factor without a detector spacing",
    "dicomDetector",
    20,
    { pixelSpacing: DETECTOR, magnificationFactor: 1.25 },
  ],
  ["a resampled image", "dicomDetector", 40, { pixelSpacing: "0.4\\0.4", imagerPixelSpacing: DETECTOR }],
  [
    "a magnification factor of 1.25",
    "dicomEstimated",
    16,
    { imagerPixelSpacing: DETECTOR, magnificationFactor: 1.25 },
  ],
  ["a corrected spacing", "dicomEstimated", 16, { pixelSpacing: CORRECTED, imagerPixelSpacing: DETECTOR }],
  [
    "a corrected spacing with its factor",
    "dicomEstimated",
    16,
    { pixelSpacing: CORRECTED, imagerPixelSpacing: DETECTOR, magnificationFactor: 1.25 },
  ],
  [
    "calibration type GEOMETRY",
    "dicomEstimated",
    16,
    { pixelSpacing: CORRECTED, calibrationType: "GEOMETRY" },
  ],
  [
    "calibration type FIDUCIAL",
    "dicomCalibrated",
    16,
    { pixelSpacing: CORRECTED, calibrationType: "FIDUCIAL" },
  ],
])("%s: source %s, %d mm per 100 px", (_name, source, lengthMm, attributes) => {
  expect(computeGeometry(attributes).scale).toEqual({ source, pxPerMm: expect.closeTo(100 / lengthMm, 6) });
});

test.each([undefined, "", "0.000\\0.000", "-0.2\\0.2", "0.2", "0,2\\0,2"])(
  "the spacing %p gives no scale",
  (pixelSpacing) => {
    expect(computeGeometry({ pixelSpacing, calibrationType: "FIDUCIAL" }).scale).toBeNull();
  },
);

test("rows twice as far apart as columns double the height", () => {
  expect(computeGeometry({ pixelSpacing: "0.5\\0.25" })).toMatchObject({
    size: { width: 100, height: 400 },
    scale: { pxPerMm: 4 },
  });
});

test("Pixel Aspect Ratio squares the pixels of an image without spacing", () => {
  expect(computeGeometry({ pixelAspectRatio: "2\\3" })).toEqual({
    size: { width: 150, height: 200 },
    scale: null,
  });
});

test("the scale follows the reduction to 4096 px", () => {
  expect(computeGeometry({ pixelSpacing: "0.125\\0.125" }, { width: 3000, height: 8192 })).toMatchObject({
    size: { width: 1500, height: 4096 },
    scale: { pxPerMm: 4 },
  });
});
