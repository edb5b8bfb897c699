// Writes the declaration of the records as JSON, from which the server builds its checks. With --check it only compares.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { RECORDS } from "../src/core/domain/records/declaration";
import { serverForm } from "./server-form";

const file = join(__dirname, "../server/config/records.json");

if (!process.argv.includes("--check")) writeFileSync(file, serverForm(RECORDS));
else if (readFileSync(file, "utf8") !== serverForm(RECORDS)) {
  console.error("server/config/records.json is out of date. Run: npm run records");
  process.exitCode = 1;
}
