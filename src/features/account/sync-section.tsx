import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { lastSyncedQuery, type SignedIn, type SyncSummary } from "@/core";
import { instantWords } from "@/core/domain/dates/words";
import { SYNC_ICONS } from "@/components/sync-badge";
import { withCommas } from "@/core/domain/text/wording";
import { useServices } from "@/runtime/provider";
import { useEntitlement } from "@/runtime/use-entitlement";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useSyncStatus } from "@/runtime/use-sync";
import { useToday } from "@/runtime/use-workspace-state";
import { Button, FieldError, Icon, ListRow, ListSection, ProgressBar, space, Text } from "@/ui";

import { useAccountAction } from "./use-account-action";

const MOST_REFUSED_SHOWN = 10;

export function SyncSection({ who, summary }: { who: SignedIn; summary: SyncSummary }) {
  const { kind, brief, message, done, changes, refused } = summary;
  const syncedAt = useLastSynced();
  const today = useToday();
  const isFirst = kind === "synced" && syncedAt === null;
  // What an account lacks is known only once its first sync has begun.
  const isCounted = who.proSync || syncedAt !== null;
  return (
    <>
      <ListSection title="Sync">
        <View style={styles.summary}>
          <View style={styles.headline}>
            <Icon icon={SYNC_ICONS[isFirst ? "working" : kind]} color={kind === "stopped" ? "danger" : "accent"} />
            <Text weight="semibold" numeric style={styles.words}>
              {isFirst ? "Syncing" : brief}
            </Text>
          </View>
          {done !== undefined && <ProgressBar label="Sync progress" value={done} />}
          {!!message && (
            <Text variant="label" weight="regular" color="dim" numeric>
              {message}
            </Text>
          )}
        </View>
        <ListRow title="Last sync" value={syncedAt === null ? "Never" : instantWords(syncedAt, today)} />
        {isCounted && <ListRow title="Pending changes" value={withCommas(changes)} />}
      </ListSection>
      {who.proSync || who.needsGrant ? <SyncButton isWorking={kind === "working"} /> : <GetSync />}
      {refused.length > 0 && (
        <ListSection title="Refused by the server" note="These stay on this device. Editing one sends it again.">
          {refused.slice(0, MOST_REFUSED_SHOWN).map(({ table, id, label, reason }) => (
            <ListRow
              key={table + id}
              title={label ?? "A history entry"}
              subtitle={reason}
              chevron={table === "task"}
              onPress={table === "task" ? () => router.push({ pathname: "/task/[id]", params: { id } }) : undefined}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

function useLastSynced(): number | null {
  const stored = useLiveQuery(lastSyncedQuery).data;
  return useSyncStatus("syncedAt") ?? stored ?? null;
}

function SyncButton({ isWorking }: { isWorking: boolean }) {
  const { sync } = useServices();
  const { busy, run } = useAccountAction();
  const isPaused = useSyncStatus("isPaused");
  if (isWorking) return <Button label="Pause" onPress={() => void sync.pause()} />;
  return (
    <Button
      label={isPaused ? "Resume" : "Sync now"}
      busy={busy !== null}
      onPress={() => void run("sync", () => sync.syncNow())}
    />
  );
}

function GetSync() {
  const { busy, errors, run } = useAccountAction();
  const isBought = useEntitlement().proSync;
  return (
    <>
      {isBought ? (
        <Button
          variant="primary"
          label="Use this device's purchase"
          busy={busy !== null}
          onPress={() => void run("report", (client) => client.reportPurchase())}
        />
      ) : (
        <Button variant="primary" label="Get Pro+Sync" onPress={() => router.push("/paywall")} />
      )}
      {!!errors.form && <FieldError>{errors.form}</FieldError>}
      <SyncButton isWorking={false} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, padding: space.lg },
  headline: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
