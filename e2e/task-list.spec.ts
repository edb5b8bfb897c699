import { expect, test } from "./support";
import { elevationField, leaveEditor, openTask, titleField } from "./support/editor";
import {
  addTasks,
  checkboxOf,
  chooseFromRowMenu,
  drag,
  expectOrder,
  lift,
  middleOf,
  pasteTasks,
  quickAdd,
  rowOf,
  swipe,
  taskList,
  textsIn,
  toasts,
} from "./support/tasks";

test.use({ now: "2027-03-10T10:00:00+01:00" });
test.beforeEach(({ page }) => page.goto("/"));

test("acceptance check 3: a drag teaches, and the task stays where it was dropped", async ({ page }) => {
  await addTasks(page, "@work report", "@home dishes");
  await page.goto("/keywords");
  for (const [name, elevation] of [
    ["work", "7"],
    ["home", "3"],
  ]) {
    await elevationField(page, name).fill(elevation);
    await elevationField(page, name).press("Enter");
    await expect(toasts(page)).toContainText(`@${name}`);
  }
  await page.goto("/");
  await expectOrder(page, ["@work report", "@home dishes"]);

  await drag(rowOf(page, "@home dishes"), rowOf(page, "@work report"));
  await expect(toasts(page)).toContainText("Moved to the top · 1 other @work task moved down");
  await expect(page).toHaveURL("/");
  await page.reload();
  await expectOrder(page, ["@home dishes", "@work report"]);
  await page.goto("/keywords");
  await expect(elevationField(page, "home")).toHaveValue("4.025");
});

test("a lesson ranks new tasks, and can be narrowed to one task or undone", async ({ page }) => {
  await pasteTasks(page, ["Report @work", "Dishes @home", "Laundry @home"]);
  await drag(rowOf(page, "Dishes @home"), rowOf(page, "Report @work"));
  await expect(toasts(page)).toContainText("@home now ranks above @work");
  await expectOrder(page, ["Dishes @home", "Laundry @home", "Report @work"]);

  await page.getByRole("button", { name: "Only this task" }).click();
  await expectOrder(page, ["Dishes @home", "Report @work", "Laundry @home"]);
  await page.getByRole("button", { name: "Undo" }).click();
  await expectOrder(page, ["Report @work", "Dishes @home", "Laundry @home"]);
  await page.getByRole("button", { name: "Redo" }).click();
  await expectOrder(page, ["Dishes @home", "Report @work", "Laundry @home"]);
});

test("an order chosen among equal tasks outlasts a new task and a restart", async ({ page, device }) => {
  await pasteTasks(page, ["a @home", "b @home", "c @home"]);
  await drag(rowOf(page, "c @home"), rowOf(page, "a @home"));
  await expect(toasts(page)).toContainText("Moved to the top");
  await addTasks(page, "d @home");
  await expectOrder(await device.relaunch(), ["c @home", "d @home", "a @home", "b @home"]);
});

test("a row dragged to the edge scrolls the list, past the rows first loaded @both", async ({ page }) => {
  await pasteTasks(
    page,
    Array.from({ length: 90 }, (_, n) => `Task ${n + 1}`),
  );
  const pointer = await lift(rowOf(page, "Task 2"));
  const field = await middleOf(quickAdd(page));
  await pointer.moveTo({ x: 200 + field.x / 2, y: field.y - 20 });
  await expect(rowOf(page, "Task 90")).toBeInViewport({ ratio: 0.9, timeout: 30_000 });
  await expect(rowOf(page, "Task 90").locator("[data-row]")).not.toHaveCSS("transform", "none");
  await pointer.up();
  await expect(toasts(page)).toContainText("Moved to 90th");
  await expect.poll(async () => (await textsIn(taskList(page))).slice(-2)).toEqual(["Task 90", "Task 2"]);
});

test("a jump reaches the last row, and the way back through rows of many heights is steady", async ({ page }) => {
  await pasteTasks(
    page,
    Array.from({ length: 300 }, (_, n) => `Task ${n + 1}${" with more to say".repeat(3 * (n % 4))}`),
  );
  const scroller = taskList(page).locator("..");
  await scroller.evaluate((element) => element.scrollTo(0, element.scrollHeight));
  await expect(taskList(page).locator("[aria-posinset='300']")).toBeInViewport({ ratio: 0.99 });

  const slips = await scroller.evaluate(async (element) => {
    // An observer made now is called after the list's own, and so sees what is about to be painted.
    const topAsPainted = (row: Element) =>
      new Promise<number>((resolve) =>
        new ResizeObserver((_, observer) => {
          observer.disconnect();
          resolve(row.getBoundingClientRect().top);
        }).observe(element),
      );
    const slips = [];
    for (let step = 0; step < 40; step++) {
      const rows = () => [...element.querySelectorAll("[role=listitem]")];
      do await new Promise(requestAnimationFrame);
      while (rows()[0]!.getBoundingClientRect().top > -200);
      const row = rows().find((one) => one.getBoundingClientRect().top > 300)!;
      const before = await topAsPainted(row);
      await new Promise(requestAnimationFrame);
      element.scrollTop -= 70;
      slips.push(Math.abs((await topAsPainted(row)) - before - 70));
    }
    return slips;
  });
  expect(Math.max(...slips)).toBeLessThan(2);
});

test("a task that wakes during a drag waits for the drop @both", async ({ page }) => {
  await pasteTasks(page, ["Sleeper @a", "First", "Second"]);
  await chooseFromRowMenu(page, "Sleeper @a", "Snooze");
  await page.getByRole("button", { name: "Later today" }).click();
  await expectOrder(page, ["First", "Second"]);
  const top = await middleOf(rowOf(page, "First"));
  const pointer = await lift(rowOf(page, "Second"));
  await page.clock.setSystemTime("2027-03-10T13:00:01+01:00");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(page.getByText("3 open")).toBeVisible();
  await expectOrder(page, ["First", "Second"]);
  await pointer.moveTo(top);
  await pointer.up();
  await expectOrder(page, ["Sleeper @a", "Second", "First"]);
});

