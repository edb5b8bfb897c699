import type { Page } from "@playwright/test";
import { expect } from "./support";
import { violationsIn } from "./support/axe";
import { button, goTo, openTask, titleField } from "./support/editor";
import { accountWith, showSyncedTasks, signIn, signUp, test } from "./support/sync";
import { addTasks, expectOrder, quickAdd } from "./support/tasks";

async function retitle(page: Page, from: string, to: string) {
  await openTask(page, from);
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
  expect(await violationsIn(other)).toEqual([]);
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
  const email = await accountWith(syncServer, "Book flights");
  const other = (await newDevice()).page;
  for (const device of [page, other]) {
    await signIn(device, syncServer, email);
    await showSyncedTasks(device);
  }

  await retitle(page, "Book flights", "Book the train");
  await retitle(other, "Book flights", "Book a ferry");
  await button(other, "Save").click();
  await expectOrder(page, ["Book a ferry"]);
  await expect(titleField(page)).toHaveValue("Book the train");
  await button(page, "Save").click();

  await expectOrder(other, ["Book the train"]);
  await openTask(other, "Book the train");
  await button(other, "Restore").click();
  await expectOrder(page, ["Book a ferry"]);
});

test("using the account's tasks keeps a backup, and removing everything leaves nothing @desktop", async ({
  page,
  syncServer,
}) => {
  const email = await accountWith(syncServer, "In the account");
  await page.goto("/");
  await addTasks(page, "Only here", "Also only here");
  await quickAdd(page).fill("Half typed");
  await signIn(page, syncServer, email);
  await expect(page.getByRole("main")).toContainText(`This device2 open, 0 done2 tasks${email}1 open, 0 done1 task`);
  await button(page, "Use the account's tasks").click();
  await showSyncedTasks(page);
  await expectOrder(page, ["In the account"]);
  await goTo(page, "Settings");
  const backup = page.getByText("Before your tasks were replaced · 2 tasks");
  await expect(backup).toBeVisible();

  await page.getByRole("button", { name: "Remove everything from this device" }).click();
  await button(page, "Remove everything").click();
  await expect(page.getByText("Everything was removed")).toBeVisible();
  await expect(backup).toBeHidden();
  await page.goto("/");
  await expect(quickAdd(page)).toHaveValue("");
  await expectOrder(page, []);
  await signIn(page, syncServer, email);
  await showSyncedTasks(page);
  await expectOrder(page, ["In the account"]);
});

test("with no account nothing is asked of another host, and sync's code is not loaded @desktop", async ({
  page,
  baseURL,
}) => {
  const requested: string[] = [];
  page.on("request", (request) => requested.push(request.url()));
  await page.clock.install();
  await page.goto("/");
  await addTasks(page, "Private");
  await page.clock.fastForward("10:00");
  await addTasks(page, "Ten minutes on");
  expect(requested.filter((url) => url.includes("start-sync"))).toEqual([]);

  await page.goto("/account");
  await expect.poll(() => requested.some((url) => url.includes("start-sync"))).toBe(true);
  await expect(button(page, "Sign in")).toBeVisible();
  expect(requested.filter((url) => !url.replace("blob:", "").startsWith(baseURL!))).toEqual([]);
});
