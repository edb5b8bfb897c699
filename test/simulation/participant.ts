import { AsyncLocalStorage } from "node:async_hooks";
import { join } from "node:path";

import type { Transaction } from "@/core/db/write/transaction";
import type { Records, Table } from "@/core/domain/records/records";
import { recordsOf } from "@test/support/contents";
import { memorySecrets, type SyncDevice, type Wire } from "@test/support/sync-device";
import type { SyncServer } from "@test/support/sync-server";

import { Random } from "../../bench/workspaces/random";
import type { App } from "../versions";
import { type Contents, keyOf, type Ledger } from "./ledger";

/** What the participants of one account share. */
export interface Scene {
  server: SyncServer;
  email: string;
  ledger: Ledger;
  now: number;
  /** Whether requests fail at random, and whether gateway timeouts, which split batches, are among the failures. */
  weather: "fair" | "stormy" | "slow";
  /** The latest version that any device runs. */
  newest: App;
  newMark(): string;
  count(what: string): void;
}

const isRefusal = (error: unknown) => (error as Error).name === "Refusal";

const inPerson = new AsyncLocalStorage<true>();

/** One person's device: a whole client stack on a file of its own, behind an unreliable network. */
export class Participant {
  device!: SyncDevice;
  skewMs = 0;
  isOffline = false;
  private readonly secrets = memorySecrets();
  private readonly random: Random;
  /** Apart from the edits', because downloads overlap with other work. */
  private readonly luck: Random;
  private launches = 0;
  private statementsToLive = Infinity;

  constructor(
    readonly name: string,
    private readonly scene: Scene,
    seed: number,
    public app: App,
  ) {
    this.random = new Random(seed);
    this.luck = new Random(~seed);
  }

  /** Starts the app, ending it first without warning if it is running. */
  async launch(): Promise<void> {
    const { server, email, now } = this.scene;
    if (this.device?.connection.sqlite.open) this.device.connection.sqlite.close();
    this.statementsToLive = Infinity;
    const file = join(server.folder, `${email}-${this.name}.db`);
    const name = `${this.name}${++this.launches}-`;
    this.device = await this.app.openSyncDevice(server, { file, name, now: now + this.skewMs, secrets: this.secrets });
    this.device.connection.sqlite.exec("PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY");
    this.device.net.wire = this.wire;
    this.watchWrites();
    this.watchStatements();
  }

  catchUp(): Promise<void> {
    return this.device.travelTo(this.scene.now + this.skewMs);
  }

  /** Tries edits until one writes something. */
  async edit(): Promise<void> {
    const edits = Object.entries(this.app.editsFor(this.device, this.random, this.scene.newMark));
    const pick = this.random.weighted(edits.map(([, [weight]]) => weight));
    for (;;) {
      const [kind, [, edit]] = edits[pick()]!;
      const result = await inPerson.run(true, edit as () => Promise<{ entry?: unknown } | null>).catch((error) => {
        if (isRefusal(error)) return null;
        throw error;
      });
      if (result === null || result.entry === null) continue;
      this.scene.count("edits");
      return this.scene.count(`edit: ${kind}`);
    }
  }

  /** Signs in again if the server has forgotten the session. Gives whether the sync finished. */
  async sync(): Promise<boolean> {
    const outcome = await this.device.sync();
    if (outcome === "off") await this.signIn();
    return outcome === "synced";
  }

  async signIn(): Promise<void> {
    await this.device.signIn(this.scene.email).catch((error) => {
      if (!isRefusal(error)) throw error;
    });
    await this.device.client.answerMerge("merge");
  }

  /** The process ends at some statement in the middle of a sync. */
  async crash(): Promise<void> {
    this.statementsToLive = 1 + this.random.below(45);
    await this.device.sync();
    if (this.statementsToLive <= 0) this.scene.count("crashes");
    await this.launch();
  }

  async contents(): Promise<Contents> {
    const contents: Contents = new Map();
    for (const table of this.app.TABLES) {
      for (const record of await recordsOf(this.device, table))
        contents.set(keyOf(table, record.id), this.inNewestForm(table, record));
    }
    return contents;
  }

  /** So that records compare alike whichever of their fields this version knows. */
  private inNewestForm<T extends Table>(table: T, record: Records[T]): Records[T] {
    const { DEFAULTS, withExtraAdopted } = this.scene.newest;
    return withExtraAdopted(table, { ...DEFAULTS[table], ...record });
  }

  private readonly wire: Wire = async (request, pass) => {
    const { weather, server, count } = this.scene;
    if (this.isOffline) throw new TypeError("No network");
    const fate = weather === "fair" ? 1 : this.luck.next();
    const url = new URL(request.url);
    url.port = new URL(this.luck.pick(server.urls)).port;
    // Small pages, so that a pull is often cut off between two.
    if (weather !== "fair" && url.searchParams.has("limit"))
      url.searchParams.set("limit", `${5 + this.luck.below(200)}`);
    const { method, headers } = request;
    const body = method === "GET" ? undefined : await request.arrayBuffer();
    count("requests");

    if (fate < 0.05) throw (count("dropped requests"), new TypeError("Dropped"));
    const response = await pass(new Request(url, { method, headers, body }));
    if (response.status === 409) count("recoveries");
    const isPush = method === "POST" && url.pathname === "/sync";
    if (isPush && weather !== "fair" && this.statementsToLive === Infinity && this.luck.chance(0.15)) await this.edit();
    if (fate >= 0.15) return response;
    count("dropped responses");
    await response.arrayBuffer();
    if (fate < 0.11) throw new TypeError("Dropped");
    return new Response("<h1>Gateway</h1>", { status: weather === "slow" ? 504 : 502 });
  };

  /** Tells the ledger of each record that a person's command commits. */
  private watchWrites(): void {
    const { database } = this.device.workspace;
    const write = database.write.bind(database);
    const watch = (tx: Transaction): Transaction => {
      const [put, add] = [tx.put.bind(tx), tx.add.bind(tx)];
      const note = async (table: Table, records: readonly Records[Table][]) => {
        const stored = await tx.get(
          table,
          records.map(({ id }) => id),
        );
        const before = new Map(stored.map((record) => [record.id, this.inNewestForm(table, record)]));
        tx.afterCommit.push(() => {
          for (const after of records)
            this.scene.ledger.wrote(this.name, tx.now, table, before.get(after.id), this.inNewestForm(table, after));
        });
      };
      tx.put = (table, records) => note(table, records).then(() => put(table, records));
      tx.add = (table, load) => note(table, load.items.map(load.make)).then(() => add(table, load));
      return tx;
    };
    database.write = (work) => (inPerson.getStore() ? write((tx) => work(watch(tx))) : write(work));
  }

  private watchStatements(): void {
    const { connection } = this.device;
    const { run } = connection;
    connection.run = async (statements) => {
      const results = [];
      for (const statement of statements) {
        if (--this.statementsToLive === 0) connection.sqlite.close();
        results.push(...(await run([statement])));
      }
      return results;
    };
  }
}
