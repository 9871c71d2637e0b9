import Share from "react-native-share";
import { getFileUri } from "../core/sandbox-paths";

/** The result is discarded, because Android reports some successful shares as dismissed. */
export async function shareFile(path: string, mimeType: string): Promise<void> {
  await Share.open({ url: getFileUri(path), type: mimeType, failOnCancel: false });
}
