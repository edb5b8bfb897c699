import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { answer, button, leaveEditor, notesField, openTask, subtaskList, titleField } from "./support/editor";
import { addTasks, checkboxOf, drag, expectOrder, pasteTasks, rowOf, textsIn, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00", timezoneId: "Europe/Berlin", locale: "en-GB" });

const MILK = "Buy milk @home";
const subtaskField = (page: Page) => page.getByRole("textbox", { name: "Add subtask" });

async function addSubtask(page: Page, text: string) {
  await subtaskField(page).fill(text);
  await subtaskField(page).press("Enter");
  await expect(rowOf(page, text, subtaskList(page))).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await addTasks(page, MILK);
  await openTask(page, MILK);
});

test("text and notes are saved, with a keyword finished from the suggestions", async ({ page }) => {
  await titleField(page).fill("Buy oat milk @h");
  await page.getByRole("toolbar", { name: "Suggestions" }).getByRole("button", { name: "@home" }).click();
  await page.keyboard.type("#errand");
  await notesField(page).fill("Two cartons\nUnsweetened");
  await button(page, "Save").click();
  await expectOrder(page, ["Buy oat milk @home #errand"]);
  await page.goto("/");
  await openTask(page, "Buy oat milk @home #errand");
  await expect(notesField(page)).toHaveValue("Two cartons\nUnsweetened");
});

test("another day keeps the time, a past snooze is refused, and both can be cleared", async ({ page }) => {
  await button(page, "Due date").click();
  await answer(page, "Pick a date and time", "Add time");
  await page.getByLabel("Date", { exact: true }).fill("2027-03-09");
  await page.getByLabel("Time", { exact: true }).fill("14:30");
  await answer(page, "Done");
  await button(page, /^Why it ranks here/).click();
  await expect(page.getByText("+2.0")).toBeVisible();
  await button(page, "Overdue since Yesterday 14:30").click();
  await answer(page, "Tomorrow");
  await expect(button(page, "Due Tomorrow 14:30")).toBeVisible();

  await button(page, "Snooze").click();
  await answer(page, "Pick a date");
  await page.getByLabel("Date", { exact: true }).fill("2027-03-09");
  await answer(page, "Snooze");
  await expect(page.getByRole("alert")).toContainText("That time has passed");
  await page.getByLabel("Date", { exact: true }).fill("2027-03-12");
  await answer(page, "Snooze");
  await expect(page.getByText("when it wakes")).toBeVisible();

  await button(page, "Remove snooze").click();
  await button(page, "Remove due date").click();
  await leaveEditor(page);
  await expect(button(page, MILK)).toBeVisible();
});

test("a date with no time is the same day in every time zone", { tag: "@desktop" }, async ({ page, device }) => {
  await button(page, "Due date").click();
  await answer(page, "Pick a date and time");
  await page.getByLabel("Date", { exact: true }).fill("2027-03-15");
  await answer(page, "Done");
  await expect(toasts(page)).toContainText("Changes saved");
  const path = new URL(page.url()).pathname;
  for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
    const there = await device.relaunch(path, { timezoneId });
    await expect(rowOf(there, MILK)).toContainText("Mon");
    await button(there, "Due Mon").click();
    await answer(there, "Pick a date and time");
    await expect(there.getByLabel("Date", { exact: true })).toHaveValue("2027-03-15");
  }
});

test("subtasks are added, dragged and completed in place", async ({ page }) => {
  for (const text of ["List", "Walk", "Pay"]) await addSubtask(page, text);
  const list = subtaskList(page);
  await drag(rowOf(page, "Pay", list), rowOf(page, "List", list));
  await expectOrder(page, ["Pay", "List", "Walk"], list);
  await checkboxOf(list, "List").click();
  await expect(page.getByRole("heading", { name: "Subtasks · 1/3" })).toBeVisible();
  await checkboxOf(page.getByRole("list", { name: "Completed subtasks" }), "List").click();
  await expectOrder(page, ["Pay", "List", "Walk"], list);

  await button(page, "Complete").click();
  await answer(page, "Complete all");
  await expect(toasts(page)).toContainText("4 tasks completed");
  await expect(titleField(page)).toBeHidden();
});

