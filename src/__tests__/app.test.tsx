import { screen, userEvent } from "@testing-library/react-native";
import { createMemoryDatabase } from "../../dev/stand-ins/core/memory-database";
import { renderApp } from "../../dev/testing/render-app";

test("opens the database again when the user retries after a failure", async () => {
  const database = createMemoryDatabase();
  jest.spyOn(database, "openConnection").mockRejectedValueOnce(new Error("injected failure"));
  await renderApp({}, { database });

  await userEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("No cases yet")).toBeOnTheScreen();
});
