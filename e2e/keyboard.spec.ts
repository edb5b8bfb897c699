import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { button, notesField, titleField } from "./support/editor";
import { addTasks, expectOrder, pasteTasks, quickAdd, rowOf, toasts } from "./support/tasks";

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

test("Ctrl+Z belongs to a field that was just emptied, and a held key acts once @desktop", async ({ page }) => {
  const hold = async (key: string) => {
    for (let repeats = 0; repeats < 12; repeats++) await page.keyboard.down(key);
    await page.keyboard.up(key);
  };
  await addTasks(page, "One", "Two", "Three");
  await page.keyboard.type("typo");
  await press(page, "ControlOrMeta+a", "Backspace", "ControlOrMeta+z");
  await expect(quickAdd(page)).toHaveValue("typo");
  await page.keyboard.down("ControlOrMeta");
  await hold("z");
  await page.keyboard.up("ControlOrMeta");
  await addTasks(page, "Four");
  await page.keyboard.down("ControlOrMeta");
  await hold("z");
  await page.keyboard.up("ControlOrMeta");
  await expect(toasts(page)).toContainText("Undone: add task “Four”");
  await expectOrder(page, ["Three", "Two", "One"]);
  await press(page, "Escape", "j");
  await page.keyboard.down("x");
  await expect(rowButton(page, "Two")).toBeFocused();
  await hold("x");
  await addTasks(page, "Five");
  await expectOrder(page, ["Five", "Two", "One"]);
});

test("the focus goes on from where the person was @desktop", async ({ page }) => {
  const editor = page.getByRole("complementary");
  await pasteTasks(page, ["One", "Two", "  Step", "Three"]);
  await quickAdd(page).fill("Draft");
  await page.reload();
  await rowButton(page, "One").press("n");
  await page.keyboard.type("ed");
  await expect(quickAdd(page)).toHaveValue("Drafted");
  await press(page, "Escape");
  await expect(rowButton(page, "One")).toBeFocused();

  await press(page, "Enter");
  await titleField(page).waitFor();
  await press(page, "e", "s");
  await expect(titleField(page)).toHaveValue("Ones");
  await button(page, "Discard").press("Enter");
  await expect(editor).toBeFocused();
  await button(page, "Complete").press("Enter");
  await expect(rowButton(page, "Two")).toBeFocused();
  await button(page, "Undo").press("Enter");
  await expect(rowButton(page, "Two")).toBeFocused();

  await press(page, "Enter");
  await editor.getByRole("button", { name: /^Step/ }).press("Enter");
  await expect(titleField(page)).toHaveValue("Step");
  await expect(editor).toBeFocused();
  await notesField(page).press("Escape");
  await expect(editor).toBeFocused();

  await page.keyboard.type("/three");
  await expect(page.getByRole("textbox", { name: "Search" })).toHaveValue("three");
  await expectOrder(page, ["Three"], page.getByRole("list", { name: "Search results" }));
  await press(page, "ArrowDown");
  await expect(rowButton(page, "Three")).toBeFocused();
});

test("a key does not act on a task that has been scrolled away @desktop", async ({ page }) => {
  await pasteTasks(page, ["First", ...Array.from({ length: 60 }, (_, n) => `Task ${n}`)]);
  const scrollAway = () =>
    rowButton(page, "First").evaluate((row) => row.closest("[role=list]")!.parentElement!.scrollBy(0, 300));
  await press(page, "Escape", "j");
  await scrollAway();
  await press(page, "x");
  await expect(rowButton(page, "First")).toBeInViewport();
  await scrollAway();
  await press(page, "j");
  await expect(page.locator("[data-opens]:focus")).toBeInViewport();
  await expect(rowButton(page, "Task 0")).not.toBeInViewport();
  await expect(page.getByText("61 open")).toBeVisible();
});

test("keys work on a Russian layout, and the Enter that ends a composition saves nothing @desktop", async ({
  page,
}) => {
  await quickAdd(page).waitFor();
  await page.getByRole("main").dispatchEvent("keydown", { key: "т", code: "KeyN" });
  await expect(quickAdd(page)).toBeFocused();
  await page.keyboard.insertText("掃除");
  await quickAdd(page).dispatchEvent("keydown", { key: "Enter", code: "Enter", keyCode: 229 });
  await page.keyboard.insertText("する");
  await press(page, "Enter");
  await expectOrder(page, ["掃除する"]);
});

test("typing goes on in the editor when the window changes its layout @desktop", async ({ page }) => {
  const resize = async (width: number, role: "main" | "complementary") => {
    await page.setViewportSize({ width, height: 800 });
    await page.locator(`[role=${role}] [aria-label="Task text"]`).waitFor();
  };
  await addTasks(page, "Report");
  await page.goto("/search");
  await rowButton(page, "Report").press("Enter");
  await titleField(page).fill("Report tomorrow");
  await notesField(page).fill("Two");
  await resize(700, "main");
  await page.keyboard.type(" green");
  await resize(1280, "complementary");
  await page.keyboard.type(" pages");
  await expect(notesField(page)).toHaveValue("Two green pages");
  await button(page, "Save").click();
  await expect(titleField(page)).toHaveValue("Report");
  await expect(button(page, "Discard")).toBeHidden();

  await button(page, "Repeat").click();
  await button(page, "Custom…").click();
  await page.getByRole("textbox", { name: "Every" }).fill("17");
  await resize(700, "main");
  await expect(page.getByRole("textbox", { name: "Every" })).toHaveValue("17");
});
