import { execFileSync } from "node:child_process";
import { join } from "node:path";

/** Brings dist/ up to date with the sources. */
export default function build(): void {
  execFileSync(process.execPath, [join(__dirname, "../../scripts/build.mjs")], { stdio: "inherit" });
}
