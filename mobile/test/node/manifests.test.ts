import { execFile } from "node:child_process";
import { cpSync, readFileSync, rmSync } from "node:fs";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, test } from "vitest";

// Prebuild edits the project that it runs in, so it gets a copy.
const project = resolve(".build/prebuild");
const read = (path) => readFileSync(join(project, path), "utf8");
const clean = () => rmSync(project, { recursive: true, force: true });

beforeAll(async () => {
  clean();
  for (const name of ["app.json", "package.json", "assets"])
    cpSync(join("mobile", name), join(project, name), { recursive: true });
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  await promisify(execFile)(
    process.execPath,
    [resolve("node_modules/expo/bin/cli"), "prebuild", "--no-install"],
    { cwd: project, env },
  );
});
afterAll(clean);

test("Android has no cloud backup, and only the permissions in use", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect(asked.sort()).toEqual([
    "INTERNET",
    "POST_NOTIFICATIONS",
    "SCHEDULE_EXACT_ALARM",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="adhdfocus"');
});

test("iOS has the link scheme, and asks only for Face ID", () => {
  const plist = read("ios/ADHDFocusTracking/Info.plist");
  expect(plist).toContain("<string>adhdfocus</string>");
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(["NSFaceIDUsageDescription"]);
});
