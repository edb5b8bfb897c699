import type { Repeats, SqlValue } from "@/db/connection";

import { AccessHandlePoolVFS } from "./opfs-vfs";
import type { Engine, Prepared } from "./sqlite-connection";
import { type Api, apiOf, loadModule, type Module, SQLITE_DONE, SQLITE_ROW, wasmAddress } from "./wa-sqlite";

/** Tells SQLite to make its own copy of a text. */
const TRANSIENT = -1;
const MOST_BYTES_PER_UNIT = 3;
const LEAST_SCRATCH_BYTES = 64 * 1024;

const encoder = new TextEncoder();
// Begun as the worker starts, before the page has asked for the database.
const loading = loadModule({ locateFile: () => wasmAddress });

/** SQLite in WebAssembly. Rows go through its C functions, since wa-sqlite's wrappers cost more than storing them. */
export class WasmSqlite {
  /** Where a text is encoded on its way in. */
  private scratch: Uint8Array = new Uint8Array(0);
  private scratchAddress = 0;

  private constructor(
    private readonly module: Module,
    private readonly api: Api,
  ) {}

  /** `folder` is in the origin's private file system. */
  static async load(folder: string): Promise<WasmSqlite> {
    const module = await loading;
    const api = apiOf(module);
    api.vfs_register(await AccessHandlePoolVFS.create(folder, module), true);
    return new WasmSqlite(module, api);
  }

  async open(file: string): Promise<Engine> {
    const { api } = this;
    const database = await api.open_v2(file);
    return {
      canRepeat: true,
      prepare: (sql) => this.prepare(database, sql),
      exec: async (sql) => void (await api.exec(database, sql)),
      close: async () => void (await api.close(database)),
    };
  }

  private async prepare(database: number, sql: string): Promise<Prepared> {
    const { api } = this;
    for await (const statement of api.statements(database, sql, { unscoped: true })) {
      return {
        execute: async (params, repeats) => {
          params.forEach((param, place) => this.bind(statement, place, param));
          const value = this.step(statement, repeats) === SQLITE_ROW ? api.column(statement, 0) : null;
          // It throws the error of a step that failed.
          await api.reset(statement);
          api.clear_bindings(statement);
          return value;
        },
        finalize: () => api.finalize(statement),
      };
    }
    throw new Error("There is no statement to prepare.");
  }

  /** Gives SQLite's code for the last run, and starts none after a failure. */
  private step(statement: number, repeats: Repeats = { times: 0, places: [], values: [] }): number {
    const { module } = this;
    const { times, places, values } = repeats;
    let code = module._sqlite3_step(statement);
    for (let time = 0, next = 0; time < times && code === SQLITE_DONE; time++) {
      module._sqlite3_reset(statement);
      for (const place of places) this.bind(statement, place, values[next++] ?? null);
      code = module._sqlite3_step(statement);
    }
    return code;
  }

  private bind(statement: number, place: number, value: SqlValue): void {
    const { module } = this;
    const index = place + 1;
    let code: number;
    if (value === null) code = module._sqlite3_bind_null(statement, index);
    else if (typeof value === "string") {
      const { written } = encoder.encodeInto(value, this.scratchFor(value.length * MOST_BYTES_PER_UNIT));
      code = module._sqlite3_bind_text(statement, index, this.scratchAddress, written, TRANSIENT);
    } else if (value === (value | 0)) code = module._sqlite3_bind_int(statement, index, value);
    else code = module._sqlite3_bind_double(statement, index, value);
    if (code !== 0) throw new Error(`SQLite refused a parameter with code ${code}.`);
  }

  private scratchFor(bytes: number): Uint8Array {
    // The view is also emptied whenever WebAssembly's memory grows.
    if (this.scratch.length > bytes) return this.scratch;
    const { module } = this;
    const size = bytes + LEAST_SCRATCH_BYTES;
    const address = module._sqlite3_malloc(size);
    if (address === 0) throw new Error("SQLite is out of memory.");
    module._sqlite3_free(this.scratchAddress);
    this.scratchAddress = address;
    return (this.scratch = module.HEAPU8.subarray(address, address + size));
  }
}
