import { screen } from "@testing-library/react-native";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import { getMeasurement } from "../../../measurement/data/measurement-repository";
import { buildHka, caseRecord, preopImage } from "../../domain/__tests__/fixtures";

async function openScreen(referenceValues = null) {
  const measurement = buildHka(preopImage, -9.2, { referenceValues });
  const { storage } = await renderApp({
    cases: [caseRecord],
    images: [preopImage],
    measurements: [measurement],
  });
  await pressButtons(/^Right knee HTO/, "Measurement actions", "Supervisor’s values");
  await screen.findByLabelText("Supervisor, HKA");

  async function readValuesAfterExit() {
    await screen.findByRole("button", { name: "Edit case" });
    return (await getMeasurement(storage.database, measurement.id)).referenceValues;
  }
  return { readValuesAfterExit };
}

test("the difference appears while the value is typed", async () => {
  await openScreen();

  await fillField("Supervisor, HKA", "8");
  await pressControl("radio", "varus");

  expect(screen.getByText("−1.2°")).toBeOnTheScreen();
});

test("saving stores the signed value", async () => {
  const { readValuesAfterExit } = await openScreen({ hka: 8 });

  await pressControl("radio", "varus");
  await pressButtons("Save values");

  expect(await readValuesAfterExit()).toEqual({ hka: -8 });
});

test("saving without a direction shows an inline error", async () => {
  await openScreen();
  await fillField("Supervisor, HKA", "8");

  await pressButtons("Save values");

  expect(await screen.findByText("Choose the direction of this value.")).toBeOnTheScreen();
});

test("clearing removes the stored values", async () => {
  const { readValuesAfterExit } = await openScreen({ hka: -8 });
  await pressButtons("Clear values");
  await screen.findByText("Clear the supervisor’s values?");

  await pressButtons("Clear values");

  expect(await readValuesAfterExit()).toBeNull();
});
