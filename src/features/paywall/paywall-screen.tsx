import { StyleSheet, View } from "react-native";

import { LegalLinks } from "@/components/legal-links";
import { useServices } from "@/runtime/provider";
import { useSignedIn } from "@/runtime/use-sync";
import { Button, Failed, Loading, Screen, space, Text } from "@/ui";

import { PlanCard } from "./plan-card";
import { openAccount, RESTORE, useCheckout } from "./use-checkout";
import { useOffers } from "./use-offers";

export function PaywallScreen() {
  const { terms } = useServices().entitlements.billing;
  const { data: offers, isError, refetch } = useOffers();
  const isSignedIn = useSignedIn()?.expired === false;
  const checkout = useCheckout();

  return (
    <Screen title="Updraft Pro" scroll>
      <Text color="dim">Unlimited tasks, insights and export are always free. Here is what a plan adds.</Text>
      {offers ? (
        <>
          <PlanCard entitlement="pro" offers={offers} checkout={checkout} />
          <PlanCard entitlement="pro_sync" offers={offers} checkout={checkout} />
        </>
      ) : isError ? (
        <Failed title="Prices can't be loaded" message="Check your connection." onRetry={() => void refetch()} />
      ) : (
        <Loading label="Loading prices" />
      )}
      <View style={styles.footer}>
        <Text variant="label" weight="regular" color="dim" center>
          Bought it already, here or on another device?
        </Text>
        <View style={styles.links}>
          <Button
            variant="plain"
            label="Restore"
            busy={checkout.busyWith === RESTORE}
            onPress={() => void checkout.restore()}
          />
          {!isSignedIn && <Button variant="plain" label="Sign in" onPress={openAccount} />}
        </View>
        <Text variant="caption" color="dim" center>
          {terms}
        </Text>
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.xs, marginTop: space.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },
});
