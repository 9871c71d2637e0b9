import { fireEvent, screen } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";

async function openCase(postopDate: string | null = "2026-06-01") {
  const caseRecord = buildCase();
  const preopImage = buildImage(caseRecord, { takenAt: "2026-03-02" });
  const postopImage = buildImage(caseRecord, { stage: "postop", takenAt: postopDate });
  const measurements = [
    buildMeasurement(preopImage, { values: { hka: -8, mpta: 82 } }),
    buildMeasurement(postopImage, { values: { hka: 2, mpta: 92 } }),
  ];
  const findings = { caseId: caseRecord.id, procedureDate: "2026-04-20", text: "", implants: null };
  await renderApp({
    cases: [caseRecord],
    images: [preopImage, postopImage],
    measurements,
    findings: [findings],
  });
  await pressButtons(/^Right knee HTO/);
}

test("a chart states its values to a screen reader", async () => {
  await openCase();

  expect(await screen.findByLabelText(/^Chart of/)).toHaveAccessibleName(
    /2 Mar 2026, 8.0° varus; 1 Jun 2026, 2.0° valgus$/,
  );
});

test("a chart marks the procedure", async () => {
  await openCase();

  fireEvent(await screen.findByLabelText(/^Chart of/), "layout", { nativeEvent: { layout: { width: 262 } } });

  expect(screen.getByText("Procedure", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("selecting another value replaces the limb's only chart", async () => {
  await openCase();

  await pressButtons("HKA");
  await pressControl("radio", /^Medial proximal tibial angle/);

  await screen.findByLabelText(/^Chart of Medial proximal tibial angle/);
  expect(screen.getAllByLabelText(/^Chart of/)).toHaveLength(1);
});

test("dating an undated image adds it to the chart", async () => {
  await openCase(null);

  await pressButtons("Add the date", "Today", /^Save/);

  expect(await screen.findByLabelText(/8 Jan 2027, 2.0° valgus$/)).toBeOnTheScreen();
});
