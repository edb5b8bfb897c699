import { run } from "./run.mjs";
import { installTestTools } from "./test-tools.mjs";

installTestTools();
// First, because it installs the gems that the sync tests' real server needs.
run("server/bin/test");
run("jest");
run("playwright", ["test"]);
