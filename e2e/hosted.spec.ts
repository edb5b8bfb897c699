import { SyncServer } from "../test/support/sync-server";
import { expect, test as base } from "./support";
import { button } from "./support/editor";
import { accountWith, followMail } from "./support/sync";
import { addTasks, expectOrder } from "./support/tasks";

const test = base.extend<{ host: SyncServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  host: async ({}, use) => {
    const server = await SyncServer.start();
    await use(server);
    await server.stop();
  },
  baseURL: ({ host }, use) => use(host.url),
});

test.use({ serviceWorkers: "allow" });

test("the sync server hosts the app, which signs in there by a magic link, with nothing set or blocked @desktop", async ({
  page,
  host,
}) => {
  const blocked: string[] = [];
  page.on("console", (message) => message.text().includes("Content Security Policy") && blocked.push(message.text()));

  const response = await page.goto("/");
  expect(response?.headers()["content-security-policy"]).toContain("script-src 'self' 'wasm-unsafe-eval'");
  await addTasks(page, "Call plumber @home");
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const email = await accountWith(host);
  await page.goto("/account");
  await expect(page.getByRole("textbox", { name: "Server address" })).toHaveValue(host.url);
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await button(page, "E-mail me a sign-in link").click();
  await followMail(page, host, email);
  await button(page, "Merge").click();
  await expect(page.getByText("Up to date")).toBeVisible();
  await expect(page).toHaveURL("/account");
  await page.goto("/insights");
  await expect(page.getByRole("heading", { name: "Insights" })).toBeVisible();

  await host.halt();
  await page.goto("/");
  await expectOrder(page, ["Call plumber @home"]);
  expect(blocked).toEqual([]);
});
