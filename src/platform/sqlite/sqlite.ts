import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

import type { Connection, SqlResult } from "@/core/db/engine/connection";
import type { DatabaseFile } from "@/core/ports/database-file";

import { SALVAGE_PRAGMAS, WAL_PRAGMAS } from "./pragmas";
import { connect, DATABASE_FILE, FILE_SUFFIXES, type Prepared } from "./sqlite-connection";

async function open(pragmas: string): Promise<Connection> {
  const database = await openDatabaseAsync(DATABASE_FILE);
  async function prepare(sql: string): Promise<Prepared> {
    const statement = await database.prepareAsync(sql);
    return {
      async execute(params) {
        const [row = {}] = await (await statement.executeAsync<Record<string, SqlResult>>(params)).getAllAsync();
        return Object.values(row)[0] ?? null;
      },
      finalize: () => statement.finalizeAsync(),
    };
  }
  const exec = (sql: string): Promise<void> => database.execAsync(sql);
  return connect({ canBindMany: false, prepare, exec, close: () => database.closeAsync() }, pragmas);
}

/** expo-sqlite names its folder by a path, and expo-file-system takes addresses. */
export const fileOnPhone = (suffix = ""): File =>
  new File(`file://${encodeURI(defaultDatabaseDirectory)}`, DATABASE_FILE + suffix);

export const databaseFile: DatabaseFile = {
  open: () => open(WAL_PRAGMAS),
  openDamaged: () => open(SALVAGE_PRAGMAS),
  async remove() {
    for (const file of FILE_SUFFIXES.map(fileOnPhone)) if (file.exists) file.delete();
  },
};
