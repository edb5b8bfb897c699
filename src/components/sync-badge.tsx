import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { goTo } from "@/components/navigation/go-to";
import type { SignedIn, SyncSummary } from "@/core";
import { useSignedIn, useSyncSummary } from "@/runtime/use-sync";
import { type Glyph, Icon, radius, space, TARGET, Text, Touchable } from "@/ui";

export const SYNC_ICONS: Record<SyncSummary["kind"], Glyph> = {
  synced: CloudCheck,
  working: RefreshCw,
  waiting: CloudOff,
  stopped: CloudAlert,
};

/** An edit is usually sent well within this time, and then nothing shows. */
const QUIET_MS = 2000;

/** Says when changes are waiting or sync has stopped. Otherwise it is not there. */
export function SyncBadge() {
  const who = useSignedIn();
  return who ? <UnlessSynced who={who} /> : null;
}

function UnlessSynced({ who }: { who: SignedIn }) {
  const summary = useSyncSummary(who);
  return summary.kind === "synced" ? null : <Badge summary={summary} />;
}

function Badge({ summary: { kind, brief } }: { summary: SyncSummary }) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  if (kind === "waiting" && !hasLasted) return null;

  const color = kind === "stopped" ? "danger" : "dim";
  return (
    <Touchable onPress={() => goTo("/account")} style={styles.badge}>
      <Icon icon={SYNC_ICONS[kind]} size={16} color={color} />
      <Text variant="caption" color={color} numeric numberOfLines={2} style={styles.words}>
        {brief}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: TARGET,
    maxWidth: "50%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  words: { flexShrink: 1 },
});
