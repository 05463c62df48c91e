import expo from "eslint-config-expo/flat.js";
import globals from "globals";

import { BROWSER_GLOBALS, NEWER_METHODS } from "./scripts/lib/hermesGaps.js";

// Within a package, a folder imports only from its own line and the lines above it.
const BACKEND_LAYERS = [
  ["config", "errors", "utils"],
  ["database"],
  ["repositories"],
  ["services"],
  ["validation", "middlewares", "controllers", "routes"],
  ["localSignIn"],
  ["commands"],
];
const MOBILE_LAYERS = [
  ["config", "constants", "utils"],
  ["device"],
  ["api"],
  ["database"],
  ["friends", "photos", "search", "sync", "transfer"],
  ["account"],
  ["contexts"],
  ["hooks"],
  ["components"],
  ["screens"],
  ["navigation"],
];

const layerZones = (root, layers) =>
  layers.slice(0, -1).map((folders, index) => ({
    target: folders.map((folder) => `${root}/${folder}`),
    from: layers
      .slice(index + 1)
      .flat()
      .map((folder) => `${root}/${folder}`),
  }));

const forbidImports = (files, group, message) => ({
  files,
  ignores: ["domain/test/**"],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

const NOT_ON_PHONES = "Phones lack this. Only a .web file may use it.";
const missingProperties = Object.entries(NEWER_METHODS).flatMap(([owner, names]) =>
  names.map((property) => ({
    ...(!owner.endsWith(".prototype") && { object: owner }),
    property,
    message: NOT_ON_PHONES,
  })),
);

const extensions = [".js", ".jsx", ".json"];

export default [
  { ignores: ["**/dist/", "**/.expo/", "**/generated/", "**/node_modules/", "test-results/"] },
  ...expo,
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    settings: {
      "import/resolver": {
        node: { extensions },
        // This resolver is the one that reads jsconfig.json's alias and package exports.
        typescript: {
          project: `${import.meta.dirname}/frontend-mobile/jsconfig.json`,
          extensions,
        },
      },
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      "import/named": "error",
      "import/no-unresolved": ["error", { ignore: ["/generated/"] }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones("backend/src", BACKEND_LAYERS),
            ...layerZones("frontend-mobile", MOBILE_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ["{backend,bench,bin,e2e,scripts}/**", "**/test/**", "**/*.config.js"],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["{domain,frontend-mobile}/**/*.{js,jsx}"],
    ignores: ["**/test/**", "**/*.web.*", "frontend-mobile/{public,components/map/outline}/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...BROWSER_GLOBALS.map((name) => ({ name, message: NOT_ON_PHONES })),
      ],
      "no-restricted-properties": ["error", ...missingProperties],
    },
  },
  // In a workspace every package's dependencies are in reach, but not in the published package.
  {
    files: ["{backend/src,domain,frontend-mobile}/**/*.{js,jsx}"],
    ignores: ["**/test/**"],
    rules: { "import/no-extraneous-dependencies": ["error", { devDependencies: false }] },
  },
  // Playwright calls its fixture callback "use".
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  {
    files: ["frontend-mobile/test/**"],
    languageOptions: { globals: { ...globals.jest, host: "readonly" } },
  },
  forbidImports(["domain/**"], ["node:*", "react*", "expo*"], "domain/ runs everywhere."),
  forbidImports(
    ["frontend-mobile/{account,api,database,friends,photos,search,sync,transfer}/**"],
    ["react", "react-native"],
    "This layer has no React.",
  ),
];
