import type { SqlValue } from "@/db/connection";

export const SQLITE_ROW: number;
export const wasmAddress: string;

export function loadModule(options: { locateFile: () => string }): Promise<unknown>;
export function apiOf(module: unknown): Api;

/** Databases and statements are addresses in WebAssembly's memory. */
export interface Api {
  vfs_register(vfs: AccessHandlePoolVFS, asDefault: boolean): number;
  open_v2(file: string): Promise<number>;
  exec(database: number, sql: string): Promise<number>;
  close(database: number): Promise<number>;
  statements(database: number, sql: string, options: { unscoped: boolean }): AsyncIterable<number>;
  bind_collection(statement: number, values: (SqlValue | bigint)[]): number;
  clear_bindings(statement: number): number;
  step(statement: number): Promise<number>;
  column(statement: number, index: number): SqlValue;
  reset(statement: number): Promise<number>;
  finalize(statement: number): Promise<number>;
}

export class AccessHandlePoolVFS {
  constructor(name: string, module: unknown);
  isReady(): Promise<boolean>;
  close(): Promise<void>;
  getCapacity(): number;
  addCapacity(files: number): Promise<number>;
  jRead(file: number, data: Uint8Array, offset: number): number;
  jWrite(file: number, data: Uint8Array, offset: number): number;
  jTruncate(file: number, size: number): number;
  jSync(file: number, flags: number): number;
}
