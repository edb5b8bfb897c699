import { router } from "expo-router";
import { useState } from "react";

import { goTo } from "@/components/navigation/go-to";
import { goBack } from "@/components/navigation/go-back";
import { useCommand } from "@/components/commands/use-command";
import { useFollowOffer } from "@/components/commands/use-follow-offer";
import { countOf } from "@/core/domain/text/wording";
import { reportError } from "@/runtime/monitoring";
import { useServices } from "@/runtime/provider";
import { useSignedIn } from "@/runtime/use-sync";
import { useDialog, useToast } from "@/ui";
import { grantsSync, type Product, trackKeywords } from "@/core";

export const RESTORE = "restore";
const TIME_TO_DECIDE_MS = 20_000;

export interface Checkout {
  /** The product that is being bought or ended, or `RESTORE`. */
  busyWith: string | null;
  buy(productId: string): Promise<void>;
  restore(): Promise<void>;
  end(productId: string): Promise<void>;
}

export const openAccount = (): void => router.dismissTo("/account");

/** Billing's calls, with what the person is told after each. `onGranted` runs when one has given them Pro. */
export function useCheckout(onGranted: () => void = goBack): Checkout {
  const { entitlements, workspace } = useServices();
  const { confirm } = useDialog();
  const toast = useToast();
  const { run } = useCommand();
  const withOffer = useFollowOffer();
  const isSignedIn = useSignedIn()?.expired === false;
  const [busyWith, setBusyWith] = useState<string | null>(null);

  async function attempt(subject: string, failure: string, work: () => Promise<void>): Promise<void> {
    setBusyWith(subject);
    await work().catch((error: unknown) => {
      reportError(error, "billing");
      toast.error(failure);
    });
    setBusyWith(null);
  }

  function offerToTrackAll(): void {
    const untracked = [...workspace.database.keywords.byName.values()].filter(
      ({ tracked, parks }) => !tracked && !parks,
    );
    if (untracked.length === 0) return;
    const names = untracked.map(({ name }) => name);
    const counted = countOf(names.length, "keyword");
    const track = () => run(trackKeywords(workspace, names), withOffer(`Now tracking ${counted}`));
    toast.show(`${counted} ${names.length === 1 ? "is" : "are"} not tracked yet.`, {
      key: "offer",
      duration: TIME_TO_DECIDE_MS,
      actions: [{ label: "Track all", onPress: () => void track() }],
    });
  }

  function welcome(hadPro: boolean, products: readonly Product[]): void {
    onGranted();
    toast.dismiss();
    // After a step down, the account may still say Pro+Sync for a moment.
    const proSync = grantsSync(products);
    if (proSync && !isSignedIn) {
      toast.show("You have Pro+Sync. It syncs through your account.", {
        key: "account",
        duration: TIME_TO_DECIDE_MS,
        actions: [{ label: "Open Account", onPress: () => goTo("/account") }],
      });
    } else toast.show(`You have ${proSync ? "Pro+Sync" : "Pro"}. Thank you.`);
    if (!hadPro) offerToTrackAll();
  }

  return {
    busyWith,
    buy: (productId) =>
      attempt(productId, "The purchase did not go through. Try again in a moment.", async () => {
        const hadPro = entitlements.current.pro;
        const result = await entitlements.purchase(productId, confirm);
        if (result === "purchased") welcome(hadPro, entitlements.current.products);
        if (result === "pending") toast.show("Your purchase is pending. It starts as soon as the store confirms it.");
      }),
    restore: () =>
      attempt(RESTORE, "Purchases can't be checked right now. Try again in a moment.", async () => {
        const hadPro = entitlements.current.pro;
        const restored = await entitlements.restore();
        if (restored.length > 0) welcome(hadPro, restored);
        else toast.show("No purchase was found. If you have Pro+Sync on another device, sign in.");
      }),
    end: (productId) =>
      attempt(productId, "The subscription could not be ended. Try again in a moment.", async () => {
        await entitlements.endSubscription(productId, (question) => confirm({ ...question, destructive: true }));
        const isHeld = entitlements.current.products.some((product) => product.productId === productId);
        if (!isHeld) toast.show("Your subscription has ended.");
      }),
  };
}
