import { screen } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildPlan } from "../../../../../dev/seed/plan-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { pressButtons } from "../../../../../dev/testing/screen-actions";

const caseRecord = buildCase();
const image = buildImage(caseRecord);
const measurement = buildMeasurement(image, { role: "reference" });
const records = {
  cases: [caseRecord],
  images: [image, buildImage(caseRecord, { stage: "postop" })],
  measurements: [measurement],
  plans: [buildPlan(measurement, image)],
};

test.each([
  { links: [/HKA, varus$/], expectedButton: "Image actions" },
  { links: [/Correction$/], expectedButton: "Undo" },
  { links: ["New plan"], expectedButton: "Save plan" },
  { links: [/^Record each visit/], expectedButton: "Save follow-up" },
  { links: ["Record operation"], expectedButton: "Save findings" },
  { links: ["Measurement actions", "Plan an osteotomy from it"], expectedButton: "Save plan" },
])("$links opens the screen with the button $expectedButton", async ({ links, expectedButton }) => {
  await renderApp(records);

  await pressButtons(/^Right knee HTO/, ...links);

  expect(await screen.findByRole("button", { name: expectedButton })).toBeOnTheScreen();
});

test.each([
  { links: ["Compare images"], expectedTitle: "Compare images" },
  { links: ["Measurement actions", "Supervisor’s values"], expectedTitle: "Supervisor’s values" },
])("$links opens the screen titled $expectedTitle", async ({ links, expectedTitle }) => {
  await renderApp(records);

  await pressButtons(/^Right knee HTO/, ...links);

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});
