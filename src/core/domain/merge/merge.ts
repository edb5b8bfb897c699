import type { Instant, Synced } from "../records/records";
import {
  type Base,
  baseOf,
  copyStamp,
  editStamp,
  editStampName,
  sameValue,
  stampName,
  type Typed,
  TYPED_FIELDS,
  type TypedField,
} from "./stamps";
import { CLAIMS, claimsOn, isDeletedByUndoneImport, isWithdrawn } from "./withdrawn";

/** Text or notes that somebody typed, and that lost to an edit made without sight of it. */
export interface LostText {
  field: TypedField;
  value: string;
  typedAt: Instant;
}

export interface Merged<R extends Synced> {
  /** Pending if it holds anything that the server's row lacks. */
  record: R;
  lost: LostText[];
}

type Values = Record<string, unknown>;

/**
 * Merges the server's row into a record that has unsent changes, field by field. The later edit wins, then the later
 * automatic write, then the greater value, so every device that merges the same two rows gets the same result.
 */
export function mergeRecords<R extends Synced>(local: R, remote: R, now: Instant): Merged<R> {
  const base = commonBase(local, remote);
  // The account had the record before the import that was undone here.
  if (isDeletedByUndoneImport(local) && base === null) return { record: remote, lost: [] };
  const [ours, theirs] = [valuesOf(local), valuesOf(remote)];
  const record: R = { ...remote, stamps: { ...remote.stamps } };

  for (const [name, fields] of fieldsByStamp({ ...ours, ...theirs })) {
    // A client that sends no stamps changes a value and leaves its stamp as it was.
    const isUntouched = name !== "deletedAt" && base !== null && base.stamps[name] === local.stamps[name];
    const lead =
      (name === "deletedAt" && withdrawalLead(local, remote, base)) ||
      stampLead(local, remote, name) ||
      (isUntouched ? 0 : valueLead(ours, theirs, fields));
    if (lead > 0) takeFields(record, local, name, fields);
  }

  const lost = TYPED_FIELDS.flatMap((field) => settleClash(record, local, remote, base, field) ?? []);
  const claims = Math.max(claimsOn(local), claimsOn(remote) + Number(isOwnWorkFoundIn(local, remote)));
  if (claims > claimsOn(remote) && record.deletedAt === null) {
    record.stamps[CLAIMS] = claims;
    record.pending = true;
  }
  const survivor = [local, remote].find(({ deletedAt }) => deletedAt === null);
  const isTask = "text" in record;
  if (isTask && record.deletedAt !== null && survivor && hasEditsSince(survivor, base) && record.deletedAt < now) {
    // An edit lost to the delete, so its author gets the whole time to find it in Recently deleted.
    record.deletedAt = now;
    record.pending = true;
  }
  if (!record.pending) return { record: remote, lost };
  const updatedAt = Math.max(local.updatedAt, remote.updatedAt) + 1;
  return { record: { ...record, updatedAt, base: baseOf(remote) }, lost };
}

/** What the server keeps of a purged row. */
export interface PurgedRow {
  rev: string;
  deletedAt: Instant;
}

/**
 * Whether a record must be uploaded whole although the server has purged it, or else dropped. A record that is new to
 * the account is uploaded, unless it comes with a device that `isJoining` and nobody has edited it.
 */
export function outlivesPurge(local: Synced, purged: PurgedRow, isJoining: boolean): boolean {
  const base = local.base as Base | null;
  if (!local.pending || isWithdrawn(local)) return false;
  if (local.rev !== null) return hasEditsSince(local, base);
  if (base !== null && hasEditsSince(local, base)) return true;
  if (base?.rev !== undefined) return base.rev > purged.rev;
  return !isJoining || editStamp(local, "deletedAt") > purged.deletedAt;
}

/** The copy that both rows descend from, if that is known. */
function commonBase(local: Synced & Typed, remote: Synced): Base | null {
  const base = local.base as Base | null;
  if (local.rev !== null) return base && { ...baseOf(local), ...base };
  // The server was put back. A row from before this device's last sight of it is an ancestor of this device's.
  return base?.rev !== undefined && remote.rev !== null && remote.rev <= base.rev ? baseOf(remote) : null;
}

