// Other versions of Updraft, to run beside the present one.
import { build, type BuildOptions } from "esbuild";
import { cpSync, mkdtempSync, readdirSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

import { serverForm } from "../../scripts/server-form";
import type * as present from "./app";
import type * as next from "./next/app";
import { RECORDS } from "./next/declaration";
import { SERVER_MIGRATION } from "./next/migrations";

export type App = typeof present;
export type NextApp = typeof next;

const ROOT = join(__dirname, "../..");
const NEXT = join(__dirname, "next");

async function load<Exports>(root: string, options: BuildOptions): Promise<Exports> {
  const { outputFiles } = await build({
    ...options,
    tsconfig: join(root, "tsconfig.json"),
    bundle: true,
    write: false,
    platform: "node",
    external: ["better-sqlite3"],
  });
  const module = { exports: {} as Exports };
  new Function("module", "require", "__dirname", outputFiles![0]!.text)(module, require, __dirname);
  return module.exports;
}

/** The present source with nothing replaced but its declaration of records and its list of migrations. */
export function nextApp(): Promise<NextApp> {
  return load(ROOT, {
    entryPoints: [join(NEXT, "app.ts")],
    plugins: [
      {
        name: "next",
        setup: ({ onResolve }) =>
          onResolve({ filter: /\/(declaration|migrations)$/ }, ({ path, resolveDir }) =>
            resolveDir === NEXT ? undefined : { path: join(NEXT, `${basename(path)}.ts`) },
          ),
      },
    ],
  });
}

/** Copies the server into `folder` with the next declaration and one more migration. Gives the copy's path. */
export function nextServer(folder: string): string {
  const copy = mkdtempSync(join(folder, "next-server-"));
  for (const part of ["app", "bin", "config", "lib", "libexec", "config.ru", "Gemfile", "Gemfile.versions"]) {
    cpSync(join(ROOT, "server", part), join(copy, part), { recursive: true });
  }
  writeFileSync(join(copy, "config/records.json"), serverForm(RECORDS));
  const migrations = join(copy, "config/db/migrate");
  writeFileSync(join(migrations, `${readdirSync(migrations).length + 1}_next.rb`), SERVER_MIGRATION);
  return copy;
}

/** The app in a checkout of the first release that has its packages installed. */
export function firstReleaseApp(checkout: string): Promise<App> {
  const contents = `
    export { TABLES } from "@/db/tables";
    export { purge } from "@/workspace/upkeep";
    export { editsFor } from "@test/simulation/edits";
    export { openSyncDevice } from "@test/support/sync-device";`;
  return load(checkout, { stdin: { contents, resolveDir: checkout } });
}
