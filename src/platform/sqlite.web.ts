import type { SqlValue } from "@/db/connection";
import type * as native from "./sqlite";
import { connect, type Execute } from "./sqlite-connection";

/** The part of expo-sqlite's statement that speaks to its worker. */
interface WorkerStatement {
  runAsync(database: object, params: SqlValue[], blobs: [], byPosition: true): Promise<{ firstRowValues: SqlValue[] }>;
  resetAsync(database: object): Promise<void>;
}

/**
 * The library's own reads take three round trips to the worker, and each answer queues behind rendering.
 * The call beneath them takes one. The worker keeps the order of messages, so the reset need not be waited for.
 */
const execute: Execute = async (statement, params, { nativeDatabase }) => {
  const inWorker: WorkerStatement = statement["nativeStatement"];
  const { firstRowValues } = await inWorker.runAsync(nativeDatabase, params, [], true);
  if (firstRowValues.length > 0) void inWorker.resetAsync(nativeDatabase);
  return firstRowValues[0] ?? null;
};

export const openConnection: typeof native.openConnection = async () => {
  if (!isSecureContext) throw new Error("A browser keeps Updraft's data only on https or localhost.");
  // One tab has the file to itself, so it can keep its lock and its journal file. A page ends without closing the
  // database, so a write-ahead log would be read through again at every start.
  return connect("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;", execute);
};