test("swiping right completes, left snoozes, and a short pull does nothing @both", async ({ page }) => {
  await pasteTasks(page, ["Keep", "Finish", "Postpone"]);
  await swipe(rowOf(page, "Keep"), "right", 40);
  await swipe(rowOf(page, "Finish"), "right");
  await expectOrder(page, ["Keep", "Postpone"]);
  await swipe(rowOf(page, "Postpone"), "left");
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await expect(toasts(page)).toContainText("Snoozed until Tomorrow 9:00");
  await expectOrder(page, ["Keep"]);
  await expect(page).toHaveURL("/");

  await page.clock.setSystemTime("2027-03-11T09:00:00+01:00");
  await page.reload();
  await expectOrder(page, ["Keep", "Postpone"]);
  await expect(page.getByRole("button", { name: "1 task in Today" })).toBeVisible();
});

test("completing a parent asks about its open subtasks", async ({ page }) => {
  await pasteTasks(page, ["- Move house", "  - [ ] Pack", "  - [ ] Clean", "  - [x] Book a van"]);
  await expect(rowOf(page, "Move house")).toContainText("1/3");
  await checkboxOf(page, "Move house").click();
  await page.getByRole("button", { name: "Only this task" }).click();
  await expectOrder(page, ["Pack", "Clean"]);
  await page.getByRole("button", { name: "Undo" }).click();
  await checkboxOf(page, "Move house").click();
  await page.getByRole("button", { name: "Complete all" }).click();
  await expect(toasts(page)).toContainText("3 tasks completed");
  await expect(page.getByText("Everything is done.")).toBeVisible();
});

test("a task that lands out of sight says where, and can be shown or moved to the top", async ({ page }) => {
  await pasteTasks(
    page,
    Array.from({ length: 127 }, (_, n) => `Task ${n + 1} @work`),
  );
  await quickAdd(page).fill("Buried");
  await quickAdd(page).press("Enter");
  await expect(toasts(page)).toContainText("Added in 128th place");
  await page.getByRole("button", { name: "Show", exact: true }).click();
  await expect(rowOf(page, "Buried")).toBeInViewport();

  await quickAdd(page).fill("Urgent @work");
  await quickAdd(page).press("Enter");
  await expect(toasts(page)).toContainText("Added at the top");
  await page.getByRole("button", { name: "Show", exact: true }).click();
  await quickAdd(page).fill("Also buried");
  await quickAdd(page).press("Enter");
  await page.getByRole("button", { name: "Move to top" }).click();
  await expect.poll(async () => (await textsIn(taskList(page)))[0]).toBe("Also buried");
});

test("tapping a token filters the list, and quick-add starts with it @both", async ({ page }) => {
  await pasteTasks(page, ["Report @work", "Dishes @home"]);
  await rowOf(page, "Dishes @home").getByText("@home", { exact: true }).click();
  await expectOrder(page, ["Dishes @home"]);
  await expect(quickAdd(page)).toHaveValue("@home ");
  await quickAdd(page).click();
  await page.keyboard.type("Laundry\n");
  await expectOrder(page, ["@home Laundry", "Dishes @home"]);
  await page.getByRole("button", { name: "Show all tasks" }).click();
  await expectOrder(page, ["@home Laundry", "Report @work", "Dishes @home"]);
  await expect(quickAdd(page)).toHaveValue("");
});

test("every line pasted into a filtered list stays in sight", async ({ page }) => {
  await page.goto("/?keyword=home");
  await expect(quickAdd(page)).toHaveValue("@home ");
  await quickAdd(page).click();
  await pasteTasks(page, ["- Dishes", "- Laundry", "  - Whites", "- Bins @Home"]);
  await expectOrder(page, ["@home Dishes", "@home Laundry", "Bins @Home"]);
});

test("a list that is only snoozed says when its next task returns", async ({ page }) => {
  await addTasks(page, "Later");
  await swipe(rowOf(page, "Later"), "left");
  await page.getByRole("button", { name: "Tomorrow" }).click();
  await expect(page.getByText(/Next back from snooze: Tomorrow 0?9:00/)).toBeVisible();
});

test("a row is ticked from the press on, and unticked if its completion is called off", async ({ page }) => {
  await pasteTasks(page, ["Move house", "  Pack"]);
  await checkboxOf(page, "Move house").click();
  await expect(page.locator('[aria-label="Complete Move house"]').first()).toBeChecked();
  await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
  await expect(checkboxOf(page, "Move house")).not.toBeChecked();
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance check 9: tasks made, edited and completed offline are there after a relaunch", async ({
    page,
    device,
  }) => {
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    let offline = await device.relaunch("/", { offline: true });
    await addTasks(offline, "Buy milk @home", "Post the letter");
    await openTask(offline, "Buy milk @home");
    await titleField(offline).fill("Buy oat milk @home");
    await leaveEditor(offline);
    await checkboxOf(offline, "Post the letter").click();
    await expect(toasts(offline)).toContainText("Completed");
    await expectOrder(offline, ["Buy oat milk @home"]);

    offline = await device.relaunch("/");
    expect(await offline.evaluate(() => navigator.onLine)).toBe(false);
    await expectOrder(offline, ["Buy oat milk @home"]);
    await offline.goto("/completed");
    await expect(checkboxOf(offline, "Post the letter")).toBeChecked();
  });
});
