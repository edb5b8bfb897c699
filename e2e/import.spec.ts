import type { Page } from "@playwright/test";

import { expect, test } from "./support";
import { violationsIn } from "./support/axe";
import { button } from "./support/editor";
import { downloadExport } from "./support/export";
import { expectOrder, textsIn, taskList, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T09:00:00+01:00", timezoneId: "Europe/Berlin" });

async function choose(page: Page, ...paths: string[]) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Import file").click();
  await (await chooser).setFiles(paths);
}

test("files from other apps arrive in one step, and our own export restores them elsewhere", async ({
  page,
  newDevice,
}) => {
  await page.goto("/");
  await choose(
    page,
    ...["Garden.csv", "calendar.ics", "todo.txt", "ticktick.csv"].map((name) => `test/cases/imports/${name}`),
  );
  const preview = page.getByRole("dialog");
  await expect(preview).toContainText("21 tasks: 16 open, 5 done");
  await expect(preview).toContainText("Garden.csv, Row 11: This row has more cells");
  expect(await violationsIn(page)).toEqual([]);
  await button(page, "Import").click();
  await expect(toasts(page)).toContainText("Imported 21 tasks");
  await expect(taskList(page)).toContainText("Order seeds");
  // The first rows are drawn ahead of the rest, and these two come last.
  await expect(taskList(page).getByRole("checkbox", { name: "Complete Feed Rex" })).toHaveCount(2);
  const order = await textsIn(taskList(page));

  await page.goto("/settings");
  const backup = (await downloadExport(page, "JSON")).path;
  await choose(page, backup);
  await expect(preview).toContainText("Nothing new to import");

  const { page: other } = await newDevice();
  await other.goto("/");
  await choose(other, backup);
  await button(other, "Import").click();
  await expectOrder(other, order);
  await toasts(other).getByRole("button", { name: "Undo" }).click();
  await expect(button(other, "Import file")).toBeVisible();
});
