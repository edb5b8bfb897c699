// SQLite's thread in a browser. expo-sqlite's own worker needs up to four messages for one statement; this one takes
// any number of statements in one.
import type { Connection, SqlValue, Statement } from "@/db/connection";

import { AccessHandlePoolVFS } from "./opfs-vfs";
import { connect, DATABASE_FILE, type Prepared } from "./sqlite-connection";
import { type Api, apiOf, loadModule, SQLITE_ROW, wasmAddress } from "./wa-sqlite";

export type Request =
  { type: "open" | "close" } | { type: "exec"; sql: string } | { type: "run"; statements: readonly Statement[] };
export type Reply = { results: SqlValue[] } | { error: string };

/** The folder in the origin's private file system. */
const FOLDER = "expo-sqlite";
// One tab has the file to itself, so it can keep its lock, and a journal file that need not grow again for each commit.
// A page ends without closing the database, so a write-ahead log would be read through again at every start.
const PRAGMAS = "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = PERSIST; PRAGMA journal_size_limit = 2000000;";

const loading = loadModule({ locateFile: () => wasmAddress });
let sqlite: Api | undefined;
let connection: Connection | undefined;

async function load(): Promise<Api> {
  const module = await loading;
  const api = apiOf(module);
  api.vfs_register(await AccessHandlePoolVFS.create(FOLDER, module), true);
  return api;
}

async function prepare(api: Api, database: number, sql: string): Promise<Prepared> {
  for await (const statement of api.statements(database, sql, { unscoped: true })) {
    return {
      async execute(params) {
        // Otherwise an integer of over 32 bits is bound as a real number.
        const exact = params.map((param) => (Number.isSafeInteger(param) ? BigInt(param as number) : param));
        api.bind_collection(statement, exact);
        const value = (await api.step(statement)) === SQLITE_ROW ? api.column(statement, 0) : null;
        await api.reset(statement);
        api.clear_bindings(statement);
        return value;
      },
      finalize: () => api.finalize(statement),
    };
  }
  throw new Error("There is no statement to prepare.");
}

async function open(): Promise<Connection> {
  const api = (sqlite ??= await load());
  const database = await api.open_v2(DATABASE_FILE);
  const close = async (): Promise<void> => void (await api.close(database));
  const exec = async (sql: string): Promise<void> => void (await api.exec(database, sql));
  return connect({ prepare: (sql) => prepare(api, database, sql), exec, close }, PRAGMAS).catch(async (error) => {
    await close();
    throw error;
  });
}

async function answer(request: Request): Promise<SqlValue[]> {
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

self.onmessage = ({ data }: MessageEvent<Request>) =>
  answer(data).then(
    (results) => self.postMessage({ results } satisfies Reply),
    (error: unknown) => self.postMessage({ error: String(error) } satisfies Reply),
  );
