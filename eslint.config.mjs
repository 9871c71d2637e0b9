import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

/** A feature imports only from the layers above its own. */
const FEATURE_LAYERS = [
  ["canvas", "cases"],
  ["images"],
  ["measurement", "annotation", "follow-ups"],
  ["osteotomy"],
  ["calibration", "comparison"],
  ["report"],
  ["archive"],
  ["sample-case"],
  ["workspace", "export", "case-detail", "case-library", "settings", "recovery"],
];

/** Inside a feature, a directory imports only from the layers above its own. */
const DIRECTORY_LAYERS = [["domain"], ["data"], ["store"], ["hooks", "components", "screens"]];

const featureZones = FEATURE_LAYERS.flatMap((layer, index) =>
  layer.map((feature) => ({
    target: `src/features/${feature}`,
    from: "src/features",
    except: [feature, ...FEATURE_LAYERS.slice(0, index).flat()],
  })),
);

const directoryZones = DIRECTORY_LAYERS.slice(0, -1).map(([directory], index) => ({
  target: `src/features/*/${directory}/**`,
  from: DIRECTORY_LAYERS.slice(index + 1)
    .flat()
    .map((name) => `src/features/*/${name}/**`),
}));

const SHARED_DIRECTORIES = ["src/core", "src/components", "src/hooks", "src/theme"];
const TEST_FILES = ["**/__tests__/**", "e2e/**"];

const HERMES_MISSING_GLOBALS = ["crypto", "structuredClone", "TextDecoder", "WebAssembly"];
const BROWSER_GLOBALS = ["window", "document", "navigator", "location", "localStorage"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"];
const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale"].map((property) => ({
    object: "Intl",
    property,
  })),
];

export default defineConfig(
  globalIgnores(["android", "ios", "dist", "test-results"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19" } },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "react/jsx-key": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "no-console": "error",
      "react/jsx-no-literals": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "src", from: ["dev", "desktop", "e2e", "bench", "scripts"] },
            {
              target: [...SHARED_DIRECTORIES, "src/features", "src/navigation", "src/app.tsx"],
              from: "src/platform",
            },
            { target: [...SHARED_DIRECTORIES, "src/platform"], from: "src/features" },
            { target: "src/platform/native", from: "src/platform/desktop" },
            { target: "src/platform/desktop", from: "src/platform/native" },
            ...featureZones,
            ...directoryZones,
          ],
        },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "src/platform/desktop/**"],
    rules: {
      "no-restricted-globals": ["error", ...HERMES_MISSING_GLOBALS, ...BROWSER_GLOBALS, ...NETWORK_GLOBALS],
      "no-restricted-properties": ["error", ...HERMES_MISSING_PROPERTIES],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name='signDisplay']", message: "Hermes on iOS ignores signDisplay." },
      ],
    },
  },
  {
    files: ["src/features/*/domain/**/*.ts", "src/core/geometry/*.ts"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: ["react", "react-*", "@react-*", "zustand"] }] },
  },
);
