import { install } from "./install.mjs";
import { run } from "./run.mjs";

install();
run("expo", ["start", ...process.argv.slice(2)]);
