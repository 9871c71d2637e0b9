import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildMeasurement } from "../../../../../dev/seed/measurement-builders";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { dragOnCanvas, layOutCanvas, tapCanvas } from "../../../../../dev/testing/canvas-events";
import { renderApp } from "../../../../../dev/testing/render-app";
import { pressButtons } from "../../../../../dev/testing/screen-actions";
import { getImage } from "../../data/image-repository";

const caseRecord = buildCase();
const storedRedaction = { x: 100, y: 100, width: 400, height: 200 };
const image = buildImage(caseRecord, { redactions: [storedRedaction] });

/** The editor shows the image with this margin on every side. */
const VIEW_MARGIN_PX = 120;
const getViewportPoint = (x, y) => ({ x: x + VIEW_MARGIN_PX, y: y + VIEW_MARGIN_PX });

async function openDetails() {
  const { storage } = await renderApp({
    cases: [caseRecord],
    images: [image],
    measurements: [buildMeasurement(image)],
  });
  await pressButtons(/^Right knee HTO/);
  await pressButtons("Edit or delete Pre-op image 1");
  await screen.findByLabelText("Caption");
  return storage;
}

async function openRedaction() {
  const storage = await openDetails();
  await pressButtons(/^Hide area/);
  await layOutCanvas({
    widthPx: image.widthPx + 2 * VIEW_MARGIN_PX,
    heightPx: image.heightPx + 2 * VIEW_MARGIN_PX,
  });
  return storage;
}

async function expectSavedFields({ database }, expectedFields) {
  await pressButtons("Save");
  await waitFor(async () => expect(await getImage(database, image.id)).toMatchObject(expectedFields));
}

test("saves a changed stage and caption", async () => {
  const storage = await openDetails();
  fireEvent.press(screen.getByRole("radio", { name: "Post-op" }));
  fireEvent.changeText(screen.getByLabelText("Caption"), "Day 2");
  await expectSavedFields(storage, { stage: "postop", caption: "Day 2" });
});

test("deleting says what goes with the image", async () => {
  await openDetails();
  await pressButtons("Delete image");
  expect(await screen.findByText(/1 measurement$/)).toBeOnTheScreen();
});

test("deleting removes the measurements and the files", async () => {
  const { database, files } = await openDetails();
  await pressButtons("Delete image");
  await screen.findByText("Delete this image?");
  await pressButtons("Delete image");
  await waitFor(() => expect(files.size).toBe(0));
  expect(await database.executeSql("SELECT id FROM measurements")).toEqual([]);
});

test("a picture that cannot be decoded is marked as missing", async () => {
  await openDetails();
  fireEvent(await screen.findByLabelText("Image preview"), "error");
  expect(screen.getByLabelText("Image file missing")).toBeOnTheScreen();
});

describe("Hide area", () => {
  test("a drag adds a hidden area", async () => {
    const storage = await openRedaction();
    await dragOnCanvas(getViewportPoint(800, 900), getViewportPoint(600, 800));
    await expectSavedFields(storage, {
      redactions: [storedRedaction, { x: 600, y: 800, width: 200, height: 100 }],
    });
  });

  test("a drag inside a hidden area moves it", async () => {
    const storage = await openRedaction();
    await dragOnCanvas(getViewportPoint(150, 150), getViewportPoint(200, 250));
    await expectSavedFields(storage, { redactions: [{ ...storedRedaction, x: 150, y: 200 }] });
  });

  test("the selected area can be resized", async () => {
    const storage = await openRedaction();
    await tapCanvas(getViewportPoint(300, 200));
    await dragOnCanvas(getViewportPoint(500, 300), getViewportPoint(600, 350));
    await expectSavedFields(storage, { redactions: [{ ...storedRedaction, width: 500, height: 250 }] });
  });

  test("the selected area can be deleted", async () => {
    const storage = await openRedaction();
    await tapCanvas(getViewportPoint(300, 200));
    await pressButtons("Delete area");
    await expectSavedFields(storage, { redactions: [] });
  });
});
