import { type LocalValue, setLocalValue, setPro } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

import type { Billing, Confirm, Product, PurchaseResult } from "./billing";
import { type CachedEntitlement, type Entitlement, entitlementAt, grantsSync, NOTHING_CACHED } from "./entitlement";

const CACHED: LocalValue<CachedEntitlement> = { key: "entitlement", initial: NOTHING_CACHED };

/** An answer that repeats the last is stored no more often than this, so that polling costs no writes. */
const RESTAMP_MS = 60 * 60 * 1000;
const CHECK_TIMEOUT_MS = 10_000;

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Knows what the person is entitled to, from Billing and from their account, and holds the workspace to it. */
export class Entitlements {
  /** A new object only when something in it has changed. */
  current: Entitlement;
  private hasAskedBilling = false;
  private readonly listeners = new Set<() => void>();
  private readonly purchaseListeners = new Set<(proSync: boolean) => void>();

  private constructor(
    private readonly workspace: Workspace,
    readonly billing: Billing,
    private cached: CachedEntitlement,
  ) {
    this.current = this.entitled();
  }

  /** Reads the cache and asks nobody. Call `refresh` once the first screen is up. */
  static async open(workspace: Workspace, billing: Billing): Promise<Entitlements> {
    return new Entitlements(workspace, billing, await workspace.read((db) => db.local(CACHED)));
  }

  /** Whether this device's Billing last said that Pro+Sync was bought. A cache that has run out is no cancellation. */
  get boughtSync(): boolean {
    return grantsSync(this.cached.billing.products);
  }

  /** Hears of each change of `current`. Gives the function that ends the subscription. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Hears when Pro+Sync is bought, restored or ended on this device. */
  onSyncPurchase(listener: (proSync: boolean) => void): () => void {
    this.purchaseListeners.add(listener);
    return () => void this.purchaseListeners.delete(listener);
  }

  /** Asks Billing again. If it does not answer, the cache decides. */
  async refresh(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const silence = new Promise<null>((resolve) => (timer = setTimeout(resolve, CHECK_TIMEOUT_MS, null)));
    const products = await Promise.race([this.billing.getEntitlements().catch(() => null), silence]);
    clearTimeout(timer);
    if (!products) this.hasAskedBilling = true;
    await (products ? this.heardFromBilling(products) : this.apply());
  }

  async purchase(productId: string, confirm: Confirm): Promise<PurchaseResult> {
    const result = await this.billing.purchase(productId, confirm);
    if (result !== "purchased") return result;
    await this.refresh();
    // If the store went quiet just now, the next check will find the purchase.
    return this.current.products.some((product) => product.productId === productId) ? result : "pending";
  }

  /** Gives what Billing found. */
  async restore(): Promise<Product[]> {
    const products = await this.billing.restore();
    await this.heardFromBilling(products);
    return products;
  }

  async endSubscription(productId: string, confirm: Confirm): Promise<void> {
    await this.billing.endSubscription(productId, confirm);
    await this.refresh();
  }

  /** Call it with each answer of the server, and with false on signing out. Repeating an answer is cheap. */
  async heardFromAccount(proSync: boolean): Promise<void> {
    const { account } = this.cached;
    if (proSync !== account.proSync || (proSync && this.isDue(account.checkedAt))) {
      await this.store({ account: { proSync, checkedAt: this.workspace.now() } });
    }
    await this.apply();
  }

  private async heardFromBilling(products: Product[]): Promise<void> {
    const { billing } = this.cached;
    if (!same(products, billing.products) || (products.length > 0 && this.isDue(billing.checkedAt))) {
      await this.store({ billing: { products, checkedAt: this.workspace.now() } });
    }
    this.hasAskedBilling = true;
    await this.apply();
    const proSync = grantsSync(products);
    if (proSync !== grantsSync(billing.products)) for (const listener of this.purchaseListeners) listener(proSync);
  }

  private isDue(checkedAt: number): boolean {
    return Math.abs(this.workspace.now() - checkedAt) >= RESTAMP_MS;
  }

  private async store(answer: Partial<CachedEntitlement>): Promise<void> {
    this.cached = { ...this.cached, ...answer };
    // On a full disk the answer still counts until the app closes, and the next launch asks again.
    await setLocalValue(this.workspace, CACHED, this.cached).catch(() => undefined);
  }

  /** Billing's cache runs out only once Billing has been asked, so that a subscriber back from a holiday sees no lapse. */
  private entitled(): Entitlement {
    const now = this.workspace.now();
    const billing = this.hasAskedBilling ? this.cached.billing : { ...this.cached.billing, checkedAt: now };
    return entitlementAt({ ...this.cached, billing }, now);
  }

  private async apply(): Promise<void> {
    // A loop, because the other source may answer while the limit is being written.
    while (this.entitled().pro !== (this.workspace.database.keywords.limit === null)) {
      await setPro(this.workspace, this.entitled().pro);
    }
    if (same(this.entitled(), this.current)) return;
    this.current = this.entitled();
    for (const listener of this.listeners) listener();
  }
}
