import { build } from "./lib/build.mjs";
import { chromiumEnv } from "./lib/chromium.mjs";
import { install } from "./lib/install.mjs";
import { EXPO_ENV, MOBILE, run, tool } from "./lib/run.mjs";

install();
run("Lint", [...tool("eslint"), "."]);
run("Format check", [...tool("prettier"), "--check", "."]);
run("Route types", [...tool("expo"), "customize", "tsconfig.json"], { cwd: MOBILE, env: EXPO_ENV });
for (const workspace of ["core", "backend", "mobile"]) {
  run(`Types in ${workspace}`, [...tool("typescript", "tsc"), "-p", workspace]);
}
run("Unit and API tests", [...tool("vitest"), "run"]);
run("Component tests", [...tool("jest"), "-c", "mobile/jest.config.js"]);
await build();
run("Browser tests", [...tool("@playwright/test", "playwright"), "test"], { env: chromiumEnv() });
