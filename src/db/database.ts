import type { Keywords } from "@/domain/keywords";
import type { Instant } from "@/domain/records";

import type { Connection } from "./connection";
import { readKeywords } from "./keywords";
import { readLocalValues } from "./local-values";
import { inTransaction, migrate } from "./migrations";
import { Reader } from "./reader";
import { Session } from "./session";
import { reportingStorageErrors } from "./storage-error";
import { KEYWORD_LIMIT, type Topic, Transaction } from "./transaction";

export type ChangeListener = (changed: ReadonlySet<Topic>) => void;

/** One connection behind one queue. So transactions never overlap, and a read sees only what is committed. */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<ChangeListener>();

  private constructor(
    private readonly connection: Connection,
    private readonly clock: () => Instant,
    /** As last committed. */
    public keywords: Keywords,
  ) {}

  static async open(connection: Connection, clock: () => Instant): Promise<Database> {
    const guarded = reportingStorageErrors(connection);
    await migrate(guarded);
    const session = new Session(guarded);
    const [limit] = await readLocalValues(session, KEYWORD_LIMIT);
    return new Database(guarded, clock, await readKeywords(session, limit));
  }

  read<Result>(query: (db: Reader) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => query(new Reader(this.connection, this.clock(), this.keywords)));
  }

  /** All of the work is stored, or none of it. It must not call `read` or `write`, which would wait for it. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const tx = new Transaction(this.connection, this.clock(), this.keywords);
      const result = await inTransaction(this.connection, () => work(tx));
      this.keywords = tx.keywords;
      for (const effect of tx.afterCommit) effect();
      if (tx.changed.size > 0) for (const listener of this.listeners) listener(tx.changed);
      return result;
    });
  }

  /** The listener hears of each commit. Gives the function that ends the subscription. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Finishes the work that is queued first. */
  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }

  private enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(job);
    this.queue = result.catch(() => undefined);
    return result;
  }
}
