import { install } from "./install.mjs";
import { run } from "./run.mjs";

install();
run("prettier", ["--check", "--cache", "--cache-location", ".cache/prettier", "."]);
run("eslint", ["--cache", "--cache-location", ".cache/eslint", "--max-warnings", "0", "."]);
// Only for import cycles, which it finds in a second.
run("oxlint", ["src"]);
run("tsc");
run("tsc", ["--project", "test/phone"]);
run("tsx", ["scripts/server-records.ts", "--check"]);
run("server/bin/check");
