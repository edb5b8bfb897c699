import { test as base, expect } from "@playwright/test";
import { rmSync } from "node:fs";
import { startAppServer, type AppServer } from "./browser";
import { Device, type DeviceOptions } from "./device";

interface Fixtures {
  /** An option: `test.use({ now: "2027-03-10T09:00:00+01:00" })`. */
  now: string | undefined;
  /** An option for what the headless shell lacks, such as installing the app. */
  wholeBrowser: boolean;
  /** The browser behind `page` and `context`. */
  device: Device;
  /** Starts another browser with a profile of its own. */
  newDevice: (options?: DeviceOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures, { appServer: AppServer }>({
  appServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use, { parallelIndex }) => {
      const server = await startAppServer(process.env.PORT ? Number(process.env.PORT) + parallelIndex : 0);
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  baseURL: ({ appServer }, use) => use(appServer.url),
  now: [undefined, { option: true }],
  wholeBrowser: [false, { option: true }],

  // Playwright applies the project's options, and those of `test.use`, to every browser that a test starts.
  newDevice: async ({ now, wholeBrowser, appServer }, use) => {
    rmSync(appServer.backupFolder, { recursive: true, force: true });
    const { lightChromium, systemChromium } = await import("../../scripts/test-tools.mjs");
    const executablePath = wholeBrowser ? systemChromium() : lightChromium();
    const devices: Device[] = [];
    await use(async (options) => {
      const device = await Device.launch({ now, executablePath, ...options });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.dispose()));
    expect(devices.flatMap((device) => device.errors)).toEqual([]);
  },
  device: async ({ newDevice }, use) => use(await newDevice()),
  context: ({ device }, use) => use(device.context),
  page: ({ device }, use) => use(device.page),
});

export { expect };
