import { expect, type Locator, type Page } from "@playwright/test";

/** The app's own, and not the plain one that a first visit shows until then. */
export const quickAdd = (page: Page) => page.locator("#root").getByRole("textbox", { name: "Add a task" });
export const taskList = (page: Page) => page.getByRole("list", { name: "Tasks", exact: true });
export const checkboxOf = (within: Page | Locator, text: string) =>
  within.getByRole("checkbox", { name: `Complete ${text}`, exact: true });
export const rowOf = (page: Page, text: string, list = taskList(page)) =>
  list.getByRole("listitem").filter({ has: checkboxOf(page, text) });
export const toasts = (page: Page) => page.getByRole("status");

/** Types each task into quick-add, and waits until it is stored. */
export async function addTasks(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await quickAdd(page).fill(text);
    await quickAdd(page).press("Enter");
    await expect(rowOf(page, text)).toBeVisible();
  }
}

/** Pastes from the real clipboard, which unlike typing stays quick for many lines. */
export async function paste(field: Locator, text: string) {
  await field.page().context().grantPermissions(["clipboard-write"]);
  await field.focus();
  await field.page().evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await field.press("ControlOrMeta+V");
}

/** Adds the lines in one go, in this order among ties. Indentation nests. */
export async function pasteTasks(page: Page, lines: string[]) {
  await paste(quickAdd(page), lines.join("\n"));
  const count = lines.length.toLocaleString("en");
  await page.getByRole("button", { name: `Add ${count} tasks` }).click();
  await expect(toasts(page)).toContainText(`${count} tasks added`);
}

/** The texts of the rows that are drawn, in order. */
export function textsIn(list: Locator): Promise<string[]> {
  return list
    .getByRole("checkbox", { name: /^(?!Complete next subtask,)/ })
    .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel!.replace(/^Complete /, "")));
}

export async function expectOrder(page: Page, texts: string[], list = taskList(page)) {
  await expect.poll(() => textsIn(list)).toEqual(texts);
}

export async function chooseFromRowMenu(page: Page, text: string, item: string) {
  await page.getByRole("button", { name: `Actions for ${text}`, exact: true }).click();
  await page.getByRole("dialog").getByRole("button", { name: item }).click();
}

interface Point {
  x: number;
  y: number;
}

/** A finger on a touch screen, and otherwise the mouse. */
export async function pointerOf(page: Page) {
  const isTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const session = await page.context().newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove" | "touchEnd", ...touchPoints: Point[]) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  let at: Point;
  return {
    isTouch,
    async down(point: Point) {
      at = point;
      if (isTouch) await touch("touchStart", point);
      else await page.mouse.move(point.x, point.y).then(() => page.mouse.down());
    },
    async moveTo(target: Point, steps = 8) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        at = { x: from.x + ((target.x - from.x) * step) / steps, y: from.y + ((target.y - from.y) * step) / steps };
        await (isTouch ? touch("touchMove", at) : page.mouse.move(at.x, at.y));
      }
    },
    up: () => (isTouch ? touch("touchEnd") : page.mouse.up()),
  };
}

/** dnd-kit swallows every click until 50 ms after a drop. No hand is that quick, but a test is. */
function clicksGetThrough(page: Page) {
  return page.waitForFunction(() => {
    let isHeard = false;
    const probe = document.head.appendChild(document.createElement("meta"));
    probe.onclick = () => (isHeard = true);
    probe.click();
    probe.remove();
    return isHeard;
  });
}

export async function middleOf(row: Locator): Promise<Point> {
  await row.page().evaluate(() => Promise.allSettled(document.getAnimations().map(({ finished }) => finished)));
  const box = (await row.boundingBox())!;
  return { x: box.x + box.width * 0.6, y: box.y + box.height / 2 };
}

/** Long-presses a row until it lifts, and leaves it held. */
export async function lift(row: Locator) {
  const pointer = await pointerOf(row.page());
  const start = await middleOf(row);
  await pointer.down(start);
  if (!pointer.isTouch) await pointer.moveTo({ ...start, y: start.y - 8 }, 2);
  await expect(row.page().locator("[data-dragging]")).toBeVisible();
  return pointer;
}

/** Drops a row in the place of another. */
export async function drag(row: Locator, target: Locator) {
  const end = await middleOf(target);
  const pointer = await lift(row);
  await pointer.moveTo(end);
  await expect(target.locator("[data-row]")).not.toHaveCSS("transform", /none|matrix\(1, 0, 0, 1, 0, 0\)/);
  await pointer.up();
  await clicksGetThrough(row.page());
}

export async function swipe(row: Locator, direction: "left" | "right", distance = 130) {
  const pointer = await pointerOf(row.page());
  const start = await middleOf(row);
  await pointer.down(start);
  // A real hand drifts up or down a little too.
  await pointer.moveTo({ x: start.x + (direction === "right" ? distance : -distance), y: start.y + distance / 12 }, 4);
  await pointer.up();
}
