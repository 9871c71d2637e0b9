import { buildMeasurement, buildPoints } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage, createSeedId, SEED_INSTANT } from "../../../../../dev/seed/record-builders";
import { TOOL_COORDINATES } from "../../../../../dev/seed/tool-coordinates";
import { rotateVector } from "../../../../core/geometry/angle";
import { createDraft, getApparentSide } from "../draft";
import { GUIDED_PASSES } from "../guided-passes";
import { indexLandmarks } from "../landmarks";
import { applyDraftChange, listPlacedPoints, listSteps, setPlacedPoints } from "../placement";
import { reviewDrafts } from "../review-drafts";
import { TOOL_KEYS } from "../tool-keys";
import { CONDYLE_PAIR } from "../tools/limb/limb-segments";
import { SACRAL_PAIR } from "../tools/spine/endplates";

const image = buildImage(buildCase(), { pxPerMm: 2.5 });

function buildDraft(tool, coordinates = {}, overrides = {}) {
  return buildMeasurement(image, {
    tool,
    points: buildPoints({ ...TOOL_COORDINATES[tool], ...coordinates }),
    ...overrides,
  });
}

function createEmptyDraft(tool, source = {}) {
  return createDraft(tool, {
    id: createSeedId(),
    createdAt: SEED_INSTANT,
    image,
    caseSide: "R",
    measurements: [],
    ...source,
  });
}

function buildRotatedDraft(tool, angleDeg) {
  const draft = buildDraft(tool);
  return { ...draft, points: draft.points.map((point) => ({ ...point, ...rotateVector(point, angleDeg) })) };
}

function reviewAfterFix(drafts, fixKey) {
  const { change } = reviewDrafts(drafts, image).issue.fixes.find(({ key }) => key === fixKey);
  return reviewDrafts(applyDraftChange(drafts, change), image);
}

describe("placing points", () => {
  test.each(TOOL_KEYS)("%s can be saved once its points are placed", (tool) => {
    expect(reviewDrafts([buildDraft(tool)], image)).toMatchObject({ issue: null, canSave: true });
  });

  test("shows the femoral values, but cannot save, after the first four points of coronalLimb", () => {
    const draft = buildDraft("coronalLimb");
    const review = reviewDrafts([{ ...draft, points: draft.points.slice(0, 4) }], image);
    expect(Object.keys(review.measurements[0].values)).toEqual(["ldfa", "femurLength"]);
    expect(review.canSave).toBe(false);
  });

  test.each(TOOL_KEYS)("%s reports coincident points and shows no value", (tool) => {
    const draft = buildDraft(tool);
    const review = reviewDrafts(
      [{ ...draft, points: draft.points.map(({ key }) => ({ key, x: 5, y: 5 })) }],
      image,
    );
    expect(review).toMatchObject({ issue: { key: "coincidentPoints" }, canSave: false });
    expect(review.measurements[0].values).toEqual({});
  });

  test("waits for the second femoral head once it is switched on", () => {
    const drafts = applyDraftChange([buildDraft("pelvicTilt")], { options: { hasSecondHead: true } });
    expect(reviewDrafts(drafts, image).canSave).toBe(false);
  });
});

describe("a fitted head", () => {
  function reviewRim(rimCoordinates) {
    const drafts = applyDraftChange([buildDraft("hka")], { options: { usesHeadCircle: true } });
    return reviewDrafts(
      setPlacedPoints(drafts, [...listPlacedPoints(drafts), ...buildPoints(rimCoordinates)]),
      image,
    );
  }

  test("stores the center of its rim points as the landmark", () => {
    const { measurements } = reviewRim({
      hipCenterRim1: [440, 200],
      hipCenterRim2: [500, 140],
      hipCenterRim3: [560, 200],
    });
    expect(indexLandmarks(measurements[0].points).hipCenter).toEqual({ x: 500, y: 200 });
  });

  test("rejects nearly collinear rim points", () => {
    const review = reviewRim({
      hipCenterRim1: [440, 200],
      hipCenterRim2: [500, 198],
      hipCenterRim3: [560, 200],
    });
    expect(review).toMatchObject({ issue: { key: "invalidCircle" }, canSave: false });
  });
});

