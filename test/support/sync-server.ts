// Shared by the unit tests, the browser tests and the benchmark.
import Sqlite from "better-sqlite3";
import { type ChildProcess, execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { get } from "node:http";
import { type AddressInfo, connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

const QUICK = { PASSWORD_COST: "4", RATE_LIMIT_FACTOR: "100000", BILLING: "local", BACKUPS_KEPT: "0" };
/** Whatever the shell has set, a test's server reaches nothing but its own folder and database. */
const NOT_INHERITED = /^(HANAMI_ENV|DATABASE_URL|SECRET|PUBLIC_URL|APP_URL|SMTP_URL|MAIL_DIR|HOST|NEW_RELIC_.*)$/;

export interface ServerOptions {
  /** A PostgreSQL server, on which a scratch database is made. Two processes then share it. */
  postgres?: string;
  env?: Record<string, string>;
  /** The folder of the server's code, if that is not the present one. */
  root?: string;
}

/** The real sync server on loopback, with a folder and a database of its own. */
export class SyncServer {
  readonly folder = mkdtempSync(join(tmpdir(), "updraft-server-"));
  readonly urls: string[] = [];
  processes: ChildProcess[] = [];
  private readonly env: NodeJS.ProcessEnv;
  private readonly file = join(this.folder, "updraft.sqlite3");
  private readonly scratchName = `updraft_test_${randomBytes(6).toString("hex")}`;
  private copies = 0;
  private root: string;

  private constructor(private readonly options: ServerOptions) {
    this.root = options.root ?? join(__dirname, "../../server");
    const inherited = Object.entries(process.env).filter(([name]) => !NOT_INHERITED.test(name));
    this.env = { ...Object.fromEntries(inherited), ...QUICK, DATA_DIR: this.folder, ...options.env } as never;
  }

  static async start(options: ServerOptions = {}): Promise<SyncServer> {
    const server = new SyncServer(options);
    if (options.postgres) {
      server.env.DATABASE_URL = new URL(`/${server.scratchName}`, options.postgres) + new URL(options.postgres).search;
      await server.onPostgres(`CREATE DATABASE ${server.scratchName}`);
    }
    for (let count = options.postgres ? 2 : 1; count > 0; count--) {
      server.urls.push(`http://localhost:${await reservePort()}`);
    }
    await server.launch();
    return server;
  }

  get url(): string {
    return this.urls[0]!;
  }

  async launch(): Promise<void> {
    for (const url of this.urls) {
      const env = { APP_URL: this.url, ...this.env, PORT: new URL(url).port };
      const child = spawn(join(this.root, "bin/start"), { env, stdio: ["ignore", "ignore", "pipe"] });
      let errors = "";
      child.stderr.on("data", (text) => (errors += text));
      this.processes.push(child);
      while (!(await isHealthy(url))) {
        if (child.exitCode !== null) throw new Error(`The sync server ended:\n${errors}`);
        await sleep(50);
      }
    }
  }

  async halt(): Promise<void> {
    const running = this.processes.splice(0).filter(({ exitCode }) => exitCode === null);
    await Promise.all(running.map((child) => (child.kill("SIGKILL"), once(child, "exit"))));
  }

  /** Restarts on the same data with the code in another folder. */
  async upgradeTo(root: string): Promise<void> {
    await this.halt();
    this.root = root;
    await this.launch();
  }

  async stop(): Promise<void> {
    await this.halt();
    if (this.options.postgres) await this.onPostgres(`DROP DATABASE ${this.scratchName} WITH (FORCE)`);
    rmSync(this.folder, { recursive: true, force: true });
  }

  async operator(...words: string[]): Promise<void> {
    await promisify(execFile)(join(this.root, "bin/operator"), words, { env: this.env });
  }

  /** As if 30 days had passed since every delete. */
  purge(): Promise<void> {
    return this.operator("purge", "--days-ahead", "31");
  }

  /** Gives a file for `putBack`. */
  async copy(): Promise<string> {
    const copy = join(this.folder, `copy-${++this.copies}.sqlite3`);
    if (this.options.postgres) await this.operator("backup", copy);
    else new Sqlite(this.file, { readonly: true }).exec(`VACUUM INTO '${copy}'`).close();
    return copy;
  }

  /** On SQLite the file is swapped behind the server's back. */
  async putBack(copy: string): Promise<void> {
    if (this.options.postgres) return this.operator("restore", copy, "--replace");
    await this.halt();
    for (const suffix of ["-wal", "-shm"]) rmSync(this.file + suffix, { force: true });
    copyFileSync(copy, this.file);
    await this.launch();
  }

  /** The link in the newest mail to an address. */
  linkFor(email: string): { url: string; action: string; key: string } {
    const folder = join(this.folder, "mail");
    const mails = readdirSync(folder)
      .sort()
      .map((name) => readFileSync(join(folder, name), "utf8"));
    const url = /http\S+\/auth\/link\S+/.exec(mails.filter((mail) => mail.includes(`To: ${email}\r\n`)).at(-1)!)![0];
    const { searchParams } = new URL(url);
    return { url, action: searchParams.get("action")!, key: searchParams.get("key")! };
  }

  private async onPostgres(statement: string): Promise<void> {
    const script = "Sequel.connect(ARGV[0]) { _1.run(ARGV[1]) }";
    const words = ["ruby", "-rsequel", "-e", script, this.options.postgres!, statement];
    await promisify(execFile)(join(this.root, "bin/setup"), words, { env: this.env });
  }
}

/**
 * A port for a server that is yet to start, or will start again. An idle connection stays on it, so the system gives it
 * to no other process meanwhile, and the server can still listen there.
 */
export async function reservePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  connect(port, "127.0.0.1").unref();
  const [accepted] = await once(probe, "connection");
  accepted.unref();
  probe.close();
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    get(`${url}/health`, { agent: false }, (response) => resolve(response.resume().statusCode === 200)).on(
      "error",
      () => resolve(false),
    );
  });
}
