import type { Offer } from "./billing";

export const OFFERS: readonly Offer[] = [
  { productId: "pro_lifetime", entitlement: "pro", period: "once", price: "$19.99" },
  { productId: "pro_monthly", entitlement: "pro", period: "month", price: "$1.49" },
  { productId: "pro_sync_yearly", entitlement: "pro_sync", period: "year", price: "$24.99" },
  { productId: "pro_sync_monthly", entitlement: "pro_sync", period: "month", price: "$2.99" },
];
