import { addTask, type Billing } from "@/core";
import { launch, type Phone, type Seed } from "@test/phone";
import { elevations } from "@test/phone/tasks";
import { buyPro } from "@test/support/pro";

const unreachable = () => Promise.reject(new Error("offline"));
const entitlement = (phone: Phone) => phone.inApp((_, { entitlements }) => entitlements.current);

async function openPaywall({ seed, store }: { seed?: Seed; store?: Partial<Billing> } = {}) {
  const phone = await launch("/settings", { seed });
  await phone.inApp((_, { entitlements }) => Object.assign(entitlements.billing, store));
  await phone.openLink("/paywall");
  await phone.find({ role: "heading", name: "Updraft Pro" });
  return phone;
}

test("of four offers, a cancelled one changes nothing and a bought one returns to where the person was", async () => {
  const phone = await openPaywall();
  expect(phone.all({ role: "button", name: /^Pro.*\$/ })).toHaveLength(4);
  await phone.tap(/^Pro, monthly/);
  await phone.find(/^No money is charged/);
  await phone.tap("Cancel");
  expect(await entitlement(phone)).toMatchObject({ pro: false });
  expect(phone.pathname).toBe("/paywall");

  await phone.tap(/^Pro, one-time/, "Confirm");
  await phone.find(/^You have Pro\./);
  expect(phone.pathname).toBe("/settings");
  await phone.relaunch("/paywall");
  await phone.find("Pro, one-time: Your plan");
  expect(phone.has({ role: "button", name: /^Pro, / })).toBe(false);
});

test("buying offers to track every keyword, and Pro+Sync points to the account", async () => {
  const text = Array.from({ length: 12 }, (_, index) => `@k${index}`).join(" ");
  const phone = await openPaywall({ seed: (workspace) => addTask(workspace, { text }) });
  await phone.tap(/^Pro\+Sync, yearly/, "Confirm");
  await phone.find("2 keywords are not tracked yet.");
  await phone.tap("Track all");
  expect(Object.keys(await elevations(phone))).toHaveLength(12);
  await phone.wait(8000);
  await phone.tap("Open Account");
  expect(phone.pathname).toBe("/account");
});

test("a pending purchase, a failed one and an empty Restore each say so, and Restore grants what it finds", async () => {
  const found = [{ productId: "pro_lifetime", entitlement: "pro", period: "once" }];
  const phone = await openPaywall({
    store: {
      purchase: jest.fn().mockResolvedValueOnce("pending").mockImplementation(unreachable),
      restore: jest.fn().mockResolvedValueOnce([]).mockResolvedValue(found),
    },
  });
  await phone.tap(/^Pro, monthly/);
  await phone.find(/is pending/);
  await phone.tap(/^Pro, monthly/);
  await phone.find({ role: "alert", text: /did not go through/ });
  await phone.tap("Restore");
  await phone.find(/^No purchase was found/);
  expect(await entitlement(phone)).toMatchObject({ pro: false });
  expect(phone.pathname).toBe("/paywall");

  await phone.tap("Restore");
  await phone.find(/^You have Pro\./);
  expect(phone.pathname).toBe("/settings");
});

test("without prices it offers to try again, and Sign in still leads to the account", async () => {
  const phone = await openPaywall({ store: { loadOffers: unreachable } });
  await phone.find("Try again");
  await phone.tap("Sign in");
  expect(phone.pathname).toBe("/account");
});

test("a subscription can be ended after a question, and a one-time purchase stays", async () => {
  const phone = await launch("/subscription", {
    seed: async (_, services) => [await buyPro(services, "pro_lifetime"), await buyPro(services, "pro_sync_monthly")],
  });
  await phone.find("$2.99 a month");
  await phone.tap("End subscription", "Cancel");
  expect(await entitlement(phone)).toMatchObject({ proSync: true });

  await phone.tap("End subscription", "End it now");
  await phone.find("Your subscription has ended.");
  expect(await entitlement(phone)).toMatchObject({ pro: true, proSync: false });
  expect(phone.has("End subscription")).toBe(false);
});

test("Pro+Sync steps down to monthly Pro, after saying that syncing stops", async () => {
  const phone = await openPaywall({ seed: (_, services) => buyPro(services, "pro_sync_yearly") });
  await phone.tap(/^Pro, monthly/);
  await phone.find(/syncing stops/);
  await phone.tap("Confirm");
  await phone.find(/^You have Pro\./);
  expect(await entitlement(phone)).toMatchObject({ proSync: false, products: [{ productId: "pro_monthly" }] });
});
