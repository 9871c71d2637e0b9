import { screen, waitFor } from "@testing-library/react-native";
import { buildCaseWithText, convertToRecordSet } from "../../../../../dev/seed/export-builders";
import type { RecordSet } from "../../../archive/data/insert-records";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import * as caseContentsLoader from "../../../report/data/load-case-contents";

const TEXT_CASE = {
  cases: [buildCase({ label: "Knee", initials: "NO", age: 54, notes: "NO has no infection" })],
};

async function openExport(records: RecordSet) {
  const { services, switches } = await renderApp(records);
  await pressControl("button", /^Knee/);
  await pressControl("button", "Export");
  await screen.findByText("Preview");
  return { switches, shareFile: jest.spyOn(services.shareSheet, "shareFile") };
}

test("previews anonymized text by default", async () => {
  await openExport(TEXT_CASE);
  expect(screen.getByText("[…] has no infection")).toBeOnTheScreen();
});

test("highlights and counts near matches", async () => {
  await openExport(TEXT_CASE);
  expect(screen.getByTestId("near-match")).toHaveTextContent("no");
  expect(screen.getByText(/^1 highlighted word/)).toBeOnTheScreen();
});

test("names the near matches in the warning", async () => {
  await openExport(TEXT_CASE);
  expect(screen.getByText(/may identify the patient: “no”$/)).toBeOnTheScreen();
});

test("previews the stored text, with a warning, when Anonymise is off", async () => {
  await openExport(TEXT_CASE);
  await pressControl("switch", /Anonymise/);
  expect(screen.getByText("NO has no infection")).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing is removed/)).toBeOnTheScreen();
});

test("offers no PNG for a case without images", async () => {
  await openExport(TEXT_CASE);
  expect(screen.getByRole("radio", { name: /No images yet/ })).toBeDisabled();
});

test.each(["isExportFailing", "isShareRefused", "isStorageFull"])(
  "“Try again” shares the file after %s",
  async (switchName) => {
    const { switches, shareFile } = await openExport(TEXT_CASE);
    switches[switchName] = true;
    await pressControl("button", "Export PDF");
    await screen.findByText("Try again");
    switches[switchName] = false;
    shareFile.mockClear();
    await pressControl("button", "Try again");
    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  },
);

test("locks the options during an export", async () => {
  await openExport(convertToRecordSet(buildCaseWithText("Knee")));
  await pressControl("button", "Export PDF");
  expect(screen.getByRole("switch")).toBeDisabled();
});

test("Cancel ends an export without a share or an error", async () => {
  const { shareFile } = await openExport(convertToRecordSet(buildCaseWithText("Knee")));
  await pressControl("button", "Export PDF");
  await pressControl("button", "Cancel");
  await screen.findByText("Export PDF");
  expect(shareFile).not.toHaveBeenCalled();
  expect(screen.queryByText("Try again")).toBeNull();
});

test("the ZIP's preview shows a practice note, which only case.json carries", async () => {
  const contents = buildCaseWithText("Knee");
  const referenceId = contents.measurements[0].id;
  contents.measurements.push(
    buildMeasurement(contents.images[0], { role: "practice", referenceId, note: "Second try on QZ" }),
  );
  await openExport(convertToRecordSet(contents));
  await pressControl("radio", /ZIP/);
  expect(screen.getByText("Second try on […]")).toBeOnTheScreen();
});

describe("after an area is hidden", () => {
  async function hideArea(reloadCase: () => Promise<never>) {
    await openExport(convertToRecordSet(buildCaseWithText("Knee")));
    await pressButtons(/^Hide area/, "Add area");
    jest.spyOn(caseContentsLoader, "loadCaseContents").mockImplementation(reloadCase);
    await pressButtons("Save");
  }

  afterEach(() => jest.mocked(caseContentsLoader.loadCaseContents).mockRestore());

  test("no export starts until the case has reloaded", async () => {
    await hideArea(() => new Promise(() => undefined));
    expect(await screen.findByRole("button", { name: "Export PDF", disabled: true })).toBeOnTheScreen();
  });

  test("a failed reload does not offer the outdated case", async () => {
    await hideArea(() => Promise.reject(new Error("Injected fault")));
    await screen.findByText("Try again");
    expect(screen.queryByText("Export PDF")).toBeNull();
  });
});
