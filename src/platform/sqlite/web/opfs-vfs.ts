// SQLite's file layer in a browser: wa-sqlite's own, made to survive a full disk and a page that has just gone.
import { SQLITE_FULL, SQLITE_IOERR, SQLITE_OK, SQLITE_OPEN_READONLY } from "@journeyapps/wa-sqlite";
import { AccessHandlePoolVFS } from "@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js";

/** SQLite names an open file by an address in its memory, so never by this. */
const OWN_FILE_ID = -1;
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

export class OpfsVfs extends AccessHandlePoolVFS {
  static async create(name: string, module: unknown): Promise<OpfsVfs> {
    for (let attempt = 1; ; attempt++) {
      const vfs = new OpfsVfs(name, module);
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

  /** Reads past SQLite, so it works on a damaged file too. */
  readBytes(name: string, offset: number, most: number): Uint8Array {
    const answer = new DataView(new ArrayBuffer(BigInt64Array.BYTES_PER_ELEMENT));
    if (this.jOpen(name, OWN_FILE_ID, SQLITE_OPEN_READONLY, answer) !== SQLITE_OK) throw new Error("There is no file.");
    super.jFileSize(OWN_FILE_ID, answer);
    const bytes = new Uint8Array(Math.max(0, Math.min(most, Number(answer.getBigInt64(0, true)) - offset)));
    super.jRead(OWN_FILE_ID, bytes, offset);
    super.jClose(OWN_FILE_ID);
    return bytes;
  }

  remove(name: string): void {
    super.jDelete(name, 0);
  }

  override jWrite(file: number, data: Uint8Array, offset: number): number {
    return asResultCode(() => super.jWrite(file, data, offset));
  }

  override jRead(file: number, data: Uint8Array, offset: number): number {
    return asResultCode(() => super.jRead(file, data, offset));
  }

  override jFileSize(file: number, size: DataView): number {
    return asResultCode(() => super.jFileSize(file, size));
  }

  override jTruncate(file: number, size: number): number {
    return asResultCode(() => super.jTruncate(file, size));
  }

  override jSync(file: number, flags: number): number {
    return asResultCode(() => super.jSync(file, flags));
  }

  override jClose(file: number): number {
    return asResultCode(() => super.jClose(file));
  }

  override jDelete(name: string, syncFolder: number): number {
    return asResultCode(() => super.jDelete(name, syncFolder));
  }
}
