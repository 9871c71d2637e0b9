import { buildDoubleLevelPlan, buildPlan } from "../../../../../dev/seed/plan-builders";
import { createI18n } from "../../../../core/i18n/create-i18n";
import { createFormatter } from "../../../../core/i18n/formatter";
import { createDescriptionContext, describePlanUpdate, describeWarnings } from "../plan-description";
import { presentPlan } from "../plan-presentation";
import { recomputePlan, solvePlan } from "../recompute-plan";
import { image, planLimb, valgusLimb, varusLimb } from "./fixtures";

const formatter = createFormatter("en-GB", 1);
const plan = buildPlan(varusLimb, image);
let i18n;

beforeAll(async () => {
  i18n = await createI18n("en");
});

function presentRecords(overrides = {}) {
  return presentPlan({ plan, measurement: varusLimb, image, age: null, ...overrides }, i18n, formatter);
}

test("names both cuts and both targets of a double level", () => {
  expect(presentRecords({ plan: buildDoubleLevelPlan(varusLimb, image) }).description).toMatchObject({
    title: "Lateral closing DFO + Medial opening HTO",
    target: "LDFA 87.0°, then 62.5% of plateau width from medial",
  });
});

test("prints no millimetres for an uncalibrated image", () => {
  const presentation = presentRecords({ image: { ...image, pxPerMm: null, calibration: null } });

  expect(JSON.stringify(presentation)).not.toMatch(/\d mm/);
});

test("warns of every wedge from uncorrected detector spacing", () => {
  const { description } = presentRecords({ image: { ...image, calibration: { source: "dicomDetector" } } });

  expect(description.warnings).toEqual([i18n.t("images:calibration.warning.dicomDetector")]);
});

test("states which bone is outside its range", () => {
  const { description } = presentRecords({ measurement: valgusLimb, plan: buildPlan(valgusLimb, image) });

  expect(description.deformity).toBe("Tibia (MPTA 92.6°) and femur (LDFA 81.9°) are out of range.");
});

test("states no range for a child under 8", () => {
  expect(presentRecords({ age: 6 }).description.deformity).toBeNull();
});

test.each([
  ["HTO_open", /longer$/],
  ["HTO_close", /shorter$/],
])("gives the change in limb length of %s in words", (procedure, expectedText) => {
  const { description } = presentRecords({ plan: buildPlan(varusLimb, image, { procedure }) });

  expect(description.limbLengthChange.text).toMatch(expectedText);
});

test.each([
  ["HTO_open", "after"],
  ["HTO_close", "before"],
])("shades the wedge of %s only %s the correction", (procedure, expectedView) => {
  const { scenes } = presentRecords({ plan: buildPlan(varusLimb, image, { procedure }) });
  const shadedViews = Object.keys(scenes).filter((view) =>
    scenes[view].shapes.some(({ kind }) => kind === "polygon"),
  );

  expect(shadedViews).toEqual([expectedView]);
});

test("compares the stored correction with the updated one", () => {
  const storedPlan = { ...plan, correctionDeg: 9, wedgeMm: 9.5 };
  const result = planLimb({
    hinge: { x: 360, y: 1340 },
    cutEnd: { x: 510, y: 1340 },
    targetMode: "angle",
    targetValue: 10,
  });

  expect(
    describePlanUpdate(storedPlan, result, createDescriptionContext(image, null, i18n, formatter)),
  ).toEqual(["Medial opening HTO: 9.0° (9.5 mm) would become 10.0° (10.6 mm)."]);
});

test("a warning keeps the decimal that causes it at a precision of 0", () => {
  const solution = planLimb({ targetMode: "angle", targetValue: 20.3 });
  const context = createDescriptionContext(image, null, i18n, createFormatter("en-GB", 0));

  expect(describeWarnings(solution, context)).toContain("The correction is 20.3°, over 20°.");
});

describe("a plan entered as a 10 mm wedge", () => {
  const wedgePlan = buildPlan(varusLimb, image, { targetMode: "wedge", targetValue: 10 });
  const editedLimb = {
    points: varusLimb.points.map((point) =>
      point.key === "hipCenter" ? { ...point, x: point.x + 40 } : point,
    ),
  };

  test("says that its HKA is a result", () => {
    expect(presentRecords({ plan: wedgePlan }).description.target).toMatch(/^HKA .*, from “What if”$/);
  });

  test("keeps its wedge when a landmark moves", () => {
    expect(recomputePlan(wedgePlan, editedLimb, image).wedgeMm).toBeCloseTo(10, 6);
  });

  test("reports a moved landmark as a change of HKA", () => {
    const result = solvePlan(wedgePlan, editedLimb, image);

    expect(
      describePlanUpdate(wedgePlan, result, createDescriptionContext(image, null, i18n, formatter)),
    ).toEqual([expect.stringMatching(/^Medial opening HTO: HKA .* would become HKA 2\.\d° varus\.$/)]);
  });
});
