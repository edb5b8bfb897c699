import type { Connection, SqlValue } from "@/db/connection";
import { connect, type Execute } from "./sqlite-connection";

const execute: Execute = async (statement, params) => {
  const [row = {}] = await (await statement.executeAsync<Record<string, SqlValue>>(params)).getAllAsync();
  return Object.values(row)[0] ?? null;
};

export function openConnection(): Promise<Connection> {
  return connect("PRAGMA journal_mode = WAL;", execute);
}
