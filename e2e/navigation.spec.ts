import type { Page } from "@playwright/test";
import { expect, test } from "./support";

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
  await link(page, "More").tap();
  await page.getByRole("button", { name: "Settings" }).tap();
  await expect(title(page, "Settings")).toBeVisible();
  await expect(link(page, "More")).toHaveAttribute("aria-current", "page");
  await page.getByRole("button", { name: "Back" }).tap();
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
