// Stands in for expo-sqlite's native module, with real SQLite behind it.
import Sqlite from "better-sqlite3";

/** The phone's storage. It lasts for one test, so the app can be closed and opened again within it. */
class Disk {
  sqlite = new Sqlite(":memory:");
  drafts = new Map<string, string>();
  /** While set, every commit fails as it does on a full disk. */
  full = false;

  wipe() {
    this.sqlite = new Sqlite(":memory:");
    this.drafts.clear();
    this.full = false;
  }
}

export const disk = new Disk();

export async function openDatabaseAsync() {
  const { sqlite } = disk;
  return {
    execAsync: async (sql: string) => void sqlite.exec(sql),
    closeAsync: async () => {},
    async prepareAsync(sql: string) {
      const statement = sqlite.prepare(sql);
      return {
        finalizeAsync: async () => {},
        async executeAsync(params: unknown[]) {
          if (disk.full && sql === "COMMIT") throw new Error("database or disk is full");
          const rows = statement.reader ? statement.all(params) : (statement.run(params), []);
          return { getAllAsync: async () => rows };
        },
      };
    },
  };
}

export const Storage = {
  getItemSync: (key: string) => disk.drafts.get(key) ?? null,
  setItemAsync: async (key: string, text: string) => void disk.drafts.set(key, text),
  removeItemAsync: async (key: string) => disk.drafts.delete(key),
};
