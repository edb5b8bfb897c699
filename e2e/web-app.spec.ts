import type { Page } from "@playwright/test";
import { spawnSync } from "node:child_process";
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "./support";
import { startAppServer } from "./support/browser";
import { addTasks, quickAdd, taskList } from "./support/tasks";

const rows = (page: Page) => taskList(page).getByRole("listitem");
const offlineReady = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.describe("the installed web app", { tag: "@desktop" }, () => {
  test.use({ serviceWorkers: "allow", wholeBrowser: true });

  test("is installable, and starts with its server gone", async ({ page, device }) => {
    const server = await startAppServer();
    await page.goto(server.url);
    await addTasks(page, "Buy milk @home");
    await offlineReady(page);
    const session = await device.context.newCDPSession(page);
    expect(await session.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
    await session.send("Network.clearBrowserCache");
    await server.stop();

    const reopened = await device.relaunch(`${server.url}/insights`);
    await expect(reopened.getByRole("heading", { name: "Insights" })).toBeVisible();
    await reopened.getByRole("link", { name: "Tasks" }).click();
    await addTasks(reopened, "Written offline");
    await expect(rows(reopened)).toHaveCount(2);
  });

  test("updates without losing a half-typed task", async ({ page }, testInfo) => {
    const site = testInfo.outputPath("site");
    cpSync("dist", site, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const edit = (file: string, from: string | RegExp, to: string) =>
      writeFileSync(join(site, file), readFileSync(join(site, file), "utf8").replace(from, to));
    const release = (version: number) => {
      edit("index.html", /<body[^>]*>/, `<body data-version="${version}">`);
      edit("sw.js", /"index\.html",revision:"\w+"/, `"index.html",revision:"${version}"`);
    };
    const server = await startAppServer(0, site);
    await page.goto(server.url);
    await addTasks(page, "Buy milk @home");
    await offlineReady(page);
    await quickAdd(page).pressSequentially("Call the plu");

    release(2);
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await page.getByRole("button", { name: "Update", exact: true }).click();
    await expect(page.locator("body")).toHaveAttribute("data-version", "2");
    await expect(quickAdd(page)).toHaveValue("Call the plu");
    await expect(rows(page)).toHaveCount(1);
    await server.stop();
    rmSync(site, { recursive: true });
  });
});

test(
  "a second tab takes over, with the tasks and the half-typed one",
  { tag: "@desktop" },
  async ({ page, context }) => {
    await page.goto("/");
    await addTasks(page, "From the first tab");
    await quickAdd(page).fill("Half typed");

    const second = await context.newPage();
    await second.goto("/");
    await second.getByRole("button", { name: "Use here" }).click();
    await expect(quickAdd(second)).toHaveValue("Half typed");
    await addTasks(second, "From the second tab");

    await expect(page.getByText("Updraft is open in another tab")).toBeVisible();
    await page.getByRole("button", { name: "Use here" }).click();
    await expect(rows(page)).toHaveCount(2);
    await expect(second.getByText("Updraft is open in another tab")).toBeVisible();
  },
);

test("a full disk is reported, keeps the text, and spoils nothing", { tag: "@desktop" }, async ({ page, device }) => {
  await page.goto("/");
  await addTasks(page, "Before");
  const session = await device.context.newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: 1 });
  // The browser hands out room in advance, so the limit binds only a file that is opened afresh.
  await page.reload();
  await expect(rows(page)).toHaveCount(1);

  await quickAdd(page).fill("No room @new");
  await quickAdd(page).press("Enter");
  await expect(page.getByRole("alert")).toContainText("Storage is full");
  await expect(quickAdd(page)).toHaveValue("No room @new");
  await expect(rows(page)).toHaveCount(1);

  await session.send("Storage.overrideQuotaForOrigin", { origin });
  await addTasks(page, "No room @new");
  await expect(rows(await device.relaunch())).toHaveText([/No room/, /Before/]);
});

test("a first visit that was cut short does not spoil the storage", { tag: "@desktop" }, async ({ page }) => {
  await page.goto("/icons/icon.svg");
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle("expo-sqlite", { create: true });
    await pool.getFileHandle("only-one-of-six", { create: true });
  });
  await page.goto("/");
  await addTasks(page, "Saved all the same");
});

test("`updraft` refuses a busy port instead of taking another", { tag: "@desktop" }, ({ appServer }) => {
  const { port } = new URL(appServer.url);
  const env = { ...process.env, PORT: port };
  const { status, stderr } = spawnSync(process.execPath, ["bin/updraft.mjs"], { env, timeout: 30_000 });
  expect(status).toBe(1);
  expect(String(stderr)).toContain(`Port ${port} is in use`);
});

test("a shared link fills quick-add and saves nothing", async ({ page }) => {
  await page.goto("/add?title=Recipe&text=Recipe%20for%2050%25%20%23rye&url=https%3A%2F%2Fexample.com%2F%3Fa%3D1%26b");
  await expect(quickAdd(page)).toHaveValue("Recipe for 50% #rye https://example.com/?a=1&b");
  await expect(rows(page)).toHaveCount(0);
});
