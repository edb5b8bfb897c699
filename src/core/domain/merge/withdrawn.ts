import type { Synced } from "../records/records";
import { applyPatch, editStampName } from "./stamps";

/**
 * The `deletedAt` of a record whose import was undone. It is in neither Recently deleted nor exports. To version 0.1.0
 * it is a delete that is due to be purged.
 */
export const WITHDRAWN_AT = 1;

/**
 * A stamp of no field. A device raises it on finding its own unsent work in the account already, where an import of its
 * export may have put it. Undoing that import then leaves the record alone.
 */
export const CLAIMS = "claims";

export const claimsOn = ({ stamps }: Pick<Synced, "stamps">): number => stamps[CLAIMS] ?? 0;

export const isWithdrawn = ({ deletedAt }: Pick<Synced, "deletedAt">): boolean => deletedAt === WITHDRAWN_AT;

/** Withdrawn, or put back in Recently deleted after the import had revived it. No other delete is an automatic write. */
export const isDeletedByUndoneImport = (record: Synced): boolean =>
  isWithdrawn(record) || (record.deletedAt !== null && editStampName("deletedAt") in record.stamps);

/** Neither synced nor waiting to be: a delete that no account is to hear of, or what belongs to the deleted task. */
export const isLocalOnly = ({ rev, pending }: Synced): boolean => rev === null && !pending;

/** The delete has no edit stamp, so that in every version it loses to any edit, earlier or later. */
export function withdrawn<R extends Synced>(record: R): R {
  const { stamps, updatedAt, base } = applyPatch<Synced>(record, { deletedAt: WITHDRAWN_AT }, "automatic", 0);
  const deleted = {
    ...record,
    deletedAt: WITHDRAWN_AT,
    updatedAt,
    stamps: { ...stamps, [editStampName("deletedAt")]: 0 },
  };
  return isLocalOnly(record) ? deleted : { ...deleted, pending: true, base };
}

/** `wanted` takes the place of a withdrawn record, as if that had never been. */
export function reinstated<R extends Synced>(gone: R, wanted: R): R {
  return {
    ...wanted,
    updatedAt: Math.max(wanted.updatedAt, gone.updatedAt + 1),
    pending: wanted.pending || !isLocalOnly(gone),
    rev: gone.rev,
    base: gone.rev === null ? wanted.base : null,
  };
}
