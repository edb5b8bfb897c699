export interface Product {
  productId: string;
  /** `pro_sync` includes `pro`. */
  entitlement: "pro" | "pro_sync";
  period: "once" | "month" | "year";
}

export interface Offer extends Product {
  /** As the store writes it, with its currency. */
  price: string;
}

/** Pending means that somebody else has to approve it, and a later `getEntitlements` will list it if they do. */
export type PurchaseResult = "purchased" | "cancelled" | "pending";

/** Puts a question to the person. A store has sheets of its own, and never uses it. */
export type Confirm = (question: { title: string; message: string; confirmLabel: string }) => Promise<boolean>;

/** A store. Each call rejects if the store cannot be reached, or the payment fails. */
export interface Billing {
  /** What the person should know about paying, shown under the offers. */
  readonly terms: string;
  loadOffers(): Promise<Offer[]>;
  purchase(productId: string, confirm: Confirm): Promise<PurchaseResult>;
  /** As `getEntitlements`, after the store has looked for purchases made elsewhere. */
  restore(): Promise<Product[]>;
  /** The products that are owned or subscribed to now. */
  getEntitlements(): Promise<Product[]>;
  /** Lets the person end a subscription. A store opens its own page for that. */
  endSubscription(productId: string, confirm: Confirm): Promise<void>;
}

export const isSubscription = ({ period }: Product): boolean => period !== "once";

export const planName = ({ entitlement }: Product): string => (entitlement === "pro" ? "Pro" : "Pro+Sync");

const PER = { once: "once", month: "a month", year: "a year" };

export const priceWords = ({ price, period }: Offer): string => `${price} ${PER[period]}`;

export const PERIOD_NAMES = { once: "One-time", month: "Monthly", year: "Yearly" } as const;
