import { Factory, SQLITE_DONE, SQLITE_ROW } from "@journeyapps/wa-sqlite";
import loadModule from "@journeyapps/wa-sqlite/dist/wa-sqlite.mjs";
import wasmAddress from "@journeyapps/wa-sqlite/dist/wa-sqlite.wasm";

import type { SqlResult, SqlValue } from "@/core/db/engine/connection";

import { OpfsVfs } from "./opfs-vfs";
import { endOfText, IS_NULL, IS_NUMBER, MOST_BYTES_PER_UNIT, type PackedBindings } from "./packed-bindings";
import type { Engine, Prepared } from "../sqlite-connection";

/** SQLite's C functions, as the build exports them. Statements are addresses in WebAssembly's memory. */
interface Module {
  HEAPU8: Uint8Array;
  _sqlite3_malloc(bytes: number): number;
  _sqlite3_free(address: number): void;
  _sqlite3_bind_null(statement: number, index: number): number;
  _sqlite3_bind_int(statement: number, index: number, value: number): number;
  _sqlite3_bind_double(statement: number, index: number, value: number): number;
  _sqlite3_bind_text(statement: number, index: number, address: number, bytes: number, destructor: number): number;
  _sqlite3_step(statement: number): number;
  _sqlite3_reset(statement: number): number;
}

/** Whether SQLite must make its own copy of a text, or the text stays in place for as long as it is bound. */
const [TRANSIENT, STATIC] = [-1, 0];
const SPARE_BYTES = 64 * 1024;

const encoder = new TextEncoder();
// Begun as the worker starts, before the page has asked for the database.
const loading: Promise<Module> = loadModule({ locateFile: () => wasmAddress });

/** SQLite in WebAssembly. Rows go through its C functions, since wa-sqlite's wrappers cost more than storing them. */
export class WasmSqlite {
  /** Where in WebAssembly's memory texts are put on their way in. */
  private scratch = { address: 0, size: 0 };

  private constructor(
    private readonly module: Module,
    private readonly api: SQLiteAPI,
    readonly files: OpfsVfs,
  ) {}

  /** `folder` is in the origin's private file system. */
  static async load(folder: string): Promise<WasmSqlite> {
    const module = await loading;
    const api = Factory(module);
    const files = await OpfsVfs.create(folder, module);
    api.vfs_register(files as unknown as SQLiteVFS, true);
    return new WasmSqlite(module, api, files);
  }

  async open(file: string): Promise<Engine<PackedBindings>> {
    const { api } = this;
    const database = await api.open_v2(file);
    return {
      canBindMany: true,
      prepare: (sql) => this.prepare(database, sql),
      exec: async (sql) => void (await api.exec(database, sql)),
      close: async () => void (await api.close(database)),
    };
  }

  private async prepare(database: number, sql: string): Promise<Prepared<PackedBindings>> {
    const { api } = this;
    for await (const statement of api.statements(database, sql, { unscoped: true })) {
      return {
        execute: async (params, bindings) => {
          params.forEach((param, place) => this.bind(statement, place, param));
          const code = this.module._sqlite3_step(statement);
          if (bindings && code === SQLITE_DONE) this.repeat(statement, bindings);
          const column = code === SQLITE_ROW ? (api.column(statement, 0) as SqlResult) : null;
          // Bytes are a view of SQLite's memory.
          const value = column instanceof Uint8Array ? column.slice() : column;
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

  /** Stops at the first run that fails. */
  private repeat(statement: number, { times, places, lengths, numbers, texts }: PackedBindings): void {
    const { module } = this;
    this.scratchFor(texts.length).set(texts);
    for (let time = 0, index = 0, start = this.scratch.address; time < times; time++) {
      module._sqlite3_reset(statement);
      for (const place of places) {
        const length = lengths[index] as number;
        if (length === IS_NULL) this.bind(statement, place, null);
        else if (length === IS_NUMBER) this.bind(statement, place, numbers[index] as number);
        else {
          const end = endOfText(module.HEAPU8, start, length);
          checkBound(module._sqlite3_bind_text(statement, place + 1, start, end - start, STATIC));
          start = end + 1;
        }
        index++;
      }
      if (module._sqlite3_step(statement) !== SQLITE_DONE) return;
    }
  }

  private bind(statement: number, place: number, value: SqlValue): void {
    const { module } = this;
    if (value === null) checkBound(module._sqlite3_bind_null(statement, place + 1));
    else if (typeof value === "string") {
      const bytes = encoder.encodeInto(value, this.scratchFor(value.length * MOST_BYTES_PER_UNIT)).written;
      checkBound(module._sqlite3_bind_text(statement, place + 1, this.scratch.address, bytes, TRANSIENT));
    } else if (value === (value | 0)) checkBound(module._sqlite3_bind_int(statement, place + 1, value));
    else checkBound(module._sqlite3_bind_double(statement, place + 1, value));
  }

  private scratchFor(most: number): Uint8Array {
    const { module } = this;
    if (this.scratch.size <= most) {
      const address = module._sqlite3_malloc(most + SPARE_BYTES);
      if (address === 0) throw new Error("SQLite is out of memory.");
      module._sqlite3_free(this.scratch.address);
      this.scratch = { address, size: most + SPARE_BYTES };
    }
    const { address, size } = this.scratch;
    return module.HEAPU8.subarray(address, address + size);
  }
}

function checkBound(code: number): void {
  if (code !== 0) throw new Error(`SQLite refused a parameter with code ${code}.`);
}
