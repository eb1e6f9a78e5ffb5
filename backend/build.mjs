import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

/** Bundles the command into one file. Only the two native modules are left to be installed beside it. */
export async function buildServer(outfile) {
  await build({
    entryPoints: [here("src/main.ts")],
    outfile,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    // Node keeps the source in memory. Names stay as they are, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    external: ["better-sqlite3", "@node-rs/argon2"],
    // The bundled CommonJS packages require Node's own modules.
    banner: {
      js: [
        "#!/usr/bin/env node",
        'import { createRequire as createBundleRequire } from "node:module";',
        "const require = createBundleRequire(import.meta.url);",
      ].join("\n"),
    },
    logLevel: "warning",
  });
}

if (process.argv[1] === here("build.mjs")) void buildServer(here("../dist/server.mjs"));
