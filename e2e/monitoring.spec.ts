import type { Page } from "@playwright/test";
import { type Device, expect, test } from "./support";
import { startCollector } from "./support/collector";
import { downloadExport } from "./support/export";
import { buyPro } from "./support/pro";
import { addTasks } from "./support/tasks";

const SECRET = "Zanzibar";

/** Lists the host of every request, and lets none leave this machine. */
async function watchHosts({ context }: Device) {
  const hosts = new Set<string>();
  context.on("request", (request) => request.url().startsWith("http") && hosts.add(new URL(request.url()).host));
  await context.route(
    ({ hostname }) => hostname !== "localhost" && hostname !== "127.0.0.1",
    (route) => route.abort(),
  );
  return hosts;
}

const configureKey = (page: Page, collector: string) =>
  page.route("/monitoring.json", (route) =>
    route.fulfill({ json: { browserKey: "stand-in-key", applicationId: "1", collector } }),
  );

/** Opens Settings in a state in which it throws an error that quotes a task. */
async function crashScreen(page: Page) {
  await page.evaluate((secret) => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
      get() {
        throw new TypeError(`Cannot draw ${secret}`);
      },
    });
  }, SECRET);
  await page.getByRole("link", { name: "Settings" }).click();
  await expect(page.getByRole("alert")).toContainText("Something went wrong");
}

test.describe("error reports", { tag: "@desktop" }, () => {
  test("with no key and no account, no other host is asked for anything", async ({ page, device, baseURL }) => {
    const hosts = await watchHosts(device);
    await buyPro(page, "Pro+Sync, monthly");
    await addTasks(page, `Fly to ${SECRET} @travel #trip`);
    for (const screen of ["Upcoming", "Search", "Keywords", "Saved views", "Completed", "Insights", "Account"]) {
      await page.getByRole("link", { name: screen }).click();
      await expect(page.getByRole("heading", { name: screen, level: 1 })).toBeVisible();
    }
    const asked = page.waitForResponse("/monitoring.json");
    await crashScreen(page);
    expect((await asked).status()).toBe(404);

    expect((await downloadExport(page, "JSON")).text).toContain(SECRET);
    await page.getByRole("button", { name: "Reload" }).click();
    await expect(page.getByText(SECRET)).toBeVisible();
    expect([...hosts]).toEqual([new URL(baseURL!).host]);
  });

  test("with a key, errors arrive without text from messages or addresses", async ({ page, device, baseURL }) => {
    const collector = await startCollector();
    const hosts = await watchHosts(device);
    await configureKey(page, collector.url);
    await page.goto(`/search?q=${SECRET}#${SECRET}`);
    await expect(page.getByRole("heading", { name: "Search" })).toBeVisible();
    expect(collector.requests).toEqual([]);

    const reports = () => collector.requests.filter((request) => request.startsWith("/jserrors/")).join();
    await page.evaluate((secret) => void Promise.reject(new RangeError(secret)), SECRET);
    await expect.poll(reports, { timeout: 20_000 }).toContain('"exceptionClass":"RangeError"');
    // By now the agent is listening for errors itself.
    await page.evaluate((secret) => reportError(new URIError(secret)), SECRET);
    await crashScreen(page);
    await expect.poll(reports, { timeout: 20_000 }).toContain('"message":"render"');
    await page.getByRole("button", { name: "Reload" }).click();
    await collector.stop();

    expect(reports()).toContain('"exceptionClass":"URIError"');
    expect(reports()).toMatch(/settings-screen-\w+\.js:\d+/);
    expect(collector.requests.join()).not.toContain(SECRET);
    expect([...hosts]).toEqual([baseURL!, collector.url].map((url) => new URL(url).host));
    expect(device.errors.splice(0)).toHaveLength(2);
  });

  test("a report that cannot be delivered is dropped without a word, and a later one arrives", async ({
    page,
    device,
  }) => {
    await watchHosts(device);
    const collector = await startCollector();
    let isCollectorDown = true;
    await page.route(`${collector.url}/**`, (route) =>
      isCollectorDown ? route.abort("connectionrefused") : route.continue(),
    );
    await page.route("/browser-agent.js", (route) => route.abort(), { times: 1 });
    await configureKey(page, collector.url);
    await page.goto("/");
    await addTasks(page, "Before");
    // First the agent's file fails to load. Then the agent gives up, with a last call to /jserrors.
    for (const path of ["/browser-agent.js", "/jserrors/"]) {
      const failed = page.waitForEvent("requestfailed", {
        predicate: (request) => request.url().includes(path),
        timeout: 20_000,
      });
      await page.evaluate(() => reportError(new RangeError("Test")));
      await failed;
      await addTasks(page, `Without ${path}`);
    }
    isCollectorDown = false;
    await page.evaluate(() => reportError(new URIError("Test")));
    await expect.poll(() => collector.requests.join(), { timeout: 20_000 }).toContain('"exceptionClass":"URIError"');
    await collector.stop();

    await expect(page.getByRole("alert")).toBeHidden();
    expect(device.errors.splice(0)).toHaveLength(3);
  });
});
