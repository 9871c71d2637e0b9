import { getStoreFile } from "./desktop-file-store";

// Each URL refers to its file on disk and holds no copy. Stored files never change, so it stays valid.
const objectUrls = new Map<string, string>();

export async function resolveImageUri(path: string): Promise<string> {
  const file = await getStoreFile(path);
  const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(file);
  objectUrls.set(path, objectUrl);
  return objectUrl;
}
