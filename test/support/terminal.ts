// Shared by the unit tests and the browser tests.
import { Client } from "@modelcontextprotocol/client";
import { StdioClientTransport } from "@modelcontextprotocol/client/stdio";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { stripVTControlCharacters } from "node:util";

export const PROGRAM = join(__dirname, "../../bin/updraft.mjs");

/** The built `updraft` program as whole processes, with its data in `home`. */
export function terminalAt(home: string, more: Record<string, string> = {}) {
  const env = { PATH: process.env.PATH!, TZ: "Europe/Berlin", LANG: "en_GB.UTF-8", UPDRAFT_HOME: home, ...more };

  function start(words: string[], input = "") {
    const child = spawn(process.execPath, [PROGRAM, ...words], { env: env as never });
    child.stdin.on("error", () => undefined).end(input);
    const ended = Promise.all([text(child.stdout), text(child.stderr), once(child, "close")]);
    return { child, ended: ended.then(([out, err, [status]]) => ({ out, err, status })) };
  }

  /** Gives what it printed, and throws if it fails. */
  async function run(words: string[], input?: string) {
    const { out, err, status } = await start(words, input).ended;
    if (status !== 0) throw new Error(`updraft ${words.join(" ")} ended with ${status}: ${err}`);
    return out;
  }

  /** Runs it on a pseudo-terminal, and types each of `keys` at the next prompt. */
  function onScreen(words: string[], { columns = 80, keys = [] as string[] } = {}) {
    const script = [join(__dirname, "pty-run.py"), String(columns), JSON.stringify(keys)];
    const { stdout, status } = spawnSync("python3", [...script, process.execPath, PROGRAM, ...words], {
      env: { ...env, TERM: "xterm" } as never,
      encoding: "utf8",
      timeout: 60_000,
    });
    return { sent: stdout, shown: stripVTControlCharacters(stdout).replaceAll("\r", ""), status };
  }

  const json = async (command: string, ...words: string[]) => JSON.parse(await run([command, "--json", ...words]));

  return {
    env,
    start,
    run,
    json,
    onScreen,
    attempt: (words: string[], input?: string) => start(words, input).ended,
    texts: async (command: string, ...words: string[]): Promise<string[]> =>
      (await json(command, ...words)).map((task: { text: string }) => task.text),
    /** Gives the ids. */
    add: async (...lines: string[]): Promise<string[]> =>
      JSON.parse(await run(["add", "--json"], lines.join("\n"))).map((task: { id: string }) => task.id),
    async assistant() {
      const client = new Client({ name: "test", version: "1" });
      await client.connect(new StdioClientTransport({ command: process.execPath, args: [PROGRAM, "mcp"], env }));
      return client;
    },
  };
}
