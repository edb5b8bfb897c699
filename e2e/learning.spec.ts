import { expect, test } from "./support";
import { violationsIn } from "./support/axe";
import { addTasks, checkboxOf, chooseFromRowMenu, drag, expectOrder, pasteTasks, rowOf, toasts } from "./support/tasks";

test.beforeEach(({ page }) => page.goto("/"));

test("the quick start is offered once, and dragging keywords ranks the list", async ({ page }) => {
  await pasteTasks(page, ["Weed @garden", "Dishes @home", "Pay @taxes", "Report @work"]);
  await page.getByRole("button", { name: "Put in order" }).click();
  const keywords = page.getByRole("list", { name: "Keywords, most important first" }).getByRole("listitem");
  await drag(keywords.filter({ hasText: "@taxes" }), keywords.filter({ hasText: "@garden" }));
  await expect(keywords.first()).toContainText("@taxes");
  await page.getByRole("button", { name: "Use this order" }).press("Enter");
  await expectOrder(page, ["Pay @taxes", "Weed @garden", "Dishes @home", "Report @work"]);

  await page.getByRole("button", { name: "Undo" }).click();
  await expectOrder(page, ["Weed @garden", "Dishes @home", "Pay @taxes", "Report @work"]);
  await expect(page.getByRole("button", { name: "Put in order" })).toBeHidden();
});

test("Keywords offers a fit of the moves, with a preview and one undo @desktop", async ({ page }) => {
  await pasteTasks(page, ["Weed @garden", "Dentist @health", "Dishes @home", "Pay @taxes", "Report @work"]);
  await page.getByRole("button", { name: "Put in order" }).click();
  await page.getByRole("button", { name: "Use this order" }).click();
  // That put @work last. Lessons alone only ever bring it level with the first.
  for (let n = 0; n < 8; n++) {
    const memo = `Memo ${n} @work`;
    await addTasks(page, memo);
    await chooseFromRowMenu(page, memo, "Move to top");
    await expect(toasts(page)).toContainText("Moved to the top");
    await checkboxOf(page, memo).click();
    await expect(checkboxOf(page, memo)).toBeHidden();
  }

  await page.getByRole("link", { name: "Keywords" }).click();
  const first = page.getByRole("list", { name: "Keywords", exact: true }).getByRole("listitem").first();
  await page.getByRole("button", { name: "Review the suggestion" }).click();
  await expect(page.getByRole("list", { name: "Before and after" }).getByRole("listitem").first()).toContainText(
    "@work",
  );
  expect(await violationsIn(page)).toEqual([]);
  await page.getByRole("button", { name: "Accept" }).click();
  await expect(first).toContainText("@work");
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(first).toContainText("@health");
});

test("the dropped row stays still, and the rows that its lesson re-sorts follow after a beat", async ({ page }) => {
  const tall = `Report${" with more to say".repeat(4)} @work`;
  await pasteTasks(page, ["Weed @garden", "Dishes @home", "Mail @work", tall, ...Array(20).fill("Dust @home")]);
  const dropped = rowOf(page, "Mail @work");
  const changes = await dropped.evaluateHandle((row) => {
    const seen: { first: string; top: number }[] = [];
    const list = row.parentElement!;
    new MutationObserver(() => {
      if (list.children[1] !== row) return;
      seen.push({ first: list.children[0]!.textContent, top: row.getBoundingClientRect().top });
    }).observe(list, { childList: true });
    return seen;
  });
  await drag(dropped, rowOf(page, "Dishes @home"));
  await expect(rowOf(page, tall)).toHaveAttribute("aria-posinset", "1");

  const seen = await changes.jsonValue();
  const [asDropped, resorted] = [seen[0]!, seen.find(({ first }) => first.includes("Report"))!];
  expect(asDropped.first).toContain("Weed");
  expect(resorted.top).toBeCloseTo(asDropped.top, 0);
  expect((await dropped.boundingBox())!.y).toBeCloseTo(asDropped.top, 0);
  await page.waitForTimeout(400);
});