function valuesOf(record: Synced): Values {
  const { id, updatedAt, stamps, pending, rev, base, extra, ...fields } = record;
  return extra ? { ...extra, ...fields } : fields;
}

function fieldsByStamp(values: Values): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const field of Object.keys(values).sort()) {
    groups.set(stampName(field), [...(groups.get(stampName(field)) ?? []), field]);
  }
  return groups;
}

/** Whether the server has a task, view or copy that was made here, or text that was typed here, before this device sent it. */
function isOwnWorkFoundIn(local: Synced, remote: Synced): boolean {
  const base = local.base as Base | null;
  if (base === null) return local.rev === null && ["text", "filter", "value"].some((field) => field in local);
  return TYPED_FIELDS.some(
    (field) =>
      editStamp(local, field) !== editStamp(base, field) && editStamp(local, field) === editStamp(remote, field),
  );
}

/** An undone import takes a record away only from a side that has it from that import, and has not edited it. */
function withdrawalLead(local: Synced, remote: Synced, base: Base | null): number {
  if (isWithdrawn(local) === isWithdrawn(remote)) return 0;
  const [gone, other] = isWithdrawn(local) ? [local, remote] : [remote, local];
  // The other side has imported it again.
  const wasSeen = base !== null && stampLead(gone, base, "deletedAt") === 0;
  const winner = wasSeen || hasEditsSince(other, base) ? other : gone;
  return winner === local ? 1 : -1;
}

/** Positive if `a` has the later edit under a stamp, or else the later automatic write. */
export function stampLead(a: Synced, b: Pick<Synced, "stamps">, name: string): number {
  return editStamp(a, name) - editStamp(b, name) || (a.stamps[name] ?? 0) - (b.stamps[name] ?? 0);
}

/** Any value beats none, so a delete wins a tie. Of two creation times, the earlier wins. */
function valueLead(ours: Values, theirs: Values, fields: readonly string[]): number {
  const field = fields.find((name) => !sameValue(ours[name] ?? null, theirs[name] ?? null));
  if (field === undefined) return 0;
  const [a, b] = [ours[field], theirs[field]];
  if (a == null || b == null) return a == null ? -1 : 1;
  if (typeof a === "number" && typeof b === "number") return field === "createdAt" ? b - a : a - b;
  return JSON.stringify(a) > JSON.stringify(b) ? 1 : -1;
}

function takeFields<R extends Synced>(record: R, source: R, name: string, fields: readonly string[]): void {
  for (const field of fields) {
    if (field in source) record[field as keyof R] = source[field as keyof R];
    // What a newer version wrote goes with the field.
    const { [field]: _, ...extra } = record.extra ?? {};
    const newer = source.extra?.[field];
    if (newer !== undefined) extra[field] = newer;
    record.extra = Object.keys(extra).length === 0 ? null : extra;
  }
  copyStamp(record.stamps, source.stamps, name);
  record.pending = true;
}

/** Gives the losing side's value if it was typed without the winner having seen it. */
function settleClash(
  record: Synced & Typed,
  local: Synced & Typed,
  remote: Synced & Typed,
  base: Base | null,
  field: TypedField,
): LostText | undefined {
  const loser = record[field] === local[field] ? remote : local;
  const value = loser[field];
  if (!value || value === record[field]) return undefined;
  const known = base ?? record;
  const differsUnstamped = loser.stamps[field] === known.stamps[field] && value !== known[field];
  if (editStamp(loser, field) === (base ? editStamp(base, field) : 0) && !differsUnstamped) return undefined;

  if (loser === remote && editStamp(local, field) === editStamp(remote, field)) {
    // On the server one edit stamp stands for one typed text, or a third device could not tell this one from the last.
    record.stamps[field] = (record.stamps[field] ?? 0) + 1;
    delete record.stamps[editStampName(field)];
  }
  return { field, value, typedAt: editStamp(loser, field) || loser.updatedAt };
}

/** Automatic writes do not count. */
function hasEditsSince(record: Synced, base: Base | null): boolean {
  if (base === null) return true;
  const markers = new Set(Object.keys(record.stamps).map(editStampName));
  return Object.keys(record.stamps).some(
    (name) => !markers.has(name) && editStamp(record, name) !== editStamp(base, name),
  );
}
