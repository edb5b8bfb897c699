import type { Instant } from "@/core/domain/records/records";

import type { Step } from "./steps";

const MAX_ENTRIES = 100;
/** Bounds the memory that bulk edits pin. The largest entry is not counted, so that a whole import stays undoable. */
const MAX_RECORDS = 50_000;

/** One command, as undo sees it. */
export interface Entry {
  /** What was done, such as "Complete task". It holds no task text. */
  label: string;
  steps: readonly Step[];
  /** Set on a move by key presses, which the next press may extend. */
  run?: { id: string; rowsUp: number; at: Instant };
}

function recordCount({ steps }: Entry): number {
  const counts = steps.map((step) => {
    if (step.kind === "import") return step.fingerprints.size;
    return "ids" in step ? step.ids.length : "edits" in step ? step.edits.length : 0;
  });
  return counts.reduce((sum, count) => sum + count, 0);
}

/** The newest entries that fit the limits. */
function newest(entries: readonly Entry[]): Entry[] {
  let [kept, records, largest] = [0, 0, 0];
  for (const count of entries.slice(-MAX_ENTRIES).map(recordCount).reverse()) {
    records += count;
    largest = Math.max(largest, count);
    if (records - largest > MAX_RECORDS) break;
    kept++;
  }
  return entries.slice(-kept);
}

/** What can be undone and redone, oldest first. It lasts until the app closes. */
export class History {
  undoable: readonly Entry[] = [];
  redoable: readonly Entry[] = [];

  did(entry: Entry): void {
    this.undoable = newest([...this.undoable, entry]);
    this.redoable = [];
  }

  undid(entry: Entry, inverse: Entry): void {
    this.forget(entry);
    this.redoable = [...this.redoable, inverse];
  }

  redid(entry: Entry, inverse: Entry): void {
    this.redoable = this.redoable.filter((other) => other !== entry);
    this.undoable = [...this.undoable, inverse];
  }

  forget(entry: Entry): void {
    this.undoable = this.undoable.filter((other) => other !== entry);
  }

  /** Sync has met another device's version of a record, so undoing an import must leave that record alone. */
  foundInAccount(id: string): void {
    for (const { steps } of this.undoable) {
      const last = steps.at(-1);
      if (last?.kind === "import") last.inAccount.add(id);
    }
  }

  /** The account never heard of the deletes that these imports reversed, so undoing them must not send it any. */
  rejoinedAccount(): void {
    const edits = this.undoable
      .filter(({ steps }) => steps.at(-1)?.kind === "import")
      .flatMap(({ steps }) => steps.flatMap((step) => ("edits" in step ? step.edits : [])));
    for (const { id, after } of edits) if (after.deletedAt === null) this.foundInAccount(id);
  }

  clear(): void {
    this.undoable = [];
    this.redoable = [];
  }
}
