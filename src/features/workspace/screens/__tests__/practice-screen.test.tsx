import { screen } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { layOutCanvas } from "../../../../../dev/testing/canvas-events";
import {
  openToolGroup,
  openWorkspace,
  startTool,
  tapPoints,
} from "../../../../../dev/testing/open-workspace";
import { pressButtons } from "../../../../../dev/testing/screen-actions";

const caseRecord = buildCase();
const image = buildImage(caseRecord, { pxPerMm: 2.5 });

const buildReference = (tool) => buildMeasurement(image, { tool, role: "reference" });
const buildAttempt = ({ id, tool }, overrides = {}) =>
  buildMeasurement(image, { tool, role: "practice", referenceId: id, ...overrides });
const openImage = (measurements) => openWorkspace(image, { cases: [caseRecord], measurements });

test("a stored attempt reopens from the layers", async () => {
  const reference = buildReference("hka");
  await openImage([reference, buildAttempt(reference)]);

  await pressButtons("Layers", /^Attempt 1/);

  expect(await screen.findByLabelText(/^HKA: you 9.2° varus, supervisor 9.2° varus/)).toBeOnTheScreen();
});

test("practising again starts without points", async () => {
  const reference = buildReference("hka");
  await openImage([reference, buildAttempt(reference)]);

  await pressButtons("Layers", /^Attempt 1/, "Practise again");

  expect(await screen.findByText("Point 1 of 3")).toBeOnTheScreen();
});

test("deleting the only attempt closes its result and keeps the reference", async () => {
  const reference = buildReference("hka");
  const { loadRecords } = await openImage([reference, buildAttempt(reference)]);
  await pressButtons("Layers", /^Attempt 1/);
  await screen.findByRole("button", { name: "Practise again" });

  await pressButtons("Show details", "Delete Attempt 1", "Delete");

  expect(await screen.findByRole("button", { name: "Layers" })).toBeOnTheScreen();
  expect((await loadRecords()).measurements).toEqual([reference]);
});

test("the range of an attempt does not reveal a stored pelvic incidence", async () => {
  const reference = buildReference("lumbarLordosis");
  await openImage([buildReference("pelvicIncidence"), reference]);
  await pressButtons("Layers", /^Lumbar lordosis/, "Practise");
  await screen.findByText("Point 1 of 4");
  await layOutCanvas(image);

  await tapPoints(reference.points);
  await pressButtons("Show details");

  expect(screen.getByLabelText(/40–60°/)).toBeOnTheScreen();
});

test("an attempt does not enter the pelvic check", async () => {
  const reference = buildReference("sacralSlope");
  const pelvicTilt = buildMeasurement(image, { tool: "pelvicTilt" });
  await openImage([pelvicTilt, reference, buildAttempt(reference, { values: { sacralSlope: 10 } })]);

  await startTool("Spine", "PI", pelvicTilt.points);

  expect(screen.getByLabelText(/^PI, /)).toBeOnTheScreen();
  expect(screen.queryByText(/Pelvic mismatch/)).not.toBeOnTheScreen();
});

test("an attempt is not offered for planning", async () => {
  const reference = buildReference("coronalLimb");
  await openImage([reference, buildAttempt(reference, { side: "L" })]);

  await openToolGroup("Osteotomy");

  expect(screen.getAllByRole("button", { name: /^Plan osteotomy/ })).toHaveLength(1);
});
