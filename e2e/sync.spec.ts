import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { expect } from "./support";
import { button, signIn, signUp, test } from "./support/sync";
import { addTasks, expectOrder, rowOf } from "./support/tasks";

const titleField = (page: Page) => page.getByRole("textbox", { name: "Task text" });

/** At the first word, since a keyword further on would filter the list. */
const open = (page: Page, text: string) =>
  rowOf(page, text)
    .getByText(text)
    .click({ position: { x: 4, y: 8 } });

async function retitle(page: Page, from: string, to: string) {
  await open(page, from);
  await titleField(page).fill(to);
}

test("acceptance check 10: an edit made offline reaches the other device after reconnecting", async ({
  page,
  newDevice,
  syncServer,
}) => {
  const email = await signUp(page, syncServer);
  await page.goto("/");
  await addTasks(page, "Call plumber @home");

  const other = (await newDevice()).page;
  await signIn(other, syncServer, email);
  await expect(other.getByText("Up to date")).toBeVisible();
  expect((await new AxeBuilder({ page: other }).analyze()).violations).toEqual([]);
  await other.goto("/");
  await expectOrder(other, ["Call plumber @home"]);

  await retitle(page, "Call plumber @home", "Call the roofer @home");
  await page.context().setOffline(true);
  await button(page, "Save").click();
  await expect(button(page, "1 change waiting")).toBeVisible();
  await expectOrder(other, ["Call plumber @home"]);

  await page.context().setOffline(false);
  await expectOrder(other, ["Call the roofer @home"]);
  await expect(button(page, "1 change waiting")).toBeHidden();
});

test("a change that arrives leaves typing alone, and the text that loses can be restored @desktop", async ({
  page,
  newDevice,
  syncServer,
}) => {
  const email = await signUp(page, syncServer);
  await page.goto("/");
  await addTasks(page, "Book flights");
  const other = (await newDevice()).page;
  await signIn(other, syncServer, email);
  await other.goto("/");

  await retitle(page, "Book flights", "Book the train");
  await retitle(other, "Book flights", "Book a ferry");
  await button(other, "Save").click();
  await expectOrder(page, ["Book a ferry"]);
  await expect(titleField(page)).toHaveValue("Book the train");
  await button(page, "Save").click();

  await open(other, "Book the train");
  await button(other, "Restore").click();
  await expectOrder(page, ["Book a ferry"]);
});

test("using the account's tasks saves this device's to a file first @desktop", async ({
  page,
  newDevice,
  syncServer,
}) => {
  const email = await signUp(page, syncServer);
  await page.goto("/");
  await addTasks(page, "In the account");

  const other = (await newDevice()).page;
  await other.goto("/");
  await addTasks(other, "Only here", "Also only here");
  await page.goto("/account");
  await expect(page.getByText("Up to date")).toBeVisible();
  await signIn(other, syncServer, email);
  await expect(other.getByRole("main")).toContainText(`This device2 tasks${email}1 task`);

  const [file] = await Promise.all([other.waitForEvent("download"), button(other, "Use the account's tasks").click()]);
  expect(JSON.parse(readFileSync(await file.path(), "utf8")).tasks).toHaveLength(2);
  await expect(other.getByText("Up to date")).toBeVisible();
  await other.goto("/");
  await expectOrder(other, ["In the account"]);
});

test("the app that the sync server serves signs in there by a magic link, with nothing set @desktop", async ({
  page,
  syncServer,
}) => {
  const email = await signUp(page, syncServer);
  await page.goto(`${syncServer.url}/account`);
  await expect(page.getByRole("textbox", { name: "Server address" })).toHaveValue(syncServer.url);
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await button(page, "E-mail me a sign-in link").click();
  await expect(page.getByText("Check your e-mail")).toBeVisible();

  await page.goto(`${syncServer.url}/account${new URL(syncServer.linkFor(email).url).search}`);
  await expect(page.getByText("Up to date")).toBeVisible();
  await expect(page).toHaveURL(`${syncServer.url}/account`);
});

test("with no account nothing is asked of another host, and sync's code is not loaded @desktop", async ({
  page,
  baseURL,
}) => {
  const requested: string[] = [];
  page.on("request", (request) => requested.push(request.url()));
  await page.goto("/");
  await addTasks(page, "Private");
  await page.waitForTimeout(1000);
  expect(requested.filter((url) => url.includes("start-sync"))).toEqual([]);

  await page.goto("/account");
  await expect.poll(() => requested.some((url) => url.includes("start-sync"))).toBe(true);
  await expect(button(page, "Sign in")).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(requested.filter((url) => !url.replace("blob:", "").startsWith(baseURL!))).toEqual([]);
});
