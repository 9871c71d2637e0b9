import { screen } from "@testing-library/react-native";
import { buildCase, buildImage } from "../../../../../dev/seed/record-builders";
import { layOutCanvas, tapCanvas } from "../../../../../dev/testing/canvas-events";
import { renderApp } from "../../../../../dev/testing/render-app";
import { fillField, pressButtons, pressControl } from "../../../../../dev/testing/screen-actions";
import { getImage } from "../../../images/data/image-repository";

const CALIBRATE_ITEM = /^Calibrate(?! this)/;

async function openScreen(menuItem, imageOverrides = {}) {
  const caseRecord = buildCase();
  const image = buildImage(caseRecord, imageOverrides);
  const { storage } = await renderApp({ cases: [caseRecord], images: [image] });
  await pressButtons(new RegExp(`^${caseRecord.label}`), "Pre-op image 1", "Image actions", menuItem);
  await screen.findByRole("button", { name: "Save" });
  await layOutCanvas(image);
  return { loadImage: () => getImage(storage.database, image.id) };
}

async function submitLine(lengthText) {
  await tapCanvas({ x: 100, y: 100 });
  await tapCanvas({ x: 100, y: 354 });
  await fillField("Known length", lengthText);
  await pressButtons("Save");
}

describe("Calibration", () => {
  test.each(["25,4", "25.4"])("reads %s as 25.4 mm", async (lengthText) => {
    const { loadImage } = await openScreen(CALIBRATE_ITEM);

    await submitLine(lengthText);

    await screen.findByText("Calibration saved.");
    expect((await loadImage()).pxPerMm).toBeCloseTo(10);
  });

  test.each([
    ["25,4,1", /only one decimal point/],
    ["25abc", /not this field’s unit/],
    ["501", /from 1 to 500/],
  ])("rejects %s with the cause", async (lengthText, expectedMessage) => {
    const { loadImage } = await openScreen(CALIBRATE_ITEM);

    await submitLine(lengthText);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect((await loadImage()).pxPerMm).toBeNull();
  });

  test("disables Save while both ends are on the same pixel", async () => {
    await openScreen(CALIBRATE_ITEM);

    await tapCanvas({ x: 100, y: 100 });
    await tapCanvas({ x: 100, y: 100 });

    expect(screen.getByText(/same spot/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("takes the scale from the diameter of a marker ball", async () => {
    const { loadImage } = await openScreen(CALIBRATE_ITEM);

    await pressControl("radio", "Ball");
    for (const point of [
      { x: 450, y: 500 },
      { x: 500, y: 450 },
      { x: 530, y: 540 },
    ])
      await tapCanvas(point);
    await fillField("Ball diameter", "25");
    await pressButtons("Save");

    await screen.findByText("Calibration saved.");
    expect(await loadImage()).toMatchObject({ pxPerMm: expect.closeTo(4), calibration: { source: "ball" } });
  });

  test("applies detector spacing only after explaining its magnification", async () => {
    const { loadImage } = await openScreen(CALIBRATE_ITEM, { detectorPxPerMm: 5 });

    await pressControl("radio", "DICOM");
    expect(screen.getByText(/magnifies bone by 5–15%/)).toBeOnTheScreen();
    expect((await loadImage()).pxPerMm).toBeNull();
    await pressButtons("Use detector spacing");

    await screen.findByText("Calibration saved.");
    expect(await loadImage()).toMatchObject({ pxPerMm: 5, calibration: { source: "dicomDetector" } });
  });

  test("replaces a DICOM scale with a marked line", async () => {
    const { loadImage } = await openScreen(CALIBRATE_ITEM, {
      pxPerMm: 6.25,
      calibration: { source: "dicomEstimated" },
    });

    await submitLine("127");

    await screen.findByText("Calibration saved.");
    expect(await loadImage()).toMatchObject({ pxPerMm: 2, calibration: { source: "line" } });
  });

  test("reopens with its line and its length", async () => {
    await openScreen(CALIBRATE_ITEM, { pxPerMm: 2.5 });

    expect(screen.getByText("The line is 250 px long · 2.50 px/mm")).toBeOnTheScreen();
    expect(screen.getByLabelText("Known length")).toHaveDisplayValue("100");
  });

  test("removes the calibration after a confirmation", async () => {
    const { loadImage } = await openScreen(CALIBRATE_ITEM, { pxPerMm: 2.5 });

    await pressButtons("Remove calibration");
    await screen.findByText("Remove the calibration?");
    await pressButtons("Remove calibration");

    await screen.findByText(/^Calibration removed/);
    expect(await loadImage()).toMatchObject({ pxPerMm: null, calibration: null });
  });

  test("asks before discarding a placed point", async () => {
    await openScreen(CALIBRATE_ITEM);
    await tapCanvas({ x: 100, y: 100 });

    await pressButtons("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("Set vertical", () => {
  test("stores the tilt that it shows", async () => {
    const { loadImage } = await openScreen(/^Set vertical/);

    await tapCanvas({ x: 152.4, y: 100 });
    await tapCanvas({ x: 100, y: 1100 });
    expect(screen.getByText("Tilted 3.0° clockwise")).toBeOnTheScreen();
    await pressButtons("Save");

    await screen.findByText("Vertical saved.");
    expect((await loadImage()).verticalOffsetDeg).toBeCloseTo(3);
  });
});
