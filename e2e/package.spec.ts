import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { reservePort } from "../test/support/sync-server";
import { expect, test as base } from "./support";
import { addTasks } from "./support/tasks";

/** An install may leave 75 MB, and better-sqlite3 needs the rest where it is compiled. */
const MOST_BYTES = 30e6;

const test = base.extend<{ unpacked: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  unpacked: async ({}, use) => {
    // Outside the checkout, so that Node finds no node_modules above it.
    const folder = mkdtempSync(join(tmpdir(), "updraft-package-"));
    execFileSync("npm", ["pack", "--ignore-scripts", "--silent", "--pack-destination", folder]);
    execFileSync("tar", ["-xzf", ...readdirSync(folder)], { cwd: folder });
    await use(join(folder, "package"));
    rmSync(folder, { recursive: true });
  },
});

test("the package is light, and serves the app with nothing beside it @desktop", async ({ page, unpacked }) => {
  const manifest = JSON.parse(readFileSync(join(unpacked, "package.json"), "utf8"));
  const needed = { ...manifest.dependencies, ...manifest.peerDependencies };
  expect(needed, "Libraries are bundled, so they belong in devDependencies").toEqual({});
  expect(Object.keys(manifest.optionalDependencies)).toEqual(["better-sqlite3"]);
  const names = readdirSync(unpacked, { recursive: true, encoding: "utf8" });
  expect(names.reduce((sum, name) => sum + statSync(join(unpacked, name)).size, 0)).toBeLessThan(MOST_BYTES);

  const env = { PORT: String(await reservePort()), UPDRAFT_HOME: join(unpacked, "../home") };
  const program = join(unpacked, manifest.bin.updraft);
  const updraft = spawn(process.execPath, [program], { env, stdio: ["ignore", "pipe", "inherit"] });
  const ended = once(updraft, "exit");
  try {
    await Promise.race([once(updraft.stdout, "data"), ended]);
    await page.goto(`http://localhost:${env.PORT}`);
    await addTasks(page, "Served from the package");
  } finally {
    updraft.kill();
    await ended;
  }
});
