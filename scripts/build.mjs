// Builds the web app into dist/, unless that is already built from the present sources.
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { install } from "./install.mjs";
import { root, run } from "./run.mjs";
import { hashSources } from "./sources.mjs";

const dist = join(root, "dist");
const STAMP = ".sources";

const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
const sources = hashSources(["public", "scripts/web", ".env", ".env.local"], settings.sort());
if (!existsSync(join(dist, STAMP)) || readFileSync(join(dist, STAMP), "utf8") !== sources) {
  install();
  const staging = join(root, ".cache", "dist");
  run("expo", ["export", "--platform", "web", "--output-dir", staging, ...process.argv.slice(2)]);
  const { finish } = await import("./web/finish.mjs");
  await finish(staging);
  writeFileSync(join(staging, STAMP), sources);
  rmSync(dist, { recursive: true, force: true });
  renameSync(staging, dist);
}
