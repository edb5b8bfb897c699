// What the page and SQLite's worker say to each other.
import type { SqlResult, Statement } from "@/core/db/engine/connection";

import { type PackedBindings, packerInto, roomFor } from "./packed-bindings";

export interface Run {
  type: "run";
  statements: readonly Statement<PackedBindings>[];
  /**
   * Holds all the statements' bindings, and comes back with the reply. A message keeps its buffers until
   * a full collection, so with new ones for each trip an import would take 50 MB more.
   */
  carrier: ArrayBuffer;
}

export type Request =
  | { type: "open"; pragmas: string }
  | { type: "close" | "remove" }
  | { type: "read"; offset: number; length: number }
  | { type: "exec"; sql: string }
  | Run;

export type Reply = { results: SqlResult[]; carrier: ArrayBuffer | undefined } | { error: string };

/** Uses the spare carrier if it is large enough. */
export function runOf(statements: readonly Statement[], spare: ArrayBuffer | undefined): Run {
  const room = statements.reduce((sum, [, , bindings]) => sum + (bindings ? roomFor(bindings) : 0), 0);
  const carrier = spare && spare.byteLength >= room ? spare : new ArrayBuffer(2 * room);
  const pack = packerInto(carrier);
  return {
    type: "run",
    statements: statements.map(([sql, params, bindings]) => [sql, params, bindings && pack(bindings)]),
    carrier,
  };
}
