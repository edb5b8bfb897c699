import { DAY_MS } from "@/core/domain/dates/due";
import { buyPro, buyProSync, lapse } from "@test/support/pro";
import { openDevice } from "@test/support/workspace";

import type { Billing } from "./billing";
import { coverage } from "./entitlement";
import { Entitlements } from "./entitlements";
import { localBilling } from "./local-billing";
import { OFFERS } from "./offers";

async function openShop() {
  const device = await openDevice();
  const { entitlements } = device;
  const commits: unknown[] = [];
  device.workspace.database.subscribe((topics) => commits.push([...topics]));

  /** Launches again some days on, with a store that may be out of reach. */
  async function relaunch(daysLater: number, store: Partial<Billing> = {}) {
    device.clock.now += daysLater * DAY_MS;
    return Entitlements.open(device.workspace, { ...localBilling(device.workspace), ...store });
  }
  const limit = () => device.workspace.database.keywords.limit;
  return { device, entitlements, commits, relaunch, limit };
}

const UNREACHABLE = { getEntitlements: () => Promise.reject(new Error("offline")) };
const held = ({ entitlements }: { entitlements: Entitlements }) =>
  entitlements.current.products.map((p) => p.productId);

test.each([
  ["pro_lifetime", false],
  ["pro_monthly", false],
  ["pro_sync_monthly", true],
  ["pro_sync_yearly", true],
])("%s gives Pro and lifts the keyword limit", async (productId, proSync) => {
  const shop = await openShop();
  expect(await buyPro(shop, productId)).toBe("purchased");
  expect(shop.entitlements.current).toMatchObject({ pro: true, proSync });
  expect(shop.limit()).toBeNull();
});

test("a cancelled purchase, and a free user's checks, write nothing", async () => {
  const { entitlements, commits } = await openShop();
  const before = entitlements.current;
  expect(await entitlements.purchase("pro_monthly", async () => false)).toBe("cancelled");
  await entitlements.refresh();
  await entitlements.heardFromAccount(false);
  expect(commits).toEqual([]);
  expect(entitlements.current).toBe(before);
});

test("a purchase that the store does not confirm yet is pending", async () => {
  const shop = await openShop();
  expect(await buyPro({ entitlements: await shop.relaunch(0, UNREACHABLE) })).toBe("pending");
});

test("nobody holds two subscriptions, or rents what they own", async () => {
  const shop = await openShop();
  await buyPro(shop, "pro_monthly");
  await buyPro(shop, "pro_lifetime");
  expect(held(shop)).toEqual(["pro_lifetime"]);
  await buyPro(shop, "pro_sync_monthly");
  await buyPro(shop, "pro_sync_yearly");
  expect(held(shop)).toEqual(["pro_lifetime", "pro_sync_yearly"]);
  expect(OFFERS.map((offer) => coverage(shop.entitlements.current, offer))).toEqual(["held", "included", "held", null]);
  await lapse(shop);
  expect(held(shop)).toEqual(["pro_lifetime"]);
});

test("a lapse leaves the first 10 keywords counting and writes no record, so Pro's return restores all", async () => {
  const shop = await openShop();
  const { device } = shop;
  await buyPro(shop);
  for (let index = 0; index < 12; index++) {
    device.clock.now++;
    await device.add(`Task @k${index}`);
  }
  const stored = () => device.connection.sqlite.prepare("SELECT * FROM keyword").all();
  const before = stored();

  await lapse(shop);
  expect(["k9", "k10", "k11"].map((name) => device.keyword(name)?.tracked)).toEqual([true, false, false]);
  expect(stored()).toEqual(before);
  await buyPro(shop);
  expect(device.keyword("k11")?.tracked).toBe(true);
});

test.each([
  ["pro_monthly", 7, true],
  ["pro_monthly", 7.001, false],
  ["pro_monthly", -8, false],
  ["pro_lifetime", 3650, true],
])("with the store out of reach, %s after %d days: Pro is %s", async (productId, days, pro) => {
  const shop = await openShop();
  await buyPro(shop, productId);
  const later = await shop.relaunch(days, UNREACHABLE);
  await later.refresh();
  expect(later.current.pro).toBe(pro);
  expect(shop.limit()).toBe(pro ? null : 10);
});

test("each answer starts the 7 days again, and a long absence never shows as a lapse", async () => {
  const shop = await openShop();
  await buyPro(shop);
  const back = await shop.relaunch(30);
  const seen = [back.current.pro];
  back.subscribe(() => seen.push(back.current.pro));
  await back.refresh();
  expect(seen).toEqual([true]);

  const offline = await shop.relaunch(6, UNREACHABLE);
  await offline.refresh();
  expect(offline.current.pro).toBe(true);
});

test("the account's first answer after a long absence does not lapse what Billing has yet to confirm", async () => {
  const shop = await openShop();
  await buyPro(shop);
  const back = await shop.relaunch(30);
  await back.heardFromAccount(false);
  expect(back.current.pro).toBe(true);
  expect(shop.limit()).toBeNull();
});

test("a store that never answers counts as out of reach", async () => {
  const shop = await openShop();
  await buyPro(shop);
  const later = await shop.relaunch(8, { getEntitlements: () => new Promise(() => {}) });
  jest.useFakeTimers();
  const checking = later.refresh();
  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();
  await checking;
  expect(later.current.pro).toBe(false);
});

test("the device has whichever grants more, and the account's answer is cached for 7 days too", async () => {
  const shop = await openShop();
  await shop.entitlements.heardFromAccount(true);
  await shop.entitlements.refresh();
  expect(shop.entitlements.current).toMatchObject({ pro: true, proSync: true });

  const written = shop.commits.length;
  await shop.entitlements.heardFromAccount(true);
  expect(shop.commits).toHaveLength(written);

  await buyPro(shop, "pro_lifetime");
  const later = await shop.relaunch(8);
  await later.refresh();
  expect(later.current).toMatchObject({ pro: true, proSync: false });
});

test("listeners hear of Pro+Sync bought or ended here, and of nothing else", async () => {
  const shop = await openShop();
  const heard: boolean[] = [];
  shop.entitlements.onSyncPurchase((proSync) => heard.push(proSync));
  await buyPro(shop);
  await shop.entitlements.heardFromAccount(true);
  await buyProSync(shop);
  await shop.entitlements.refresh();
  await lapse(shop);
  expect(heard).toEqual([true, false]);
});
