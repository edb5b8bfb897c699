// Proves what can be proved of the phone apps without Apple's or Google's SDK, and leaves nothing in the checkout.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { checkNativeProjects } from "./check-native-projects.mjs";
import { install } from "./install.mjs";
import { root, run } from "./run.mjs";

install();
const scratch = mkdtempSync(join(tmpdir(), "updraft-phones-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));

// The bundles that the tests run must also compile for Hermes.
const system = { darwin: "osx", win32: "win64" }[process.platform] ?? "linux64";
const hermesc = join(root, "node_modules", "hermes-compiler", "hermesc", `${system}-bin`, "hermesc");
for (const platform of ["ios", "android"]) {
  run("node", ["scripts/phone/bundle.mjs", platform]);
  run(hermesc, ["-emit-binary", "-w", "-O0", "-out", join(scratch, "app.hbc"), `.cache/phone/updraft.${platform}.js`]);
}

// Prebuild rewrites package.json, so it gets a copy of the project.
for (const name of ["package.json", "app.json", "app.config.js", "plugins", "scripts", "index.ts", "assets"]) {
  cpSync(join(root, name), join(scratch, name), { recursive: true });
}
symlinkSync(join(root, "node_modules"), join(scratch, "node_modules"), "junction");
run("expo", ["prebuild", scratch, "--no-install"], { CI: "1" });
checkNativeProjects(scratch);
