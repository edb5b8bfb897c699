import { expect, type Page } from "@playwright/test";

type Plan = "Pro, monthly" | "Pro, one-time" | "Pro+Sync, monthly" | "Pro+Sync, yearly";

/** Buys a plan on the Paywall, opening it first unless it is on screen. */
export async function buyPro(page: Page, plan: Plan = "Pro, monthly") {
  if (!page.url().includes("/paywall")) await page.goto("/paywall");
  await page.getByRole("button", { name: plan }).click();
  await page.getByRole("button", { name: "Confirm", exact: true }).click();
  await expect(page).not.toHaveURL(/paywall/);
}

/** Ends the subscription, and stays on its page. */
export async function endSubscription(page: Page) {
  await page.goto("/subscription");
  await page.getByRole("button", { name: "End subscription" }).click();
  await page.getByRole("button", { name: "End it now" }).click();
  await expect(page.getByText("Free", { exact: true })).toBeVisible();
}
