import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support";
import { answer, button, leaveEditor, openTask } from "./support/editor";
import { buyPro } from "./support/pro";
import { addTasks, checkboxOf, expectOrder, pasteTasks, quickAdd, taskList } from "./support/tasks";

const title = (page: Page, name: string) => page.getByRole("heading", { level: 1, name, exact: true });
const link = (page: Page, name: string) => page.getByRole("navigation").getByRole("link", { name, exact: true });

// The accessibility tests open every screen by its address.
test("an unknown address says so, and stays in the address bar", async ({ page }) => {
  await page.goto("/no/such/page");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(/not found/i);
  await expect(page).toHaveURL("/no/such/page");
});

test("Back and Forward retrace the screens visited", async ({ page }) => {
  await page.goto("/");
  for (const name of ["Today", "Keywords", "Today", "Upcoming"]) {
    await link(page, name).click();
    await expect(title(page, name)).toBeVisible();
  }
  for (const name of ["Today", "Keywords", "Today", "Tasks"]) {
    await page.goBack();
    await expect(title(page, name)).toBeVisible();
    await expect(page.getByRole("heading", { level: 1 })).toHaveCount(1);
  }
  await page.goForward();
  await expect(title(page, "Today")).toBeVisible();
});

test("a screen under More has a way back", async ({ page }) => {
  await page.goto("/");
  await link(page, "More").click();
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(title(page, "Settings")).toBeVisible();
  await expect(link(page, "More")).toHaveAttribute("aria-current", "page");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(title(page, "More")).toBeVisible();
});

test("the sidebar closes the pane, and Back returns to the list", { tag: "@desktop" }, async ({ page }) => {
  await page.goto("/paywall");
  await expect(page.getByRole("complementary")).toBeVisible();
  await expect(title(page, "Tasks")).toBeVisible();
  await link(page, "Keywords").click();
  await expect(page).toHaveURL("/keywords");
  await expect(page.getByRole("complementary")).toBeHidden();
  await page.goBack();
  await expect(title(page, "Tasks")).toBeVisible();
});

test("the browser's Back closes a dialog, and stays on the screen under it", async ({ page, context }) => {
  await page.goto("/keywords");
  await page.getByRole("link", { name: "Tasks", exact: true }).click();
  await page.getByRole("button", { name: "List options" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  // `page.goBack` would wait for a navigation.
  const session = await context.newCDPSession(page);
  const { currentIndex, entries } = await session.send("Page.getNavigationHistory");
  await session.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page).toHaveURL("/");
  await page.goBack();
  await expect(page).toHaveURL("/keywords");
});

test("Back and Forward work after a reload, and undo outlasts them @desktop", async ({ page }) => {
  await page.goto("/search");
  await link(page, "Tasks").click();
  await expect(page).toHaveURL("/");
  await page.reload();
  await addTasks(page, "Milk");
  await page.goBack();
  await expect(title(page, "Search")).toBeVisible();
  await page.goForward();
  await expectOrder(page, ["Milk"]);
  await page.keyboard.press("ControlOrMeta+z");
  await expectOrder(page, []);
});

test("Back leaves a keyword for the whole list, and so does Tasks @both", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["Dishes @home", "Report"]);
  await taskList(page).getByText("@home", { exact: true }).click();
  await expectOrder(page, ["Dishes @home"]);
  await page.goBack();
  await expectOrder(page, ["Dishes @home", "Report"]);
  await page.goForward();
  await expectOrder(page, ["Dishes @home"]);
  await page.getByRole("navigation").locator('[href="/"]').click();
  await expectOrder(page, ["Dishes @home", "Report"]);
});

test("a paywall or a task that was reloaded returns to the search that led there", async ({ page }) => {
  await page.goto("/");
  await addTasks(page, "Milk");
  await page.goto("/search?q=milk");
  await button(page, /^Save/).click();
  await expect(page).toHaveURL("/paywall");
  await page.reload();
  await buyPro(page);
  await expect(page.getByRole("textbox", { name: "Search" })).toHaveValue("milk");
  await openTask(page, "Milk", page.getByRole("list", { name: "Search results" }));
  await page.reload();
  await leaveEditor(page);
  await expect(page).toHaveURL("/search?q=milk");
});

test("leaving a task by a key or a keyword keeps one copy of the screens @desktop", async ({ page }) => {
  await page.goto("/");
  await addTasks(page, "Dishes @home");
  await quickAdd(page).fill("Half typed");
  const ways = {
    "/search": () => page.keyboard.press("/"),
    "/completed": () => page.keyboard.press("g").then(() => answer(page, "Completed")),
    "/?keyword=home": () => taskList(page).getByText("@home", { exact: true }).click(),
  };
  for (const [address, leave] of Object.entries(ways)) {
    await openTask(page, "Dishes @home");
    await leave();
    await expect(page).toHaveURL(address);
    await expect(page.getByRole("navigation", { name: "Main", includeHidden: true })).toHaveCount(1);
    await page.goBack();
    await expect(page).toHaveURL("/");
    await expect(quickAdd(page)).toHaveValue("Half typed");
  }
});

test("Ctrl and a click open a link of the sidebar in a new tab @desktop", async ({ page, context }) => {
  await page.goto("/");
  const opening = context.waitForEvent("page");
  await link(page, "Settings").click({ modifiers: ["ControlOrMeta"] });
  await expect(await opening).toHaveURL("/settings");
  await expect(page).toHaveURL("/");
});

test("the second half of a double click does nothing", async ({ page }) => {
  /** Each click carries its own time, as a real one does, so a slow machine cannot part them. */
  async function doubleClick(target: Locator, between: () => Promise<unknown>) {
    await target.hover();
    const box = (await target.boundingBox())!;
    const click = { x: box.x + box.width / 2, y: box.y + box.height / 2, button: "left" } as const;
    const [session, start] = [await page.context().newCDPSession(page), Date.now() / 1000];
    for (const clickCount of [1, 2]) {
      for (const type of ["mousePressed", "mouseReleased"] as const)
        await session.send("Input.dispatchMouseEvent", {
          ...click,
          type,
          clickCount,
          timestamp: start + clickCount / 10,
        });
      await between();
    }
  }
  await page.goto("/");
  await pasteTasks(page, ["One", "Two", "Three"]);
  await doubleClick(checkboxOf(page, "One"), () => checkboxOf(page, "One").waitFor({ state: "detached" }));
  await openTask(page, "Two");
  await doubleClick(button(page, "Save"), () => quickAdd(page).waitFor());
  await doubleClick(button(page, "Actions for Two"), () => page.getByRole("dialog").waitFor());
  await answer(page, "Close");
  await expectOrder(page, ["Two", "Three"]);
});
