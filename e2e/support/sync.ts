import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { SyncServer } from "../../test/support/sync-server";
import { button, goTo } from "./editor";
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

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

async function fillIn(page: Page, server: SyncServer, email: string) {
  await page.goto("/account");
  await page.getByRole("textbox", { name: "Server address" }).fill(server.url);
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
}

/** Buys Pro+Sync, and makes an account through the mailed link. Gives its address. */
export async function signUp(page: Page, server: SyncServer): Promise<string> {
  const email = newEmail();
  await buyPro(page, "Pro+Sync, monthly");
  await fillIn(page, server, email);
  await button(page, "Create account").click();
  await followMail(page, server, email);
  await page.getByLabel("Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await expect(page.getByText(email)).toBeVisible();
  return email;
}

/** Waits until the mail has been sent, and follows its link into the web app. */
export async function followMail(page: Page, server: SyncServer, email: string) {
  await expect(page.getByText("Check your e-mail")).toBeVisible();
  await page.goto(server.linkFor(email).url);
  await page.getByRole("link", { name: "Open the web app" }).click();
}

/** Makes an account with Pro+Sync and these tasks, without a browser. Gives its address. */
export async function accountWith(server: SyncServer, ...texts: string[]): Promise<string> {
  const email = newEmail();
  const headers: Record<string, string> = {};
  const send = async (method: string, path: string, body: object) => {
    const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
    expect(response.status).toBe(200);
    return response.json();
  };
  await send("POST", "/auth/create-account", { email });
  const tokens = await send("POST", "/auth/verify-account", { key: server.linkFor(email).key, password: PASSWORD });
  headers.Authorization = `Bearer ${tokens.access_token}`;
  await send("PUT", "/account/entitlement", { proSync: true });
  const updatedAt = new Date().toISOString();
  await send("POST", "/sync", { changes: texts.map((text) => ({ table: "task", id: randomUUID(), text, updatedAt })) });
  return email;
}

export async function signIn(page: Page, server: SyncServer, email: string) {
  await fillIn(page, server, email);
  await page.getByLabel("Password").fill(PASSWORD);
  await button(page, "Sign in").click();
  await expect(page.getByText(email)).toBeVisible();
}

/** Waits on Account for the sync to finish, and goes to the Task List. */
export async function showSyncedTasks(page: Page) {
  await expect(page.getByText("Up to date")).toBeVisible();
  await goTo(page, "Tasks");
}
