import { install } from "./install.mjs";
import { run } from "./run.mjs";

install();
run("node", ["scripts/build.mjs"]);
await import("../bin/updraft.mjs");
