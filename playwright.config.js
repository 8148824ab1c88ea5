import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./test/support/chromium.js";

export default defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000 },
});
