import Sqlite from "better-sqlite3";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The app's sandbox, as a real folder. */
export class Disk {
  readonly root = mkdtempSync(join(tmpdir(), "updraft-phone-"));
  readonly cache = join(this.root, "cache");
  readonly documents = join(this.root, "documents");
  readonly databases = join(this.documents, "SQLite");
  readonly database = join(this.databases, "updraft.db");
  /** While set, commits and writes to files fail. A draft, which is small, still fits. */
  full: boolean | "for the database" = false;
  /** How long each call to SQLite takes, in milliseconds. */
  latency = 0;

  constructor() {
    for (const folder of [this.cache, this.databases]) mkdirSync(folder, { recursive: true });
  }

  /** The paths of the files under one of its folders. */
  list(folder: "cache" | "documents"): string[] {
    const paths = readdirSync(this[folder], { recursive: true, encoding: "utf8" });
    return paths.filter((path) => statSync(join(this[folder], path)).isFile()).sort();
  }

  /** Runs a statement on the app's database, over a connection of its own: it sees only what is committed. */
  sql<Row = Record<string, unknown>>(sql: string, ...params: unknown[]): Row[] {
    const database = new Sqlite(this.database);
    try {
      const statement = database.prepare<unknown[], Row>(sql);
      return statement.reader ? statement.all(params) : (statement.run(params), []);
    } finally {
      database.close();
    }
  }

  erase(): void {
    rmSync(this.root, { recursive: true, force: true });
  }
}
