import type { SqlResult } from "@/core/db/engine/connection";

export const SQLITE_DONE: number;
export const SQLITE_ROW: number;
export const wasmAddress: string;

export function loadModule(options: { locateFile: () => string }): Promise<Module>;
export function apiOf(module: Module): Api;

/** SQLite's C functions. */
export interface Module {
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

/** Databases and statements are addresses in WebAssembly's memory. */
export interface Api {
  vfs_register(vfs: AccessHandlePoolVFS, asDefault: boolean): number;
  open_v2(file: string): Promise<number>;
  exec(database: number, sql: string): Promise<number>;
  close(database: number): Promise<number>;
  statements(database: number, sql: string, options: { unscoped: boolean }): AsyncIterable<number>;
  clear_bindings(statement: number): number;
  /** Bytes are a view of SQLite's memory. */
  column(statement: number, index: number): SqlResult;
  reset(statement: number): Promise<number>;
  finalize(statement: number): Promise<number>;
}

export class AccessHandlePoolVFS {
  constructor(name: string, module: unknown);
  isReady(): Promise<boolean>;
  close(): Promise<void>;
  getCapacity(): number;
  addCapacity(files: number): Promise<number>;
  removeCapacity(files: number): Promise<number>;
  jRead(file: number, data: Uint8Array, offset: number): number;
  jWrite(file: number, data: Uint8Array, offset: number): number;
  jFileSize(file: number, size: DataView): number;
  jClose(file: number): number;
  jTruncate(file: number, size: number): number;
  jSync(file: number, flags: number): number;
}
