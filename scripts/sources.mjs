import { createHash } from "node:crypto";
import { existsSync, readFileSync, statSync } from "node:fs";
import { join, relative } from "node:path";
import { filesUnder, root } from "./run.mjs";

const APP = ["src", "index.ts", "app.json", "package-lock.json", "metro.config.js", "babel.config.js"];
/** The one part of `src` that no app holds. */
export const CLI = "src/cli";

/** Changes whenever the app's sources do, or any of these further files and folders, or the settings. */
export function hashSources(paths, settings = []) {
  const files = [...APP, ...paths]
    .map((path) => join(root, path))
    .filter(existsSync)
    .flatMap((path) => (statSync(path).isDirectory() ? filesUnder(path) : path))
    .filter((file) => paths.includes(CLI) || !file.startsWith(join(root, CLI)));
  const hash = createHash("sha256");
  for (const file of files.filter((file) => !/\.test\.tsx?$/.test(file))) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  return hash.update(JSON.stringify(settings)).digest("hex");
}
