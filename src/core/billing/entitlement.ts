import type { Instant } from "@/core/domain/records/records";

import { isSubscription, type Product } from "./billing";

const CACHE_DAYS = 7;
const CACHE_MS = CACHE_DAYS * 24 * 60 * 60 * 1000;

/** What each source said when it last answered. */
export interface CachedEntitlement {
  billing: { products: Product[]; checkedAt: Instant };
  account: { proSync: boolean; checkedAt: Instant };
}

export interface Entitlement {
  pro: boolean;
  proSync: boolean;
  /** What was bought through this device's Billing and still counts. */
  products: Product[];
  /** Whether the signed-in account has Pro+Sync. */
  fromAccount: boolean;
}

export const NOTHING_CACHED: CachedEntitlement = {
  billing: { products: [], checkedAt: 0 },
  account: { proSync: false, checkedAt: 0 },
};

export const grantsSync = (products: readonly Product[]): boolean =>
  products.some(({ entitlement }) => entitlement === "pro_sync");

/** Whichever source grants more. A subscription counts for 7 days after its last check, a one-time purchase for ever. */
export function entitlementAt({ billing, account }: CachedEntitlement, now: Instant): Entitlement {
  // In both directions, so that a clock set far back does not stretch the cache.
  const isFresh = (checkedAt: Instant): boolean => Math.abs(now - checkedAt) <= CACHE_MS;
  const products = billing.products.filter((product) => !isSubscription(product) || isFresh(billing.checkedAt));
  const fromAccount = account.proSync && isFresh(account.checkedAt);
  return {
    pro: fromAccount || products.length > 0,
    proSync: fromAccount || grantsSync(products),
    products,
    fromAccount,
  };
}

export const tierName = ({ pro, proSync }: Entitlement): string => (proSync ? "Pro+Sync" : pro ? "Pro" : "Free");

/** Why buying a product would add nothing, or null if it would. Pro for good is always worth having beside a subscription. */
export function coverage({ products, pro, proSync }: Entitlement, product: Product): "held" | "included" | null {
  if (products.some(({ productId }) => productId === product.productId)) return "held";
  if (!isSubscription(product)) return null;
  // A subscription bought here gives way to any other, so it can step down as well as up.
  const canStepDown = products.length > 0 && products.every(isSubscription);
  if (product.entitlement === "pro") return pro && !canStepDown ? "included" : null;
  return proSync && !grantsSync(products) ? "included" : null;
}
