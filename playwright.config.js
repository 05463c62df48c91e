import { defineConfig } from "@playwright/test";

import { PHONE } from "./e2e/support/browser.js";

// Time limits are wide: they only end a test that hangs, also on a busy machine.
export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  testIgnore: [
    ...(process.env.REAL_DATA_DIR ? [] : ["e2e/real/**"]),
    ...(process.env.TEST_INSTALLS ? [] : ["e2e/install/**"]),
  ],
  globalSetup: "./e2e/support/globalSetup.js",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { ...PHONE, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
