import { expect, test } from "./support";
import { buyPro, endSubscription } from "./support/pro";
import { addTasks, expectOrder, toasts } from "./support/tasks";

const TEN_KEYWORDS = Array.from({ length: 10 }, (_, index) => `@k${index}`).join(" ");

test("Pro tracks the eleventh keyword, a lapse stops it counting, and Pro's return restores it", async ({ page }) => {
  const [eleventh, plain] = ["Water plants @eleventh", "No keyword"];
  await page.goto("/");
  await addTasks(page, TEN_KEYWORDS, eleventh, plain);
  await expectOrder(page, [TEN_KEYWORDS, plain, eleventh]);

  await page.getByRole("button", { name: "Get Pro" }).click();
  await page.getByRole("button", { name: "Pro, monthly" }).click();
  await expect(page.getByRole("dialog")).toContainText("No money is charged");
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect(page.getByRole("button", { name: "Pro, monthly: $1.49 a month" })).toBeEnabled();

  await buyPro(page);
  await expect(page).toHaveURL("/");
  await toasts(page).getByRole("button", { name: "Track all" }).click();
  await expectOrder(page, [TEN_KEYWORDS, eleventh, plain]);

  await endSubscription(page);
  await page.goto("/");
  await expectOrder(page, [TEN_KEYWORDS, plain, eleventh]);

  await buyPro(page, "Pro, one-time");
  await expectOrder(page, [TEN_KEYWORDS, eleventh, plain]);
});
