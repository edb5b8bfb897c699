// SQLite's thread in a browser. It takes any number of statements in one message.
import "./import-meta";

import type { Connection, SqlResult } from "@/core/db/engine/connection";

import type { PackedBindings } from "./packed-bindings";
import { connect, DATABASE_FILE, FILE_SUFFIXES } from "../sqlite-connection";
import type { Reply, Request } from "./sqlite-messages";
import { WasmSqlite } from "./wasm-sqlite";

/** Where every release has kept the file, in the origin's private file system. */
const FOLDER = "expo-sqlite";
const NO_STORAGE =
  "This browser is not letting Updraft store anything, as happens in a private window or when site data is blocked. " +
  "Open Updraft in an ordinary window, or allow this site to keep data.";

let sqlite: WasmSqlite | undefined;
let connection: Connection<PackedBindings> | undefined;

async function load(): Promise<WasmSqlite> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new Error(NO_STORAGE);
  }
  return WasmSqlite.load(FOLDER);
}

function opened(): Connection<PackedBindings> {
  if (!connection) throw new Error("The database is closed.");
  return connection;
}

async function answer(request: Request): Promise<SqlResult[]> {
  sqlite ??= await load();
  switch (request.type) {
    case "run":
      return opened().run(request.statements);
    case "read":
      return [sqlite.files.readBytes(DATABASE_FILE, request.offset, request.length)];
    case "open":
      connection = await connect(await sqlite.open(DATABASE_FILE), request.pragmas);
      break;
    case "exec":
      await opened().exec(request.sql);
      break;
    case "close":
      await connection?.close();
      connection = undefined;
      break;
    case "remove":
      for (const suffix of FILE_SUFFIXES) sqlite.files.remove(DATABASE_FILE + suffix);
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
    self.postMessage({ error: error instanceof Error ? error.message : String(error) } satisfies Reply);
  }
};
