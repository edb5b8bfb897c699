import { expect, test } from "./support";
import {
  checkboxOf,
  chooseFromRowMenu,
  expectOrder,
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
