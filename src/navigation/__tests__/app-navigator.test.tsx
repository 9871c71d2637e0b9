import { act, screen } from "@testing-library/react-native";
import { renderApp } from "../../../dev/testing/render-app";
import { requestConfirmation } from "../../components/modals/request-choice";

test("unmounting the app cancels its open dialog", async () => {
  await renderApp();
  await screen.findByText("No cases yet");
  let confirmation;
  act(() => {
    confirmation = requestConfirmation({ title: "Delete?", message: "It is final.", confirmLabel: "Delete" });
  });

  screen.unmount();

  expect(await confirmation).toBe(false);
});
