import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useExport } from "@/components/transfer/use-export";
import { hasTasksQuery, type LocalValue, localValueQuery } from "@/core";
import { DAY_MS, parseDue } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";
import { LAST_EXPORT } from "@/core/transfer/export";
import { installing } from "@/runtime/device-files";
import { useServices } from "@/runtime/provider";
import { useBackupMirror, useIsPersistent } from "@/runtime/use-backups";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useSignedIn } from "@/runtime/use-sync";
import { useToday } from "@/runtime/use-workspace-state";
import { useDialog } from "@/ui";
import { Notice } from "./notice";
import { useLocalValue } from "./use-local-value";

const TASKS_WORTH_A_WARNING = 10;
/** How long an export, or "Not now", keeps the warning away. */
const QUIET_MS = 7 * DAY_MS;
const DISMISSED_AT: LocalValue<Instant | null> = { key: "evictionWarningDismissedAt", initial: null };
const HOW_TO_INSTALL =
  "In the browser's menu or under Share, choose Install, Add to Home Screen or Add to Dock. " +
  "Safari starts the installed app empty, so export your tasks here and import them there.";

/** Shows while a browser that may evict them holds the only copy of a person's tasks. */
export function useEvictionWarning() {
  const isSignedOut = useSignedIn() === null;
  const isMirrored = useBackupMirror() !== null;
  const enabled = useIsPersistent() === false && isSignedOut && !isMirrored;
  const hasEnough = useLiveQuery(hasTasksQuery(TASKS_WORTH_A_WARNING), { enabled }).data;
  const [dismissedAt, dismiss] = useLocalValue(DISMISSED_AT);
  const quietSince = parseDue(useToday()).getTime() - QUIET_MS;
  const answeredAt = [useLiveQuery(localValueQuery(LAST_EXPORT), { enabled }).data, dismissedAt];
  const isQuiet = answeredAt.some((at) => at === undefined || (at ?? 0) > quietSince);
  return enabled && hasEnough && !isQuiet ? <Warning dismiss={dismiss} /> : null;
}

function Warning({ dismiss }: { dismiss: (at: Instant) => void }) {
  const { workspace, askToPersist } = useServices();
  const dialog = useDialog();
  const exporter = useExport();

  const save = () => void exporter.save("json");
  async function install(): Promise<void> {
    if (await installing.prompt()) await askToPersist();
    else if (await dialog.confirm({ title: "Install Updraft", message: HOW_TO_INSTALL, confirmLabel: "Export" }))
      save();
  }

  return (
    <Notice
      icon={ShieldAlert}
      action={installing.isInstalled() ? undefined : { label: "Install", onPress: () => void install() }}
      secondAction={{ label: "Export", onPress: save, busy: exporter.progress !== null }}
      dismissal={{ label: "Remind me next week", onPress: () => dismiss(workspace.now()) }}
    >
      Your tasks are only in this browser, which may clear them.
    </Notice>
  );
}
