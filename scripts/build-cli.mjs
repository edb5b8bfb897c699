// Bundles the `updraft` program with its libraries, so that installing it fetches none of them.
import { buildIfStale } from "./build-if-stale.mjs";
import { root } from "./run.mjs";
import { CLI, hashSources } from "./sources.mjs";

await buildIfStale("dist-cli", hashSources([CLI, "package.json", "scripts/build-cli.mjs"]), async (outdir) => {
  const { build } = await import("esbuild");
  await build({
    absWorkingDir: root,
    entryPoints: [`${CLI}/main.ts`],
    outdir,
    outExtension: { ".js": ".mjs" },
    bundle: true,
    // A command loads only the parts that it uses.
    splitting: true,
    format: "esm",
    platform: "node",
    mainFields: ["module", "main"],
    target: "node20",
    external: ["better-sqlite3"],
    banner: { js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);' },
    logLevel: "warning",
  });
});
