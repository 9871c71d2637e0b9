// Replaces react-native-zip-archive in adapter tests, over the directories of the mocked file system.
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { unzipSync, zipSync } from "fflate";
import { Platform } from "react-native";

/** Like the library, this leaves a partial `target` when it is cancelled. */
async function zipDirectory(
  source: string,
  target: string,
  { signal }: { signal?: AbortSignal },
): Promise<void> {
  writeFileSync(target, "partial");
  signal?.throwIfAborted();
  const entries = readdirSync(source, { recursive: true, encoding: "utf8" }).map((name) =>
    statSync(join(source, name)).isDirectory()
      ? [`${name}/`, new Uint8Array()]
      : [name, new Uint8Array(readFileSync(join(source, name)))],
  );
  writeFileSync(target, zipSync(Object.fromEntries(entries)));
}

async function unzipEntries(
  source: string,
  target: string,
  { entries }: { entries: string[] },
): Promise<void> {
  if (entries.length === 0) throw new Error("entries must be a non-empty array");
  const contents = unzipSync(readFileSync(source), { filter: ({ name }) => entries.includes(name) });
  for (const [name, bytes] of Object.entries(contents)) {
    const path = join(target, Platform.OS === "android" ? name.replaceAll("\\", "/") : name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
  }
}

export async function listContents(source: string): Promise<object[]> {
  return Object.entries(unzipSync(readFileSync(source))).map(([path, bytes]) => ({
    path,
    size: bytes.length,
    isDirectory: path.endsWith("/"),
    isEncrypted: false,
  }));
}

export { unzipEntries as unzip, zipDirectory as zip };
