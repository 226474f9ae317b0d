import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import simpleImportSort from "eslint-plugin-simple-import-sort";
import globals from "globals";
import tseslint from "typescript-eslint";

// A layer may import only the layers after it.
const LAYERS = [
  "app",
  "navigation",
  "features",
  "hooks",
  "ui",
  "atoms",
  "core",
  "models",
];
const FEATURES = ["alarm", "ringing", "settings"];

const reactPattern = {
  regex: "^(react$|react-|@react-)",
  message: "Only core/platform and core/i18n may import React or React Native.",
};

function createDirectoryPattern(directories, message) {
  return { regex: `^(\\.\\./)+(${directories.join("|")})(/|$)`, message };
}

function restrictImports(directory, ...extraPatterns) {
  const layer = directory.split("/")[0];
  const upperLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const layerPattern = createDirectoryPattern(
    [...upperLayers, "dev", "test", "e2e", "bench", "scripts"],
    `src/${layer} may import only lower layers: ${LAYERS.join(" > ")}.`,
  );
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [layerPattern, ...extraPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(["android", "ios", "coverage", "out", "vendor"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    ...reactHooks.configs.flat.recommended,
    files: ["{src,dev}/**/*.{ts,tsx}"],
  },
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      eqeqeq: "error",
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{src,dev,scripts,bench}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["src/core/platform/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Use the Clock service." },
      ],
    },
  },
  LAYERS.map((layer) => restrictImports(layer)),
  restrictImports("models", reactPattern),
  {
    ...restrictImports("core", reactPattern),
    ignores: ["src/core/{platform,i18n}/**"],
  },
  FEATURES.map((feature) =>
    restrictImports(
      `features/${feature}`,
      createDirectoryPattern(FEATURES, "Features do not import one another."),
    ),
  ),
);
