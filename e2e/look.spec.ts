import type { Locator } from "@playwright/test";
import { expect, test } from "./support";
import { violationsIn } from "./support/axe";
import { BUSY_DAY, importBusyList } from "./support/busy-list";
import { button, notesField, openTask } from "./support/editor";
import { addTasks, rowOf, taskList, textsIn } from "./support/tasks";

test.use({ now: BUSY_DAY, timezoneId: "Europe/Berlin" });

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

test("a desktop window shows fourteen tasks, with counts and top keywords beside them @desktop", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await importBusyList(page);
  await page.reload();
  await button(page, "No thanks").click();
  await expect(button(page, /^Due next/)).toBeVisible();
  await expect(taskList(page).getByRole("listitem").nth(13)).toBeInViewport({ ratio: 1 });

  const menu = button(page, "Actions for Send the VAT return @taxes");
  await page.mouse.move(0, 0);
  await expect(menu).toHaveCSS("opacity", "0");
  await menu.focus();
  await expect(menu).toHaveCSS("opacity", "1");
  await expect(menu).toHaveText("8.6");

  const link = (name: string | RegExp) => page.getByRole("link", { name, exact: true });
  await expect(link("Tasks")).toHaveText("Tasks120");
  await expect(link("Today").locator("span")).toHaveText(["Today", "2", "4"]);
  await expect(link(/^@/)).toHaveText(["taxes", "work", "health", "family", "money"]);
  await link("@taxes").click();
  await expect.poll(() => textsIn(taskList(page))).toHaveLength(3);
  await expect(page.locator("[aria-current=page]")).toHaveText("taxes");
  await link("Tasks").click();
  await openTask(page, "Draft the Q2 plan @work #deep");
  await expect(link("last quarter's plan")).toHaveAttribute("href", "https://example.org/plans/q1");
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
    expect(await violationsIn(page)).toEqual([]);
  }
});

test("titles and notes read as they were meant, and are kept as they were typed @both", async ({ page }) => {
  const [arabic, linked] = ["@home اشتري الحليب", "Read [the guide](https://example.org/guide)"];
  await page.goto("/");
  await addTasks(page, arabic, linked);
  const title = await boxOf(rowOf(page, arabic).getByText("اشتري الحليب"));
  const keyword = await boxOf(rowOf(page, arabic).getByText("@home"));
  expect(keyword.x + keyword.width).toBeCloseTo(title.x + title.width, 0);
  await expect(button(page, "Read the guide")).toHaveText("Read the guide");

  await openTask(page, linked);
  const notes = "- **Oat** milk\n- <img src=x onerror=alert(1)>\n\n\n\n\nLast";
  await notesField(page).fill(notes);
  const whileEditing = await boxOf(button(page, "Due date"));
  await notesField(page).blur();
  const bold = page.getByText("Oat", { exact: true });
  await expect(bold).toHaveCSS("font-weight", "600");
  await expect(page.locator("img")).toHaveCount(0);
  expect(await boxOf(button(page, "Due date"))).toEqual(whileEditing);
  await bold.click();
  await expect(notesField(page)).toBeFocused();
  await expect(notesField(page)).toHaveValue(notes);
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("Help opens for the first time with no connection", async ({ page }) => {
    await page.goto("/more");
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);
    await page.reload();
    await button(page, "Help").click();
    await button(page, "Where did my task go?").click();
    await expect(page.getByText("Recently deleted keeps a task for 30 days.")).toBeVisible();
    expect(await violationsIn(page)).toEqual([]);
  });
});
