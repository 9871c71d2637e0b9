import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createTestValueContext } from "../../../../../dev/testing/create-test-value-context";
import { createFormatter } from "../../../../core/i18n/formatter";
import { listDerivedFindings } from "../derived-findings";

const image = buildImage(buildCase(), { pxPerMm: 2.5 });
let context;

beforeAll(async () => {
  context = await createTestValueContext();
});

function buildResult(tool, value, overrides = {}) {
  return buildMeasurement(image, { tool, values: { [tool]: value }, ...overrides });
}

function findText(key, measurements, contextOverrides = {}) {
  return listDerivedFindings(measurements, { ...context, ...contextOverrides }).find(
    (finding) => finding.key === key,
  )?.text;
}

describe("the side of a three-point HKA", () => {
  const hka = buildMeasurement(image, { tool: "hka", side: "R" });
  const limb = buildMeasurement(image, { side: "R" });

  test("is questioned when the landmarks of its knee show the other side", () => {
    expect(findText("sideMismatch0", [limb, { ...hka, side: "L" }])).toContain("may be reversed");
  });

  test("is questioned when a later measurement shows that the image is mirrored", () => {
    const mirroredLimb = { ...limb, side: "L", options: { isMirrored: true } };
    expect(findText("sideMismatch0", [{ ...hka, side: "L" }, mirroredLimb])).toContain("may be reversed");
  });

  test("is accepted when the landmarks of its knee agree", () => {
    expect(findText("sideMismatch0", [limb, hka])).toBeUndefined();
  });

  test("is not compared with the other knee", () => {
    const points = limb.points.map((point) => ({ ...point, x: 1200 - point.x }));
    expect(findText("sideMismatch0", [{ ...limb, side: "L", points }, hka])).toBeUndefined();
  });
});

describe("pelvic mismatch", () => {
  const consistentPelvis = [
    buildResult("pelvicIncidence", 42),
    buildResult("pelvicTilt", -6.6),
    buildResult("sacralSlope", 48.6),
  ];

  test("is absent for a negative tilt that adds up", () => {
    expect(findText("pelvicMismatch", consistentPelvis)).toBeUndefined();
  });

  test("is absent at exactly 1°", () => {
    expect(
      findText("pelvicMismatch", [...consistentPelvis, buildResult("sacralSlope", 49.6)]),
    ).toBeUndefined();
  });

  test("compares the newest values, whichever tools gave them", () => {
    expect(findText("pelvicMismatch", [...consistentPelvis, buildResult("sacralSlope", 51.6)])).toContain(
      "by 3.0°",
    );
  });

  test("ignores a practice attempt", () => {
    expect(
      findText("pelvicMismatch", [...consistentPelvis, buildResult("sacralSlope", 60, { role: "practice" })]),
    ).toBeUndefined();
  });
});

test.each([
  [-2.1, 176.9, "I"],
  [-2, 176.9, "II"],
  [2.1, 176.9, "III"],
  [-2.1, 177, "IV"],
  [2.04, 183.04, "V"],
  [2.1, 183, "VI"],
  [-2.1, 183.1, "VII"],
  [0, 183.1, "VIII"],
  [2.1, 183.1, "IX"],
])(
  "an arithmetic HKA of %d and an obliquity of %d are CPAK type %s",
  (arithmeticHka, arithmeticJlo, expected) => {
    const limb = buildMeasurement(image, { values: { arithmeticHka, arithmeticJlo, limbLength: 800 } });
    expect(findText("cpakR", [limb])).toContain(`Type ${expected}:`);
  },
);

test("the CPAK type does not depend on the angle precision", () => {
  const limb = buildMeasurement(image, {
    values: { arithmeticHka: -2.4, arithmeticJlo: 176.6, limbLength: 800 },
  });
  expect(findText("cpakR", [limb], { formatter: createFormatter("en-GB", 0) })).toContain("Type I:");
});

describe("leg length difference", () => {
  const limbs = [
    buildMeasurement(image, { side: "R", values: { limbLength: 812 } }),
    buildMeasurement(image, { side: "L", values: { limbLength: 800 } }),
  ];

  test("names the shorter side", () => {
    expect(findText("legLengthDifference", limbs)).toBe("Left 12.0 mm shorter");
  });

  test("reads in pixels on an uncalibrated image", () => {
    expect(findText("legLengthDifference", limbs, { isCalibrated: false })).toBe(
      "Left 12 px shorter, uncalibrated",
    );
  });
});

describe("sagittal balance", () => {
  const spine = [
    buildResult("pelvicIncidence", 60),
    buildResult("lumbarLordosis", 45),
    buildResult("sagittalVerticalAxis", 96),
    buildResult("pelvicTilt", 19),
  ];

  test("subtracts lordosis from pelvic incidence", () => {
    expect(findText("lordosisMismatch", spine)).toBe("15.0°");
  });

  test("grades the three SRS-Schwab modifiers", () => {
    expect(findText("schwabModifiers", spine)).toBe("PI − LL (+) · SVA (++) · PT (0)");
  });

  test("does not grade an SVA in pixels", () => {
    expect(findText("schwabModifiers", spine, { isCalibrated: false })).toBe("PI − LL (+) · PT (0)");
  });

  test("does not grade a child", () => {
    expect(findText("schwabModifiers", spine, { age: 15 })).toBeUndefined();
  });
});
