import { getStoreFile } from "../core/desktop-file-store";

const URL_LIFETIME_MS = 60_000;

/** Saves the file at the store path `path` through the browser's downloads, under its own name. */
export async function downloadFile(path: string): Promise<void> {
  const file = await getStoreFile(path);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
