import Constants from "expo-constants";

import { goTo } from "@/components/navigation/go-to";
import { useClearDevice } from "@/components/commands/use-clear-device";
import { LegalLinks } from "@/components/legal-links";
import { tierName } from "@/core";
import { useEntitlement } from "@/runtime/use-entitlement";
import { useSignedIn } from "@/runtime/use-sync";
import { ListRow, ListSection, Screen, Text } from "@/ui";

import { BackupsSection } from "./backups-section";
import { DataSection } from "./data-section";
import { PreferencesSection } from "./preferences-section";
import { RemindersSection } from "./reminders-section";

export function SettingsScreen() {
  const entitlement = useEntitlement();
  const who = useSignedIn();
  const clearDevice = useClearDevice();
  return (
    <Screen title="Settings" scroll>
      <PreferencesSection />
      <RemindersSection />
      <DataSection />
      <BackupsSection />
      <ListSection title="Plan and sync">
        <ListRow
          title="Manage subscription"
          value={tierName(entitlement)}
          chevron
          onPress={() => goTo("/subscription")}
        />
        <ListRow title="Account" subtitle={who?.email} chevron onPress={() => goTo("/account")} />
      </ListSection>
      <ListSection>
        <ListRow
          destructive
          title="Remove everything from this device"
          subtitle="An account keeps its own copy."
          onPress={() => void clearDevice()}
        />
      </ListSection>
      <LegalLinks />
      <Text variant="caption" color="dim" center>
        Updraft {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
