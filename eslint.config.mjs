import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const forbid = (...group) => ["error", { patterns: [{ group, message: "See docs/architecture.md." }] }];

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.build",
    "**/.expo",
    "mobile/{android,ios}",
    "**/expo-env.d.ts",
    "test-results",
  ]),
  { files: ["mobile/**"], extends: [expo], rules: { "import/no-unresolved": "off" } },
  { ignores: ["mobile/**"], extends: [tseslint.configs.recommended] },
  {
    files: ["{core,backend}/src/**/*.ts", "mobile/{app,components,lib}/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  { files: ["core/src/**"], rules: { "no-restricted-imports": forbid("node:*", "react*", "@focus/*") } },
  { files: ["backend/src/**"], rules: { "no-restricted-imports": forbid("@focus/mobile*", "**/test/*") } },
  {
    files: ["mobile/{app,components}/**"],
    rules: { "no-restricted-imports": forbid("axios", "@focus/backend*", "@react-native-async-storage/*") },
  },
]);
