import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { violationsIn } from "./support/axe";
import { answer } from "./support/editor";
import { buyPro } from "./support/pro";
import { checkboxOf, chooseFromRowMenu, pasteTasks, quickAdd, rowOf, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00", reducedMotion: "reduce", actionTimeout: 20_000 });
test.setTimeout(300_000);

/** A theme changes only colours, so the other rules run in one theme. */
const COLOUR_RULES = ["color-contrast", "link-in-text-block"];
const DRAFT = "Draft the plan for next quarter @work #deep";

/** Gives every screen something to show. */
async function fillWorkspace(page: Page) {
  await buyPro(page);
  await page.goto("/");
  const done = Array.from({ length: 5 }, (_, n) => `[x] Finished ${n} @home`);
  await pasteTasks(page, [
    DRAFT,
    "  List the goals",
    "  [x] Cost the hires",
    "Read https://example.org/guide",
    "Mistake",
    ...done,
  ]);
  await quickAdd(page).fill("Call the plumber @home tomorrow 3pm");
  await expect(page.getByRole("button", { name: "Keep as text" })).toBeVisible();
  await quickAdd(page).press("Enter");
  await expect(checkboxOf(page, "Call the plumber @home")).toBeVisible();
  await chooseFromRowMenu(page, "Mistake", "Delete");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(toasts(page)).toContainText("Deleted");
}

/** Calls `check` on each screen, and on the sheets and bars that they open. */
async function visitEverything(page: Page, check: (place: string) => Promise<void>) {
  const button = (name: string | RegExp) => page.getByRole("button", { name }).first();
  await button("Sort out").waitFor();
  await check("Tasks");
  await button("Sort out").click();
  await page.getByRole("list", { name: "Not ranked yet" }).getByRole("listitem").waitFor();
  await check("sorting out");
  await answer(page, "Done");
  await button(/^Due next/).click();
  await button("Do today: List the goals").click();
  await page.getByRole("list", { name: "Today", exact: true }).getByRole("listitem").waitFor();
  await check("Today");
  await page.getByRole("link", { name: "Tasks", exact: true }).click();
  await button(`Actions for ${DRAFT}`).click();
  await page.getByRole("dialog").waitFor();
  await check("a row's menu");
  await page.getByRole("button", { name: "Select", exact: true }).click();
  await check("a selection");
  await button("Stop selecting").click();
  await rowOf(page, DRAFT).getByRole("button").first().press("Enter");
  await page.getByRole("list", { name: "Subtasks", exact: true }).getByRole("listitem").waitFor();
  await check("the editor");
  const sheet = page.getByRole("dialog");
  await button("Due date").click();
  await sheet.getByRole("group", { name: "The coming weeks" }).waitFor();
  await check("the due date");
  await answer(page, "Pick a date", "Add time");
  await check("a date and time");
  await answer(page, "Cancel");
  await button("Repeat").click();
  await answer(page, "Custom");
  await sheet.getByRole("radio", { name: "On a date" }).click();
  await check("a custom repeat");

  await page.goto("/search");
  await page.getByRole("textbox", { name: "Search" }).fill("@home");
  await page.getByRole("list", { name: "Search results" }).getByRole("listitem").first().waitFor();
  await check("Search");
  await button("Save as view").click();
  await page.getByRole("dialog").getByRole("textbox").fill("Home");
  await check("naming a view");
  await page.getByRole("dialog").getByRole("textbox").press("Enter");
  await expect(toasts(page)).toContainText("View saved");

  const screens = {
    "/views": "Home",
    "/upcoming": "Call the plumber",
    "/completed": "Finished 0",
    "/deleted": "Mistake",
    "/keyword-order": "@work",
    "/insights": "Most productive",
    "/paywall": "Restore",
    "/subscription": "End subscription",
    "/account": "Sign in",
    "/settings": "Learning rate",
    "/more": "Settings",
  };
  for (const [path, words] of Object.entries(screens)) {
    await page.goto(path);
    await page
      .locator("[role=main], [role=complementary]")
      .getByText(words)
      .filter({ visible: true })
      .first()
      .waitFor();
    await expect(page).toHaveURL(path);
    await check(path);
  }
  await page.goto("/keywords");
  await button("Options for @work").waitFor();
  await check("/keywords");
  await button("Options for @work").click();
  await button("History").click();
  await page.getByRole("dialog", { name: "History of @work" }).waitFor();
  await check("a keyword's history");
}

/** Tabs through what is on screen, and names the stops at which nothing shows that the focus is there. */
async function unmarkedStops(page: Page) {
  const unmarked = new Set<string>();
  for (let stop = 0; stop < 30; stop++) {
    await page.keyboard.press("Tab");
    const problem = await page.evaluate(() => {
      const node = document.activeElement as HTMLElement;
      if (node === document.body || node.matches("input, textarea")) return null;
      const { outlineStyle, outlineWidth } = getComputedStyle(node);
      const isMarked = outlineStyle !== "none" && parseFloat(outlineWidth) > 0 && node.offsetHeight > 0;
      return isMarked ? null : node.outerHTML.slice(0, 160);
    });
    if (problem) unmarked.add(problem);
  }
  return [...unmarked];
}

test("axe-core finds no violation on any screen, empty or full, in either theme @both", async ({ page, isMobile }) => {
  const audit = async (place: string) => {
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
      const found = await violationsIn(page, colorScheme === "dark" ? COLOUR_RULES : undefined);
      expect.soft(found, `${place}, ${colorScheme}`).toEqual([]);
    }
    if (!isMobile && place.startsWith("/")) expect.soft(await unmarkedStops(page), place).toEqual([]);
  };
  const empty = "/ /upcoming /search /completed /deleted /keywords /insights /views /task/none".split(" ");
  for (const path of isMobile ? empty : []) {
    await page.goto(path);
    await page.getByRole("heading", { level: 1 }).waitFor();
    await page.waitForLoadState("networkidle");
    await audit(`empty ${path}`);
  }
  await fillWorkspace(page);
  await visitEverything(page, audit);
});

