// SQLite's file layer in a browser: wa-sqlite's own, made to survive a full disk and a page that has just gone.
import { AccessHandlePoolVFS as Original } from "./wa-sqlite";

const SQLITE_FULL = 13;
const SQLITE_IOERR = 10;
const POOL_SIZE = 6;
const OPEN_ATTEMPTS = 50;
const OPEN_RETRY_MS = 100;

/** The original throws through WebAssembly, which skips SQLite's own recovery and leaks its stack until memory is corrupt. */
function asResultCode(operation: () => number): number {
  try {
    return operation();
  } catch (error) {
    return (error as Error).name === "QuotaExceededError" ? SQLITE_FULL : SQLITE_IOERR;
  }
}

export class AccessHandlePoolVFS extends Original {
  static async create(name: string, module: unknown): Promise<AccessHandlePoolVFS> {
    for (let attempt = 1; ; attempt++) {
      const vfs = new AccessHandlePoolVFS(name, module);
      try {
        await vfs.isReady();
        // A first visit that was cut short leaves too few files for a database and its journal.
        await vfs.addCapacity(POOL_SIZE - vfs.getCapacity());
        return vfs;
      } catch (error) {
        // The worker of a page that has just gone can hold the files a moment longer.
        if (!/NoModificationAllowed|InvalidState/.test(String(error)) || attempt === OPEN_ATTEMPTS) throw error;
        await new Promise((resolve) => setTimeout(resolve, OPEN_RETRY_MS));
        await vfs.close();
      }
    }
  }

  override jRead(file: number, data: Uint8Array, offset: number): number {
    return asResultCode(() => super.jRead(file, data, offset));
  }

  override jWrite(file: number, data: Uint8Array, offset: number): number {
    return asResultCode(() => super.jWrite(file, data, offset));
  }

  override jTruncate(file: number, size: number): number {
    return asResultCode(() => super.jTruncate(file, size));
  }

  override jSync(file: number, flags: number): number {
    return asResultCode(() => super.jSync(file, flags));
  }
}
