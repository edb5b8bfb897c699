// Builds the web app into dist/, unless that is already built from the present sources.
import { createHash } from "node:crypto";
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { install } from "./install.mjs";
import { filesUnder, root, run } from "./run.mjs";

const dist = join(root, "dist");
const STAMP = ".sources";

function hashSources() {
  const folders = ["src", "public", "scripts/web"].flatMap((folder) => filesUnder(join(root, folder)));
  const configs = [
    "index.ts",
    "app.json",
    "package-lock.json",
    "metro.config.js",
    "babel.config.js",
    ".env",
    ".env.local",
  ];
  const files = [...folders, ...configs.map((file) => join(root, file)).filter(existsSync)];
  const hash = createHash("sha256");
  for (const file of files.filter((file) => !/\.test\.tsx?$/.test(file))) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return hash.update(JSON.stringify(settings.sort())).digest("hex");
}

const sources = hashSources();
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
