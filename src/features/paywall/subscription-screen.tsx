import { router } from "expo-router";

import { isSubscription, PERIOD_NAMES, planName, priceWords } from "@/core";
import { goBack } from "@/components/navigation/go-back";
import { FREE_KEYWORD_LIMIT } from "@/core/domain/ranking/keywords";
import { useServices } from "@/runtime/provider";
import { useEntitlement } from "@/runtime/use-entitlement";
import { ListRow, ListSection, Screen, Text } from "@/ui";

import { useCheckout } from "./use-checkout";
import { useOffers } from "./use-offers";

const WITHOUT_PRO = `Without Pro, your first ${FREE_KEYWORD_LIMIT} tracked keywords count and saved views are read-only. Nothing is deleted, and it all comes back with Pro.`;

export function SubscriptionScreen() {
  const { entitlements } = useServices();
  const { pro, products, fromAccount } = useEntitlement();
  const offers = useOffers().data;
  const checkout = useCheckout(() => undefined);
  const subscription = products.find(isSubscription);
  const priceOf = (productId: string) => offers?.filter((offer) => offer.productId === productId).map(priceWords)[0];

  return (
    <Screen title="Subscription" scroll onBack={goBack}>
      <ListSection title="Your plan">
        {!pro && <ListRow title="Free" subtitle={`Unlimited tasks, ${FREE_KEYWORD_LIMIT} tracked keywords`} />}
        {products.map((product) => (
          <ListRow
            key={product.productId}
            title={planName(product)}
            subtitle={isSubscription(product) ? PERIOD_NAMES[product.period] : "Bought once, and yours for good"}
            value={isSubscription(product) ? priceOf(product.productId) : undefined}
          />
        ))}
        {fromAccount && !products.some(({ entitlement }) => entitlement === "pro_sync") && (
          <ListRow title="Pro+Sync" subtitle="Through your account. Manage it on the device that bought it." />
        )}
      </ListSection>

      <ListSection>
        <ListRow title={pro ? "Change plan" : "See plans"} chevron onPress={() => router.push("/paywall")} />
        <ListRow title="Restore purchases" onPress={() => void checkout.restore()} />
      </ListSection>

      {subscription && (
        <ListSection note={WITHOUT_PRO}>
          <ListRow title="End subscription" destructive onPress={() => void checkout.end(subscription.productId)} />
        </ListSection>
      )}

      <Text variant="caption" color="dim">
        {entitlements.billing.terms}
      </Text>
    </Screen>
  );
}
