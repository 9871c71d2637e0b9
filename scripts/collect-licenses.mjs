// Writes src/generated/licenses.json: the license texts of the fonts and of every production dependency.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";

const FONT_PACKAGES = { Lexend: "lexend", "Source Sans 3": "source-sans-3" };
// Development dependencies that put their own code into the desktop build.
const BUNDLED_DEV_PACKAGES = ["webpack", "workbox-core"];
const LICENSE_FILE_PATTERN = /^(licen[sc]e|copying|notice)/i;

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

/** Joins the lines that the file wraps at a fixed width, so that the text can wrap to a phone's width. */
function readLicenseText(path) {
  return readFileSync(path, "utf8")
    .replace(/\r/g, "")
    .replace(/^[ \t]+|[ \t]+$|^[-=]{4,}$/gm, "")
    .replace(/(?<=.{50})\n(?!\n|Copyright|[-*] |\d+[.)] )/g, " ")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

function readFontLicense([name, packageName]) {
  const text = readLicenseText(`node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`);
  return { name, license: "OFL-1.1", text };
}

/** `text` is empty when the package includes no license file. */
function readPackageLicense([directory, { license = "" }]) {
  const text = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readLicenseText(`${directory}/${entry.name}`))
    .join("\n\n");
  return { name: readJson(`${directory}/package.json`).name, license, text };
}

function isShippedPackage([directory, { dev, devOptional }]) {
  if (BUNDLED_DEV_PACKAGES.some((name) => directory === `node_modules/${name}`)) return true;
  // The lock file also lists the project itself, and optional packages of other platforms.
  return !dev && !devOptional && directory !== "" && existsSync(directory);
}

const { packages } = readJson("package-lock.json");
const isDirectDependency = ({ name }) => name in packages[""].dependencies;
const packageLicenses = Object.entries(packages).filter(isShippedPackage).map(readPackageLicense);
const uniquePackageLicenses = [...new Map(packageLicenses.map((entry) => [entry.name, entry])).values()];
uniquePackageLicenses.sort(
  (first, second) =>
    isDirectDependency(second) - isDirectDependency(first) || first.name.localeCompare(second.name, "en"),
);

mkdirSync("src/generated", { recursive: true });
writeFileSync(
  "src/generated/licenses.json",
  JSON.stringify([...Object.entries(FONT_PACKAGES).map(readFontLicense), ...uniquePackageLicenses]),
);
