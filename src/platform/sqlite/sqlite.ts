import { openDatabaseAsync } from "expo-sqlite";

import type { Connection, SqlResult } from "@/core/db/engine/connection";
import { connect, DATABASE_FILE, PHONE_PRAGMAS, type Prepared } from "./sqlite-connection";

export async function openConnection(): Promise<Connection> {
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
  return connect({ canBindMany: false, prepare, exec, close: () => database.closeAsync() }, PHONE_PRAGMAS);
}
