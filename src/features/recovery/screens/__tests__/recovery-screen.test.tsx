import { screen, userEvent } from "@testing-library/react-native";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { createMemoryDatabase } from "../../../../../dev/stand-ins/core/memory-database";
import { renderApp } from "../../../../../dev/testing/render-app";

const caseRecord = buildCase();
const records = { cases: [caseRecord], images: [buildImage(caseRecord)] };

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));

test("opens the database again when the user retries after a failure", async () => {
  const database = createMemoryDatabase();
  jest.spyOn(database, "openConnection").mockRejectedValueOnce(new Error("injected failure"));
  await renderApp({}, { database });

  await pressButton("Try again");

  expect(await screen.findByText("No cases yet")).toBeOnTheScreen();
});

test("asks for an update when the database is from a newer release", async () => {
  const database = createMemoryDatabase();
  await (await database.openConnection()).executeSql("PRAGMA user_version = 999");

  await renderApp({}, { database });

  expect(await screen.findByText("Update Osteaxis to open your library")).toBeOnTheScreen();
});

test("keeps the images when the database is missing", async () => {
  const { storage } = await renderApp(records, { database: createMemoryDatabase() });

  expect(await screen.findByText("Your library is damaged")).toBeOnTheScreen();
  expect(storage.files.size).toBe(2);
});

test("saves the images of a damaged library", async () => {
  const { services } = await renderApp(records, { database: createMemoryDatabase() });
  const saveZipFile = jest.spyOn(services.documentPicker, "saveZipFile").mockResolvedValue("saved");

  await pressButton("Save my images");
  await screen.findByText("Your images were saved.");

  expect((await services.archiver.openArchive(saveZipFile.mock.calls[0][0])).entries).toHaveLength(2);
});

test("starts an empty library once the user confirms the erasure", async () => {
  await renderApp(records, { database: createMemoryDatabase() });

  await pressButton("Start an empty library");
  await pressButton("Erase library");

  expect(await screen.findByText("No cases yet")).toBeOnTheScreen();
});
