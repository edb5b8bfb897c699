import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { answer } from "./support/editor";
import { checkboxOf, chooseFromRowMenu, drag, expectOrder, pasteTasks, quickAdd, rowOf, toasts } from "./support/tasks";

test.use({ now: "2027-03-10T10:30:00+01:00", timezoneId: "Europe/Berlin" });

const list = (page: Page, name: string) => page.getByRole("list", { name, exact: true });
const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const goTo = (page: Page, name: string) =>
  page.getByRole("navigation").getByRole("link", { name, exact: true }).click();
const expectToday = (page: Page, ...texts: string[]) => expectOrder(page, texts, list(page, "Today"));

async function type(page: Page, line: string) {
  await quickAdd(page).fill(line);
  await quickAdd(page).press("Enter");
}

test("a day is planned, ordered and finished, and the Task List keeps its order", async ({ page }) => {
  await page.goto("/today");
  await expect(page.getByText("A clear day")).toBeVisible();
  await goTo(page, "Tasks");
  await pasteTasks(page, ["Report @work", "Move house @home", "  Pack", "  Clean", "Run @health"]);
  await type(page, "Call the dentist today 11am");
  await chooseFromRowMenu(page, "Report @work", "Do today");
  await button(page, /^Due next: Call the dentist, Today 11:00.*, 1 more in Today$/).click();

  await button(page, "Do today: Pack").click();
  await button(page, "Dismiss Run @health").click();
  await expect(list(page, "Suggested")).toBeHidden();
  await type(page, "Milk @shop");
  await expectToday(page, "Call the dentist", "Milk @shop", "Report @work", "Pack");
  await expect(rowOf(page, "Pack", list(page, "Today"))).toContainText("Move house");
  await drag(rowOf(page, "Report @work", list(page, "Today")), rowOf(page, "Call the dentist", list(page, "Today")));
  await expect(toasts(page)).toContainText("1st in Today");
  await page.reload();
  const ordered = ["Report @work", "Call the dentist", "Milk @shop", "Pack"];
  await expectToday(page, ...ordered);
  await goTo(page, "Tasks");
  await expectOrder(page, ["Milk @shop", "Report @work", "Move house @home", "Run @health", "Call the dentist"]);
  await page.getByRole("checkbox", { name: "Complete next subtask, Pack" }).click();
  await expect(rowOf(page, "Move house @home")).toContainText("Clean");

  await goTo(page, "Today");
  for (const text of ordered.slice(0, 3)) await checkboxOf(list(page, "Today"), text).click();
  await expect(page.getByText("Done for today")).toBeVisible();
  await expect(list(page, "Done today").getByRole("listitem")).toHaveCount(4);
});

test("Do today is on a key, in the selection bar and in the editor @desktop", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["One", "Two", "Three", "Four"]);
  await rowOf(page, "One").getByRole("button").first().press("t");
  await expect(rowOf(page, "One")).toContainText("In Today");
  await page.keyboard.press("t");
  await expect(toasts(page)).toContainText("Removed from Today");
  await rowOf(page, "Two").getByRole("button").first().press("Shift+ArrowDown");
  await button(page, "Do today").click();
  await expect(toasts(page)).toContainText("2 tasks added to Today");
  await button(page, "Four").click();
  await page.getByRole("checkbox", { name: "Do today" }).click();
  await expect(rowOf(page, "Four")).toContainText("In Today");
  await goTo(page, "Today");
  await expectToday(page, "Two", "Three", "Four");
});

test("keywords are taken from chips, sorted out and parked", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["Italian @someday", "Email Sam @work", "Call plumber @home", "Email Kim"]);
  await button(page, "Park").click();
  await quickAdd(page).fill("Pay plumber tomorrow");
  const chips = page.getByRole("toolbar", { name: "Likely keywords" }).getByRole("button");
  await expect(chips).toHaveText(["@home", "@work"]);
  await chips.first().click();
  await page.keyboard.press("Enter");
  await button(page, "Sort out").click();
  await answer(page, "@work for Email Kim", "Done");
  await expectOrder(page, ["Pay plumber @home", "Email Sam @work", "Call plumber @home", "Email Kim @work"]);
  await button(page, "1 parked").click();
  await list(page, "Parked").getByText("@someday").click();
  await expectOrder(page, ["Italian @someday"]);
});

test("the installed app opens on the list that was used last, and a link still goes where it says", async ({
  page,
}) => {
  // Chromium cannot emulate a display mode.
  await page.addInitScript(`{
    const real = matchMedia;
    matchMedia = (query) => real(query.includes("standalone") ? "all" : query);
  }`);
  await page.goto("/today");
  await type(page, "Milk");
  await expectToday(page, "Milk");
  await page.goto("/");
  await expect(page).toHaveURL("/today");
  await page.goto("/add?text=Bread");
  await expect(quickAdd(page)).toHaveValue("Bread");
  await quickAdd(page).press("Enter");
  await expectOrder(page, ["Bread", "Milk"]);
  await page.goto("/");
  await expectOrder(page, ["Bread", "Milk"]);
});
