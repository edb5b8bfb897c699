// Bundles the `updraft` program with its libraries, so that installing it fetches none of them.
import { buildIfStale } from "./build-if-stale.mjs";
import { root } from "./run.mjs";
import { CLI, hashSources } from "./sources.mjs";

await buildIfStale("dist-cli", hashSources([CLI, "package.json", "scripts/build-cli.mjs"]), async (outdir) => {
  const { build } = await import("esbuild");
  await build({
    absWorkingDir: root,
    entryPoints: ["launch", "main", "mcp"].map((name) => `${CLI}/${name}.ts`),
    outdir,
    bundle: true,
    minify: true,
    format: "cjs",
    // A cached script cannot `import()`. A part that is imported so still runs only once it is asked for.
    supported: { "dynamic-import": false },
    platform: "node",
    mainFields: ["module", "main"],
    target: "node20",
    // The MCP SDK is as large as all the rest, so the other commands do not read it.
    external: ["better-sqlite3", "./mcp"],
    logLevel: "warning",
  });
});
