/** This running copy of the app. A browser can run several, of which only one may have the database. */
export interface Instance {
  /** Resolves to false if another copy has the database. */
  claim(): Promise<boolean>;
  /** Asks the other copy to let go, and resolves once this one has the database. */
  takeOver(): Promise<void>;
  /** `finish` runs before this copy ends, whether for another one or for a new version. */
  beforeLeaving(finish: () => Promise<void>): void;
  /** Starts afresh, where the platform can. */
  restart?: () => void;
  /** Calls `onReady` when a new version is waiting and the person is at work; `apply` switches to it. */
  watchForUpdates(onReady: (apply: () => void) => void): () => void;
}
