// Builds the `updraft` program into dist-cli/ and the web app into dist/.
import "./build-cli.mjs";
import { buildIfStale } from "./build-if-stale.mjs";
import { run } from "./run.mjs";
import { hashSources } from "./sources.mjs";

const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
const sources = hashSources(["public", "scripts/web", ".env", ".env.local"], settings.sort());
await buildIfStale("dist", sources, async (folder) => {
  run("expo", ["export", "--platform", "web", "--output-dir", folder, ...process.argv.slice(2)]);
  const { finish } = await import("./web/finish.mjs");
  await finish(folder);
});
