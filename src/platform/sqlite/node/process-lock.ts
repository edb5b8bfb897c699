import Sqlite from "better-sqlite3";

/**
 * Takes a lock that one process can hold at a time, and gives the function that frees it, or null if it is taken.
 * It is SQLite's lock on an empty file, which the system frees when a process is killed.
 */
export function tryLock(path: string): (() => void) | null {
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.exec("PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE");
    return () => void file.close();
  } catch (error) {
    file.close();
    if ((error as { code?: string }).code === "SQLITE_BUSY") return null;
    throw error;
  }
}
