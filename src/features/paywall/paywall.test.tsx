import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Billing } from "@/core/billing/billing";
import { addTask } from "@/core/workspace/tasks/add-tasks";
import { type AppOptions, renderApp } from "@test/support/app";
import { buyPro } from "@test/support/pro";

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));
const unreachable = () => Promise.reject(new Error("offline"));

async function openPaywall(seed?: AppOptions["seed"]) {
  const app = await renderApp("/settings", { seed });
  await act(async () => router.push("/paywall"));
  await screen.findByRole("heading", { name: "Updraft Pro" });
  return { ...app, entitlement: () => app.services.entitlements.current };
}

const withStore = (store: Partial<Billing>) =>
  openPaywall(async (_, { entitlements }) => Object.assign(entitlements.billing, store));

test("of four offers, a cancelled one changes nothing and a bought one returns to where the person was", async () => {
  const app = await openPaywall();
  expect(await screen.findAllByRole("button", { name: /^Pro.*\$/ })).toHaveLength(4);
  await press(/^Pro, monthly/);
  await screen.findByText(/^No money is charged/);
  await press("Cancel");
  expect(app.entitlement().pro).toBe(false);
  expect(app.pathname()).toBe("/paywall");

  await press(/^Pro, one-time/);
  await press("Confirm");
  await screen.findByText(/^You have Pro\./);
  expect(app.pathname()).toBe("/settings");
  expect((await app.relaunch("/paywall")).services.entitlements.current.pro).toBe(true);
  await screen.findByLabelText("Pro, one-time: Your plan");
  expect(screen.queryByRole("button", { name: /^Pro, / })).toBeNull();
});

test("buying offers to track every keyword, and Pro+Sync points to the account", async () => {
  const text = Array.from({ length: 12 }, (_, index) => `@k${index}`).join(" ");
  const app = await openPaywall((workspace) => addTask(workspace, { text }));
  await press(/^Pro\+Sync, yearly/);
  await press("Confirm");
  await screen.findByText("2 keywords are not tracked yet.");
  await press("Open Account");
  expect(app.pathname()).toBe("/account");
  await press("Track all");
  await waitFor(() => expect(app.workspace.database.keywords.elevations.size).toBe(12));
});

test("a pending purchase and a failed one each say so, and grant nothing", async () => {
  const app = await withStore({ purchase: jest.fn().mockResolvedValueOnce("pending").mockImplementation(unreachable) });
  await press(/^Pro, monthly/);
  await screen.findByText(/is pending/);
  await press(/^Pro, monthly/);
  expect(await screen.findByRole("alert")).toHaveTextContent(/did not go through/);
  expect(app.entitlement().pro).toBe(false);
  expect(app.pathname()).toBe("/paywall");
});

test("Restore says when there is nothing, and grants what it finds", async () => {
  const found = [{ productId: "pro_lifetime", entitlement: "pro", period: "once" }];
  const app = await withStore({ restore: jest.fn().mockResolvedValueOnce([]).mockResolvedValue(found) });
  await press("Restore");
  await screen.findByText(/^No purchase was found/);
  await press("Restore");
  await screen.findByText(/^You have Pro\./);
  expect(app.pathname()).toBe("/settings");
});

test("without prices it offers to try again, and Sign in still leads to the account", async () => {
  const app = await withStore({ loadOffers: unreachable });
  await screen.findByRole("button", { name: "Try again" });
  await press("Sign in");
  expect(app.pathname()).toBe("/account");
});

test("a subscription can be ended after a question, and a one-time purchase stays", async () => {
  const { services } = await renderApp("/subscription", {
    seed: async (_, built) => [await buyPro(built, "pro_lifetime"), await buyPro(built, "pro_sync_monthly")],
  });
  await screen.findByText("$2.99 a month");
  await press("End subscription");
  await press("Cancel");
  expect(services.entitlements.current.proSync).toBe(true);

  await press("End subscription");
  await press("End it now");
  await screen.findByText("Your subscription has ended.");
  expect(services.entitlements.current).toMatchObject({ pro: true, proSync: false });
  expect(screen.queryByRole("button", { name: "End subscription" })).toBeNull();
});
