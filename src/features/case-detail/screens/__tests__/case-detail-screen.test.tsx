import { screen } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { pressButtons } from "../../../../../dev/testing/screen-actions";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const reference = buildMeasurement(image, { role: "reference" });
const attempt = buildMeasurement(image, { role: "practice", referenceId: reference.id });
const teachingRecords = {
  images: [image],
  measurements: [reference, attempt],
  plans: [buildPlan(reference, image)],
};

async function openCase(records = {}) {
  await renderApp({ cases: [caseRecord], ...records });
  await pressButtons(/^Right knee HTO/);
}

test("closes a case", async () => {
  await openCase();

  await pressButtons("Case actions", "Close case");

  expect(await screen.findByText("Closed")).toBeOnTheScreen();
});

test("reopens a closed case as a follow-up", async () => {
  await openCase({ cases: [buildCase({ status: "closed" })] });

  await pressButtons("Case actions", "Reopen case");

  expect(await screen.findByText("Follow-up")).toBeOnTheScreen();
});

test("offers Practise on the reference only", async () => {
  await openCase(teachingRecords);

  expect(await screen.findAllByRole("button", { name: "Practise" })).toHaveLength(1);
});

test("deleting a measurement names the plans and attempts that go with it", async () => {
  await openCase({ ...teachingRecords, measurements: [attempt, reference] });

  await pressButtons("Measurement actions", "Delete measurement");

  expect(
    await screen.findByText(/1 plan made from it goes too. 1 practice attempt goes too./),
  ).toBeOnTheScreen();
});

test("deletes a measurement after confirmation", async () => {
  await openCase({ images: [image], measurements: [reference] });
  await pressButtons("Measurement actions", "Delete measurement");
  await screen.findByText(/The image stays/);

  await pressButtons("Delete measurement");

  expect(await screen.findByText("Tap an image to measure angles and lengths.")).toBeOnTheScreen();
});

test("renders 6 of 100 images at first", async () => {
  await openCase({ images: Array.from({ length: 100 }, () => buildImage(caseRecord)) });

  expect(await screen.findAllByLabelText(/^Pre-op image/)).toHaveLength(6);
});

test("reveals further images on request", async () => {
  await openCase({ images: Array.from({ length: 8 }, () => buildImage(caseRecord)) });

  await pressButtons("Show 2 more");

  expect(await screen.findByLabelText("Pre-op image 8")).toBeOnTheScreen();
});
