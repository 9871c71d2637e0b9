import { createI18n } from "../../../../core/i18n/create-i18n";
import { createFormatter } from "../../../../core/i18n/formatter";
import { describeCalibrationSource, describeCalibrationWarning } from "../describe-calibration";

test.each([
  [null, "Uncalibrated"],
  [{ source: "line", lengthMm: 100 }, "Calibrated on a 100 mm line"],
  [{ source: "ball", diameterMm: 25.4 }, "Calibrated on a 25.4 mm ball"],
  [{ source: "dicomCalibrated" }, "Calibrated in the DICOM file"],
  [{ source: "dicomEstimated" }, "DICOM scale, estimated magnification"],
  [{ source: "dicomDetector" }, "DICOM detector spacing, magnification not corrected"],
])("%j reads %s", async (calibration, expected) => {
  const { t } = await createI18n("en");
  expect(describeCalibrationSource(calibration, t, createFormatter("en-GB", 1))).toBe(expected);
});

test("only estimated and detector scales carry a warning", async () => {
  const { t } = await createI18n("en");
  const sources = ["line", "ball", "dicomCalibrated", "dicomEstimated", "dicomDetector"];
  expect(sources.filter((source) => describeCalibrationWarning({ source }, t) !== null)).toEqual([
    "dicomEstimated",
    "dicomDetector",
  ]);
});
