import type { LocalValue } from "@/core/db/engine/local-values";
import type { Reader } from "@/core/db/engine/reader";
import { type Topic, topicOf } from "@/core/db/write/transaction";

/** A read that a screen keeps up to date. */
export interface Query<Result> {
  /** Names the query and its arguments. It must be JSON. */
  key: readonly unknown[];
  /** The changes after which it runs again. It also runs again when the day changes. */
  topics: readonly Topic[];
  run: (db: Reader) => Promise<Result>;
}

export function localValueQuery<Value>(local: LocalValue<Value>): Query<Value> {
  return { key: ["local", local.key], topics: [topicOf(local)], run: (db) => db.local(local) };
}
