// npm run screenshots -- [--tasks FILE] [path ...]
// Writes screenshots/<path>-<phone|desktop>-<light|dark>.png, after typing each line of FILE into quick-add.
// With no FILE, the app holds a busy person's 120 tasks.
// The headless phone draws the same into screenshots/<path>-native.png.
import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { drawPhoneScreens } from "../../test/phone/tour";
import { devices, startAppServer } from "./browser";
import build from "./build";
import { BUSY_DAY, importBusyList } from "./busy-list";
import { Device } from "./device";
import { quickAdd } from "./tasks";
import { buyPro } from "./pro";

const nameOf = (path: string) => path.slice(1).replace(/\W+/g, "-") || "tasks";

async function main() {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { tasks: { type: "string" } } });
  const tasks = values.tasks ? readFileSync(values.tasks, "utf8").split("\n").filter(Boolean) : [];
  console.log((await drawPhoneScreens(positionals, tasks, nameOf)).join("\n"));
  build();
  const server = await startAppServer(Number(process.env.PORT ?? 0));
  const device = await Device.launch({
    baseURL: server.url,
    serviceWorkers: "block",
    reducedMotion: "reduce",
    now: BUSY_DAY,
    timezoneId: "Europe/Berlin",
  });
  const { page } = device;
  try {
    if (tasks.length === 0) await buyPro(page).then(() => importBusyList(page));
    await page.goto("/");
    for (const task of tasks) {
      const field = quickAdd(page);
      await field.fill(task);
      await field.press("Enter");
      await expect(field).toHaveValue("");
    }
    for (const path of positionals.length > 0 ? positionals : ["/"]) {
      await page.waitForTimeout(300);
      await page.goto(path);
      await page.getByRole("heading").first().waitFor();
      for (const [size, { viewport }] of Object.entries(devices)) {
        for (const colorScheme of ["light", "dark"] as const) {
          await page.setViewportSize(viewport);
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(300);
          const file = `screenshots/${nameOf(path)}-${size}-${colorScheme}.png`;
          await page.screenshot({ path: file });
          console.log(file);
        }
      }
    }
    device.errors.forEach((error) => console.error(error));
  } finally {
    await device.dispose();
    await server.stop();
  }
}

void main();
