// Replaces @dr.pogodin/react-native-fs in adapter tests: a temporary directory, with each platform's quirks.
import { existsSync, mkdirSync, mkdtempSync } from "node:fs";
import * as fs from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Platform } from "react-native";

const sandboxDirectory = mkdtempSync(join(tmpdir(), "osteaxis-sandbox-"));

function createSandboxDirectory(name: string): string {
  mkdirSync(join(sandboxDirectory, name));
  return join(sandboxDirectory, name);
}

/** The library strips the scheme without percent-decoding. */
function stripScheme(path: string): string {
  return path.replace(/^file:\/\//, "");
}

export const DocumentDirectoryPath = createSandboxDirectory("documents");
export const CachesDirectoryPath = createSandboxDirectory("caches");
export const TemporaryDirectoryPath =
  Platform.OS === "ios" ? createSandboxDirectory("tmp") : CachesDirectoryPath;
export const MainBundlePath = createSandboxDirectory("bundle");

export const exists = async (path: string): Promise<boolean> => existsSync(stripScheme(path));

export const mkdir = (path: string): Promise<unknown> => fs.mkdir(stripScheme(path), { recursive: true });

/** Rejects for a path that does not exist. */
export const unlink = (path: string): Promise<void> => fs.rm(stripScheme(path), { recursive: true });

export const stat = (path: string): Promise<{ size: number }> => fs.stat(stripScheme(path));

export const getFSInfo = async (): Promise<{ freeSpace: number }> => ({ freeSpace: 64 * 1024 ** 3 });

export async function readDir(
  path: string,
): Promise<{ name: string; path: string; isFile: () => boolean }[]> {
  const entries = await fs.readdir(stripScheme(path), { withFileTypes: true });
  return entries.map((entry) => ({
    name: entry.name,
    path: join(stripScheme(path), entry.name),
    isFile: () => entry.isFile(),
  }));
}

export async function read(
  path: string,
  length: number,
  position: number,
  encoding: BufferEncoding,
): Promise<string> {
  return (await fs.readFile(stripScheme(path))).toString(encoding, position, position + length);
}

export function writeFile(path: string, content: string, encoding?: BufferEncoding): Promise<void> {
  return fs.writeFile(stripScheme(path), content, encoding);
}

export function appendFile(path: string, content: string, encoding?: BufferEncoding): Promise<void> {
  return fs.appendFile(stripScheme(path), content, encoding);
}

/** An existing destination is an error on iOS, and is overwritten on Android. */
export function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  const mode = Platform.OS === "ios" ? fs.constants.COPYFILE_EXCL : 0;
  return fs.copyFile(stripScheme(sourcePath), stripScheme(destinationPath), mode);
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await copyFile(sourcePath, destinationPath);
  await unlink(sourcePath);
}

export async function copyFileAssets(assetPath: string, destinationPath: string): Promise<void> {
  if (Platform.OS !== "android")
    throw new Error(`copyFileAssets is unavailable with Platform.OS=${Platform.OS}`);
  await copyFile(join(MainBundlePath, assetPath), destinationPath);
}
