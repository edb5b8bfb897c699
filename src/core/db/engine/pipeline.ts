import type { Connection, SqlResult, Statement } from "./connection";

/** Writes of this many characters are worth a trip of their own: SQLite stores them while the next are prepared. */
const LARGE_WRITE = 50_000;
/** Beyond this many, the writer waits for SQLite to catch up. */
const LARGEST_BACKLOG = 1_000_000;

const TYPICAL_VALUE = 16;

function sizeOf([, params, bindings]: Statement): number {
  const size = params.reduce<number>((sum, param) => sum + (typeof param === "string" ? param.length : 0), 0);
  return size + TYPICAL_VALUE * (bindings?.values.length ?? 0);
}

/**
 * Sends statements to SQLite's thread in order and in few trips, since each answer queues behind rendering.
 * Reads that are asked for together share a trip, and a write waits for the next one. After a failure nothing more is
 * run and every read rejects, so no write can land outside the transaction that it was meant for.
 */
export class Pipeline {
  private waiting: Statement[] = [];
  private waitingSize = 0;
  /** The trip that will take what is waiting, once one has been asked for. */
  private next: Promise<SqlResult[]> | undefined;
  private last: Promise<unknown> = Promise.resolve();
  private running: Promise<unknown> | undefined;
  private isOver = false;

  constructor(private readonly connection: Connection) {}

  get canBindMany(): boolean {
    return this.connection.canBindMany;
  }

  async read(statement: Statement): Promise<SqlResult> {
    const index = this.waiting.push(statement) - 1;
    return (await this.send())[index] ?? null;
  }

  /** Its failure shows in a later call, and at the latest in the next read. */
  async write(statement: Statement): Promise<void> {
    this.waiting.push(statement);
    this.waitingSize += sizeOf(statement);
    if (this.waitingSize > LARGE_WRITE) this.sendWrites();
    if (this.waitingSize > LARGEST_BACKLOG) await this.running;
  }

  sendWrites(): void {
    this.send().catch(() => undefined);
  }

  /** Waits until SQLite is running none of its statements, and refuses any more. */
  async end(): Promise<void> {
    this.isOver = true;
    await this.last.catch(() => undefined);
  }

  private send(): Promise<SqlResult[]> {
    this.next ??= this.last.then(() => {
      if (this.isOver) throw new Error("This turn in the database's queue is over.");
      const statements = this.waiting;
      [this.waiting, this.waitingSize, this.next] = [[], 0, undefined];
      return (this.running = this.connection.run(statements));
    });
    this.last = this.next;
    return this.next;
  }
}

export async function inTransaction<Result>(
  connection: Connection,
  work: (pipeline: Pipeline) => Promise<Result>,
): Promise<Result> {
  const pipeline = new Pipeline(connection);
  try {
    await pipeline.write(["BEGIN IMMEDIATE", []]);
    const result = await work(pipeline);
    await pipeline.read(["COMMIT", []]);
    return result;
  } catch (error) {
    await pipeline.end();
    await rollBack(connection);
    throw error;
  }
}

/** SQLite refuses if nothing was sent yet, or if it has rolled back already, as it does on a full disk. */
export async function rollBack(connection: Connection): Promise<void> {
  await connection.run([["ROLLBACK", []]]).catch(() => undefined);
}
