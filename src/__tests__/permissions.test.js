import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { test } from "node:test";
import lockfile from "../../package-lock.json" with { type: "json" };

const ROOT = new URL("../../", import.meta.url);

// The manifest and the Info.plist as a native build would generate them.
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [
      createRequire(import.meta.url).resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      cwd: ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ),
)._internal.modResults;

const askedByLibraries = Object.keys(lockfile.packages)
  .map(
    (folder) =>
      new URL(`./${folder}/android/src/main/AndroidManifest.xml`, ROOT),
  )
  .filter((manifest) => existsSync(manifest))
  .flatMap((manifest) => [
    ...readFileSync(manifest, "utf8").matchAll(
      /<uses-permission\s+android:name="(.+?)"/g,
    ),
  ])
  .map(([, name]) => name);

test("Android is asked only for network access, and makes no cloud backup", () => {
  const { application, "uses-permission": entries } = android.manifest.manifest;
  const asked = new Set(askedByLibraries);
  for (const { $: entry } of entries) {
    if (entry["tools:node"] === "remove") asked.delete(entry["android:name"]);
    else asked.add(entry["android:name"]);
  }
  assert.deepEqual([...asked].sort(), [
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.INTERNET",
  ]);
  assert.equal(application[0].$["android:allowBackup"], "false");
});

test("iOS is asked for nothing", () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith("UsageDescription"),
    ),
    [],
  );
});
