import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import { App } from "../../../../app";

async function startNewCase() {
  const app = await renderApp();
  await pressButtons("New case");
  await fillField("Case label", "Left knee DFO");
  return { ...app, selectRows: app.storage.database.executeSql };
}

async function restartWithDraft() {
  const { services, selectRows } = await startNewCase();
  await waitFor(async () => expect(await selectRows("SELECT id FROM drafts")).toHaveLength(1));
  screen.unmount();
  render(<App services={services} />);
  await pressButtons("New case");
  await screen.findByText("Your unsaved changes were restored.");
}

const waitForCaseDetail = () => screen.findByRole("button", { name: "Case actions" });

test("stores every field", async () => {
  const { selectRows } = await startNewCase();
  await fillField("Diagnosis", "Valgus");
  await fillField("Initials", "AB");
  await fillField("Age", "54");
  await fillField("Notes", "Runner");
  await pressControl("radio", "Left");
  await pressControl("radio", "Hip");
  await pressControl("radio", "Female");

  await pressButtons("Save case");

  await waitForCaseDetail();
  expect(await selectRows("SELECT * FROM cases")).toMatchObject([
    {
      label: "Left knee DFO",
      diagnosis: "Valgus",
      initials: "AB",
      age: 54,
      notes: "Runner",
      side: "L",
      region: "hip",
      sex: "F",
    },
  ]);
});

test("an edit shows in Case Detail", async () => {
  await renderApp({ cases: [buildCase()] });
  await pressButtons(/^Right knee HTO/, "Edit case");
  await fillField("Case label", "Revision HTO");

  await pressButtons("Save case");

  expect(await screen.findByRole("heading", { name: "Revision HTO" })).toBeOnTheScreen();
});

test("a double tap on Save creates one case", async () => {
  const { selectRows } = await startNewCase();
  const saveButton = screen.getByRole("button", { name: "Save case" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await waitForCaseDetail();
  expect(await selectRows("SELECT id FROM cases")).toHaveLength(1);
});

test("with storage full, the form keeps its content and no case is created", async () => {
  const { switches, selectRows } = await startNewCase();
  switches.isStorageFull = true;

  await pressButtons("Save case");

  expect(await screen.findByText(/not enough storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Case label")).toHaveDisplayValue("Left knee DFO");
  expect(await selectRows("SELECT id FROM cases")).toEqual([]);
});

test("a failed save succeeds once storage is free", async () => {
  const { switches } = await startNewCase();
  switches.isStorageFull = true;
  await pressButtons("Save case");
  await screen.findByText(/not enough storage/);
  switches.isStorageFull = false;

  await pressButtons("Save case");

  expect(await screen.findByRole("heading", { name: "Left knee DFO" })).toBeOnTheScreen();
});

test("unsaved text is restored after a restart", async () => {
  await restartWithDraft();

  expect(screen.getByLabelText("Case label")).toHaveDisplayValue("Left knee DFO");
});

test("a restored draft can be discarded", async () => {
  await restartWithDraft();

  await pressButtons("Discard them");

  expect(screen.getByLabelText("Case label")).toHaveDisplayValue("");
});

test("declining the exit question keeps the form", async () => {
  await startNewCase();

  await pressButtons("Back", "Keep editing");

  expect(screen.getByLabelText("Case label")).toHaveDisplayValue("Left knee DFO");
});

test("discarding on exit deletes the draft", async () => {
  const { selectRows } = await startNewCase();
  await waitFor(async () => expect(await selectRows("SELECT id FROM drafts")).toHaveLength(1));

  await pressButtons("Back", "Discard");

  await screen.findByText("No cases yet");
  expect(await selectRows("SELECT id FROM drafts")).toEqual([]);
});
