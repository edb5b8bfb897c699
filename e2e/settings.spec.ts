import Papa from "papaparse";
import { expect, test } from "./support";
import { downloadExport } from "./support/export";
import { buyPro } from "./support/pro";
import { addTasks, rowOf, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00" });

test("acceptance check 11: Export JSON gives a file with every task, keyword, tag and view", async ({ page }) => {
  await buyPro(page);
  await addTasks(page, "Buy milk @home #errand", "Send the report @work");
  await page.goto("/search");
  await page.getByRole("textbox", { name: "Search" }).fill("#errand ");
  await page.getByRole("button", { name: "Save as view" }).click();
  await page.getByRole("dialog").getByRole("textbox").fill("Errands");
  await page.getByRole("dialog").getByRole("textbox").press("Enter");
  await expect(toasts(page)).toContainText("View saved");

  await page.goto("/settings");
  await expect(page.getByText("Never")).toBeVisible();
  const { name, text } = await downloadExport(page, "JSON");
  expect(name).toBe("updraft-2027-03-10.json");
  expect(JSON.parse(text)).toMatchObject({
    format: "updraft",
    tasks: [
      { text: "Buy milk @home #errand", createdAt: expect.stringMatching(/^2027-03-10T09:0\d:\d\d\.\d{3}Z$/) },
      { text: "Send the report @work" },
    ],
    keywords: [{ name: "home", elevation: 5 }, { name: "work" }],
    tags: [{ name: "errand" }],
    savedViews: [{ name: "Errands", filter: { tagIds: ["errand"] } }],
  });
  await expect(page.getByText(/^Today 10:0\d$/)).toBeVisible();
});

test("a CSV reader gets quotes, separators and line breaks back in one row", { tag: "@desktop" }, async ({ page }) => {
  const task = { text: 'Order 6" nails, screws; glue', notes: "Größe 8\nfrom the market" };
  await page.goto("/");
  await addTasks(page, task.text);
  await rowOf(page, task.text).getByText(task.text).click();
  await page.getByRole("textbox", { name: "Notes" }).fill(task.notes);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(toasts(page)).toContainText("Changes saved");
  await page.getByRole("link", { name: "Settings" }).click();

  const { name, text } = await downloadExport(page, "CSV");
  const { data, errors } = Papa.parse<{ kind: string }>(text, { header: true, skipEmptyLines: true });
  expect([name, text[0], errors]).toEqual(["updraft-2027-03-10.csv", "\uFEFF", []]);
  expect(data.filter(({ kind }) => kind === "task")).toMatchObject([task]);
});

test("the theme changes at once and outlasts a reload", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(17, 23, 29)");
  await page.reload();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("Settings says whether the browser has promised to keep the data", { tag: "@desktop" }, async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByText("has not promised")).toBeVisible();
  const session = await page.context().newCDPSession(page);
  await session.send("Browser.grantPermissions", { permissions: ["durableStorage"] });
  await page.getByRole("button", { name: "Ask the browser" }).click();
  await expect(page.getByText("has promised")).toBeVisible();
});
