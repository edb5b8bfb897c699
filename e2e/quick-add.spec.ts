import { expect, test } from "./support";
import { addTasks, checkboxOf, expectOrder, paste, pasteTasks, quickAdd, rowOf, toasts } from "./support/tasks";

test.beforeEach(({ page }) => page.goto("/"));

test("twenty lines typed as fast as a program can all arrive once, and outlast a kill", async ({ page, device }) => {
  await page.setViewportSize({ width: page.viewportSize()!.width, height: 1400 });
  const lines = Array.from({ length: 20 }, (_, n) => `Line ${n} @fast`);
  await quickAdd(page).focus();
  await page.keyboard.type(lines.map((line) => `${line}\n`).join(""));
  await expectOrder(page, [...lines].reverse());
  await expect(quickAdd(page)).toHaveValue("");

  await device.kill();
  await expectOrder(await device.relaunch("/", { viewport: { width: 800, height: 1400 } }), [...lines].reverse());
});

test("@ and # are completed while typing", async ({ page }) => {
  await pasteTasks(page, ["One @home #errand", "Two @hobby"]);
  await quickAdd(page).focus();
  await page.keyboard.type("Fix the tap @hom");
  await page.keyboard.press("Tab");
  await page.keyboard.type("#");
  await page.getByRole("toolbar", { name: "Suggestions" }).getByRole("button", { name: "#errand" }).click();
  await page.keyboard.type("soon @ho\n\n");
  await expect(rowOf(page, "Fix the tap @home #errand soon @hobby")).toBeVisible();
});

test("empty, over-long and too deep text is refused, and stays in the field", async ({ page }) => {
  const deep = ["a", " b", "  c", "   d", "    e", "     f"].join("\n");
  for (const [typed, message] of [
    ["", "A task needs some text"],
    ["x".repeat(503), "3 characters too long"],
    [deep, "Line 6: Tasks nest 5 levels"],
  ]) {
    await quickAdd(page).fill(typed);
    await quickAdd(page).press("Enter");
    await expect(page.getByRole("alert")).toContainText(message);
    await expect(quickAdd(page)).toHaveValue(typed);
  }
  await expectOrder(page, []);
});

test("a full disk shows an error and keeps the text, and the next try works", async ({ page, context, baseURL }) => {
  await addTasks(page, "Saved before");
  const session = await context.newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL!, quotaSize: 1 });
  // The browser hands out space in advance, so only a large write meets the limit.
  const lines = Array.from({ length: 2000 }, (_, n) => `Line ${n} ${"words ".repeat(60)}`).join("\n");
  await paste(quickAdd(page), lines);
  await quickAdd(page).press("Enter");
  await expect(page.getByRole("alert")).toContainText(/space/);
  expect((await quickAdd(page).inputValue()) === lines).toBe(true);
  await expectOrder(page, ["Saved before"]);

  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL! });
  await addTasks(page, "Saved after");
  await page.reload();
  await expectOrder(page, ["Saved after", "Saved before"]);
});

test("several pasted lines can be kept as one task with notes", async ({ page }) => {
  await quickAdd(page).fill("Call the bank\nAsk about the fee");
  await page.getByRole("button", { name: "Keep as one" }).click();
  await expect(page.getByRole("button", { name: "Call the bank, has notes" })).toBeVisible();
});

test("the first task with only a tag gets a hint, once", async ({ page }) => {
  await addTasks(page, "Buy stamps #errand");
  await expect(toasts(page)).toContainText("#errand only labels a task");
  await page.reload();
  await addTasks(page, "Post the letter #errand");
  await expect(toasts(page)).toHaveText(/^Added at the top\s*Undo$/);
});

test("an address fills quick-add and saves nothing until Enter", async ({ page }) => {
  await page.goto("/add?text=Water%20the%20plants%20%40home");
  await expect(quickAdd(page)).toHaveValue("Water the plants @home");
  await page.reload();
  await expect(quickAdd(page)).toHaveValue("Water the plants @home");
  await expectOrder(page, []);
  await quickAdd(page).press("Enter");
  await expect(checkboxOf(page, "Water the plants @home")).toBeVisible();

  const link = "https://example.org/a%2Fb?q=100%25&r=c+d";
  await page.goto(`/add?text=${encodeURIComponent(link)}`);
  await expect(quickAdd(page)).toHaveValue(link);
});
