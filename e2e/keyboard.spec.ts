import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { expectOrder, pasteTasks, quickAdd, rowOf, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00" });
test.beforeEach(({ page }) => page.goto("/"));

const rowButton = (page: Page, text: string) => page.getByRole("button", { name: new RegExp(`^${text}`) });

async function press(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Reaches a dialog's button with Tab, and presses it. */
async function answer(page: Page, name: string) {
  const button = page.getByRole("dialog").getByRole("button", { name }).first();
  await button.waitFor();
  for (let tabs = 0; tabs < 20 && !(await button.evaluate((node) => node === document.activeElement)); tabs++) {
    await press(page, "Tab");
  }
  await expect(button).toHaveCSS("outline-style", "solid");
  await press(page, "Enter");
}

test("a whole day's work without the mouse @desktop", async ({ page }) => {
  await quickAdd(page).waitFor();
  await press(page, "?");
  await expect(page.getByRole("dialog", { name: "Keyboard shortcuts" })).toContainText("Move up or down");
  await press(page, "Escape");
  await expect(page.getByRole("dialog")).toBeHidden();

  // Capture.
  await press(page, "n");
  await page.keyboard.type("Water plants @home\nOld idea @work\nCall the bank @money\nWrite report @work\n");
  await expectOrder(page, ["Write report @work", "Call the bank @money", "Old idea @work", "Water plants @home"]);

  // Rank: three presses are one move, and one undo.
  await press(page, "Escape", "j", "ArrowDown", "j", "j");
  await expect(rowButton(page, "Water plants")).toBeFocused();
  await expect(rowButton(page, "Water plants")).toHaveCSS("outline-style", "solid");
  await press(page, "Alt+ArrowUp", "Alt+ArrowUp", "Alt+ArrowUp");
  await expect(toasts(page)).toContainText("Moved to the top");
  await expect(rowButton(page, "Water plants")).toBeFocused();
  await press(page, "ControlOrMeta+z");
  await expectOrder(page, ["Write report @work", "Call the bank @money", "Old idea @work", "Water plants @home"]);
  await press(page, "ControlOrMeta+Shift+z");
  await expectOrder(page, ["Water plants @home", "Call the bank @money", "Write report @work", "Old idea @work"]);

  // Finish one and put one off. The focus passes to the next row.
  await press(page, "x");
  await expect(rowButton(page, "Call the bank")).toBeFocused();
  await press(page, "s");
  await answer(page, "Tomorrow");
  await expect(rowButton(page, "Write report")).toBeFocused();

  // Edit one.
  await press(page, "Enter");
  await expect(page.getByRole("textbox", { name: "Task text" })).toBeVisible();
  await press(page, "e", "Tab");
  await page.keyboard.type("Two pages");
  await press(page, "Escape", "Escape");
  await expect(rowButton(page, "Write report @work, has notes")).toBeFocused();

  // Tag two at once, then delete one.
  await press(page, "Shift+ArrowDown");
  await expect(page.getByText("2 selected")).toBeVisible();
  await press(page, "m");
  await answer(page, "Add a keyword or tag");
  await expect(page.getByRole("textbox", { name: "@keyword or #tag" })).toBeFocused();
  await page.keyboard.type("#q2\n");
  await expectOrder(page, ["Write report @work #q2", "Old idea @work #q2"]);
  await press(page, "k", "j");
  await expect(rowButton(page, "Old idea")).toBeFocused();
  await press(page, "Delete");
  await answer(page, "Delete");
  await expectOrder(page, ["Write report @work #q2"]);

  // Find one, and look back on the day.
  await press(page, "/");
  await expect(page.getByRole("textbox", { name: "Search" })).toBeFocused();
  await page.keyboard.type("bank");
  await expectOrder(page, ["Call the bank @money"], page.getByRole("list", { name: "Search results" }));
  await press(page, "Escape", "g");
  await answer(page, "Completed");
  await expect(page).toHaveURL("/completed");
  await expect(rowButton(page, "Water plants")).toBeVisible();
});

test("Shift and a click select a range, which is completed as one step @desktop", async ({ page }) => {
  await pasteTasks(page, ["One", "Two", "Three", "Four"]);
  await rowButton(page, "One").click({ modifiers: ["ControlOrMeta"] });
  await rowButton(page, "Three").click({ modifiers: ["Shift"] });
  await expect(page.getByText("3 selected")).toBeVisible();
  await press(page, "x");
  await expectOrder(page, ["Four"]);
  await press(page, "ControlOrMeta+z");
  await expectOrder(page, ["One", "Two", "Three", "Four"]);
});

test("all of a long list is selected and given a date", async ({ page }) => {
  await pasteTasks(
    page,
    Array.from({ length: 150 }, (_, n) => `Task ${n + 1} @work`),
  );
  await page.getByRole("button", { name: "Actions for Task 1 @work" }).click();
  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Select all" }).click();
  await expect(page.getByText("150 selected")).toBeVisible();
  await page.getByRole("button", { name: "Set due date" }).click();
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await expect(page.getByRole("status")).toContainText("150 tasks due Tomorrow");
  await expect(rowOf(page, "Task 1 @work")).toContainText("Tomorrow");
});

test("a task moves under another, and back to the top level", async ({ page }) => {
  await pasteTasks(page, ["Plan the trip", "Book trains"]);
  await page.getByRole("button", { name: "Actions for Book trains" }).click();
  await page.getByRole("button", { name: "Move under…" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Plan the trip" }).click();
  await expectOrder(page, ["Plan the trip"]);
  await rowButton(page, "Plan the trip").click();
  await page.getByRole("button", { name: "Actions for Book trains" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Move under…" }).click();
  await page.getByRole("button", { name: "Top level" }).click();
  await expect(toasts(page)).toContainText("Moved to the top level");
  await page.goBack();
  await expectOrder(page, ["Plan the trip", "Book trains"]);
});
