import { titlesAt } from "../test/support/calendar";
import { expect } from "./support";
import { violationsIn } from "./support/axe";
import { button } from "./support/editor";
import { accountWith, showSyncedTasks, signIn, test } from "./support/sync";
import { quickAdd, toasts } from "./support/tasks";

test("the address copied from Account shows a task that is typed with a date", async ({ page, syncServer }) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await signIn(page, syncServer, await accountWith(syncServer, "Read a book"));
  await page.getByRole("button", { name: "Show in your calendar" }).click();
  await button(page, "Make address").click();
  await button(page, "Copy address").click();
  await expect(toasts(page)).toContainText("Copied");
  expect(await violationsIn(page)).toEqual([]);
  const url = await page.evaluate(() => navigator.clipboard.readText());

  await showSyncedTasks(page);
  await quickAdd(page).fill("Pay rent tomorrow");
  await quickAdd(page).press("Enter");
  await expect.poll(() => titlesAt(url)).toEqual(["Pay rent"]);
});
