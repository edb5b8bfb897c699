// SQLite's thread in a browser. expo-sqlite's own worker needs up to four messages for one statement; this one takes
// any number of statements in one.
import type { Connection, SqlResult } from "@/core/db/engine/connection";

import type { PackedBindings } from "./packed-bindings";
import { connect, DATABASE_FILE } from "../sqlite-connection";
import type { Reply, Request } from "./sqlite-messages";
import { WasmSqlite } from "./wasm-sqlite";

const FOLDER = "expo-sqlite";
// One tab has the file to itself, so it can keep its lock, and a journal file that need not grow again for each commit.
// A page ends without closing the database, so a write-ahead log would be read through again at every start.
const PRAGMAS = "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = PERSIST; PRAGMA journal_size_limit = 2000000;";

let sqlite: WasmSqlite | undefined;
let connection: Connection<PackedBindings> | undefined;

async function open(): Promise<Connection<PackedBindings>> {
  const engine = await (sqlite ??= await WasmSqlite.load(FOLDER)).open(DATABASE_FILE);
  return connect(engine, PRAGMAS).catch(async (error: unknown) => {
    await engine.close();
    throw error;
  });
}

async function answer(request: Request): Promise<SqlResult[]> {
  if (request.type === "open") connection = await open();
  if (!connection) throw new Error("The database is closed.");
  if (request.type === "run") return connection.run(request.statements);
  if (request.type === "exec") await connection.exec(request.sql);
  if (request.type === "close") {
    await connection.close();
    connection = undefined;
  }
  return [];
}

self.onmessage = async ({ data }: MessageEvent<Request>) => {
  try {
    const results = await answer(data);
    const carrier = data.type === "run" ? data.carrier : undefined;
    const buffers = results.flatMap((result) => (result instanceof Uint8Array ? result.buffer : []));
    self.postMessage({ results, carrier } satisfies Reply, { transfer: carrier ? [...buffers, carrier] : buffers });
  } catch (error) {
    self.postMessage({ error: String(error) } satisfies Reply);
  }
};
