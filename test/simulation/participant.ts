import { mkdirSync } from "node:fs";
import { dirname, join } from "node:path";

import type { Transaction } from "@/core/db/write/transaction";
import { isLocalOnly, isWithdrawn } from "@/core/domain/merge/withdrawn";
import type { MergeChoice } from "@/core/sync/link";
import type { Records, Table } from "@/core/domain/records/records";
import { recordsOf } from "@test/support/contents";
import { memorySecrets, type SyncDevice, type Wire } from "@test/support/sync-device";
import type { SyncServer } from "@test/support/sync-server";

import { Random } from "../../bench/workspaces/random";
import type { App } from "../versions";
import { type Contents, keyOf, type Ledger, Violation, type Write } from "./ledger";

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
  /** JSON exports that any device has made. */
  exports: string[];
  newMark(): string;
  count(what: string): void;
}

const isRefusal = (error: unknown) => (error as Error).name === "Refusal";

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
  /** Set while a person's command runs. */
  private writes: Write[] | undefined;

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
    const file = join(server.folder, `${email}-${this.name}`, "updraft.db");
    mkdirSync(dirname(file), { recursive: true });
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
      const result = await this.inPerson(edit as () => Promise<{ entry?: unknown } | null>).catch((error) => {
        if (isRefusal(error)) return null;
        throw error;
      });
      if (result === null || result.entry === null) continue;
      this.scene.count("edits");
      return this.scene.count(`edit: ${kind}`);
    }
  }

  async saveExport(): Promise<void> {
    const { text } = await this.app.exported(this.device.workspace, "json");
    if (JSON.parse(text).tasks.length > 0) this.scene.exports.push(text);
  }

  /** Afterwards the device must show, or offer as a copy, all the text of the file's live tasks. */
  async restoreExport(): Promise<void> {
    const json = this.random.pick(this.scene.exports.slice(-3));
    if (!json) return;
    await this.importFile("restored exports", { "a.json": json });
    const query = `SELECT id || text FROM task WHERE deletedAt IS NULL UNION ALL SELECT id || notes FROM task
      UNION ALL SELECT taskId || value FROM textCopy WHERE deletedAt IS NULL`;
    const held = new Set(this.device.connection.sqlite.prepare(query).pluck().all());
    for (const { id, text, notes, deletedAt } of JSON.parse(json).tasks) {
      if (deletedAt === null && [text, notes].some((value) => value && !held.has(id + value)))
        throw new Violation(11, `a restore did not bring back the text of ${id}`);
    }
  }

  /** Few enough lines that several devices import the same ones. They are old, so that edits pick them often. */
  importList(): Promise<void> {
    const lines = Array.from({ length: 3 }, () => `2020-01-01 Imported ${this.random.below(12)} @home`);
    return this.importFile("imported lists", { "todo.txt": [...new Set(lines)].join("\n") });
  }

  async undoImport(): Promise<void> {
    const { workspace } = this.device;
    const entry = workspace.history.undoable.filter(({ label }) => label === "Import").at(-1);
    if (entry && (await this.inPerson(() => workspace.undo(entry)))) this.scene.count("undone imports");
  }

  /** Signs in again if the server has forgotten the session. Gives whether the sync finished. */
  async sync(): Promise<boolean> {
    const outcome = await this.device.sync();
    if (outcome === "off") await this.signIn();
    return outcome === "synced";
  }

  async signIn(choice: MergeChoice = "merge"): Promise<void> {
    await this.device.signIn(this.scene.email).catch((error) => {
      if (!isRefusal(error)) throw error;
    });
    await this.answerMerge(choice);
  }

  async answerMerge(choice: MergeChoice): Promise<void> {
    const known = new Set(this.localOnlyKeys());
    await this.device.client.answerMerge(choice);
    for (const key of this.localOnlyKeys()) if (!known.has(key)) this.scene.ledger.leftBehind(this.name, key);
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
        if (!isLocalOnly(record)) contents.set(keyOf(table, record.id), this.inNewestForm(table, record));
    }
    return contents;
  }

  private localOnlyKeys(): string[] {
    const keys = this.app.TABLES.map(
      (table) => `SELECT '${table} ' || id FROM ${table} WHERE rev IS NULL AND NOT pending`,
    );
    return this.device.connection.sqlite.prepare(keys.join(" UNION ALL ")).pluck().all() as string[];
  }

  private async importFile(kind: string, file: Record<string, string>): Promise<void> {
    if ((await this.inPerson(() => this.app.importInto(this.device, file))).entry) this.scene.count(kind);
  }

  /** Runs a person's command, and tells the ledger what it wrote. */
  private async inPerson<Result extends object | null>(command: () => Promise<Result>): Promise<Result> {
    const { ledger } = this.scene;
    const writes: Write[] = (this.writes = []);
    const result = await command().finally(() => (this.writes = undefined));
    const revertsImport = result !== null && "label" in result && result.label === "Import";
    for (const write of writes) {
      const { table, before, after } = write;
      if (isLocalOnly(after)) ledger.leftBehind(this.name, keyOf(table, after.id));
      else if (revertsImport || (before && isWithdrawn(before))) ledger.rewound(this.name, write);
      else ledger.wrote(this.name, write, result !== null && "preview" in result);
    }
    return result;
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

  /** Notes each record that a person's command commits. */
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
            this.writes?.push({
              now: tx.now,
              table,
              before: before.get(after.id),
              after: this.inNewestForm(table, after),
            });
        });
      };
      tx.put = (table, records) => note(table, records).then(() => put(table, records));
      // Version 0.1.0 has another name for the items.
      tx.add = (table, load) =>
        note(table, (load.items ?? Reflect.get(load, "outlines")).map(load.make)).then(() => add(table, load));
      return tx;
    };
    database.write = (work) => (this.writes ? write((tx) => work(watch(tx))) : write(work));
  }

  private watchStatements(): void {
    const { connection } = this.device;
    const { run } = connection;
    connection.run = async (statements) => {
      if (this.statementsToLive === Infinity) return run(statements);
      const results = [];
      for (const statement of statements) {
        if (--this.statementsToLive === 0) connection.sqlite.close();
        results.push(...(await run([statement])));
      }
      return results;
    };
  }
}
