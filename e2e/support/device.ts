import type { BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { launchProfile } from "./browser";

export interface DeviceOptions extends BrowserContextOptions {
  /** The time at which the page's clock starts. It then runs; `page.clock.setSystemTime` moves it. */
  now?: string;
  /** Another Chromium than the system's. */
  executablePath?: string;
}

/** One person's browser, with a fresh profile that lasts through `relaunch`. */
export class Device {
  context!: BrowserContext;
  page!: Page;
  /** Exceptions that the app did not catch. */
  readonly errors: Error[] = [];
  private readonly profile = mkdtempSync(join(tmpdir(), "updraft-profile-"));

  private constructor(private options: DeviceOptions) {}

  static async launch(options: DeviceOptions): Promise<Device> {
    const device = new Device(options);
    await device.start();
    return device;
  }

  private async start(): Promise<void> {
    const { now, ...options } = this.options;
    this.context = await launchProfile(this.profile, options);
    this.context.on("weberror", (error) => this.errors.push(error.error()));
    if (now) await this.context.clock.setSystemTime(now);
    this.page = this.context.pages()[0] ?? (await this.context.newPage());
  }

  /** Quits the browser and starts it again at `path`, perhaps at another time or in another zone. */
  async relaunch(path = "/", changes: DeviceOptions = {}): Promise<Page> {
    await this.context.close();
    this.options = { ...this.options, ...changes };
    await this.start();
    await this.page.goto(path);
    return this.page;
  }

  /** Ends the browser's processes with no chance to save anything. Follow it with `relaunch`. */
  async kill(): Promise<void> {
    const session = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send("SystemInfo.getProcessInfo");
    const closed = this.context.waitForEvent("close");
    for (const { id, type } of processInfo) if (type === "renderer") process.kill(id, "SIGKILL");
    for (const { id, type } of processInfo) if (type === "browser") process.kill(id, "SIGKILL");
    await closed;
  }

  async dispose(): Promise<void> {
    await this.context.close();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }
}
