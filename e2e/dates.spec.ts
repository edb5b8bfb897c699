import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import {
  checkboxOf,
  chooseFromRowMenu,
  expectOrder,
  paste,
  pasteTasks,
  quickAdd,
  rowOf,
  toasts,
} from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00", timezoneId: "Europe/Berlin", locale: "en-GB" });

const keepAsText = (page: Page) => page.getByRole("button", { name: "Keep as text" });

async function addDated(page: Page, line: string) {
  await quickAdd(page).fill(line);
  await expect(keepAsText(page)).toBeVisible();
  await quickAdd(page).press("Enter");
}

test("a typed date shows as a chip with the task's place, and dismissing it keeps the words", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["Pasted @home @work", "No keyword"]);
  await quickAdd(page).fill("Pay rent @home friday 9am");
  await expect(page.getByText(/Fri,? 12 Mar, 0?9:00/)).toBeVisible();
  await expect(page.getByText("lands 2nd")).toBeVisible();
  await quickAdd(page).press("Enter");
  await expect(rowOf(page, "Pay rent @home")).toContainText(/Fri 0?9:00/);

  await quickAdd(page).fill("Scan receipts March 30");
  await keepAsText(page).click();
  await expect(quickAdd(page)).toBeFocused();
  await page.keyboard.press("Enter");
  await expectOrder(page, ["Pasted @home @work", "Pay rent @home", "Scan receipts March 30", "No keyword"]);
});

test("a pasted list and an edited title offer their dates with the same chip", async ({ page }) => {
  await page.goto("/");
  await paste(quickAdd(page), "- Dinner friday 7:30\n- Scan receipts March 30\n- Drops every 12 hours");
  await expect(page.getByText("This kind of repeat is not supported")).toBeVisible();
  await page.getByRole("button", { name: /^or 0?7:30/ }).click();
  await page.getByRole("group", { name: "Date for Scan receipts" }).getByRole("button").click();
  await page.getByRole("button", { name: "Add 3 tasks" }).click();
  await expectOrder(page, ["Dinner", "Scan receipts March 30", "Drops every 12 hours"]);
  await expect(rowOf(page, "Dinner")).toContainText(/Fri 0?7:30/);

  const title = page.getByRole("textbox", { name: "Task text" });
  await rowOf(page, "Dinner").getByText("Dinner").click();
  await title.fill("Dinner at 8pm with Al");
  await expect(page.getByText(/Fri,? 12 Mar, 20:00/)).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(rowOf(page, "Dinner with Al")).toContainText("Fri 20:00");

  await page.getByText("Scan receipts March 30").click();
  await title.fill("Scan all receipts March 30");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(rowOf(page, "Scan all receipts March 30")).toBeVisible();
});

test(
  "twenty dated lines typed as fast as a program can each get their own date",
  { tag: "@desktop" },
  async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 1800 });
    await page.goto("/");
    await addDated(page, "First today");
    const titles = Array.from({ length: 20 }, (_, n) => `Line ${String.fromCharCode(97 + n).repeat(2)}x`);
    await page.keyboard.type(titles.map((title, n) => `${title} in ${n + 2} days\n`).join(""));
    await expectOrder(page, ["First", ...titles]);
  },
);

test("a repeat is edited, completed, undone and skipped", async ({ page }) => {
  await page.goto("/");
  await addDated(page, "Put the bins out every wednesday");
  await rowOf(page, "Put the bins out").getByText("Every Wednesday").click();
  await page.getByRole("button", { name: "Repeats: Every Wednesday" }).click();
  await page.getByRole("button", { name: "Custom…" }).click();
  await page.getByRole("checkbox", { name: "Friday" }).click();
  await expect(page.getByRole("dialog")).toContainText(/Today.*12 Mar.*17 Mar/);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: "Repeats: Every Wednesday and Friday" })).toBeVisible();
  await page.goBack();

  await checkboxOf(page, "Put the bins out").click();
  await expect(toasts(page)).toContainText("Completed. Next: Fri");
  await expectOrder(page, []);
  await page.getByRole("button", { name: "Undo" }).click();
  await chooseFromRowMenu(page, "Put the bins out", "Skip this one");
  await expect(toasts(page)).toContainText("Skipped. Next: Fri");
  await page.goto("/upcoming");
  await expect(checkboxOf(page, "Put the bins out")).toHaveCount(1);
});

test("a line entered before the date reader has loaded still gets its date", { tag: "@desktop" }, async ({ page }) => {
  let arrive = () => {};
  const entered = new Promise<void>((resolve) => (arrive = resolve));
  await page.route("**/calendar-*.js", (route) => entered.then(() => route.continue()));
  await page.goto("/");
  await quickAdd(page).fill("Pay rent tomorrow");
  await quickAdd(page).press("Enter");
  arrive();
  await expect(rowOf(page, "Pay rent")).toContainText("Tomorrow");
});

test(
  "a repeat that is ticked beside its editor passes on what was being typed",
  { tag: "@desktop" },
  async ({ page }) => {
    await page.goto("/");
    await addDated(page, "Stretch every day");
    await rowOf(page, "Stretch").getByText("Stretch").click();
    await page.getByRole("textbox", { name: "Task text" }).fill("Stretch both legs");
    await checkboxOf(page, "Stretch").click();
    await expect(toasts(page)).toContainText("Completed. Next: Tomorrow");
    await page.goto("/upcoming");
    await expect(checkboxOf(page, "Stretch both legs")).toBeVisible();
  },
);
