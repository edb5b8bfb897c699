// node scripts/phone/bundle.mjs ios|android [ENTRY]
// Builds a production bundle for the headless phone, unless it is built from the present sources, and prints its path.
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { root, run } from "../run.mjs";
import { hashSources } from "../sources.mjs";

const [platform, entry] = process.argv.slice(2);
const bundle = join(root, ".cache", "phone", `${entry ? basename(dirname(entry)) : "updraft"}.${platform}.js`);
const stamp = `${bundle}.sources`;
const sources = hashSources(["scripts/phone", ...(entry ? [dirname(entry)] : [])]);

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== sources) {
  const staging = `${bundle}.${process.pid}`;
  const options = { platform, dev: false, minify: false, "entry-file": entry ?? "index.ts", "bundle-output": staging };
  run("expo", ["export:embed", ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)])], {
    NODE_ENV: "production",
    EXPO_OVERRIDE_METRO_CONFIG: join(root, "scripts/phone/metro.config.js"),
    // Build settings stay as `process.env.EXPO_PUBLIC_…`, so that one bundle serves tests of any of them.
    EXPO_NO_CLIENT_ENV_VARS: "1",
  });
  renameSync(staging, bundle);
  writeFileSync(stamp, sources);
}
console.log(bundle);
