import type { PickedFile } from "../../../core/services/image-services";

// Route parameters must be serializable, so files reach the import screen through this queue.
const queuedFiles: PickedFile[] = [];

export function queueDroppedFiles(files: readonly PickedFile[]): void {
  queuedFiles.push(...files);
}

export function takeDroppedFiles(): PickedFile[] {
  return queuedFiles.splice(0);
}
