import type { Page } from "@playwright/test";
import { SyncServer } from "../test/support/sync-server";
import { expect, test } from "./support";
import { violationsIn } from "./support/axe";
import { startAppServer } from "./support/browser";
import { SlowLink } from "./support/slow-link";
import { expectOrder, quickAdd, rowOf } from "./support/tasks";

const MOST_BYTES_BEFORE_TYPING = 600_000;
/** Without compression it is over 3 MB. */
const MOST_BYTES_BEFORE_SAVING = 1_400_000;
const SQLITE = "**/sqlite-worker-*.js";
const APP_CODE = "**/_expo/**";

const plainScreen = (page: Page) => page.locator("#first-visit");
const plainField = (page: Page) => plainScreen(page).getByRole("textbox", { name: "Add a task" });

/** Opens the app with some files still on their way, and gives the function that lets them arrive. */
async function visit(page: Page, held = SQLITE): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(held, (route) => released.then(() => route.fallback()));
  await page.goto("/", { waitUntil: "commit" });
  return release;
}

async function enter(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await plainField(page).fill(text);
    await plainField(page).press("Enter");
    await expect(plainField(page)).toHaveValue("");
  }
}

const servers = { "`updraft`": () => startAppServer(), "the sync server": () => SyncServer.start() };
for (const [name, start] of Object.entries(servers)) {
  test(`from ${name}, a task can be typed within 600 kB`, async ({ page }) => {
    const server = await start();
    const link = await SlowLink.to(server.url);
    try {
      link.allowance = MOST_BYTES_BEFORE_TYPING;
      await page.goto(link.url, { waitUntil: "commit" });
      await enter(page, "Call plumber @home");

      link.allowance = MOST_BYTES_BEFORE_SAVING;
      link.bytesPerMs *= 100;
      await expectOrder(page, ["Call plumber @home"]);
    } finally {
      await page.close();
      link.close();
      await server.stop();
    }
  });
}

test("the app takes over between two keys, and only on a first visit @both", async ({ page }) => {
  const release = await visit(page);
  await enter(page, "<b>Bold</b>", "Trip\n  Pack");
  await plainField(page).fill("By the button");
  await plainScreen(page).getByRole("button", { name: "Add" }).click();
  await expect(plainScreen(page).getByRole("listitem")).toHaveText(["<b>Bold</b>", "Trip Pack", "By the button"]);
  await page.keyboard.type("Call plber");
  for (let step = 0; step < 3; step++) await page.keyboard.press("ArrowLeft");
  expect(await violationsIn(page)).toEqual([]);

  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      if (document.querySelector("#first-visit")) return;
      document.body.dataset.focused = document.activeElement?.ariaLabel ?? "";
      observer.disconnect();
    }).observe(document.body, { childList: true });
  });
  release();
  await expect(page.locator("body")).toHaveAttribute("data-focused", "Add a task");
  await page.keyboard.type("um");
  await expect(quickAdd(page)).toHaveValue("Call plumber");
  await expectOrder(page, ["By the button", "Trip", "<b>Bold</b>"]);

  const releaseAgain = await visit(page);
  await page.waitForLoadState("domcontentloaded");
  await expect(plainScreen(page)).toHaveCount(0);
  releaseAgain();
  await expect(quickAdd(page)).toHaveValue("Call plumber");
  await quickAdd(page).press("Enter");
  await expectOrder(page, ["Call plumber", "By the button", "Trip", "<b>Bold</b>"]);
});

test.describe(() => {
  test.use({ now: "2027-03-10T09:00:00+01:00" });

  test("what was typed outlasts a visit that never loaded, and keeps its day", async ({ page, device }) => {
    await page.route(APP_CODE, (route) => route.abort());
    await page.goto("/");
    await expect(page.getByText("Updraft could not be loaded")).toBeVisible();
    await enter(page, "Pay rent tomorrow");
    await plainField(page).fill("Half typed");
    await page.reload();
    await expect(plainScreen(page).getByRole("listitem")).toHaveText(["Pay rent tomorrow"]);

    const nextDay = await device.relaunch("/", { now: "2027-03-11T09:00:00+01:00" });
    await expect(rowOf(nextDay, "Pay rent")).toContainText("Today");
    await expect(quickAdd(nextDay)).toHaveValue("Half typed");
  });
});

test("what was typed is shown if storage fails, and saved once it works", async ({ page, context }) => {
  await context.route(SQLITE, (route) => route.abort());
  const release = await visit(page);
  await enter(page, "Entered");
  await plainField(page).fill("Half typed");
  release();
  await expect(page.getByRole("alert")).toContainText(/could not be opened.*Entered\sHalf typed/s);

  await context.unrouteAll();
  await page.getByRole("button", { name: "Try again" }).click();
  await expectOrder(page, ["Entered"]);
  await expect(quickAdd(page)).toHaveValue("Half typed");
});

test("an entry that is refused comes back, and the others are saved", async ({ page }) => {
  const tooLong = "x".repeat(5000);
  const release = await visit(page);
  await enter(page, tooLong, "Fine");
  await plainField(page).fill("Half typed");
  release();
  await expect(page.getByRole("alert")).toContainText("characters");
  await expectOrder(page, ["Fine"]);
  await expect(quickAdd(page)).toHaveValue(`${tooLong}\nHalf typed`);
});

test("two tabs on a first visit lose and double nothing", async ({ page, context }) => {
  const second = await context.newPage();
  const releaseSecond = await visit(second, APP_CODE);
  const releaseFirst = await visit(page);
  await enter(second, "One");
  await enter(page, "Two");
  releaseFirst();
  await expectOrder(page, ["Two", "One"]);

  await enter(second, "Three");
  await plainField(second).fill("Half in the second");
  releaseSecond();
  await expect(second.getByText("Updraft is open in another tab")).toBeVisible();
  await quickAdd(page).fill("Half in the first");
  await second.getByRole("button", { name: "Use here" }).click();
  await expectOrder(second, ["Three", "Two", "One"]);
  await expect(quickAdd(second)).toHaveValue("Half in the second\nHalf in the first");
});
