import { SIGNED_IN } from "@/core/account/state";
import { latestDelete, purgeDeletedBefore } from "@/core/db/write/purge";
import { retentionAfter } from "@/core/domain/dates/retention";
import type { Instant } from "@/core/domain/records/records";
import type { LocalValue } from "@/core/workspace/settings";
import type { Workspace } from "@/core/workspace/workspace";

const CLOCK_READINGS: LocalValue<Instant[]> = { key: "clockReadings", initial: [] };
/** A start this soon after the last stored reading writes nothing. */
const BETWEEN_READINGS_MS = 3_600_000;

/** Erases what was deleted over 30 days ago. While the device syncs, the account's rows wait for the server's purge. */
export function purge(workspace: Workspace): Promise<void> {
  return workspace.database.write(async (tx) => {
    const [who, stored] = await Promise.all([tx.local(SIGNED_IN), tx.local(CLOCK_READINGS)]);
    const earlier = stored.length > 0 ? stored : [(await latestDelete(tx)) ?? tx.now];
    const { cutoff, readings } = retentionAfter([...earlier, tx.now]);
    if (Math.abs(tx.now - (stored.at(-1) ?? 0)) >= BETWEEN_READINGS_MS) await tx.setLocal(CLOCK_READINGS, readings);
    await purgeDeletedBefore(tx, cutoff, who?.approved && who.proSync ? "local-only" : "all");
  });
}
