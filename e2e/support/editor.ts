import { expect, type Page } from "@playwright/test";
import { rowOf, taskList } from "./tasks";

export const titleField = (page: Page) => page.getByRole("textbox", { name: "Task text" });
export const notesField = (page: Page) => page.getByRole("textbox", { name: "Notes" });
export const subtaskList = (page: Page) => page.getByRole("list", { name: "Subtasks", exact: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const elevationField = (page: Page, name: string) =>
  page.getByRole("textbox", { name: `Elevation of ${name}`, exact: true });

/** Presses the start of a row, where it has no token, and waits for the editor. */
export async function openTask(page: Page, text: string, list = taskList(page)) {
  // A row glides into its list item, which may be empty until then.
  await rowOf(page, text, list)
    .locator("> *")
    .first()
    .click({ position: { x: 62, y: 8 } });
  await expect(titleField(page)).toHaveValue(text);
}

/** Back in a narrow window, and Close beside the list. */
export const leaveEditor = (page: Page) => button(page, /^(Back|Close)$/).click();

/** Answers the question that is on screen, and then any that follow it. */
export async function answer(page: Page, ...choices: (string | RegExp)[]) {
  for (const name of choices) await page.getByRole("dialog").getByRole("button", { name }).click();
}

export async function goTo(page: Page, destination: "Tasks" | "Keywords") {
  await page.getByRole("link", { name: destination, exact: true }).click();
}

/** On Keywords. */
export async function setElevation(page: Page, name: string, typed: string) {
  await elevationField(page, name).fill(typed);
  await elevationField(page, name).press("Enter");
  await expect(button(page, `Options for @${name}`)).toBeVisible();
}
