import { run } from "./run.mjs";

run("prettier", ["--check", "--cache", "--cache-location", ".cache/prettier", "."]);
run("eslint", ["--cache", "--cache-location", ".cache/eslint", "--max-warnings", "0", "."]);
run("tsc");
