import { defineConfig } from "@playwright/test";
import { devices } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/build.ts",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: { locale: "en-GB", timezoneId: "Europe/Berlin", serviceWorkers: "block" },
  projects: [
    { name: "desktop-mouse", use: devices.desktop, grepInvert: /@phone/ },
    { name: "phone-touch", use: devices.phone, grepInvert: /@desktop/ },
  ],
});