test("the fifth level offers no subtask, and the path leads back up", async ({ page }) => {
  for (const level of ["Two", "Three", "Four", "Five"]) {
    await addSubtask(page, level);
    await openTask(page, level, subtaskList(page));
  }
  await expect(subtaskField(page)).toBeHidden();
  await page.getByRole("navigation", { name: "Parent tasks" }).getByRole("button", { name: "Two" }).click();
  await expect(titleField(page)).toHaveValue("Two");
});

test("of 1,000 subtasks only a window is drawn", { tag: "@desktop" }, async ({ page }) => {
  await leaveEditor(page);
  await pasteTasks(page, ["Big", ...Array.from({ length: 1000 }, (_, index) => ` Step ${index + 1}`)]);
  await openTask(page, "Big");
  await expect(checkboxOf(page, "Step 1")).toBeVisible();
  await subtaskField(page).scrollIntoViewIfNeeded();
  await expect(checkboxOf(page, "Step 1000")).toBeVisible();
  expect((await textsIn(subtaskList(page))).length).toBeLessThan(60);
});

test("Delete asks first, and the task's address then offers Restore", async ({ page }) => {
  const address = page.url();
  await notesField(page).fill("Typed just before");
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(page.getByText("No tasks yet")).toBeVisible();
  await page.goto(address);
  await button(page, "Restore").click();
  await expect(button(page, "Complete")).toBeVisible();
  await expect(notesField(page)).toHaveValue("Typed just before");
  await page.goto("/task/unknown");
  await expect(page.getByText("This task is not here")).toBeVisible();
});

test.describe("leaving with an unsaved edit", () => {
  test("saves it, by the app's Back and by the browser's", async ({ page }) => {
    await titleField(page).fill("Buy tea");
    await leaveEditor(page);
    await openTask(page, "Buy tea");
    await titleField(page).fill("Buy coffee");
    await page.goBack();
    await expectOrder(page, ["Buy coffee"]);
    await button(page, "Undo").click();
    await expectOrder(page, ["Buy tea"]);
  });

  test("saves it when another task opens beside the list", { tag: "@desktop" }, async ({ page }) => {
    await addTasks(page, "Other");
    await titleField(page).fill("Buy tea @home");
    await openTask(page, "Other");
    await expectOrder(page, ["Buy tea @home", "Other"]);
  });

  test(
    "keeps it when another tab takes over, when that tab is closed, and through a reload",
    { tag: "@desktop" },
    async ({ page, context }) => {
      const address = page.url();
      await notesField(page).fill("Half a thou");
      const second = await context.newPage();
      await second.goto(address);
      await button(second, "Use here").click();
      await expect(notesField(second)).toHaveValue("Half a thou");
      await notesField(second).fill("Half a thought");
      await second.close();
      await page.reload();
      await expect(notesField(page)).toHaveValue("Half a thought");
    },
  );

  test("saves the good fields, says so of a bad one, and offers it again after a restart", async ({ page, device }) => {
    const tooLong = "a".repeat(501);
    await titleField(page).fill(tooLong);
    await notesField(page).fill("Fine");
    await button(page, "Save").click();
    await expect(page.getByRole("alert")).toContainText("1 character too long");
    await leaveEditor(page);
    await expect(page.getByRole("alert")).toContainText("not saved yet");
    await expectOrder(page, [MILK]);

    const again = await device.relaunch("/");
    await button(again, "Open task").click();
    await expect(titleField(again)).toHaveValue(tooLong);
    await expect(again.getByRole("alert")).toContainText("1 character too long");
    await button(again, "Discard").click();
    await expect(titleField(again)).toHaveValue(MILK);
    await expect(notesField(again)).toHaveValue("Fine");
  });
});
