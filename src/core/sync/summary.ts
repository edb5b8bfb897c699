import type { SignedIn } from "@/core/account/state";
import { countOf, withCommas } from "@/core/domain/text/wording";

import type { Backlog } from "./queries";
import type { Progress, SyncStatus } from "./status";

/** How sync stands, in words. */
export interface SyncSummary extends Backlog {
  /** `waiting` passes by itself. `stopped` needs the person. */
  kind: "synced" | "working" | "waiting" | "stopped";
  /** Fits beside a screen's title. */
  brief: string;
  message: string;
  /** From 0 to 1, during a long sync whose size is known. */
  done?: number;
}

export function summarizeSync(who: SignedIn, status: Omit<SyncStatus, "syncedAt">, backlog: Backlog): SyncSummary {
  const { progress, trouble, isPaused } = status;
  const stopped = (brief: string, message: string): SyncSummary => ({ ...backlog, kind: "stopped", brief, message });
  if (who.deleted) return stopped("Account deleted", "This account no longer exists. Your tasks stay on this device.");
  if (who.expired) return stopped("Signed out", "You have been signed out. Sign in again to keep syncing.");
  if (!who.approved) return stopped("Finish signing in", "Choose what to do with the tasks on this device.");
  if (!who.proSync) return stopped("Sync is off", `${whyNoSync(who)} Your tasks stay on this device.`);
  if (isPaused) return stopped("Sync paused", "It carries on from here when you resume.");
  if (progress) return { ...backlog, kind: "working", ...progressWords(progress) };
  if (trouble?.kind === "stopped") return stopped("Sync stopped", trouble.message);

  const { changes, refused } = backlog;
  if (refused.length > 0) {
    return stopped("Not all synced", `The server refused ${countOf(refused.length, "change")}. Everything else syncs.`);
  }
  if (!trouble && changes === 0) return { ...backlog, kind: "synced", brief: "Up to date", message: "" };
  return {
    ...backlog,
    kind: "waiting",
    brief: changes === 0 ? "Offline" : `${countOf(changes, "change")} waiting`,
    message: trouble ? `${trouble.message} Your changes are safe here, and sync when it is back.` : "",
  };
}

const whyNoSync = ({ needsGrant, email }: SignedIn): string =>
  needsGrant ? `Ask whoever runs this server to grant sync to ${email}.` : "This account has no Pro+Sync.";

function progressWords({ step, done, total }: Progress): Pick<SyncSummary, "brief" | "message" | "done"> {
  if (step === "preparing") return { brief: "Syncing", message: "Getting ready. You can keep working." };
  const verb = step === "receiving" ? "Received" : "Sent";
  if (!total) return { brief: "Syncing", message: `${verb} ${countOf(done, "item")}.` };
  const share = Math.min(1, done / total);
  const message = `${verb} ${withCommas(done)} of ${countOf(Math.max(done, total), "item")}. You can keep working.`;
  return { brief: `Syncing ${Math.floor(share * 100)}%`, message, done: share };
}
