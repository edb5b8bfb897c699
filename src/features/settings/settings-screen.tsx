import { router } from "expo-router";

import { tierName } from "@/billing/entitlement";
import { useEntitlement } from "@/runtime/use-entitlement";
import { ListRow, ListSection, Screen } from "@/ui";

import { DataSection } from "./data-section";
import { PreferencesSection } from "./preferences-section";
import { RemindersSection } from "./reminders-section";

export function SettingsScreen() {
  const entitlement = useEntitlement();
  return (
    <Screen title="Settings" scroll>
      <PreferencesSection />
      <RemindersSection />
      <DataSection />
      <ListSection title="Plan and sync">
        <ListRow
          title="Manage subscription"
          value={tierName(entitlement)}
          chevron
          onPress={() => router.navigate("/subscription")}
        />
        <ListRow title="Account" chevron onPress={() => router.navigate("/account")} />
      </ListSection>
    </Screen>
  );
}
