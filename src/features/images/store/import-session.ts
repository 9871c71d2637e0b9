import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand";
import { throwIfAborted } from "../../../core/abort";
import { StorageFullError } from "../../../core/errors";
import type { AppServices } from "../../../core/services/app-services";
import { createUniquePath, TEMPORARY_DIRECTORY } from "../../../core/services/file-store";
import type { CropRequest, PickedFile } from "../../../core/services/image-services";
import { discardFiles } from "../../../core/storage/file-transaction";
import { recordEdit } from "../../canvas/domain/history";
import { loadPickedFile } from "../data/load-picked-file";
import { MAX_IMAGE_SIZE } from "../domain/case-image";
import { applyCrop, applyRotation, type EditedImage } from "../domain/edited-image";
import { ImportError, type RefusalReason } from "../domain/import-error";
import { WORKING_QUALITY, type PendingImage } from "../domain/pending-image";

/** Lets the notice reach the screen before decoding blocks the thread. */
const NOTICE_RENDER_DELAY_MS = 200;

export interface Refusal {
  fileName: string | null;
  reason: RefusalReason | "storageFull";
  detail: string;
}

export interface LoadProgress {
  fileIndex: number;
  fileCount: number;
  isSlow: boolean;
}

/** The images that one visit to the import screen has loaded, and the actions on them. */
export interface ImportSession {
  pendingImages: PendingImage[];
  selectedKey: string | null;
  /** The files of the latest batch that could not be loaded. */
  refusals: Refusal[];
  progress: LoadProgress | null;
  addFiles(files: readonly PickedFile[]): Promise<void>;
  /** Skips the files that are not loaded yet. */
  cancelLoading(): void;
  dismissRefusals(): void;
  selectImage(key: string): void;
  updateImage(key: string, changes: Partial<PendingImage>): void;
  removeImage(key: string): void;
  rotateImage(pendingImage: PendingImage): Promise<void>;
  cropImage(pendingImage: PendingImage, labels: CropRequest["labels"]): Promise<void>;
  /** Deletes every file of the session. */
  closeSession(): Promise<void>;
}

function createRefusal(fileName: string | null, error: unknown): Refusal {
  if (error instanceof ImportError) return { fileName, reason: error.reason, detail: error.detail };
  return { fileName, reason: error instanceof StorageFullError ? "storageFull" : "undecodable", detail: "" };
}

export function createImportSession({
  fileStore,
  imageEditor,
}: Pick<AppServices, "fileStore" | "imageEditor">): StoreApi<ImportSession> {
  const outputDirectory = createUniquePath(TEMPORARY_DIRECTORY);
  // Only one image is decoded at a time, and the directory is deleted after the last write.
  const mutex = new Mutex();
  let loadController = new AbortController();

  return createStore<ImportSession>((setState, getState) => {
    async function loadFiles(files: readonly PickedFile[], signal: AbortSignal): Promise<void> {
      const firstNewIndex = getState().pendingImages.length;
      setState({ refusals: [] });
      for (const [fileIndex, file] of files.entries()) {
        if (signal.aborted) return;
        const showProgress = (isSlow: boolean): void => {
          if (!signal.aborted) setState({ progress: { fileIndex, fileCount: files.length, isSlow } });
        };
        const announceSlowDecoding = async (): Promise<void> => {
          showProgress(true);
          await new Promise<void>((resolve) => setTimeout(resolve, NOTICE_RENDER_DELAY_MS));
          throwIfAborted(signal);
        };
        showProgress(false);
        try {
          const pendingImage = await loadPickedFile(file, {
            fileStore,
            imageEditor,
            outputDirectory,
            announceSlowDecoding,
          });
          const pendingImages = [...getState().pendingImages, pendingImage];
          if (!signal.aborted)
            setState({ pendingImages, selectedKey: pendingImages[firstNewIndex]?.key ?? null });
        } catch (error) {
          if (!signal.aborted)
            setState({ refusals: [...getState().refusals, createRefusal(file.name, error)] });
        }
      }
    }

    async function editImage(
      { key, history }: PendingImage,
      createEdit: (image: EditedImage, destinationPath: string) => Promise<EditedImage>,
    ): Promise<void> {
      const image = await mutex.runExclusive(() =>
        createEdit(history.present, createUniquePath(outputDirectory, ".jpg")),
      );
      getState().updateImage(key, { history: recordEdit(history, image) });
    }

    return {
      pendingImages: [],
      selectedKey: null,
      refusals: [],
      progress: null,

      async addFiles(files) {
        const { signal } = loadController;
        await mutex.runExclusive(async () => {
          await loadFiles(files, signal);
          setState({ progress: null });
        });
        await Promise.all(files.map((file) => file.releaseFile()));
      },

      cancelLoading() {
        loadController.abort();
        loadController = new AbortController();
        setState({ progress: null });
      },

      dismissRefusals: () => setState({ refusals: [] }),

      selectImage: (selectedKey) => setState({ selectedKey }),

      updateImage: (key, changes) =>
        setState({
          pendingImages: getState().pendingImages.map((image) =>
            image.key === key ? { ...image, ...changes } : image,
          ),
        }),

      removeImage: (key) =>
        setState({ pendingImages: getState().pendingImages.filter((image) => image.key !== key) }),

      rotateImage: (pendingImage) =>
        editImage(pendingImage, async (image, destinationPath) => {
          const rotatedFile = await imageEditor.resizeImage({
            sourcePath: image.file.filePath,
            destinationPath,
            size: MAX_IMAGE_SIZE,
            mode: "contain",
            quality: WORKING_QUALITY,
            rotationDeg: 90,
          });
          return applyRotation(image, rotatedFile);
        }),

      cropImage: (pendingImage, labels) =>
        editImage(pendingImage, async (image, destinationPath) => {
          const isRotationAllowed = image.redactions.length === 0;
          const result = await imageEditor.cropImage({
            image: image.file,
            destinationPath,
            isRotationAllowed,
            labels,
          });
          return result === null ? image : applyCrop(image, result);
        }),

      async closeSession() {
        getState().cancelLoading();
        await mutex.runExclusive(() => discardFiles(fileStore, [outputDirectory]));
      },
    };
  });
}
