import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { devices } from "./e2e/support/browser";

// The phone comes first. The desktop repeats what is tagged for it, and the acceptance checks that turn on the Task List.
const ON_DESKTOP = /@desktop|@both|acceptance check [1-69]:/;

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/build.ts",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: Math.min(availableParallelism(), 6),
  reporter: "list",
  // Generous, because no test is about speed and a busy machine must not fail one.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { locale: "en-GB", timezoneId: "Europe/Berlin", serviceWorkers: "block" },
  projects: [
    { name: "desktop-mouse", use: devices.desktop, grep: ON_DESKTOP },
    { name: "phone-touch", use: devices.phone, grepInvert: /@desktop/ },
  ],
});
