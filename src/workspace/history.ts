import type { Instant } from "@/domain/records";

import type { Step } from "./change";

const MAX_ENTRIES = 100;

/** One command, as undo sees it. */
export interface Entry {
  /** What was done, such as "Complete task". It holds no task text. */
  label: string;
  steps: readonly Step[];
  /** Set on a move by key presses, which the next press may extend. */
  run?: { id: string; rowsUp: number; at: Instant };
}

/** What can be undone and redone, oldest first. It lasts until the app closes. */
export class History {
  undoable: readonly Entry[] = [];
  redoable: readonly Entry[] = [];

  did(entry: Entry): void {
    this.undoable = [...this.undoable, entry].slice(-MAX_ENTRIES);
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

  clear(): void {
    this.undoable = [];
    this.redoable = [];
  }
}
