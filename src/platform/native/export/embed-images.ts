import { fromByteArray } from "base64-js";
import { PDF_IMAGE_ATTRIBUTE } from "../../../core/services/export-services";
import type { FileStore } from "../../../core/services/file-store";

// Escaped text contains no quotation mark, so only a real attribute matches.
const IMAGE_ATTRIBUTE_PATTERN = new RegExp(`${PDF_IMAGE_ATTRIBUTE}="([^"]+)"`);

/** Returns `html` with a data URI for each image, because a web view cannot read the sandbox. */
export async function embedImages(html: string, fileStore: Pick<FileStore, "readFile">): Promise<string> {
  const parts: string[] = [];
  for (const [index, part] of html.split(IMAGE_ATTRIBUTE_PATTERN).entries()) {
    const isStorePath = index % 2 === 1;
    parts.push(
      isStorePath ? `src="data:image/jpeg;base64,${fromByteArray(await fileStore.readFile(part))}"` : part,
    );
  }
  return parts.join("");
}
