/** What was entered before there was a database to save it in. */
export interface EarlyEntry {
  key: string;
  text: string;
  /** What "tomorrow" counts from, however late the entry is saved. */
  enteredAt: number;
}

export type Selection = [start: number, end: number];

export interface HalfTyped {
  text: string;
  /** Null unless the field had the focus. */
  selection: Selection | null;
}

/** The app's side of the plain quick-add that a browser shows while it first fetches the app. */
export interface FirstVisit {
  /** Calls back once, when something is typed there or if it has been already. */
  onTyping(callback: () => void): void;
  /** Takes the plain quick-add away. Null if it was not showing. */
  closeField(): HalfTyped | null;
  /** The app has opened, so later starts are quick and go without the plain quick-add. */
  end(): void;
  /** Oldest first. They outlast the page. */
  entries(): EarlyEntry[];
  forget(entry: EarlyEntry): void;
}
