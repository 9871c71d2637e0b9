import { copyFile, copyFileAssets, MainBundlePath } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { createStoreFile } from "./native-file-store";

export function copyBundledAsset(assetPath: string, destinationPath: string): Promise<void> {
  return createStoreFile(destinationPath, (absolutePath) =>
    Platform.OS === "android"
      ? copyFileAssets(assetPath, absolutePath)
      : copyFile(`${MainBundlePath}/${assetPath}`, absolutePath),
  );
}
