import type { Keywords } from "@/core/domain/ranking/keywords";
import type { Instant, Records, Table } from "@/core/domain/records/records";

import { type LocalValue, readLocalValues } from "./local-values";
import type { Pipeline } from "./pipeline";
import { Session } from "./session";
import { recordsById } from "../tables";

/** One turn in the database's queue: nothing else writes while it lasts. */
export class Reader extends Session {
  constructor(
    pipeline: Pipeline,
    readonly now: Instant,
    public keywords: Keywords,
  ) {
    super(pipeline);
  }

  /** Deleted records are included, and the order is not that of `ids`. */
  get<T extends Table>(table: T, ids: readonly string[]): Promise<Records[T][]> {
    return recordsById(this, table, ids);
  }

  async local<Value>(value: LocalValue<Value>): Promise<Value> {
    return (await readLocalValues<[Value]>(this, value))[0];
  }
}
