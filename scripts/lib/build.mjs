import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { EXPO_ENV, MOBILE, ROOT, run, tool } from "./run.mjs";
import { splitBundle } from "./split-bundle.mjs";

export const SERVER = join(ROOT, "dist/server.mjs");
const WEB = join(ROOT, "dist/web");
const STAMPS = join(ROOT, ".build/stamps");

const COMMON_SOURCES = ["package.json", "package-lock.json", "tsconfig.base.json", "core/src", "scripts/lib"];
const NOT_SOURCES = /^(\..*|node_modules|dist|generated|android|ios|test|expo-env\.d\.ts)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

function filesIn(path, isSkipped = () => false) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !isSkipped(name));
  return names.sort().flatMap((name) => filesIn(join(path, name), isSkipped));
}

function fingerprint(sources) {
  const hash = createHash("sha256");
  for (const source of sources) {
    for (const file of filesIn(join(ROOT, source), (name) => NOT_SOURCES.test(name))) {
      hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
    }
  }
  return hash.digest("hex");
}

/** The stamp is written last, so an interrupted build is done again. */
async function whenStale({ name, sources, output }, make) {
  const stamp = join(STAMPS, name);
  const current = fingerprint([...COMMON_SOURCES, ...sources]);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, "utf8") === current) return;
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, current);
}

async function compress(file) {
  const contents = readFileSync(file);
  writeFileSync(`${file}.gz`, await promisify(gzip)(contents, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(contents));
}

const buildBackend = () =>
  whenStale({ name: "server", sources: ["backend/src", "backend/build.mjs"], output: SERVER }, async () => {
    console.log("\n> Building the server");
    // esbuild may have been installed only a moment ago.
    const { buildServer } = await import("../../backend/build.mjs");
    await buildServer(SERVER);
  });

const buildWeb = () =>
  whenStale({ name: "web", sources: ["mobile"], output: join(WEB, "index.html") }, async () => {
    run("Building the web app", [...tool("expo"), "export", "-p", "web", "--output-dir", WEB], {
      cwd: MOBILE,
      env: EXPO_ENV,
    });
    splitBundle(WEB);
    await Promise.all(
      filesIn(WEB)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(compress),
    );
  });

/** Builds into `dist` whatever has changed since the last build. */
export async function build() {
  await buildBackend();
  await buildWeb();
}