/** Text and controls that run off the side of the window, outside anything that scrolls sideways, or are cut short. */
function overflowing() {
  const scrollsSideways = (node: Element | null): boolean =>
    !!node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  const isOutside = ({ left, right }: DOMRect) => left < -1 || right > innerWidth + 1;
  // A row names its parent in one line on purpose.
  const isCut = (node: Element) =>
    getComputedStyle(node).textOverflow === "ellipsis" &&
    node.scrollWidth > node.clientWidth &&
    !node.textContent.startsWith("Draft");
  return [...document.querySelectorAll<HTMLElement>("[dir=auto], button, a, input, textarea")]
    .filter((node) => node.checkVisibility({ opacityProperty: true }) && !scrollsSideways(node.parentElement))
    .filter((node) => isOutside(node.getBoundingClientRect()) || isCut(node))
    .map((node) => node.ariaLabel ?? node.textContent);
}

/** A phone's text size setting: type doubles, short of the caps on tabs and titles, and boxes do not. */
function doubleText() {
  const nodes = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")].filter(
    (node) => !node.dataset.doubled,
  );
  const sizes = nodes
    .map((node) => getComputedStyle(node))
    .map(({ fontSize, lineHeight }) => [parseFloat(fontSize), parseFloat(lineHeight)]);
  nodes.forEach((node, index) => {
    node.dataset.doubled = "true";
    const scale = node.closest("nav") ? 1.1 : node.matches("h1") ? 1.3 : 2;
    node.style.fontSize = `${scale * sizes[index][0]}px`;
    node.style.lineHeight = `${scale * sizes[index][1]}px`;
  });
}

test("text at 200% on a 320-point screen loses nothing", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await fillWorkspace(page);
  await visitEverything(page, async (place) => {
    await page.evaluate(doubleText);
    expect.soft(await page.evaluate(overflowing), place).toEqual([]);
  });
});
