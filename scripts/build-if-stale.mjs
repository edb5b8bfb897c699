import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { install } from "./install.mjs";
import { root } from "./run.mjs";

const STAMP = ".sources";

/** Has `build` fill a new folder, which then takes the place of `name`, unless that was built from the same sources. */
export async function buildIfStale(name, sources, build) {
  const [folder, staging] = [join(root, name), join(root, ".cache", name)];
  if (existsSync(join(folder, STAMP)) && readFileSync(join(folder, STAMP), "utf8") === sources) return;
  install();
  rmSync(staging, { recursive: true, force: true });
  await build(staging);
  writeFileSync(join(staging, STAMP), sources);
  rmSync(folder, { recursive: true, force: true });
  renameSync(staging, folder);
}
