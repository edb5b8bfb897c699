import type { BrowserContext, Page } from "@playwright/test";
import { expect, test } from "./support";
import { checkboxOf, expectOrder, paste, quickAdd, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00", serviceWorkers: "allow", wholeBrowser: true });

const notifications = (page: Page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title }) => title).sort();
  });

/** No test can reach the system's notification centre, so the worker gets the event that a tap there would send it. */
function tapNotification(context: BrowserContext, title: string, action = "") {
  return context.serviceWorkers()[0]!.evaluate(`registration.getNotifications().then((shown) => {
    const notification = shown.find(({ title }) => title === "${title}");
    dispatchEvent(new NotificationEvent("notificationclick", { notification, action: "${action}" }));
  })`);
}

const nextToast = (page: Page) => page.getByRole("button", { name: "Next message, 2 waiting" }).click();

async function ringThree(page: Page) {
  await page.goto("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await paste(quickAdd(page), "Bread at 10:20\nCake at 10:20\nPie at 10:20");
  await expect(page.getByRole("group", { name: "Date for Pie" })).toBeVisible();
  await page.getByRole("button", { name: "Add 3 tasks" }).click();
  await expectOrder(page, ["Bread", "Cake", "Pie"]);
  await page.clock.fastForward("00:05");
  // Reads take turns, so by the time that this task shows, the reminders have been planned.
  await quickAdd(page).fill("Wash up");
  await quickAdd(page).press("Enter");
  await expect(checkboxOf(page, "Wash up")).toBeVisible();
  await page.clock.fastForward("21:00");
  for (const title of ["Bread", "Cake", "Pie"]) {
    await expect(toasts(page)).toContainText(`Due now: ${title}`);
    await nextToast(page);
  }
}

test(
  "notifications show, open or complete their task, and go with it",
  { tag: "@desktop" },
  async ({ page, context }) => {
    await context.grantPermissions(["notifications"]);
    await ringThree(page);
    await expect.poll(() => notifications(page)).toEqual(["Bread", "Cake", "Pie"]);

    await checkboxOf(page, "Bread").click();
    await expect.poll(() => notifications(page)).toEqual(["Cake", "Pie"]);
    await expect(toasts(page)).not.toContainText("Due now: Bread");

    await tapNotification(context, "Cake", "complete");
    await expectOrder(page, ["Pie", "Wash up"]);
    await tapNotification(context, "Pie");
    await expect(page.getByRole("textbox", { name: "Task text" })).toHaveValue("Pie");
    await expect.poll(() => notifications(page)).toEqual([]);
    await expect(page.getByText("Due now")).toHaveCount(0);
  },
);

test("without notifications, reminders show inside the app, and Settings names a browser's limit", async ({ page }) => {
  await ringThree(page);
  await toasts(page).getByRole("button", { name: "Complete" }).first().click();
  await expectOrder(page, ["Cake", "Pie", "Wash up"]);
  await expect(toasts(page)).toContainText("Completed");
  await nextToast(page);
  await nextToast(page);
  await toasts(page).getByRole("button", { name: "Due now: Pie" }).click();
  await expect(page.getByRole("textbox", { name: "Task text" })).toHaveValue("Pie");

  await page.goto("/settings");
  await expect(page.getByText("reminders ring only while Updraft is open")).toBeVisible();
});
