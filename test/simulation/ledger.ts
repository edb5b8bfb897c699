import type { Records, Synced, Table, Task, TextCopy } from "@/core/domain/records/records";
import { editStamp, stampName, TYPED_FIELDS } from "@/core/domain/merge/stamps";

import { MARK } from "./edits";

/** Records by `<table> <id>`. */
export type Contents = Map<string, Synced>;

export const keyOf = (table: Table, id: string) => `${table} ${id}`;

export const liveKeys = (contents: Contents, table: Table) =>
  [...contents].flatMap(([key, { deletedAt }]) => (key.startsWith(`${table} `) && deletedAt === null ? key : []));

/** One record as a person's command wrote it. */
export interface Write {
  now: number;
  table: Table;
  before: Synced | undefined;
  after: Records[Table];
}

export class Violation extends Error {
  constructor(guarantee: number, detail: string) {
    super(`Guarantee ${guarantee}: ${detail}`);
  }
}

const BOOKKEEPING = new Set(["id", "updatedAt", "stamps", "pending", "rev", "base", "extra"]);

/** Names each field's present version. Stamps serve only to tell two writes of one value apart: they are never compared. */
function versionsOf(record: Synced): Map<string, string> {
  const versions = new Map<string, string>();
  for (const [field, value] of Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1))) {
    if (BOOKKEEPING.has(field)) continue;
    const name = stampName(field);
    const shown = field === "deletedAt" ? value !== null : value;
    const stamped = `${name} at ${record.stamps[name] ?? 0}/${record.stamps[`${name}Edit`] ?? ""}:`;
    versions.set(name, `${versions.get(name) ?? stamped} ${JSON.stringify(shown)}`);
  }
  return versions;
}

const markIn = (text: string | undefined) => MARK.exec(text ?? "")?.[0];

interface History {
  /** Versions that somebody saw and wrote over with `next`, and whether their clock was behind the record at the time. */
  overwritten: Map<string, { device: string; next: string | undefined; wasBehind: boolean }>;
  /** Typed marks that nobody has knowingly removed, with who typed each in this episode. */
  marks: Map<string, string | null>;
  /** By any command but the undo of an import. */
  wasDeleted?: boolean;
  /** A device withdrew its version or kept it to itself, and the account may have no other. */
  mayBeAbsent?: boolean;
}

/** What people did, as seen from outside sync, and so what must hold once all devices have synced. */
export class Ledger {
  private readonly rows = new Map<string, History>();
  private readonly knownMarks = new Set<string>();
  private readonly knownCopies = new Set<string>();
  /** In this episode: who wrote each task's text or notes, and which rows each device edited in person. */
  private writers = new Map<string, Set<string>>();
  private edited = new Map<string, Set<string>>();

  editedBy(device: string): ReadonlySet<string> {
    return this.edited.get(device) ?? new Set();
  }

  wrote(device: string, { now, table, before, after }: Write, isImport: boolean): void {
    const key = keyOf(table, after.id);
    const isNew = !this.rows.has(key);
    const history = this.historyOf(key);
    if (!before || before.stamps.deletedAt !== after.stamps.deletedAt) addTo(this.edited, device, key);
    // The account may have purged it.
    history.mayBeAbsent ||= isImport && isNew;
    history.wasDeleted ||= after.deletedAt !== null;

    const current = versionsOf(after);
    for (const [name, version] of before ? versionsOf(before) : []) {
      if (version !== current.get(name))
        history.overwritten.set(version, { device, next: current.get(name), wasBehind: now < before!.updatedAt });
    }
    if (table === "task" && !isImport) this.typed(device, history, before as Task | undefined, after as Task);
    if (table === "textCopy") {
      const { id, taskId, value, deletedAt } = after as TextCopy;
      this.knownCopies.add(id);
      if (deletedAt !== null) this.rows.get(keyOf("task", taskId))?.marks.delete(markIn(value) ?? "");
    }
  }

  /** Undoing or redoing an import overwrites nothing, and takes back the device's writes that led from the version put back. */
  rewound(device: string, { table, before, after }: Write): void {
    const history = this.historyOf(keyOf(table, after.id));
    const { overwritten, marks } = history;
    history.mayBeAbsent ||= after.deletedAt !== null;
    const writtenOverWith = (version: string | undefined) =>
      [...overwritten].find(([, by]) => by.device === device && by.next === version)?.[0];
    for (const [name, putBack] of versionsOf(after)) {
      let version = before && versionsOf(before).get(name);
      while (version !== putBack && (version = writtenOverWith(version))) overwritten.delete(version);
      overwritten.delete(putBack);
    }
    for (const field of table === "task" && before ? TYPED_FIELDS : []) {
      const old = markIn((before as Task)[field]);
      if (old && old !== markIn((after as Task)[field])) marks.delete(old);
    }
  }

