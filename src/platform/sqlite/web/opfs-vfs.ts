// SQLite's file layer in a browser: wa-sqlite's own, made to survive a full disk and a page that has just gone.
import { HeldWrites } from "./held-writes";
import { AccessHandlePoolVFS as Original } from "./wa-sqlite";

const SQLITE_OK = 0;
const SQLITE_FULL = 13;
const SQLITE_IOERR = 10;
/** The database, its journal and a spare. Each is opened at every start. */
const POOL_SIZE = 3;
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
  private readonly writes = new HeldWrites((file, data, offset) => {
    if (super.jWrite(file, data, offset) !== SQLITE_OK) throw new Error("A write was cut short.");
  });

  static async create(name: string, module: unknown): Promise<AccessHandlePoolVFS> {
    for (let attempt = 1; ; attempt++) {
      const vfs = new AccessHandlePoolVFS(name, module);
      try {
        await vfs.isReady();
        // A first visit that was cut short leaves too few files for a database and its journal.
        const lacking = POOL_SIZE - vfs.getCapacity();
        await (lacking < 0 ? vfs.removeCapacity(-lacking) : vfs.addCapacity(lacking));
        return vfs;
      } catch (error) {
        // The worker of a page that has just gone can hold the files a moment longer.
        if (!/NoModificationAllowed|InvalidState/.test(String(error)) || attempt === OPEN_ATTEMPTS) throw error;
        await new Promise((resolve) => setTimeout(resolve, OPEN_RETRY_MS));
        await vfs.close();
      }
    }
  }

  override jWrite(file: number, data: Uint8Array, offset: number): number {
    return asResultCode(() => {
      // What wa-sqlite passes only looks like an array.
      this.writes.write(file, data.subarray(), offset);
      return SQLITE_OK;
    });
  }

  override jRead(file: number, data: Uint8Array, offset: number): number {
    return this.afterWrites(() => super.jRead(file, data, offset));
  }

  override jFileSize(file: number, size: DataView): number {
    return this.afterWrites(() => super.jFileSize(file, size));
  }

  override jTruncate(file: number, size: number): number {
    return this.afterWrites(() => super.jTruncate(file, size));
  }

  override jSync(file: number, flags: number): number {
    return this.afterWrites(() => super.jSync(file, flags));
  }

  override jClose(file: number): number {
    return this.afterWrites(() => super.jClose(file));
  }

  private afterWrites(operation: () => number): number {
    return asResultCode(() => {
      this.writes.release();
      return operation();
    });
  }
}
