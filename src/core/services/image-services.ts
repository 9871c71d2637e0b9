import type { ComponentType } from "react";
import type { Rect, Size } from "../geometry/rect";

export type ImageSource = "camera" | "library" | "files";
export type Permission = "camera" | "photoLibrary";

/** The user or a device policy refuses `permission`. */
export class PermissionDeniedError extends Error {
  constructor(readonly permission: Permission) {
    super(`Permission is denied: permission=${permission}`);
    this.name = "PermissionDeniedError";
  }
}

export class CameraUnavailableError extends Error {
  constructor() {
    super("The device has no usable camera");
    this.name = "CameraUnavailableError";
  }
}

/** A file that the user chose. It is outside the store until `copyToStore` is called. */
export interface PickedFile {
  /** For messages only. It can identify a patient, so it is never stored or logged. */
  name: string | null;
  byteCount: number | null;
  /** Call at most once. */
  copyToStore(destinationPath: string): Promise<void>;
  /** Deletes the copies that the picker made. Call for every file, copied or not. Never rejects. */
  releaseFile(): Promise<void>;
}

export interface ImagePicker {
  /** The sources that this platform offers. */
  sources: readonly ImageSource[];
  /** Resolves with no files on cancellation. Can reject with either error of this module. */
  pickImages(source: ImageSource): Promise<PickedFile[]>;
}

export interface Permissions {
  /** Resolves when the camera may be opened. Otherwise rejects with either error of this module. */
  requestCameraAccess(): Promise<void>;
  /** Null where an app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
}

/** An upright JPEG without metadata, at a store path. */
export interface ImageFile {
  filePath: string;
  widthPx: number;
  heightPx: number;
}

export interface ResizeRequest {
  /** Must have an extension, of any kind: iOS appends ".png" to a path that has none. */
  sourcePath: string;
  destinationPath: string;
  size: Size;
  /** `contain` scales down proportionally until the image fits in `size`. `stretch` yields exactly `size`. */
  mode: "contain" | "stretch";
  /** JPEG quality, from 0 to 100. */
  quality: number;
  /** Clockwise, before scaling. Requires a source without an EXIF orientation. */
  rotationDeg?: 0 | 90;
}

export interface CropRequest {
  image: ImageFile;
  destinationPath: string;
  /** Croppers do not report their rotation, so `cropRect` locates the crop only when this is false. */
  isRotationAllowed: boolean;
  labels: { title: string; confirm: string; cancel: string };
}

export interface CropResult {
  /** Has the aspect ratio of `cropRect`. */
  image: ImageFile;
  /** In pixels of the source image. */
  cropRect: Rect;
}

export interface ImageEditor {
  /** Decodes the source by its content and applies its EXIF orientation. */
  resizeImage(request: ResizeRequest): Promise<ImageFile>;
  /** Shows the cropper. Resolves with null on cancellation. Can reject with `PermissionDeniedError`. */
  cropImage(request: CropRequest): Promise<CropResult | null>;
}

export interface DocumentPicker {
  /** Copies the ZIP that the user chooses to `destinationPath`. */
  pickZipFile(destinationPath: string): Promise<"picked" | "cancelled">;
  /** Saves a copy of the ZIP at `path` where the user chooses, named after the last segment of `path`. */
  saveZipFile(path: string): Promise<"saved" | "cancelled">;
}

export interface FileInputListener {
  onFiles(files: PickedFile[]): void;
  /** Reports whether files are being dragged over the window. */
  onDragChange(isDragging: boolean): void;
}

export interface ImageServices {
  imagePicker: ImagePicker;
  imageEditor: ImageEditor;
  permissions: Permissions;
  documentPicker: DocumentPicker;
  /** Shows the dialogs of services that have no system screen. Mounted once, inside the providers. */
  DialogHost: ComponentType;
  /** Reports dropped and pasted files, and returns the function that unsubscribes. Null on phones. */
  subscribeToFileInput: ((listener: FileInputListener) => () => void) | null;
}
