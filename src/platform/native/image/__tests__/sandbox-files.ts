import { mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { CachesDirectoryPath } from "@dr.pogodin/react-native-fs";

const sandboxDirectory = dirname(CachesDirectoryPath);

export function listSandboxFiles() {
  return readdirSync(sandboxDirectory, { recursive: true })
    .map((path) => join(sandboxDirectory, path))
    .filter((path) => statSync(path).isFile());
}

export function clearSandbox() {
  listSandboxFiles().forEach((path) => rmSync(path));
}

/** Writes a file as a native library would, and returns its percent-encoded URI. */
export function writeLibraryFile(path, content = "content") {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}
