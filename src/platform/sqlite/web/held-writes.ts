const CAPACITY = 1024 * 1024;
/** A record in the journal is a page's number, the page and a checksum, in three writes. */
const CHECKSUM_BYTES = 4;

/**
 * Joins writes that follow one another in a file, since in a browser each is a costly call.
 *
 * A held write fails later than SQLite made it, though always before the next read or flush. That ends the transaction,
 * and SQLite mends the database from its journal. So a journal's record is never held once it is whole: SQLite goes on
 * to change the page.
 */
export class HeldWrites {
  private readonly bytes = new Uint8Array(CAPACITY);
  private held = { file: 0, offset: 0, length: 0 };
  private lastLength = 0;

  /** `writeThrough` throws if it fails. */
  constructor(private readonly writeThrough: (file: number, data: Uint8Array, offset: number) => void) {}

  write(file: number, data: Uint8Array, offset: number): void {
    const { held } = this;
    const follows = file === held.file && offset === held.offset + held.length;
    const endsRecord = data.length === CHECKSUM_BYTES && this.lastLength > CHECKSUM_BYTES;
    this.lastLength = data.length;
    if (!follows || held.length + data.length > CAPACITY) this.release();
    if (this.held.length === 0) this.held = { file, offset, length: 0 };
    this.bytes.set(data, this.held.length);
    this.held.length += data.length;
    if (endsRecord) this.release();
  }

  /** Call it before anything else is done with any file. */
  release(): void {
    const { file, offset, length } = this.held;
    this.held.length = 0;
    if (length > 0) this.writeThrough(file, this.bytes.subarray(0, length), offset);
  }
}
