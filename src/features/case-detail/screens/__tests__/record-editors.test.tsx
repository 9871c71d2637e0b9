import { render, screen, waitFor } from "@testing-library/react-native";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons } from "../../../../../dev/testing/screen-actions";
import { App } from "../../../../app";

const TYPED_TEXT = "Hinge intact";
const caseRecord = buildCase();

describe.each([
  { link: "Add findings", field: "Findings", saveButton: "Save findings" },
  { link: "Add follow-up", field: "Outcome", saveButton: "Save follow-up" },
  { link: "Edit or delete Pre-op image 1", field: "Caption", saveButton: "Save" },
])("the editor behind $link", ({ link, field, saveButton }) => {
  async function startEditing() {
    const app = await renderApp({ cases: [caseRecord], images: [buildImage(caseRecord)] });
    await pressButtons(/^Right knee HTO/, link);
    await fillField(field, TYPED_TEXT);
    return app;
  }

  test("restores unsaved text after a restart", async () => {
    const { services, storage } = await startEditing();
    await waitFor(async () =>
      expect(await storage.database.executeSql("SELECT id FROM drafts")).toHaveLength(1),
    );

    screen.unmount();
    render(<App services={services} />);
    await pressButtons(/^Right knee HTO/, link);

    expect(await screen.findByLabelText(field)).toHaveDisplayValue(TYPED_TEXT);
  });

  test("repeats a save that failed on full storage", async () => {
    const { switches } = await startEditing();
    switches.isStorageFull = true;
    await pressButtons(saveButton);
    await screen.findByText(/not enough storage/);
    switches.isStorageFull = false;

    await pressButtons(saveButton);

    expect(await screen.findByText(TYPED_TEXT)).toBeOnTheScreen();
  });
});
