import { type Records, type Table, TABLES } from "@/core/domain/records/records";

import type { Device } from "./workspace";

/** Every record of a table, deleted ones too, in the order of their ids. */
export async function recordsOf<T extends Table>({ workspace, connection }: Device, table: T): Promise<Records[T][]> {
  const ids = connection.sqlite.prepare(`SELECT id FROM ${table}`).pluck().all() as string[];
  return (await workspace.read((db) => db.get(table, ids))).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** The live records without their sync bookkeeping: what an undo has to bring back. */
export async function contentsOf(device: Device) {
  const contents: Record<string, unknown[]> = {};
  for (const table of TABLES) {
    contents[table] = (await recordsOf(device, table))
      .filter(({ deletedAt }) => deletedAt === null)
      .map((record) => ({ ...record, updatedAt: null, stamps: null, base: null }));
  }
  return contents;
}

/** The types of the events that stand, oldest first. */
export async function eventsOf(device: Device) {
  return (await recordsOf(device, "activityEvent")).filter((event) => event.deletedAt === null).map(({ type }) => type);
}

export const refusal = (message: string, field?: string) =>
  expect.objectContaining({ name: "Refusal", message: expect.stringContaining(message), ...(field && { field }) });
