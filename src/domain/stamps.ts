import type { Instant, Patch, Synced } from "./records";

/**
 * `edit` is what a person did. `aside` is what the app writes along the way, such as a rename's rewrite:
 * it never outranks an edit made elsewhere, and never revives a deleted record.
 */
export type WriteKind = "edit" | "aside";

const SHARED_STAMPS: Record<string, string> = {
  completedAt: "status",
  manualBias: "rank",
  sortKey: "rank",
  movedAt: "rank",
};

/** Fields that only make sense together share one stamp, and are merged and undone together. */
export function stampName(field: string): string {
  return SHARED_STAMPS[field] ?? field;
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === "object" && typeof b === "object" && JSON.stringify(a) === JSON.stringify(b));
}

/** The part of a patch that differs from the record. */
export function changedFields<R extends Synced>(record: R, patch: Patch<R>): Patch<R> {
  const differing = Object.entries(patch).filter(
    ([field, value]) => value !== undefined && !sameValue(record[field as keyof R], value),
  );
  return Object.fromEntries(differing) as Patch<R>;
}

/** An edit's stamp is later than any on its record, whatever this device's clock says. */
export function applyPatch<R extends Synced>(record: R, patch: Patch<R>, kind: WriteKind, now: Instant): R {
  const updatedAt = Math.max(kind === "edit" ? now : 0, record.updatedAt + 1);
  const stamps = { ...record.stamps };
  for (const name of Object.keys(patch).map(stampName)) {
    stamps[name] = kind === "edit" ? updatedAt : (record.stamps[name] ?? 0) + 1;
  }
  if (kind === "aside") return { ...record, ...patch, updatedAt, stamps, pending: true };
  return {
    ...record,
    deletedAt: null,
    ...patch,
    updatedAt,
    stamps: { ...stamps, deletedAt: updatedAt },
    pending: true,
  };
}
