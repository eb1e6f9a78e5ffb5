import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,backend}/test/**/*.test.ts", "mobile/test/node/**/*.test.ts"],
    env: { TZ: "America/New_York" },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
