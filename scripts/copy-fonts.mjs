// Copies the app's fonts and their licenses into assets/fonts, named by PostScript name.
import { cpSync } from "node:fs";

const FONT_FILES = {
  "Lexend-SemiBold.ttf": "lexend/600SemiBold/Lexend_600SemiBold.ttf",
  "Lexend-Bold.ttf": "lexend/700Bold/Lexend_700Bold.ttf",
  "Lexend-OFL.txt": "lexend/LICENSE_FONT",
  "SourceSans3-Regular.ttf": "source-sans-3/400Regular/SourceSans3_400Regular.ttf",
  "SourceSans3-SemiBold.ttf": "source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf",
  "SourceSans3-OFL.txt": "source-sans-3/LICENSE_FONT",
};

for (const [fileName, packagePath] of Object.entries(FONT_FILES)) {
  cpSync(`node_modules/@expo-google-fonts/${packagePath}`, `assets/fonts/${fileName}`);
}
