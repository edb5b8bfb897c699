import type { Page } from "@playwright/test";
import { buildSync } from "esbuild";
import { unzipSync } from "fflate";
import { readdirSync, readFileSync } from "node:fs";

import { CONTRACT } from "../test/sqlite/contract";
import { expect, test } from "./support";
import { closeApp, findDatabase, writeBrowserFiles } from "./support/browser-files";
import { addTasks, expectOrder } from "./support/tasks";

const SCRIPTS = "_expo/static/js/web";

/** Gives a bare page the adapter as `databaseFile`, over the production build's worker, and the contract's `runCase`. */
async function loadAdapter(page: Page) {
  const worker = readdirSync(`dist/${SCRIPTS}`).find((name) => /^sqlite-worker-\w+\.js$/.test(name));
  const contents = `Object.assign(self, require("@/platform/sqlite/sqlite.web"), require("@test/sqlite/contract"))`;
  const [built] = buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, write: false }).outputFiles;
  await page.goto("/fonts/LICENSE.txt");
  await page.addScriptTag({ content: built!.text.replace("./web/sqlite-worker", `/${SCRIPTS}/${worker}`) });
}

test.describe("the browser's SQLite", { tag: "@desktop" }, () => {
  test("keeps the contract of every adapter", async ({ page }) => {
    await loadAdapter(page);
    for (const [name, { expected }] of Object.entries(CONTRACT))
      expect.soft(await page.evaluate(`runCase(${JSON.stringify(name)}, databaseFile)`), name).toEqual(expected);
  });

  test("undoes a write that had reached the file when the browser was killed", async ({ page, device }) => {
    await loadAdapter(page);
    await page.evaluate(`databaseFile.open().then((db) => db.exec(\`
      CREATE TABLE t AS WITH n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 500) SELECT 'old' v, zeroblob(2000) FROM n;
      PRAGMA cache_size = 2; BEGIN; UPDATE t SET v = 'new'\`))`);
    await device.kill();
    await loadAdapter(await device.relaunch("/icons/icon.svg"));
    const found = await device.page.evaluate(`databaseFile.open().then((db) =>
      db.run([["SELECT sum(v = 'old') FROM t", []], ["PRAGMA integrity_check", []]]))`);
    expect(found).toEqual([500, "ok"]);
  });

  test("opens the files that version 0.1.0 left in a browser, and copies them before migrating", async ({
    page,
    device,
  }) => {
    await closeApp(page);
    const released = unzipSync(readFileSync("test/released/browser-files.zip"));
    await writeBrowserFiles(page, "expo-sqlite", released);
    await page.goto("/");
    await addTasks(page, "Added since");
    await expectOrder(await device.relaunch(), ["Grüße an 買い物 @work #travel", "Buy milk @home", "Added since"]);

    await device.page.goto("/settings");
    await expect(device.page.getByText(/^Daily/)).toBeVisible();
    await device.page
      .getByRole("button", { name: /^Backup from/ })
      .last()
      .click();
    const downloading = device.page.waitForEvent("download");
    await device.page.getByRole("button", { name: "Save as a file" }).click();
    const copy = readFileSync(await (await downloading).path());
    expect(copy.equals(findDatabase(released).contents)).toBe(true);
  });

  test("says what to do in a window that may store nothing", async ({ page, context }) => {
    // As in Firefox's private windows.
    const refusal = `navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException("Security error when calling GetDirectory", "SecurityError"));`;
    await context.route("**/sqlite-worker-*.js", async (route) =>
      route.fulfill({ contentType: "text/javascript", body: refusal + (await (await route.fetch()).text()) }),
    );
    await page.goto("/");
    await expect(page.getByRole("alert")).toContainText(/private window.*Open Updraft in an ordinary window/);
    await expect(page.getByRole("alert")).not.toContainText("SecurityError");
  });
});
