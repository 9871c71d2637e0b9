import { BlobReader, ZipReader, ZipWriter } from "@zip.js/zip.js";
import type { ArchiveReader } from "../../../core/services/archive-services";

/** Stores `content` at the store path `path`. */
type StreamWriter = (path: string, content: ReadableStream<Uint8Array>) => Promise<void>;

// The content security policy forbids the blob workers that zip.js starts by default.
const STREAM_OPTIONS = { useWebWorkers: false, preventClose: true };

/** Returns what `writeContent` writes as a stream, which fails when `writeContent` rejects. */
function createPipe(
  writeContent: (writable: WritableStream) => Promise<unknown>,
): ReadableStream<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
    start(controller) {
      queueMicrotask(() => {
        writeContent(writable)
          .then(() => writable.close())
          .catch((error) => controller.error(error));
      });
    },
  });
  return readable;
}

export function createZipStream(
  files: AsyncIterable<[name: string, content: Blob]>,
  signal?: AbortSignal,
): ReadableStream<Uint8Array> {
  return createPipe(async (writable) => {
    // No compression: images and PDFs are compressed already.
    const writer = new ZipWriter(writable, { ...STREAM_OPTIONS, level: 0, signal });
    for await (const [name, content] of files) await writer.add(name, new BlobReader(content));
    await writer.close();
  });
}

export async function openZipBlob(archive: Blob, writeStream: StreamWriter): Promise<ArchiveReader> {
  // Entry names are validated by the importer, in the same way on every platform.
  const reader = new ZipReader(new BlobReader(archive), {
    ...STREAM_OPTIONS,
    checkCrc32: true,
    filenameValidation: "tolerant",
  });
  const fileEntries = (await reader.getEntries()).filter((entry) => !entry.directory);
  const entriesByName = new Map(fileEntries.map((entry) => [entry.filename, entry]));
  return {
    entries: fileEntries.map((entry) => ({
      name: entry.filename,
      byteCount: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    })),
    async extractEntries(destinationPaths) {
      for (const [entryName, destinationPath] of destinationPaths) {
        const entry = entriesByName.get(entryName);
        if (entry === undefined)
          throw new Error(`The archive has no entry for destinationPath=${destinationPath}`);
        await writeStream(
          destinationPath,
          createPipe((writable) => entry.getData(writable)),
        );
      }
    },
  };
}
