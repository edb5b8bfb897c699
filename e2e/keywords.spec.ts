import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { answer, button, elevationField, goTo, setElevation } from "./support/editor";
import { addTasks, expectOrder, pasteTasks, toasts } from "./support/tasks";

const keywordList = (page: Page) => page.getByRole("list", { name: "Keywords", exact: true });
const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Task @k${index + 1}`);

async function chooseFor(page: Page, name: string, ...choices: (string | RegExp)[]) {
  await button(page, `Options for @${name}`).click();
  await answer(page, ...choices);
}

test.beforeEach(({ page }) => page.goto("/"));

test("acceptance check 1: a typed task is listed, and its keyword starts at 5.0", async ({ page }) => {
  await goTo(page, "Keywords");
  await expect(page.getByText("No keywords yet")).toBeVisible();
  await goTo(page, "Tasks");
  await addTasks(page, "Buy milk @home");
  await goTo(page, "Keywords");
  await expect(elevationField(page, "home")).toHaveValue("5.0");
  await expect(button(page, "@home, 1 task, tracked")).toBeVisible();
  await expect(page.getByText("1 / 10 tracked")).toBeVisible();
});

test("acceptance check 2: the task with the higher elevation is listed first", async ({ page }) => {
  await addTasks(page, "@work report", "@home dishes");
  await goTo(page, "Keywords");
  await setElevation(page, "work", "7");
  await setElevation(page, "home", "3");
  await goTo(page, "Tasks");
  await expectOrder(page, ["@work report", "@home dishes"]);
});

test("acceptance check 4: an eleventh keyword is saved untracked, and Pro is offered", async ({ page }) => {
  await pasteTasks(page, numbered(10));
  await addTasks(page, "One more @eleventh");
  await expect(toasts(page)).toContainText("@eleventh is not tracked");
  await expect(button(page, "Get Pro")).toBeVisible();
  await goTo(page, "Keywords");
  await expect(page.getByText("10 / 10 tracked")).toBeVisible();
  await expect(keywordList(page).getByRole("listitem").last()).toContainText(/Untracked.*@eleventh/);

  await chooseFor(page, "eleventh", /^Track$/, "Track instead of", "@k3");
  await expect(button(page, "@eleventh, 1 task, tracked")).toBeVisible();
  await expect(button(page, "@k3, 1 task, untracked")).toBeVisible();
});

test("a bad elevation stays beside its error, and a good one is saved without Enter and undone", async ({ page }) => {
  await addTasks(page, "Buy milk @home");
  await goTo(page, "Keywords");
  const field = elevationField(page, "home");
  await field.fill("11");
  await field.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("An elevation is a number from 0 to 10.");
  await expect(field).toHaveValue("11");
  await field.fill("8,25");
  await button(page, "Save elevation of home").click({ delay: 150 });
  await expect(field).toHaveValue("8.25");
  await expect(page.getByRole("dialog")).toBeHidden();
  await button(page, "Undo").click();
  await expect(field).toHaveValue("5.0");
});

test("renaming rewrites tasks, a taken name asks to merge, and a row filters the list", async ({ page }) => {
  await pasteTasks(page, ["Sweep @house", "Cook @home", "Write @job"]);
  await goTo(page, "Keywords");
  const name = page.getByRole("textbox", { name: "Name" });
  await chooseFor(page, "job", "Rename");
  await name.fill("day job");
  await name.press("Enter");
  await expect(page.getByRole("alert")).toContainText("no spaces");
  await name.fill("Work");
  await name.press("Enter");
  await expect(button(page, "@work, 1 task, tracked")).toBeVisible();

  await chooseFor(page, "house", "Rename");
  await name.fill("home");
  await answer(page, "Rename", "Merge");
  await button(page, "@home, 2 tasks, tracked").click();
  await expectOrder(page, ["Sweep @home", "Cook @home"]);
});

test("of 2,000 keywords a window is drawn, and a search finds one to merge", { tag: "@desktop" }, async ({ page }) => {
  await pasteTasks(page, numbered(2000));
  await goTo(page, "Keywords");
  await expect(elevationField(page, "k1")).toBeVisible();
  expect(await keywordList(page).getByRole("listitem").count()).toBeLessThan(40);
  await page.getByRole("textbox", { name: "Find a keyword" }).fill("k199");
  await chooseFor(page, "k1999", "Merge into");
  await page.getByRole("dialog").getByRole("textbox", { name: "Find a keyword" }).fill("@K1990");
  await answer(page, "@k1990", "Merge");
  await expect(button(page, "@k1990, 2 tasks, untracked")).toBeVisible();
});
