import { fireEvent, render, screen } from "@testing-library/react-native";
import {
  createDamagedDatabase,
  createDatabaseFromBytes,
  deleteDatabaseFiles,
} from "../../../../../dev/faults/database-files";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { layOutCanvas } from "../../../../../dev/testing/canvas-events";
import { createTestStorage } from "../../../../../dev/testing/create-test-storage";
import { createTestServices, renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons } from "../../../../../dev/testing/screen-actions";
import { App } from "../../../../app";

const caseRecord = buildCase({ label: "First case" });
const image = buildImage(caseRecord);
const records = { cases: [caseRecord, buildCase({ label: "Second case" })], images: [image] };

afterAll(deleteDatabaseFiles);

async function renderWithDamagedPage(objectName: string) {
  const { database } = await createTestStorage(records);
  return renderApp(records, { database: await createDamagedDatabase(database, objectName) });
}

async function renderAfterStatement(sql: string) {
  const storage = await createTestStorage(records);
  await storage.database.executeSql(sql);
  render(<App services={createTestServices(storage)} />);
}

test("a file that is not a database leads to the recovery screen", async () => {
  await renderApp(records, { database: createDatabaseFromBytes(new Uint8Array(8192).fill(7)) });

  expect(await screen.findByText("Your library is damaged")).toBeOnTheScreen();
});

test("a damaged settings row does not keep the library from opening", async () => {
  await renderAfterStatement("INSERT INTO settings VALUES (1, 1, 0, 'damaged', NULL)");

  expect(await screen.findByText("First case")).toBeOnTheScreen();
});

test("another case opens after one case is reported as damaged", async () => {
  await renderAfterStatement("UPDATE images SET redactions = 'damaged'");
  await pressButtons(/^First case/);
  await screen.findByText("This record is damaged");

  await pressButtons("Back", /^Second case/);

  expect(await screen.findByRole("heading", { name: "Second case" })).toBeOnTheScreen();
});

test("the cases can be backed up when their list cannot be read", async () => {
  const { services } = await renderWithDamagedPage("casesByUpdate");
  jest.spyOn(services.documentPicker, "saveZipFile").mockResolvedValue("saved");
  await screen.findByText("Your list of cases is damaged");

  await pressButtons("Recovery options", "Back up readable cases");

  expect(await screen.findByText("2 cases were backed up.")).toBeOnTheScreen();
});

test("a library whose list cannot be read can be replaced by an empty one", async () => {
  await renderWithDamagedPage("casesByUpdate");

  await pressButtons("Recovery options", "Start an empty library", "Erase library");

  expect(await screen.findByText("No cases yet")).toBeOnTheScreen();
});

test("a save that meets damage leads to the recovery options", async () => {
  await renderWithDamagedPage("sqlite_autoindex_drafts_1");
  await pressButtons("New case");
  await fillField("Case label", "Third case");
  fireEvent.press(screen.getByRole("radio", { name: "Right" }));

  await pressButtons("Save case", "Recover");

  expect(await screen.findByRole("button", { name: "Back up readable cases" })).toBeOnTheScreen();
});

test("the workspace says what to do when its image file is missing", async () => {
  await renderApp(records);
  await pressButtons(/^First case/, "Pre-op image 1");
  await layOutCanvas(image);

  fireEvent(screen.getByTestId("canvas-image", { includeHiddenElements: true }), "error");

  expect(await screen.findByText(/Restore the case from a backup/)).toBeOnTheScreen();
});

test("a screen that fails to render can be tried again", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const DateField = jest.fn(() => {
    throw new Error("injected failure");
  });
  await renderApp(records, { DateField });
  await pressButtons(/^First case/, /Add follow-up/);
  await screen.findByText("This screen could not be shown");
  consoleError.mockRestore();
  DateField.mockImplementation(() => null);

  await pressButtons("Try again");

  expect(await screen.findByRole("button", { name: "Save follow-up" })).toBeOnTheScreen();
});
