import type { FileInputListener } from "../../../core/services/image-services";
import { createPickedFile } from "./choose-files";

function hasFiles(transfer: DataTransfer | null): transfer is DataTransfer {
  return transfer?.types.includes("Files") ?? false;
}

export function subscribeToFileInput({ onFiles, onDragChange }: FileInputListener): () => void {
  function receiveFiles(event: Event, transfer: DataTransfer | null): void {
    if (!hasFiles(transfer)) return;
    event.preventDefault();
    onDragChange(false);
    onFiles(Array.from(transfer.files, createPickedFile));
  }

  function handleDragOver(event: DragEvent): void {
    if (!hasFiles(event.dataTransfer)) return;
    // Marks the window as a drop target.
    event.preventDefault();
    onDragChange(true);
  }

  function handleDragLeave(event: DragEvent): void {
    const hasLeftWindow = event.relatedTarget === null;
    if (hasLeftWindow) onDragChange(false);
  }

  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener("dragover", handleDragOver, options);
  window.addEventListener("dragleave", handleDragLeave, options);
  window.addEventListener("drop", (event) => receiveFiles(event, event.dataTransfer), options);
  window.addEventListener("paste", (event) => receiveFiles(event, event.clipboardData), options);
  return () => controller.abort();
}
