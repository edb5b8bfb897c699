/** Half-typed text, by the field that it was typed in. Reading is immediate, and writing never waits or throws. */
export interface Drafts {
  read(key: string): string | null;
  /** Null forgets the draft. */
  write(key: string, text: string | null): void;
  clear(): Promise<void>;
}

/** The key of the Task List's quick-add. */
export const QUICK_ADD_DRAFT = "add:";
