import { screen } from "@testing-library/react-native";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons } from "../../../../../dev/testing/screen-actions";

test("Today sets the procedure date", async () => {
  await renderApp({ cases: [buildCase()] });

  await pressButtons(/^Right knee HTO/, "Add findings", "Today", "Save findings");

  expect(await screen.findByText("8 Jan 2027")).toBeOnTheScreen();
});

test("a two-digit year shows an inline error", async () => {
  await renderApp({ cases: [buildCase()] });
  await pressButtons(/^Right knee HTO/, "Add findings");
  await fillField("Procedure date", "0026-11-02");

  await pressButtons("Save findings");

  expect(await screen.findByText(/four-digit year/)).toBeOnTheScreen();
});

test("deleting the findings returns the case to planning", async () => {
  const caseRecord = buildCase({ status: "operated" });
  const findings = { caseId: caseRecord.id, procedureDate: "2026-11-02", text: "", implants: null };
  await renderApp({ cases: [caseRecord], findings: [findings] });
  await pressButtons(/^Right knee HTO/, "Edit findings", "Delete findings");
  await screen.findByText("Delete these findings?");

  await pressButtons("Delete findings");

  expect(await screen.findByText("Planning")).toBeOnTheScreen();
});
