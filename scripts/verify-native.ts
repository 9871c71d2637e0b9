// Runs every step of the iOS and Android builds that needs no SDK.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import packageJson from "../package.json";

const PLATFORMS = ["ios", "android"] as const;
const FORBIDDEN_SOURCES =
  /^(dev|desktop|e2e|bench|src\/platform\/desktop|node_modules\/(react-native-web|react-dom))\//;
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin",
  linux: "linux64-bin",
  win32: "win64-bin",
};

const outputDirectory = mkdtempSync(join(tmpdir(), "osteaxis-native-"));

function runReactNative(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ["node_modules/react-native/cli.js", ...cliArguments], {
    encoding: "utf8",
  });
}

function verifyReleaseBundle(platform: string): void {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const outputOptions = ["--bundle-output", bundlePath, "--sourcemap-output", `${bundlePath}.map`];
  runReactNative(
    "bundle",
    "--platform",
    platform,
    "--entry-file",
    "index.js",
    "--dev",
    "false",
    "--minify",
    "false",
    ...outputOptions,
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  const forbiddenSources = sources
    .map((source) => relative(".", source).replaceAll("\\", "/"))
    .filter((source) => FORBIDDEN_SOURCES.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The release bundle for platform=${platform} contains ${forbiddenSources.join(", ")}`);
  }

  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
  execFileSync(compilerPath, ["-emit-binary", "-O", "-w", "-out", `${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${sources.length} modules bundled and compiled for Hermes`);
}

function verifyAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNative("config"));
  const nativePackages = Object.keys(packageJson.dependencies).filter(
    (name) =>
      name !== "react-native" &&
      readdirSync(`node_modules/${name}`).some((fileName) => fileName.endsWith(".podspec")),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter((name) => !dependencies[name]?.platforms[platform]);
    if (unlinkedPackages.length > 0)
      throw new Error(`Not autolinked for platform=${platform}: ${unlinkedPackages.join(", ")}`);
  }
  console.log(`autolinking: ${nativePackages.length} native packages`);
}

function verifyCodegen(platform: string): void {
  const codegenDirectory = join(outputDirectory, `codegen-${platform}`);
  runReactNative("codegen", "--platform", platform, "--outputPath", codegenDirectory);
  const headerCount = readdirSync(codegenDirectory, { recursive: true, encoding: "utf8" }).filter((path) =>
    path.endsWith(".h"),
  ).length;
  if (headerCount === 0) throw new Error(`Codegen wrote no header for platform=${platform}`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

try {
  verifyAutolinking();
  PLATFORMS.forEach(verifyCodegen);
  PLATFORMS.forEach(verifyReleaseBundle);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
