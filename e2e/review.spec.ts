import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { button } from "./support/editor";
import { addTasks, checkboxOf, chooseFromRowMenu, expectOrder, pasteTasks, rowOf, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00" });

const list = (page: Page, name: string) => page.getByRole("list", { name, exact: true });

test("acceptance check 5: a task snoozed until tomorrow leaves the list, and shows in Upcoming under tomorrow", async ({
  page,
}) => {
  await page.goto("/");
  await addTasks(page, "Call the bank");
  await chooseFromRowMenu(page, "Call the bank", "Snooze");
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await expectOrder(page, []);
  await page.getByRole("link", { name: "Upcoming" }).click();
  const row = rowOf(page, "Call the bank", list(page, "Upcoming"));
  await expect(row.getByRole("heading")).toHaveText("Tomorrow");
  await expect(row).toContainText(/0?9:00/);
});

test("acceptance check 6: completing a parent and its two subtasks moves all three to Completed", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["Plan the trip", "  Book flights", "  Book a hotel"]);
  await checkboxOf(page, "Plan the trip").click();
  await button(page, "Complete all").click();
  await expect(toasts(page)).toContainText("3 tasks completed");
  await expectOrder(page, []);
  await page.goto("/completed");
  await expectOrder(page, ["Plan the trip", "Book flights", "Book a hotel"], list(page, "Completed"));

  await button(page, "Reopen Book flights").click();
  await expectOrder(page, ["Book a hotel"], list(page, "Completed"));
});

test("an overdue subtask shows on its undated parent, and comes first in Upcoming", async ({ page, device }) => {
  await page.goto("/");
  await pasteTasks(page, ["Plan the move", "  Sign lease @urgent", "Pack"]);
  for (const [text, day] of [
    ["Sign lease @urgent", "Today"],
    ["Pack", "Tomorrow"],
  ] as const) {
    await page.goto("/search");
    await page.getByRole("button", { name: new RegExp(`^${text}`) }).click({ position: { x: 10, y: 20 } });
    await button(page, "Due date").click();
    await page.getByRole("dialog").getByRole("button", { name: day }).click();
    await button(page, "Save").click();
    await expect(
      page.getByRole("button", { name: `due ${day}` }).and(page.getByRole("button", { name: text })),
    ).toBeVisible();
  }

  const nextDay = await device.relaunch("/", { now: "2027-03-11T10:00:00+01:00" });
  await expect(rowOf(nextDay, "Plan the move")).toContainText("Subtask overdue");
  await nextDay.getByRole("link", { name: "Upcoming" }).click();
  const upcoming = list(nextDay, "Upcoming");
  await expectOrder(nextDay, ["Sign lease @urgent", "Pack"], upcoming);
  await expect(upcoming.getByRole("heading")).toHaveText(["Overdue", "Today"]);
  await expect(upcoming.getByRole("listitem").first()).toContainText("Plan the move");
});

test("acceptance check 12: with no completions, Insights asks for a few and draws no chart", async ({ page }) => {
  const charts = page.getByRole("img", { name: /chart|heatmap/i });
  await page.goto("/insights");
  await expect(page.getByText("Complete a few tasks to see patterns.")).toBeVisible();
  await expect(charts).toHaveCount(0);

  await page.goto("/");
  await pasteTasks(page, ["Still open @home", ..."abcde".split("").map((letter) => `- [x] Done ${letter}`)]);
  await page.goto("/insights");
  await expect(charts).toHaveCount(4);
  await expect(page.getByText("Wednesdays, 10:00–11:00")).toBeVisible();
  await page.getByRole("radio", { name: "90 days" }).click();
  await expect(charts.first()).toHaveAccessibleName(/5 tasks completed in the last 90 days/);
});