  /** The device deleted the row while it was in no account, so what it did to the row need not arrive. */
  leftBehind(device: string, key: string): void {
    const history = this.historyOf(key);
    history.mayBeAbsent = true;
    for (const [version, by] of history.overwritten) if (by.device === device) history.overwritten.delete(version);
    for (const [mark, typist] of history.marks) if (typist === device) history.marks.delete(mark);
  }

  /** A purge has erased the row. */
  forget(key: string): void {
    this.rows.delete(key);
  }

  /** The row came back after a purge. Only what `keeper` has typed into it in this episode must have survived. */
  restart(key: string, keeper: string | undefined): void {
    const marks = [...(this.rows.get(key)?.marks ?? [])].filter(([, device]) => device === keeper);
    this.rows.set(key, { ...this.rows.get(key), overwritten: new Map(), marks: new Map(marks) });
  }

  /** Ends an episode. `lossGuarantee` is the one that a missing row breaks. */
  check(
    contents: Contents,
    { lossGuarantee, allowsNeedlessCopies }: { lossGuarantee: number; allowsNeedlessCopies: boolean },
  ): void {
    const copies = [...contents].filter(([key]) => key.startsWith("textCopy ")).map(([, copy]) => copy as TextCopy);
    const kept = new Set(
      copies.filter(({ deletedAt }) => deletedAt === null).map((copy) => copy.taskId + markIn(copy.value)),
    );

    for (const [key, { overwritten, marks, wasDeleted, mayBeAbsent }] of this.rows) {
      const record = contents.get(key);
      if (!record && mayBeAbsent) continue;
      if (!record) throw new Violation(lossGuarantee, `${key} is gone`);
      if (record.deletedAt !== null && !wasDeleted && marks.size > 0)
        throw new Violation(10, `undoing an import took away ${key}, which somebody typed into`);
      for (const version of versionsOf(record).values()) {
        const lost = overwritten.get(version);
        if (lost) throw new Violation(lost.wasBehind ? 4 : 2, `an edit to ${key} is lost: it holds ${version} again`);
      }
      for (const mark of marks.keys()) {
        const isShown = TYPED_FIELDS.some((field) => markIn((record as Task)[field]) === mark);
        if (!isShown && !kept.has(record.id + mark)) throw new Violation(3, `${mark}, typed into ${key}, is lost`);
        marks.set(mark, null);
      }
    }

    for (const key of contents.keys()) {
      const isUnexplained =
        !this.rows.has(key) && !key.startsWith("textCopy ") && contents.get(key)!.deletedAt === null;
      if (isUnexplained && !/^(keyword|tag) /.test(key)) throw new Violation(5, `nobody made ${key}`);
    }
    for (const { id, taskId, field } of copies) {
      const isNeedless = !this.knownCopies.has(id) && (this.writers.get(taskId + field)?.size ?? 0) < 2;
      if (isNeedless && !allowsNeedlessCopies && !this.rows.get(keyOf("task", taskId))?.mayBeAbsent)
        throw new Violation(5, `${taskId} has a copy of its ${field}, and no clash`);
      this.knownCopies.add(id);
    }
    this.writers = new Map();
    this.edited = new Map();
  }

  private historyOf(key: string): History {
    if (!this.rows.has(key)) this.rows.set(key, { overwritten: new Map(), marks: new Map() });
    return this.rows.get(key)!;
  }

  private typed(device: string, { marks }: History, before: Task | undefined, after: Task): void {
    for (const field of TYPED_FIELDS) {
      if (before?.[field] === after[field]) continue;
      addTo(this.writers, after.id + field, device);
      const [old, mark] = [markIn(before?.[field]), markIn(after[field])];
      if (old === mark) continue;
      if (old) marks.delete(old);
      // A repeat's successor is given text that was typed elsewhere.
      const isEdit = before && editStamp(after, field) > editStamp(before, field);
      if (mark && (isEdit || !this.knownMarks.has(mark))) marks.set(mark, device);
      if (mark) this.knownMarks.add(mark);
    }
  }
}

function addTo(sets: Map<string, Set<string>>, key: string, item: string): void {
  sets.set(key, (sets.get(key) ?? new Set()).add(item));
}
