// Runs the program from V8's code cache, since compiling it takes longer than most commands. Node 20 keeps none itself.
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { Script } from "node:vm";

import { dataFolder } from "./device/data-folder";

const filename = join(__dirname, "main.js");
// V8 checks only a source's length, so the cache starts with what tells one build from another.
const build = Buffer.from(`${statSync(filename).ctimeMs}\n`);
// A cache holds the functions that have run, and those differ by command.
const cacheFile = join(dataFolder(), "compiled", /^[a-z]{1,12}$/.exec(process.argv[2] ?? "")?.[0] ?? "other");

const stored = attempt(() => readFileSync(cacheFile));
const cachedData = stored?.subarray(0, build.length).equals(build) ? stored.subarray(build.length) : undefined;
const script = new Script(`(require, __dirname) => {${readFileSync(filename, "utf8")}\n}`, { filename, cachedData });
if (!cachedData || script.cachedDataRejected) process.once("exit", (status) => status === 0 && attempt(store));
(script.runInThisContext() as (require: NodeJS.Require, folder: string) => void)(require, __dirname);

function store(): void {
  if (!existsSync(dirname(cacheFile))) mkdirSync(dirname(cacheFile), 0o700);
  const draft = `${cacheFile}.${process.pid}`;
  writeFileSync(draft, Buffer.concat([build, script.createCachedData()]), { flush: true });
  renameSync(draft, cacheFile);
}

/** The program runs without its cache too. */
function attempt<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}
