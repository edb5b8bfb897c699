import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Script } from "node:vm";

export type Platform = "ios" | "android";

/** Both, unless `PHONE` names one. A test runs on the first unless it asks for another. */
export const PLATFORMS: [Platform, ...Platform[]] =
  process.env.PHONE === "ios" || process.env.PHONE === "android" ? [process.env.PHONE] : ["ios", "android"];

/** Brings a bundle up to date with the sources, and gives its path. */
export function buildBundle(platform: Platform, entry?: string): string {
  const command = [join(__dirname, "../../../scripts/phone/bundle.mjs"), platform, ...(entry ? [entry] : [])];
  return execFileSync(process.execPath, command, { encoding: "utf8" }).trim().split("\n").pop()!;
}

const compiled = new Map<string, Script>();

export function loadBundle(platform: Platform, entry?: string): Script {
  const key = `${platform} ${entry}`;
  if (!compiled.has(key)) {
    const filename = buildBundle(platform, entry);
    compiled.set(key, new Script(readFileSync(filename, "utf8"), { filename }));
  }
  return compiled.get(key)!;
}
