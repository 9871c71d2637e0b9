import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage, createSeedId } from "../../../../../dev/seed/record-builders";
import { getRectCenter } from "../../../canvas/domain/rect-queries";
import {
  copySharedPoints,
  createAttemptDraft,
  findFocusRegion,
  findNextStep,
  moveDraftPoint,
  removeDraftPoint,
} from "../draft-edits";

const image = buildImage(buildCase());
const limb = buildMeasurement(image);
const emptyLimb = { ...limb, points: [] };
const KNEE_CENTER = { x: expect.closeTo(440), y: expect.closeTo(1280) };

test("a moved landmark moves in every measurement that shares it", () => {
  const members = ["pelvicParameters", "lumbarLordosis"].map((tool) => buildMeasurement(image, { tool }));

  const { drafts } = moveDraftPoint(members, "s1Posterior", { x: 1, y: 2 });

  for (const { points } of drafts) expect(points).toContainEqual({ key: "s1Posterior", x: 1, y: 2 });
});

test("a removed landmark is the next step", () => {
  expect(findNextStep(removeDraftPoint([limb], "plateauMedial").drafts).key).toBe("plateauMedial");
});

test("a limb that starts from an HKA takes its side", () => {
  const [draft] = copySharedPoints([emptyLimb], buildMeasurement(image, { tool: "hka", side: "L" }));

  expect(draft.side).toBe("L");
});

test("a limb that starts from an HKA focuses on the knee although its ankle is placed", () => {
  const drafts = copySharedPoints([emptyLimb], buildMeasurement(image, { tool: "hka" }));

  expect(getRectCenter(findFocusRegion(drafts).region)).toEqual(KNEE_CENTER);
});

test.each([2, 3, 4, 5])("the focus stays on the knee with %i points", (pointCount) => {
  const focus = findFocusRegion([{ ...limb, points: limb.points.slice(0, pointCount) }]);

  expect(getRectCenter(focus.region)).toEqual(KNEE_CENTER);
});

test("an attempt holds no point, value or note of its reference", () => {
  const attempt = createAttemptDraft({ ...limb, role: "reference", note: "9° varus" }, createSeedId());

  expect(attempt).toMatchObject({ role: "practice", referenceId: limb.id, points: [], note: null });
  expect(attempt.values).toEqual({});
});
