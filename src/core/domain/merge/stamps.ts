import { FIELDS, type Instant, type Patch, type Synced } from "../records/records";
import { isJsonObject, type JsonObject } from "../records/values";

/**
 * `edit` is what a person did. `automatic` is what the app writes along the way, such as a rename's rewrite:
 * it never outranks an edit made elsewhere, and never revives a deleted record.
 */
export type WriteKind = "edit" | "automatic";

const SHARED_STAMPS = new Map(
  Object.values(FIELDS).flatMap((fields) =>
    [...fields].flatMap(([name, { stamp }]) => (stamp ? [[name, stamp] as const] : [])),
  ),
);

/** The name under which a field is stamped. */
export function stampName(field: string): string {
  return SHARED_STAMPS.get(field) ?? field;
}

/** The record's fields that share a stamp with any of the patch's. */
export function stampedWith(record: Synced, patch: object): Record<string, unknown> {
  const names = Object.keys(patch).map(stampName);
  return Object.fromEntries(Object.entries(record).filter(([field]) => names.includes(stampName(field))));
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

/** After an automatic write to a field, the stamp of its last edit is kept under this name. */
export const editStampName = (name: string): string => `${name}Edit`;

/** When a person last set a field. 0 if nobody has. */
export function editStamp({ stamps }: Pick<Synced, "stamps">, name: string): Instant {
  return stamps[editStampName(name)] ?? stamps[name] ?? 0;
}

export function copyStamp(to: Synced["stamps"], from: Synced["stamps"], name: string): void {
  for (const key of [name, editStampName(name)]) {
    const stamp = from[key];
    if (stamp === undefined) delete to[key];
    else to[key] = stamp;
  }
}

export const TYPED_FIELDS = ["text", "notes"] as const;
export type TypedField = (typeof TYPED_FIELDS)[number];
export type Typed = Partial<Record<TypedField, string>>;

/**
 * What a pending record remembers of its last synced copy. Text and notes are left out while they are unchanged.
 * `rev` is set when the server has been put back to an older copy, and is the revision that the record had before.
 */
export type Base = Typed & { stamps: Synced["stamps"]; rev?: string };

export function baseOf({ stamps, text, notes }: Pick<Synced, "stamps"> & Typed): Base {
  return text === undefined ? { stamps } : { stamps, text, notes: notes ?? "" };
}

function baseAfter(record: Synced & Typed, patch: object): Base | null {
  const base = record.pending ? (record.base as Base | null) : { stamps: record.stamps };
  const overwritten = TYPED_FIELDS.filter((field) => field in patch).map((field) => [field, record[field]]);
  return base && { ...(Object.fromEntries(overwritten) as Typed), ...base };
}

/** A patch replaces a newer version's value of a field. Of an object it replaces only the keys that it changes. */
function extraAfter(record: Synced, patch: Record<string, unknown>): JsonObject | null {
  if (record.extra === null) return null;
  const kept = Object.entries(record.extra).flatMap(([name, newer]) => {
    if (!Object.hasOwn(patch, name)) return [[name, newer]];
    const [before, after] = [record[name as keyof Synced], patch[name]];
    if (!isJsonObject(newer) || !isJsonObject(before) || !isJsonObject(after)) return [];
    const untouched = Object.entries(newer).filter(([key]) => sameValue(before[key], after[key]));
    const merged = { ...after, ...Object.fromEntries(untouched) };
    return sameValue(merged, after) ? [] : [[name, merged]];
  });
  return kept.length === 0 ? null : (Object.fromEntries(kept) as JsonObject);
}

/** An edit's stamp is later than any on its record, whatever this device's clock says. */
export function applyPatch<R extends Synced>(record: R, patch: Patch<R>, kind: WriteKind, now: Instant): R {
  const updatedAt = Math.max(kind === "edit" ? now : 0, record.updatedAt + 1);
  const stamps = { ...record.stamps };
  const written = {
    updatedAt,
    stamps,
    pending: true,
    base: baseAfter(record, patch),
    extra: extraAfter(record, patch),
  };
  const names = Object.keys(patch).map(stampName);
  if (kind === "automatic") {
    for (const name of names) {
      stamps[editStampName(name)] = editStamp(record, name);
      stamps[name] = (record.stamps[name] ?? 0) + 1;
    }
    return { ...record, ...patch, ...written };
  }
  for (const name of [...names, "deletedAt"]) {
    stamps[name] = updatedAt;
    delete stamps[editStampName(name)];
  }
  return { ...record, deletedAt: null, ...patch, ...written };
}

/** For values that were edited at another time or place, and keep the stamps that they got there. */
export function applyStamped<R extends Synced>(record: R, patch: Patch<R>, stamps: Synced["stamps"]): R {
  const written = applyPatch(record, patch, "automatic", 0);
  for (const field of Object.keys(patch)) copyStamp(written.stamps, stamps, stampName(field));
  return { ...written, updatedAt: Math.max(written.updatedAt, ...Object.values(written.stamps)) };
}
