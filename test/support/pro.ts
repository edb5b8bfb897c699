import type { Entitlements } from "@/core/billing/entitlements";

type Holder = { entitlements: Entitlements };
const agree = async () => true;

/** Buys a plan as the Paywall does: `launch("/", { seed: (_, services) => buyPro(services) })`. */
export const buyPro = ({ entitlements }: Holder, productId = "pro_monthly") => entitlements.purchase(productId, agree);

export const buyProSync = (holder: Holder) => buyPro(holder, "pro_sync_monthly");

/** Ends every subscription. */
export async function lapse({ entitlements }: Holder) {
  for (const { productId } of entitlements.current.products) await entitlements.endSubscription(productId, agree);
}
