import { type Load, loadOf } from "@/core/db/write/load";
import type { Reader } from "@/core/db/engine/reader";
import { batchesOf } from "@/core/db/engine/session";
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
import { fingerprint } from "@/core/domain/merge/fingerprint";
import { applyPatch, applyStamped, changedFields, stampedWith, type WriteKind } from "@/core/domain/merge/stamps";

import { type Fields, FINGERPRINTED, type ImportStep, type Step, taskEditsIn } from "./undo/steps";

export interface Edit<R extends Synced> {
  record: R;
  patch: Patch<R>;
  /** The patched fields take these stamps instead of new ones. */
  stamps?: Synced["stamps"];
}

/** The writes of one command. It stamps them for sync, and records them for undo. */
export class Change {
  steps: Step[] = [];
  private events: ActivityEvent[] = [];
  private imported: ImportStep | undefined;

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
    this.noteCreated(table, load.items);
    await this.db.add(table, { ...load, make: (item) => this.fingerprinted(table, load.make(item)) });
  }

  /** As `create`, for records that take the place of withdrawn ones. */
  async createAgain<T extends Table>(table: T, records: readonly Records[T][]): Promise<void> {
    if (records.length === 0) return;
    this.noteCreated(table, records);
    await this.db.put(
      table,
      records.map((record) => this.fingerprinted(table, record)),
    );
  }

  /** Has the writes that follow undone as an import's are. */
  beginImport(): void {
    this.imported = { kind: "import", added: [], fingerprints: new Map(), inAccount: new Set() };
  }

  /** Each record must have been read since it was last written. Fields that already hold their value are left alone. */
  async edit<T extends Table>(table: T, edits: readonly Edit<Records[T]>[], kind: WriteKind = "edit"): Promise<void> {
    const real = edits
      .map(({ record, patch, stamps }) => ({ record, patch: changedFields(record, patch), stamps }))
      .filter(({ patch }) => Object.keys(patch).length > 0);
    if (real.length === 0) return;
    const undoable = real.map(({ record, patch, stamps }) => {
      const revives = kind === "edit" && record.deletedAt !== null;
      // An undo puts such stamps back, so it must see whether anything under them has changed.
      const after: Fields = {
        ...(revives && { deletedAt: null }),
        ...(stamps && stampedWith(record, patch)),
        ...patch,
      };
      const before = Object.fromEntries(Object.keys(after).map((field) => [field, record[field as keyof Synced]]));
      return { id: record.id, before, after, stamps: stamps && record.stamps };
    });
    this.steps.push({ table, kind, edits: undoable });
    await this.db.put(
      table,
      real.map(({ record, patch, stamps }) =>
        stamps ? applyStamped(record, patch, stamps) : applyPatch(record, patch, kind, this.now),
      ),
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

  /** Stores the logged events, all in one go, and completes the steps. */
  async finish(): Promise<void> {
    await this.create("activityEvent", this.events);
    this.events = [];
    if (!this.imported || this.imported.added.length + this.steps.length === 0) return;
    const { fingerprints } = this.imported;
    const outdated = taskEditsIn(this.steps).filter(
      ({ id, after }) => after.deletedAt === null || fingerprints.has(id),
    );
    for (const ids of batchesOf(outdated.map(({ id }) => id)))
      for (const task of await this.db.get("task", ids)) this.fingerprinted("task", task);
    this.steps.push(this.imported);
  }

  private noteCreated(table: Table, records: readonly { id: string }[]): void {
    const ids = records.map(({ id }) => id);
    if (this.imported) this.imported.added.push({ table, ids });
    else this.steps.push({ table, kind: "create", ids });
  }

  private fingerprinted<R extends Synced>(table: Table, record: R): R {
    if (FINGERPRINTED.includes(table)) this.imported?.fingerprints.set(record.id, fingerprint(table, record));
    return record;
  }
}
