import { availableParallelism } from "node:os";
import { run, runTogether } from "./run.mjs";
import { installTestTools } from "./test-tools.mjs";

installTestTools();
for (const platform of ["ios", "android"]) run("node", ["scripts/phone/bundle.mjs", platform]);
// The sync tests' real server needs the gems too.
run("server/bin/setup", ["--with", "test"]);
// Jest would leave a core idle, which on two cores is half the machine.
await runTogether(["jest", ["--maxWorkers", String(Math.min(availableParallelism(), 4))]], ["server/bin/test"]);
run("playwright", ["test"]);
