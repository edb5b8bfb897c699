// Shared by the browser tests, the benchmarks and the screenshot script.
import { chromium, type BrowserContext, type BrowserContextOptions } from "@playwright/test";
import { mkdtempSync, rmSync } from "node:fs";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { serveApp } from "@/cli/serve/app-server";

export const devices = {
  desktop: { viewport: { width: 1280, height: 800 } },
  phone: { viewport: { width: 390, height: 780 }, hasTouch: true, isMobile: true },
} satisfies Record<string, BrowserContextOptions>;

export interface AppServer {
  url: string;
  /** Where it keeps the backups that the app hands it, until it stops. */
  backupFolder: string;
  stop(): Promise<void>;
}

/** Serves the production build, on any free port unless given one. */
export async function startAppServer(port = 0, folder = join(__dirname, "../../dist")): Promise<AppServer> {
  const backupFolder = mkdtempSync(join(tmpdir(), "updraft-backups-"));
  const server: Server = await serveApp(port, folder, backupFolder);
  server.once("close", () => rmSync(backupFolder, { recursive: true, force: true }));
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    backupFolder,
    stop: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
}

/** Starts Chromium on a profile folder. Unlike a private window, it keeps its storage on disk. */
export async function launchProfile(folder: string, options: BrowserContextOptions = {}): Promise<BrowserContext> {
  const { systemChromium } = await import("../../scripts/test-tools.mjs");
  return chromium.launchPersistentContext(folder, { executablePath: systemChromium(), ...options });
}
