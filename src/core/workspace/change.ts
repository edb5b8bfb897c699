import { type Load, loadOf } from "@/core/db/write/load";
import type { Reader } from "@/core/db/engine/reader";
import type { Transaction } from "@/core/db/write/transaction";
import { newEvent } from "@/core/domain/records/new-records";
import type {
  ActivityEvent,
  EventType,
  Instant,
  JsonObject,
  Patch,
  Records,
  Synced,
  Table,
} from "@/core/domain/records/records";
import { applyPatch, changedFields, type WriteKind } from "@/core/domain/merge/stamps";

export interface Edit<R extends Synced> {
  record: R;
  patch: Patch<R>;
}

export type Fields = Record<string, unknown>;

/** What one call wrote, in enough detail to take it back. */
export type Step =
  | { table: Table; kind: "create"; ids: string[] }
  | { table: Table; kind: WriteKind; edits: { id: string; before: Fields; after: Fields }[] }
  | { kind: "spare"; pick: (db: Reader) => Promise<string[]> };

/** The writes of one command. It stamps them for sync, and records them for undo. */
export class Change {
  steps: Step[] = [];
  private events: ActivityEvent[] = [];

  constructor(
    readonly db: Transaction,
    readonly newId: () => string,
  ) {}

  get now(): Instant {
    return this.db.now;
  }

  /** The records must not exist yet, and no two may share an id. */
  create<T extends Table>(table: T, records: readonly Records[T][]): Promise<void> {
    return this.createAll(table, loadOf(records));
  }

  async createAll<T extends Table>(table: T, load: Load<T>): Promise<void> {
    if (load.items.length === 0) return;
    this.steps.push({ table, kind: "create", ids: load.items.map(({ id }) => id) });
    await this.db.add(table, load);
  }

  /** Each record must have been read since it was last written. Fields that already hold their value are left alone. */
  async edit<T extends Table>(table: T, edits: readonly Edit<Records[T]>[], kind: WriteKind = "edit"): Promise<void> {
    const real = edits
      .map(({ record, patch }) => ({ record, patch: changedFields(record, patch) }))
      .filter(({ patch }) => Object.keys(patch).length > 0);
    if (real.length === 0) return;
    const undoable = real.map(({ record, patch }) => {
      const revives = kind === "edit" && record.deletedAt !== null;
      const after: Fields = revives ? { deletedAt: null, ...patch } : patch;
      const before = Object.fromEntries(Object.keys(after).map((field) => [field, record[field as keyof Synced]]));
      return { id: record.id, before, after };
    });
    this.steps.push({ table, kind, edits: undoable });
    await this.db.put(
      table,
      real.map(({ record, patch }) => applyPatch(record, patch, kind, this.now)),
    );
  }

  editAll<T extends Table>(table: T, records: readonly Records[T][], patch: Patch<Records[T]>): Promise<void> {
    return this.edit(
      table,
      records.map((record) => ({ record, patch })),
    );
  }

  /** `pick` runs at undo, and names the tasks that the writes so far should then leave alone. */
  spareOnUndo(pick: (db: Reader) => Promise<string[]>): void {
    this.steps.push({ kind: "spare", pick });
  }

  /** `detail` must hold no task text. */
  log(type: EventType, taskId: string | null, detail: JsonObject | null = null): void {
    this.events.push(newEvent(this.newId(), type, taskId, this.now, detail));
  }

  /** Stores the logged events, all in one go. */
  async finish(): Promise<void> {
    await this.create("activityEvent", this.events);
    this.events = [];
  }
}
