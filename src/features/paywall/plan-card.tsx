import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { coverage, type Offer, PERIOD_NAMES, planName, priceWords, type Product } from "@/core";
import { FREE_KEYWORD_LIMIT } from "@/core/domain/ranking/keywords";
import { useEntitlement } from "@/runtime/use-entitlement";
import { Card, type ColorName, Heading, Icon, makeStyles, radius, space, Text, Touchable } from "@/ui";

import type { Checkout } from "./use-checkout";

const BENEFITS: Record<Product["entitlement"], string[]> = {
  pro: [`Rank by every keyword, not just ${FREE_KEYWORD_LIMIT}`, "Save any search as a view"],
  pro_sync: ["Everything in Pro", "The same tasks on all your devices", "Due dates in your calendar app"],
};

interface PlanCardProps {
  entitlement: Product["entitlement"];
  offers: readonly Offer[];
  checkout: Checkout;
}

export function PlanCard({ entitlement, offers, checkout }: PlanCardProps) {
  const styles = useStyles();
  const own = offers.filter((offer) => offer.entitlement === entitlement);
  if (!own[0]) return null;
  return (
    <Card>
      <Heading>{planName(own[0])}</Heading>
      {BENEFITS[entitlement].map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={Check} size={18} color="accent" strokeWidth={2.4} />
          <Text variant="label" weight="regular" style={styles.words}>
            {benefit}
          </Text>
        </View>
      ))}
      <View style={styles.offers}>
        {own.map((offer) => (
          <OfferButton key={offer.productId} offer={offer} checkout={checkout} />
        ))}
      </View>
    </Card>
  );
}

const COVERAGE_WORDS = { held: "Your plan", included: "Included" };

function OfferButton({ offer, checkout }: { offer: Offer; checkout: Checkout }) {
  const styles = useStyles();
  const covered = coverage(useEntitlement(), offer);
  const period = PERIOD_NAMES[offer.period];
  const price = covered ? COVERAGE_WORDS[covered] : priceWords(offer);
  const words = (ink: ColorName) => (
    <>
      <Text variant="caption" color={ink} center>
        {period}
      </Text>
      <Text weight="semibold" color={ink} center style={styles.price}>
        {price}
      </Text>
    </>
  );
  const label = `${planName(offer)}, ${period.toLowerCase()}: ${price}`;
  if (covered) {
    return (
      <View role="group" accessible aria-label={label} style={[styles.offer, styles[covered]]}>
        {words(covered === "held" ? "accent" : "dim")}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={checkout.busyWith === offer.productId}
      feedback="fade"
      onPress={() => checkout.busyWith === null && void checkout.buy(offer.productId)}
      style={styles.offer}
    >
      {words("onAccent")}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  benefit: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
  offers: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.xs },
  offer: {
    flexGrow: 1,
    flexBasis: 120,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
  held: { backgroundColor: colors.softAccent },
  included: { backgroundColor: colors.background },
  price: { fontSize: 15 },
}));
