import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// A layer may import only from those after it.
const LAYERS = [
  "screens",
  "components",
  "hooks",
  "stores",
  "data",
  "domain",
  "constants",
  "utils",
];
const WITHOUT_REACT = ["stores", "domain", "constants", "utils"];

const NO_STAND_INS = {
  regex: "^\\.+/(.*/)?(dev|test)/",
  message: "Stand-ins and samples are handed in by dev/index.js.",
};

const restrictImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns }],
});

const layerRules = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`],
  ignores: ["**/__tests__/**"],
  rules: restrictImports(
    NO_STAND_INS,
    ...LAYERS.slice(0, index).map((above) => ({
      regex: `^(\\.\\./)+${above}/`,
      message: `${layer}/ is below ${above}/.`,
    })),
    ...(WITHOUT_REACT.includes(layer)
      ? [
          {
            regex: "^@?(react|expo)|/theme\\.js$",
            message: `${layer}/ runs in plain Node.`,
          },
        ]
      : []),
  ),
}));

// A browser has all of these, so only a phone would show the fault.
const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { object: "Intl" },
].map((gap) => ({ ...gap, message: "Missing or incomplete in Hermes." }));

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"]),
  expo,
  {
    languageOptions: {
      ecmaVersion: "latest",
      parserOptions: { ecmaVersion: "latest" },
    },
    rules: {
      "no-restricted-properties": ["error", ...MISSING_FROM_HERMES],
      "no-empty": "error",
      "prefer-const": "error",
    },
  },
  ...layerRules,
  { files: ["index.js", "App.js"], rules: restrictImports(NO_STAND_INS) },
  {
    files: ["**/*.cjs", "test/**", "bench/**", "**/__tests__/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/native/**"], languageOptions: { globals: globals.jest } },
]);
