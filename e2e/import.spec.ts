import type { Page } from "@playwright/test";

import { expect, test } from "./support";
import { violationsIn } from "./support/axe";
import { button } from "./support/editor";
import { downloadExport } from "./support/export";
import { expectOrder, textsIn, taskList, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T09:00:00+01:00", timezoneId: "Europe/Berlin" });

async function choose(page: Page, ...paths: string[] | { name: string; mimeType: string; buffer: Buffer }[]) {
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

test("a table's reading is corrected in the preview, and a changed row is asked about", async ({ page }) => {
  const sheet = (date: string) => ({
    name: "jobs.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(`Who,Thing,Rank,Until\nAda Byron,Sweep,1,${date}\nBo Diddley,Vacuum,3,\n`),
  });
  const preview = page.getByRole("dialog").first();
  const readAs = async (column: string, field: string) => {
    await preview.getByRole("button", { name: new RegExp(`^${column}`) }).click();
    await button(page, field).click();
    await expect(preview.getByRole("button", { name: new RegExp(`^${column}`) })).toContainText(field);
  };
  await page.goto("/settings");
  await choose(page, sheet("2027-04-01"));
  await expect(preview).toContainText("Please check the columns");
  await readAs("Thing", "Title");
  await readAs("Rank", "Priority");
  await page.getByRole("radio", { name: "1 is lowest" }).click();
  await expect(preview.getByRole("listitem")).toHaveText([/^Sweep.*Priority: low/, /^Vacuum.*Priority: high/]);
  expect(await violationsIn(page)).toEqual([]);
  await button(page, "Import").click();
  await expect(toasts(page)).toContainText("Imported 2 tasks");

  await choose(page, sheet("2027-04-09"));
  await readAs("Thing", "Title");
  await readAs("Rank", "Leave out");
  await expect(preview).toContainText("1 task to update");
  await preview.getByRole("radiogroup", { name: "What to do with Sweep" }).getByText("Add as new").click();
  await expect(preview).toContainText("1 task: 1 open");
  expect(await violationsIn(page)).toEqual([]);
  await button(page, "Cancel").click();

  await choose(page, "test/cases/imports/plans.xlsx");
  await expect(preview).toContainText("4 tasks: 2 open, 2 done");
  expect(await violationsIn(page)).toEqual([]);
});
