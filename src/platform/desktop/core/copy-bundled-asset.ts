import { writeStoreFile } from "./desktop-file-store";

export async function copyBundledAsset(assetPath: string, destinationPath: string): Promise<void> {
  const response = await fetch(`/assets/${assetPath}`);
  if (!response.ok || response.body === null) {
    throw new Error(`Asset request failed: assetPath=${assetPath}, status=${response.status}`);
  }
  await writeStoreFile(destinationPath, response.body);
}
