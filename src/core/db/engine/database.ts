import type { Keywords } from "@/core/domain/ranking/keywords";
import { type Instant, TABLES } from "@/core/domain/records/records";

import type { Connection } from "./connection";
import { type BeforeMigrating, migrate } from "../migrations/migrate";
import { inTransaction, Pipeline, rollBack } from "./pipeline";
import { Reader } from "./reader";
import { Session } from "./session";
import { reportingStorageErrors } from "./storage-error";
import { readKeywords, type Topic, Transaction } from "../write/transaction";

export type ChangeListener = (changed: ReadonlySet<Topic>) => void;

/** One connection behind one queue. So transactions never overlap, and a read sees only what is committed. */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  /** The turn at the end of the queue, if it is for reading and has not begun. */
  private readTurn: { reader: Promise<Reader>; reads: Promise<unknown>[] } | undefined;
  private waiting = 0;
  /** SQLite changes it whenever another connection commits. */
  private dataVersion: unknown;
  private readonly listeners = new Set<ChangeListener>();

  private constructor(
    private readonly connection: Connection,
    private readonly clock: () => Instant,
    /** As last committed. */
    public keywords: Keywords,
  ) {}

  static async open(
    connection: Connection,
    clock: () => Instant,
    beforeMigrating?: BeforeMigrating,
  ): Promise<Database> {
    const guarded = reportingStorageErrors(connection);
    await migrate(guarded, clock(), beforeMigrating);
    return new Database(guarded, clock, await readKeywords(new Session(new Pipeline(guarded))));
  }

  /** Reads that wait next to each other run together, so their statements share trips and their results a render. */
  read<Result>(query: (db: Reader) => Promise<Result>): Promise<Result> {
    const { reader, reads } = this.readTurn ?? this.addReadTurn();
    const result = reader.then(query);
    reads.push(result);
    return result;
  }

  /** All of the work is stored, or none of it. It must not call `read` or `write`, which would wait for it. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const [tx, result] = await inTransaction(this.connection, async (pipeline) => {
        if (this.connection.isShared) await this.noticeOtherWriters(pipeline);
        const begun = new Transaction(pipeline, this.clock(), this.keywords);
        return [begun, await work(begun)] as const;
      });
      this.keywords = tx.keywords;
      for (const effect of tx.afterCommit) effect();
      if (tx.changed.size > 0) this.announce(tx.changed);
      return result;
    });
  }

  /** Whether any other work is waiting behind the turn that is running. */
  get isAwaited(): boolean {
    return this.waiting > 0;
  }

  /** The listener hears of each commit. Gives the function that ends the subscription. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Rewrites the file and empties its journal, both of which keep the bytes of erased rows. */
  scrub(): Promise<void> {
    return this.enqueue(async () => {
      const [limit] = await this.connection.run([["PRAGMA journal_size_limit", []]]);
      await this.connection.exec(
        `PRAGMA journal_size_limit = 0; VACUUM; PRAGMA wal_checkpoint(TRUNCATE); PRAGMA journal_size_limit = ${Number(limit)}`,
      );
    });
  }

  /** Finishes the work that is queued first. */
  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }

  private addReadTurn(): NonNullable<Database["readTurn"]> {
    const reads: Promise<unknown>[] = [];
    const pipeline = new Pipeline(this.connection);
    const { isShared } = this.connection;
    const reader = this.enqueue(async () => {
      if (this.readTurn?.reads === reads) this.readTurn = undefined;
      if (isShared) {
        // Within a transaction, the turn's statements all see one state of the file.
        await pipeline.write(["BEGIN", []]);
        await this.noticeOtherWriters(pipeline);
      }
      return new Reader(pipeline, this.clock(), this.keywords);
    });
    void this.enqueue(async () => {
      await Promise.allSettled(reads);
      await pipeline.end();
      if (isShared) await rollBack(this.connection);
    });
    return (this.readTurn = { reader, reads });
  }

  private async noticeOtherWriters(pipeline: Pipeline): Promise<void> {
    const [known, version] = [this.dataVersion, await pipeline.read(["PRAGMA data_version", []])];
    if (version === known) return;
    this.keywords = await readKeywords(new Session(pipeline));
    this.dataVersion = version;
    if (known !== undefined) this.announce(new Set(TABLES));
  }

  private announce(changed: ReadonlySet<Topic>): void {
    for (const listener of this.listeners) listener(changed);
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    this.readTurn = undefined;
    this.waiting++;
    const result = this.queue.then(() => {
      this.waiting--;
      return job();
    });
    this.queue = result.catch(() => undefined);
    return result;
  }
}
