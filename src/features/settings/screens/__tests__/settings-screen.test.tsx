import { screen } from "@testing-library/react-native";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import packageManifest from "../../../../../package.json";
import { getPreferences } from "../../../../core/preferences/preferences-repository";

test("stores the angle precision", async () => {
  const { storage } = await renderApp();
  await pressButtons("Settings");

  await pressControl("radio", "87°");

  await screen.findByText("Whole degrees");
  expect((await getPreferences(storage.database)).precision).toBe(0);
});

test("turns on stylus mode", async () => {
  await renderApp();
  await pressButtons("Settings");

  await pressControl("switch", "Start in stylus mode");

  expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
});

test("applies a language immediately", async () => {
  await renderApp();
  await pressButtons("Settings", "Language");

  await pressControl("radio", "Deutsch");

  expect(await screen.findByText("Einstellungen")).toBeOnTheScreen();
});

test("shows the date of a backup once it is saved", async () => {
  const { services } = await renderApp({ cases: [buildCase()] });
  jest.spyOn(services.documentPicker, "saveZipFile").mockResolvedValue("saved");
  await pressButtons("Settings", /No backup yet/, "Back up library");
  await screen.findByText(/1 case was backed up/);

  await pressButtons("Back");

  expect(await screen.findByRole("button", { name: /Last backup: 8 Jan 2027/ })).toBeOnTheScreen();
});

test("opens Import case", async () => {
  await renderApp();

  await pressButtons("Settings", /From a case folder/);

  expect(await screen.findByRole("heading", { name: "Import case" })).toBeOnTheScreen();
});

test("adds the sample to a library that has cases", async () => {
  await renderApp({ cases: [buildCase()] });

  await pressButtons("Settings", /^Try a sample case/);

  expect(await screen.findByRole("heading", { name: "Sample: varus knee" })).toBeOnTheScreen();
});

test("Delete all data stays disabled for another word", async () => {
  await renderApp();
  await pressButtons("Settings", "Delete all data");

  await fillField("Type DELETE to confirm", "DELET");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

test("Delete all data returns to an empty library", async () => {
  await renderApp({ cases: [buildCase()] });
  await pressButtons("Settings", "Delete all data");
  await fillField("Type DELETE to confirm", "delete ");

  await pressButtons("Delete everything");

  expect(await screen.findByText("No cases yet")).toBeOnTheScreen();
});

test("About shows the version of package.json", async () => {
  await renderApp();

  await pressButtons("Settings", "About Osteaxis");

  expect(await screen.findByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
});

test("Licences shows the licence text of a font", async () => {
  await renderApp();

  await pressButtons("Settings", "About Osteaxis", "Licences", "Lexend");

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
