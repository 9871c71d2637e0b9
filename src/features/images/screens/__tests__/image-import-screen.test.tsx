import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildCase } from "../../../../../dev/seed/record-builders";
import { renderApp } from "../../../../../dev/testing/render-app";
import { pressButtons } from "../../../../../dev/testing/screen-actions";
import { createMarkerImage, createPickedFile } from "../../../../../dev/testing/test-images";
import { PermissionDeniedError } from "../../../../core/services/image-services";
import { listCaseImages } from "../../data/image-repository";

async function openImport(caseOverrides = {}) {
  const caseRecord = buildCase(caseOverrides);
  const png = await createMarkerImage().png().toBuffer();
  const app = await renderApp({ cases: [caseRecord] });
  const pickedFile = createPickedFile(app.services.fileStore, png);
  const pickImages = jest.spyOn(app.services.imagePicker, "pickImages").mockResolvedValue([pickedFile]);
  await pressButtons(/^Right knee HTO/);
  await pressButtons("Add image");
  await screen.findByText("Images stay on this device");
  return {
    ...app,
    pickedFile,
    pickImages,
    listImages: () => listCaseImages(app.storage.database, caseRecord.id),
  };
}

async function openReview() {
  const app = await openImport();
  await pressButtons("Files");
  await screen.findByText("Review image");
  return app;
}

async function saveImages() {
  await pressButtons(/^Save/);
  await waitFor(() => expect(screen.queryAllByText("Rotate")).toHaveLength(0));
}

test("saves the stage, date and caption", async () => {
  const { listImages } = await openReview();
  fireEvent.press(screen.getByRole("radio", { name: "Intra-op" }));
  await pressButtons("Today");
  fireEvent.changeText(screen.getByLabelText("Caption"), " Hinge check ");
  await saveImages();
  expect(await listImages()).toMatchObject([
    { stage: "intraop", takenAt: "2027-01-08", caption: "Hinge check" },
  ]);
});

test("each of several images has its own edits", async () => {
  const { pickedFile, pickImages, listImages } = await openImport();
  pickImages.mockResolvedValue([pickedFile, pickedFile]);
  await pressButtons("Photo library");
  fireEvent.press(await screen.findByRole("radio", { name: "Image 2 of 2" }));
  await pressButtons("Rotate");
  await screen.findByText("40 × 80 px");
  await saveImages();
  expect(await listImages()).toMatchObject([{ widthPx: 80 }, { widthPx: 40 }]);
});

test("an operated case starts at the post-op stage", async () => {
  await openImport({ status: "operated" });
  expect(screen.getByRole("radio", { name: "Post-op" })).toBeChecked();
});

test("the camera opens only after its guidance", async () => {
  const { pickImages } = await openImport();
  await pressButtons("Camera");
  await screen.findByText("Include the ruler");
  expect(pickImages).not.toHaveBeenCalled();
  await pressButtons("Open camera");
  expect(await screen.findByText("Review image")).toBeOnTheScreen();
});

test("a denied camera offers the settings", async () => {
  const { services, switches } = await openImport();
  jest.spyOn(services.permissions, "openSettings");
  switches.isCameraDenied = true;
  await pressButtons("Camera");
  await pressButtons("Open settings");
  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test("a missing camera is explained", async () => {
  const { switches } = await openImport();
  switches.isCameraMissing = true;
  await pressButtons("Camera");
  expect(await screen.findByText("No camera available")).toBeOnTheScreen();
});

test("a cancelled picker returns to the sources", async () => {
  const { pickImages } = await openImport();
  pickImages.mockResolvedValue([]);
  await pressButtons("Files");
  expect(await screen.findByText("Add one or more radiographs")).toBeOnTheScreen();
});

test("a cropper without permission offers the settings", async () => {
  const { services } = await openReview();
  jest.spyOn(services.imageEditor, "cropImage").mockRejectedValue(new PermissionDeniedError("photoLibrary"));
  await pressButtons("Crop");
  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("a save that failed on full storage can be repeated", async () => {
  const { switches, listImages } = await openReview();
  fireEvent.changeText(screen.getByLabelText("Caption"), "Standing");
  switches.isStorageFull = true;
  await pressButtons("Save image");
  await screen.findByText(/not enough storage/);
  switches.isStorageFull = false;
  await saveImages();
  expect(await listImages()).toMatchObject([{ caption: "Standing" }]);
});

test.each(["Add more images", "Hide area"])(
  "going back from %s returns to the review",
  async (buttonName) => {
    await openReview();
    await pressButtons(buttonName);
    await pressButtons("Back");
    expect(await screen.findByText("Review image")).toBeOnTheScreen();
    expect(screen.queryByText("Discard your changes?")).toBeNull();
  },
);

test("removing an image with a caption asks first", async () => {
  await openReview();
  fireEvent.changeText(screen.getByLabelText("Caption"), "Standing");
  await pressButtons("Remove", "Cancel");
  expect(screen.getByDisplayValue("Standing")).toBeOnTheScreen();
});

test("an unreadable file is named with its cause", async () => {
  const { services, pickImages } = await openImport();
  pickImages.mockResolvedValue([createPickedFile(services.fileStore, Buffer.from("%PDF"), "Letter.pdf")]);
  await pressButtons("Files");
  expect(await screen.findByText(/^Letter.pdf: This is a PDF/)).toBeOnTheScreen();
});

test("a save that completes closes the exit question that was asked meanwhile", async () => {
  const { services } = await openReview();
  const { resizeImage } = services.imageEditor;
  let resumeSave;
  const resumption = new Promise((resolve) => (resumeSave = resolve));
  services.imageEditor.resizeImage = (request) => resumption.then(() => resizeImage(request));
  await pressButtons("Save image", "Back");
  await screen.findByText("Discard your changes?");

  resumeSave();

  await screen.findByLabelText("Pre-op image 1");
  expect(screen.queryByText("Discard your changes?")).toBeNull();
});

test("discarding the review leaves no file", async () => {
  const { storage } = await openReview();
  await pressButtons("Back");
  await pressButtons("Discard");
  await waitFor(() => expect(storage.files.size).toBe(0));
});
