// The phone's own list and swipe components, with the web versions of their gesture and animation libraries.
import type { Locator } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { expect, test as base } from "./support";
import { startAppServer } from "./support/browser";
import { elevationField } from "./support/editor";
import { addTasks, expectOrder, middleOf, pasteTasks, pointerOf, rowOf, swipe, toasts } from "./support/tasks";

const BUILD = join(__dirname, "../.cache/phone-lists");

const test = base.extend({
  appServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      execFileSync(process.execPath, [join(__dirname, "../scripts/build-phone-lists.mjs"), BUILD]);
      const server = await startAppServer(0, BUILD);
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 900_000 },
  ],
});

// One worker, and so one build.
test.describe.configure({ mode: "default" });
test.beforeEach(({ page }) => page.goto("/"));

async function lift(row: Locator) {
  // A trial tap waits until the row has stopped gliding.
  await row.tap({ trial: true });
  const finger = await pointerOf(row.page());
  await finger.down(await middleOf(row));
  // The row has grown to its lifted size only after the list's pan has begun.
  await expect(row.locator("..")).toHaveCSS("transform", /^matrix\(1\.025,/);
  return finger;
}

async function drag(row: Locator, target: Locator) {
  await target.tap({ trial: true });
  const end = await middleOf(target);
  const finger = await lift(row);
  await finger.moveTo(end, 12);
  await expect(target.locator("..")).not.toHaveCSS("transform", /none|matrix\(1, 0, 0, 1, 0, 0\)/);
  await finger.up();
}

test("a drag teaches, and the task stays where it was dropped", async ({ page }) => {
  await addTasks(page, "@work report", "@home dishes");
  await page.goto("/keywords");
  for (const [name, elevation] of Object.entries({ work: "7", home: "3" })) {
    await elevationField(page, name).fill(elevation);
    await elevationField(page, name).press("Enter");
    await expect(toasts(page)).toContainText(`@${name}`);
  }
  await page.goto("/");
  await expectOrder(page, ["@work report", "@home dishes"]);

  await drag(rowOf(page, "@home dishes"), rowOf(page, "@work report"));
  await expect(toasts(page)).toContainText("Moved to the top");
  await expect(page).toHaveURL("/");
  await expectOrder(page, ["@home dishes", "@work report"]);
  await page.reload();
  await expectOrder(page, ["@home dishes", "@work report"]);
  await page.goto("/keywords");
  await expect(elevationField(page, "home")).toHaveValue("4.025");
});

test("rows of several heights are swiped and dragged", async ({ page }) => {
  const long = `Keep ${"a long title ".repeat(9)}`.trim();
  await pasteTasks(page, [long, "Finish", "Postpone", "Last"]);
  await swipe(rowOf(page, long), "right", 40);
  await swipe(rowOf(page, "Finish"), "right", 150);
  await expectOrder(page, [long, "Postpone", "Last"]);
  await rowOf(page, "Postpone").tap({ trial: true });
  await swipe(rowOf(page, "Postpone"), "left", 150);
  // Chromium takes a tap this soon after a swipe for the end of a fling.
  await page.getByRole("button", { name: /^Tomorrow/ }).click();
  await expectOrder(page, [long, "Last"]);

  await addTasks(page, "New");
  // In a browser `onLayout` misses a row that only moves, so the list would not know where its rows are.
  await page.reload();
  await drag(rowOf(page, "New"), rowOf(page, "Last"));
  await expect(toasts(page)).toContainText("Moved");
  await expectOrder(page, [long, "Last", "New"]);
  await expect(page).toHaveURL("/");
});
