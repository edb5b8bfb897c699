import { availableParallelism } from "node:os";
import { run } from "./run.mjs";
import { installTestTools } from "./test-tools.mjs";

installTestTools();
// First, because it installs the gems that the sync tests' real server needs.
run("server/bin/test");
// Jest would leave a core idle, which on two cores is half the machine.
run("jest", ["--maxWorkers", String(Math.min(availableParallelism(), 4))]);
run("playwright", ["test"]);
