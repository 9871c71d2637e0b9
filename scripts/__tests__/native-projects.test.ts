import { existsSync, readFileSync } from "node:fs";
import appConfig from "../../app.json";
import packageJson from "../../package.json";
import { fonts } from "../../src/theme/tokens";

const readText = (path) => readFileSync(path, "utf8");
const mainManifest = readText("android/app/src/main/AndroidManifest.xml");
const infoPlist = readText("ios/Osteaxis/Info.plist");

test("the Android release removes the INTERNET permission", () => {
  expect(readText("android/app/src/release/AndroidManifest.xml")).toContain(
    '"android.permission.INTERNET" tools:node="remove"',
  );
});

test("Android declares only the storage permissions that the cropper needs", () => {
  expect(mainManifest.match(/android\.permission\.\w+/g)).toEqual([
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "android.permission.READ_EXTERNAL_STORAGE",
  ]);
});

test.each(["WRITE_EXTERNAL_STORAGE", "READ_EXTERNAL_STORAGE"])("%s ends with Android 10", (permission) => {
  expect(mainManifest).toMatch(new RegExp(`${permission}"\\s+android:maxSdkVersion="29"`));
});

test("Android backup is off", () => {
  expect(mainManifest).toContain('android:allowBackup="false"');
});

test.each(["cloud-backup", "device-transfer"])("Android excludes the app's files from %s", (section) => {
  const [, rules] = readText("android/app/src/main/res/xml/data_extraction_rules.xml").split(
    new RegExp(`</?${section}>`),
  );

  expect(mainManifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(rules).toContain('<exclude domain="file" path="." />');
});

test.each(["android/app/src/main/java/app/osteaxis/MainActivity.kt", "ios/Osteaxis/SceneDelegate.swift"])(
  "%s starts the registered component",
  (path) => {
    expect(readText(path)).toContain(`"${appConfig.name}"`);
  },
);

test.each(Object.values(fonts))("%s is an asset and is registered on iOS", (fontName) => {
  expect(existsSync(`assets/fonts/${fontName}.ttf`)).toBe(true);
  expect(infoPlist).toContain(`<string>fonts/${fontName}.ttf</string>`);
});

test("iOS lets the navigator set the status bar", () => {
  expect(infoPlist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
});

test.each(["RCT-Folly", "React-Codegen", "AssetsLibrary"])("the resizer's patch removes %s", (dependency) => {
  const version = packageJson.dependencies["@bam.tech/react-native-image-resizer"];

  expect(readText(`patches/@bam.tech+react-native-image-resizer+${version}.patch`)).toMatch(
    new RegExp(`^-\\s+s\\..*${dependency}`, "m"),
  );
});
