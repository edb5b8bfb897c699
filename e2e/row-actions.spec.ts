import { expect, test } from "./support";
import { violationsIn } from "./support/axe";
import { notesField, titleField } from "./support/editor";
import {
  addTasks,
  checkboxOf,
  chooseFromRowMenu,
  expectOrder,
  lift,
  pasteTasks,
  pointerOf,
  quickAdd,
  rowOf,
  toasts,
} from "./support/tasks";

test.use({ now: "2027-03-10T09:00:00+01:00", timezoneId: "Europe/Berlin", locale: "en-GB" });

test(
  "keys finish a name, set a date and add a keyword, and a task is copied as text",
  { tag: "@desktop" },
  async ({ page }) => {
    await page.goto("/");
    await pasteTasks(page, ["Sweep @home", "Pack", "  Socks"]);
    await quickAdd(page).pressSequentially("Typo @ho\n");
    await expect(quickAdd(page)).toHaveValue("Typo @home ");
    await page.keyboard.press("Enter");
    await expectOrder(page, ["Typo @home", "Sweep @home", "Pack"]);

    await checkboxOf(page, "Pack").press("d");
    await page.getByRole("dialog").getByRole("button", { name: "Tomorrow" }).click();
    await expect(rowOf(page, "Pack")).toContainText("Tomorrow");
    await checkboxOf(page, "Pack").press("l");
    await page.getByRole("textbox", { name: "@keyword or #tag" }).pressSequentially("ho\n");
    await expectOrder(page, ["Pack @home", "Typo @home", "Sweep @home"]);

    await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await chooseFromRowMenu(page, "Pack @home", "Copy as text");
    await expect(toasts(page)).toContainText("Copied");
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      "- [ ] Pack @home (due 11 Mar 2027)\n  - [ ] Socks",
    );

    await page.goto("/search?q=-%40home&due=overdue,none");
    await expectOrder(page, ["Socks"], page.getByRole("list", { name: "Search results" }));
  },
);

test("a finger drags a keyword by its grip without waiting", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["One @a", "Two @b", "Three @c"]);
  await page.goto("/keyword-order");
  const { x, y } = (await page.getByTestId("grip").first().boundingBox())!;
  const finger = await pointerOf(page);
  await finger.down({ x: x + 20, y: y + 20 });
  await finger.moveTo({ x: x + 20, y: y + 130 });
  const rows = page.getByRole("list", { name: "Keywords, most important first" }).getByRole("listitem");
  await expect(rows.last().locator("[data-row]")).not.toHaveCSS("transform", "none");
  await finger.up();
  await expect(rows).toHaveText([/@b/, /@c/, /@a/]);
});

test("a day is typed after D or S, and letters and arrows reach a dialog's choices @desktop", async ({ page }) => {
  const { keyboard } = page;
  const field = page.getByRole("textbox", { name: "Type a day or a time" });
  const choice = (name: string) => page.getByRole("dialog").getByRole("button", { name });
  await page.goto("/");
  await pasteTasks(page, ["Pack", "Sweep"]);
  await checkboxOf(page, "Pack").press("d");
  await expect(field).toBeFocused();
  await keyboard.type("next tue 3pm\n");
  await expect(rowOf(page, "Pack")).toContainText("Tue 15:00");

  await checkboxOf(page, "Sweep").press("s");
  await field.pressSequentially("2027-03-01\n");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("That time has passed");
  await field.fill("fri");
  await choice("12 Mar, 9:00").waitFor();
  await keyboard.press("ArrowDown");
  await expect(choice("12 Mar, 9:00")).toBeFocused();
  await keyboard.press("Enter");
  await expectOrder(page, ["Pack"]);

  await keyboard.press("g");
  await expect(choice("Tasks")).toBeFocused();
  await keyboard.type("u\n");
  await expect(page).toHaveURL("/upcoming");
});

test("Ctrl+A needs no row, E opens one, and a drop on the sidebar moves nothing @desktop", async ({ page }) => {
  await page.goto("/");
  await pasteTasks(page, ["One", "Two", "Three"]);
  const mouse = await lift(rowOf(page, "Three"));
  await mouse.moveTo({ x: 100, y: 90 });
  await expect(rowOf(page, "Two").locator("[data-row]")).not.toHaveCSS("transform", "none");
  await mouse.up();
  await addTasks(page, "Top @work");
  await expectOrder(page, ["Top @work", "One", "Two", "Three"]);

  await page.getByRole("main").press("ControlOrMeta+a");
  await expect(page.getByText("4 selected")).toBeVisible();
  await page.keyboard.press("Escape");
  await checkboxOf(page, "One").pressSequentially("e more");
  await expect(titleField(page)).toHaveValue("One more");
  await checkboxOf(page, "Two").pressSequentially("e too");
  await expect(titleField(page)).toHaveValue("Two too");
});

test("a box in notes is ticked, and a click on a line puts the caret there @desktop", async ({ page }) => {
  await page.goto("/");
  await addTasks(page, "Shop");
  await checkboxOf(page, "Shop").press("e");
  await notesField(page).fill("- [ ] milk\n- [ ] egg\n- [ ] tea");
  await page.keyboard.press("Escape");
  await page.getByRole("checkbox", { name: "milk" }).click();
  await expect(page.getByRole("checkbox", { name: "milk" })).toBeChecked();
  expect(await violationsIn(page)).toEqual([]);
  await page.getByText("egg", { exact: true }).click();
  await page.keyboard.type("s");
  await expect(notesField(page)).toHaveValue("- [x] milk\n- [ ] eggs\n- [ ] tea");
});

test("a link in a title opens by Ctrl and a click, and by the middle button @desktop", async ({ page, context }) => {
  await page.goto("/");
  const address = new URL("/icons/icon.svg", page.url()).href;
  await addTasks(page, `See [the icon](${address})`);
  const link = page.getByText("the icon", { exact: true });
  for (const how of [{ modifiers: ["ControlOrMeta" as const] }, { button: "middle" as const }]) {
    const [opened] = await Promise.all([context.waitForEvent("page"), link.click(how)]);
    await expect(opened).toHaveURL(address);
    await opened.close();
  }
  await expect(page).toHaveURL("/");
  await expect(page.getByText("1 selected")).toBeHidden();
});
