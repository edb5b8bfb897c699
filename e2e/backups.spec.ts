import type { Page } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "./support";
import { closeApp, findDatabase, readBrowserFiles, writeBrowserFiles } from "./support/browser-files";
import { downloadExport } from "./support/export";
import { addTasks, checkboxOf, chooseFromRowMenu, expectOrder, pasteTasks, toasts } from "./support/tasks";

const PAGE_SIZE = 8192;

const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();
const backupMenu = (page: Page) => page.getByRole("button", { name: /^Backup from/ });

async function backUp(page: Page, ...texts: string[]) {
  await page.goto("/");
  await addTasks(page, ...texts);
  await page.goto("/settings");
  await expect(backupMenu(page)).toBeVisible();
}

async function damage(page: Page, spoil: (database: Buffer) => void) {
  await closeApp(page);
  const { name, file, contents } = findDatabase(await readBrowserFiles(page, "expo-sqlite"));
  spoil(contents);
  await writeBrowserFiles(page, "expo-sqlite", { [name]: file });
}

test.use({ now: "2027-03-10T09:00:00+01:00" });

test("a backup is made unasked, is restored from Settings, and outlives eviction", async ({
  page,
  context,
  appServer,
}) => {
  await backUp(page, "Renew passport @admin");
  await expect.poll(async () => (await (await page.request.get("/local-backups")).json()).copies).toBe(1);
  await page.goto("/");
  await chooseFromRowMenu(page, "Renew passport @admin", "Delete");
  await page.getByRole("dialog", { name: "Delete this task?" }).getByRole("button", { name: "Delete" }).click();
  await press(page, "Restore a backup");
  await backupMenu(page).click();
  await press(page, "Restore");
  await press(page, "Import");
  await expect(toasts(page)).toContainText("1 task");
  await page.goto("/");
  await expectOrder(page, ["Renew passport @admin"]);

  await closeApp(page);
  const session = await context.newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin: appServer.url, storageTypes: "all" });
  await page.goto("/");
  await expect(page.getByText(`Daily copies are in ${appServer.backupFolder}`)).toBeVisible();
  const choosing = page.waitForEvent("filechooser");
  await press(page, "Import file");
  const [workspace] = readdirSync(appServer.backupFolder);
  await (await choosing).setFiles(join(appServer.backupFolder, workspace!, "updraft-2027-03-10.json"));
  await press(page, "Import");
  await expectOrder(page, ["Renew passport @admin"]);
});

test("a damaged database is named as such, and repaired from what is left and the latest backup", async ({ page }) => {
  await backUp(page, "Renew Passport");
  await damage(page, (database) => database.fill(0, 0, PAGE_SIZE));
  await page.goto("/");
  await expect(page.getByRole("alert")).toContainText("damaged");
  const downloading = page.waitForEvent("download");
  await press(page, /^The damaged file/);
  const saved = readFileSync(await (await downloading).path());
  expect([saved.length % PAGE_SIZE, saved.includes("Renew Passport")]).toEqual([0, true]);
  await press(page, "Restore the latest backup");
  await expect(checkboxOf(page, "Renew Passport")).toBeVisible();

  // The list reads no tag's record, so it still opens.
  await addTasks(page, "Pack #suitcase");
  await damage(page, (database) => {
    const start = PAGE_SIZE * Math.floor(database.indexOf("suitcasesuitcase") / PAGE_SIZE);
    database.fill(0, start, start + PAGE_SIZE);
  });
  await page.goto("/settings");
  await press(page, "Export JSON");
  await expect(page.getByRole("alert")).toContainText("The file that holds your tasks is damaged");
  await press(page, /^Repair your tasks/);
  await expect(page.getByText("keeps the 2 tasks that can still be read")).toBeVisible();
  await press(page, "Repair");
  await expect(checkboxOf(page, "Pack #suitcase")).toBeVisible();
  await page.goto("/settings");
  expect((await downloadExport(page, "JSON")).text).toContain("Renew Passport");
});

test("served by anything else, the app sends it no backup, and at ten tasks offers Install and Export", async ({
  page,
  context,
}) => {
  const methods = new Set<string>();
  await context.route("**/local-backups{,/**}", (route) => {
    methods.add(route.request().method());
    return route.fulfill({ contentType: "text/html", body: "<!doctype html>" });
  });
  const warning = page.getByText("Your tasks are only in this browser");
  await page.goto("/");
  await pasteTasks(
    page,
    Array.from({ length: 9 }, (_, index) => `Task ${index}`),
  );
  await expect(warning).toBeHidden();
  await addTasks(page, "The tenth");
  await press(page, "Install");
  await expect(page.getByRole("dialog")).toContainText("Add to Home Screen");
  await press(page, "Cancel");
  await expect(page.getByRole("dialog")).toBeHidden();
  const downloading = page.waitForEvent("download");
  await press(page, "Export");
  expect(readFileSync(await (await downloading).path(), "utf8")).toContain("The tenth");
  await expect(warning).toBeHidden();

  await page.goto("/settings");
  await expect(backupMenu(page)).toBeVisible();
  expect([...methods]).toEqual(["GET"]);
});
