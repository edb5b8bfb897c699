import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { button } from "./support/editor";
import { buyPro, endSubscription } from "./support/pro";
import { addTasks, checkboxOf, drag, expectOrder, pasteTasks, quickAdd, rowOf, textsIn, toasts } from "./support/tasks";

const box = (page: Page) => page.getByRole("textbox", { name: "Search" });
const chip = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });
const results = (page: Page) => page.getByRole("list", { name: "Search results" });
const expectResults = (page: Page, texts: string[]) => expectOrder(page, texts, results(page));

async function saveAs(page: Page, name: string) {
  await button(page, "Save as view").click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await button(page, "Save").click();
  await expect(toasts(page)).toContainText("View saved");
}

test("search takes every character as it is, and ignores case and accents, in notes too", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["Pay 50% now", "Rename a_b", 'Buy 6" nails', "Ring O'Brien", "Café crème"]);
  await quickAdd(page).focus();
  await page.keyboard.insertText("Post the parcel\nHauptstraße 5");
  await button(page, "Keep as one").click();
  await expect(rowOf(page, "Post the parcel")).toBeVisible();
  await page.goto("/search");
  const found = {
    "%": "Pay 50% now",
    _: "Rename a_b",
    '"': 'Buy 6" nails',
    "'": "Ring O'Brien",
    CAFE: "Café crème",
    strasse: "Post the parcel",
  };
  for (const [typed, text] of Object.entries(found)) {
    await box(page).fill(typed);
    await expectResults(page, [text]);
  }
  await box(page).fill("50%_");
  await expect(page.getByText("No tasks match")).toBeVisible();
});

test("scrolling to the end of what a view has read so far skips no row", async ({ page }) => {
  await buyPro(page);
  await page.goto("/");
  await pasteTasks(
    page,
    Array.from({ length: 400 }, (_, n) => `[x] Done ${n}`),
  );
  await page.goto("/search?q=Done");
  await saveAs(page, "All done");
  await page.goto("/views");
  await page.getByRole("button", { name: /^All done/ }).click();
  const rows = page.getByRole("list", { name: "Tasks", exact: true }).getByRole("listitem");
  const known = Number(await rows.first().getAttribute("aria-setsize"));
  expect(known).toBeLessThan(400);
  await rows.first().evaluate((row) => row.parentElement!.parentElement!.scrollTo(0, 1e6));
  await expect(rows.first()).not.toHaveAttribute("aria-setsize", String(known));
  await expect(rows.and(page.locator(`[aria-posinset="${known - 3}"]`))).toBeInViewport();
});

test("a search survives a reload, a look at a task and a visit to another screen", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["Pay 50%25 & more @home", "Pay rent @home", "Pay 50%25 & less"]);
  await page.goto("/search");
  await chip(page, "@home").click();
  await chip(page, "Open").click();
  await box(page).pressSequentially("50%25 &");
  const expectSearch = async () => {
    await expect(box(page)).toHaveValue("50%25 &");
    await expect(chip(page, "@home")).toBeChecked();
    await expectResults(page, ["Pay 50%25 & more @home"]);
    await expect(page).toHaveURL(/search\?.*q=50/);
  };
  await results(page)
    .getByRole("button", { name: /^Pay 50%25 & more/ })
    .click({ position: { x: 10, y: 20 } });
  await expect(page).toHaveURL(/task/);
  await page.goBack();
  await expectSearch();
  await page.getByRole("link", { name: "Upcoming" }).click();
  await page.getByRole("link", { name: "Search" }).click();
  await expectSearch();
  await page.reload();
  await expectSearch();
});

test("acceptance check 7: Save as view opens the Paywall on the free tier, and saves nothing", async ({ page }) => {
  await page.goto("/");
  await addTasks(page, "Buy stamps #errand");
  await page.goto("/search");
  await chip(page, "#errand").click();
  await button(page, "Save as view").click();
  await expect(page).toHaveURL("/paywall");

  await buyPro(page);
  await expect(chip(page, "#errand")).toBeChecked();
  await button(page, "Save as view").click();
  await expect(page.getByRole("dialog", { name: "Save as view" })).toBeVisible();
  await page.goto("/views");
  await expect(page.getByText("No saved views")).toBeVisible();
});

test("acceptance check 8: a saved filter appears in Saved views, and shows only its tasks", async ({ page }) => {
  await buyPro(page);
  await pasteTasks(page, [
    "Buy stamps #errand @post",
    "Buy bulbs #errand @home",
    "Plan the trip",
    "  Get a map #errand",
    "Old #errand",
  ]);
  await checkboxOf(page, "Old #errand").click();
  await expect(toasts(page)).toContainText("Completed");
  await page.goto("/search");
  await box(page).fill("#errand");
  const matching = ["Buy stamps #errand @post", "Buy bulbs #errand @home", "Get a map #errand", "Old #errand"];
  await expectResults(page, matching);
  await saveAs(page, "Errands");

  await page.goto("/views");
  await page.getByRole("button", { name: /^Errands/ }).click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Errands");
  await expect.poll(() => textsIn(page.getByRole("main"))).toEqual(matching);

  await drag(rowOf(page, matching[1]!), rowOf(page, matching[0]!));
  await expectOrder(page, [matching[1]!, matching[0]!, ...matching.slice(2)]);
  await expect(toasts(page)).toContainText("@home");
});

test(
  "views are dragged into order, are listed in the sidebar, and are read-only after a lapse",
  { tag: "@desktop" },
  async ({ page }) => {
    await buyPro(page);
    for (const name of ["Errands", "Calls"]) {
      await page.goto(`/search?q=${name}`);
      await saveAs(page, name);
    }
    await page.getByRole("link", { name: "Saved views" }).click();
    const rows = page.getByRole("list", { name: "Saved views" }).getByRole("listitem");
    await drag(rows.filter({ hasText: "Calls" }), rows.filter({ hasText: "Errands" }));
    const links = page.getByRole("link", { name: /Errands|Calls/ });
    await expect(links).toHaveText(["Calls", "Errands"]);

    await endSubscription(page);
    await page.goto("/");
    await links.first().click();
    await expect(links.first()).toHaveAttribute("aria-current", "page");
    await expect(page.getByText("Views are read-only without Pro.")).toBeVisible();
    await button(page, "View actions").click();
    await expect(button(page, "Rename")).toBeHidden();
    await button(page, "Open in Search").click();
    await expect(box(page)).toHaveValue("Calls");
  },
);