describe("side", () => {
  test.each([
    ["L", "L"],
    ["bilateral", null],
    ["NA", null],
  ])("of a case with side %s starts as %s", (caseSide, expected) => {
    expect(createEmptyDraft("hka", { caseSide }).side).toBe(expected);
  });

  test("is asked for before HKA is shown", () => {
    const review = reviewDrafts([buildDraft("hka", {}, { side: null })], image);
    expect([review.issue.key, review.measurements[0].values]).toEqual(["unknownSide", {}]);
  });

  test.each([
    "coronalLimb",
    "mpta",
    "ldfa",
    "jlca",
    "lpfa",
    "ldta",
    "baumannAngle",
    "acetabularIndex",
    "lateralCenterEdgeAngle",
  ])("is questioned when the landmarks of %s contradict it", (tool) => {
    expect(reviewDrafts([buildDraft(tool, {}, { side: "L" })], image)).toMatchObject({
      issue: { key: "contradictsSideL" },
      canSave: false,
    });
  });

  test.each([
    ["swapMedialLateral", "L", 9.2],
    ["changeSideR", "R", -9.2],
    ["confirmMirrored", "L", -9.2],
  ])("after the fix %s is %s, with an HKA of %d", (fixKey, side, expectedHka) => {
    const review = reviewAfterFix([buildDraft("coronalLimb", {}, { side: "L" })], fixKey);
    expect(review).toMatchObject({
      canSave: true,
      measurements: [{ side, values: { hka: expect.closeTo(expectedHka, 1) } }],
    });
  });

  test("cannot excuse condyles that contradict the plateau", () => {
    const drafts = applyDraftChange([buildDraft("coronalLimb")], { swaps: [CONDYLE_PAIR] });
    expect(reviewDrafts(drafts, image)).toMatchObject({
      issue: { key: "contradictoryPairs", fixes: [{ key: "swapCondyles" }] },
      canSave: false,
    });
  });

  test("appears as the other side on a mirrored image", () => {
    expect(getApparentSide(buildDraft("hka", {}, { options: { isMirrored: true } }))).toBe("L");
  });

  test("is read as mirrored on an image that the user has confirmed as mirrored", () => {
    const measurements = [buildDraft("coronalLimb", {}, { options: { isMirrored: true } })];
    expect(createEmptyDraft("hka", { measurements }).options.isMirrored).toBe(true);
  });
});

describe.each([
  "jlca",
  "bohlerAngle",
  "mearyAngle",
  "coronalBalance",
  "sagittalVerticalAxis",
  "pelvicParameters",
  "thoracicKyphosis",
  "lumbarLordosis",
  "t1PelvicAngle",
])("%s on a film on its side", (tool) => {
  test("asks which way is up before showing a value", () => {
    const review = reviewDrafts([buildRotatedDraft(tool, 90)], image);
    expect([review.issue.key, review.measurements[0].values]).toEqual(["unknownSuperior", {}]);
  });

  test("gives the upright values after the answer", () => {
    const { measurements } = reviewAfterFix([buildRotatedDraft(tool, 90)], "right");
    expect(Object.values(measurements[0].values)).toEqual(
      Object.values(buildDraft(tool).values).map((value) => expect.closeTo(value)),
    );
  });
});

test("SVA takes its anterior direction from the S1 corners of an earlier measurement", () => {
  const measurements = [buildDraft("pelvicParameters")];
  expect(createEmptyDraft("sagittalVerticalAxis", { measurements }).anteriorDirection).toBe("right");
});

test("asks which way is up when the spine is upside down", () => {
  expect(reviewDrafts([buildRotatedDraft("lumbarLordosis", 180)], image).issue.key).toBe("unknownSuperior");
});

describe("swapped corners", () => {
  test("of S1 are corrected by the offered swap", () => {
    const draft = buildDraft("pelvicParameters");
    const review = reviewAfterFix(applyDraftChange([draft], { swaps: [SACRAL_PAIR] }), "swapSacralCorners");
    expect(review.measurements).toEqual([draft]);
  });

  test("of one endplate of a kyphosis are questioned", () => {
    const drafts = applyDraftChange([buildDraft("thoracicKyphosis")], {
      swaps: [["t4Posterior", "t4Anterior"]],
    });
    expect(reviewDrafts(drafts, image).issue.key).toBe("opposedEndplates");
  });
});

describe("guided passes", () => {
  const { tools } = GUIDED_PASSES.sagittalSpine;
  const sagittalPoints = buildPoints(Object.assign({}, ...tools.map((tool) => TOOL_COORDINATES[tool])));
  const emptyDrafts = tools.map((tool) => createEmptyDraft(tool));

  test("the sagittal pass asks for each landmark once", () => {
    expect(listSteps(emptyDrafts).map(({ key }) => key)).toEqual(sagittalPoints.map(({ key }) => key));
  });

  test("the sagittal pass gives the values of its single tools without a question", () => {
    const review = reviewDrafts(setPlacedPoints(emptyDrafts, sagittalPoints), image);
    expect(review).toMatchObject({
      canSave: true,
      measurements: tools.map((tool) => ({ values: buildDraft(tool).values })),
    });
  });

  test("a second curve has landmarks of its own", () => {
    const drafts = [buildDraft("cobbAngle"), createEmptyDraft("cobbAngle")];
    const [, secondCurve] = setPlacedPoints(drafts, [
      ...listPlacedPoints(drafts),
      { key: "upperEndplateStart-2", x: 1, y: 2 },
    ]);
    expect(secondCurve.points).toEqual([{ key: "upperEndplateStart", x: 1, y: 2 }]);
  });
});
