import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { SyncServer } from "../../test/support/sync-server";
import { test as base } from "./fixtures";
import { buyPro } from "./pro";

export const PASSWORD = "correct horse battery";

export const test = base.extend<object, { syncServer: SyncServer }>({
  syncServer: [
    async ({ appServer }, use) => {
      const server = await SyncServer.start({ env: { APP_URL: appServer.url } });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 300_000 },
  ],
});

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function fillIn(page: Page, server: SyncServer, email: string) {
  await page.goto("/account");
  await page.getByRole("textbox", { name: "Server address" }).fill(server.url);
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
}

/** Buys Pro+Sync, and makes an account through the mailed link. Gives its address. */
export async function signUp(page: Page, server: SyncServer): Promise<string> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await buyPro(page, "Pro+Sync, monthly");
  await fillIn(page, server, email);
  await button(page, "Create account").click();
  await expect(page.getByText("Check your e-mail")).toBeVisible();
  await page.goto(server.linkFor(email).url);
  await page.getByRole("link", { name: "Open the web app" }).click();
  await page.getByLabel("Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await expect(page.getByText(email)).toBeVisible();
  return email;
}

export async function signIn(page: Page, server: SyncServer, email: string) {
  await fillIn(page, server, email);
  await page.getByLabel("Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(page.getByText(email)).toBeVisible();
}
