import type { IncomingFile } from "./picker";

/** It has its name only once it is finished, so a crash leaves no half of a backup. */
export interface UnfinishedFile {
  /** Appends bytes, or a text as UTF-8. */
  write: (part: string | Uint8Array) => void;
  finish(): Promise<void>;
  discard(): void;
}

/** A store may call a file that is not finished by its name and this. */
export const UNFINISHED_SUFFIX = ".unfinished";

/** A folder of the app's own, apart from the database so that it outlives damage to that. */
export interface BackupStore {
  list(): Promise<{ name: string; size: number }[]>;
  create(name: string): UnfinishedFile;
  /** Stores the database's file. No statement may be running. */
  copyDatabase(name: string): Promise<void>;
  open(name: string): Promise<IncomingFile>;
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;
}

/** The `updraft` process that serves the web app. It keeps copies where a browser cannot evict them. */
export interface BackupMirror {
  /** Null if something else serves the app, or the process is not running. */
  describe(): Promise<{ folder: string; copies: number } | null>;
  /** Finishes any removal that is owed, and hands over this backup unless the process has it. */
  update(latest: { name: string; day: string } | null): Promise<void>;
  /** Removes this workspace's copies now, or else at the first `update` that reaches the process. */
  removeAll(): Promise<void>;
}
