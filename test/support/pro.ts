import { Entitlements } from "@/core/billing/entitlements";
import { localBilling } from "@/core/billing/local-billing";
import type { Workspace } from "@/core/workspace/workspace";

type Holder = { entitlements: Entitlements };
const agree = async () => true;

/** For a device from `openDevice`. The app's services have theirs already. */
export const openEntitlements = (workspace: Workspace) => Entitlements.open(workspace, localBilling(workspace));

/** Buys a plan as the Paywall does: `renderApp("/", { seed: (_, services) => buyPro(services) })`. */
export const buyPro = ({ entitlements }: Holder, productId = "pro_monthly") => entitlements.purchase(productId, agree);

export const buyProSync = (holder: Holder) => buyPro(holder, "pro_sync_monthly");

/** Ends every subscription. */
export async function lapse({ entitlements }: Holder) {
  for (const { productId } of entitlements.current.products) await entitlements.endSubscription(productId, agree);
}
