import { buildSync } from "esbuild";
import { createHash } from "node:crypto";
import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { filesUnder, root } from "../run.mjs";

/** Turns Expo's export into an app that installs, starts offline and is served compressed. */
export async function finish(folder) {
  rmSync(join(folder, "metadata.json"));
  addFonts(folder);
  addPlainQuickAdd(folder);
  await writeServiceWorker(folder);
  // After the service worker, which must not store it: it is of use only online, and only after an error.
  addBrowserAgent(folder);
  compress(folder);
}

/** Inter comes in one file for each script, and a browser fetches only those that the page uses. */
function addFonts(folder) {
  const inter = join(root, "node_modules/@fontsource-variable/inter");
  const faces = readFileSync(join(inter, "wght.css"), "utf8");
  mkdirSync(join(folder, "fonts"));
  copyFileSync(join(inter, "LICENSE"), join(folder, "fonts/LICENSE.txt"));
  for (const name of faces.match(/[\w-]+\.woff2/g))
    copyFileSync(join(inter, "files", name), join(folder, "fonts", name));

  const preload = `<link rel="preload" href="/fonts/inter-latin-wght-normal.woff2" as="font" crossorigin />`;
  const style = `<style>${faces.replaceAll("./files/", "/fonts/")}</style>`;
  addToHead(folder, preload + style);
}

/** A file of its own, since the sync server's policy allows no inline script. Deferred scripts run in order: it is first. */
function addPlainQuickAdd(folder) {
  const entryPoints = [join(root, "src/platform/first-visit/plain-quick-add.ts")];
  const [{ text }] = buildSync({ entryPoints, bundle: true, minify: true, target: "es2022", write: false }).outputFiles;
  const name = `plain-quick-add-${createHash("md5").update(text).digest("hex")}.js`;
  writeFileSync(join(folder, name), text);
  addToHead(folder, `<script src="/${name}" defer fetchpriority="high"></script>`);
}

function addToHead(folder, markup) {
  const page = join(folder, "index.html");
  writeFileSync(page, readFileSync(page, "utf8").replace("</head>", `${markup}</head>`));
}

function writeServiceWorker(folder) {
  // Only the app's own addresses open the app: the sync server may answer others on the same origin.
  const screens = ["src/app", "src/app/(tabs)"]
    .flatMap((routes) => readdirSync(join(root, routes)))
    .map((name) => name.replace(/\.tsx$/, ""))
    .filter((name) => /^[a-z-]+$/.test(name));
  return generateSW({
    globDirectory: folder,
    globPatterns: ["**/*.{html,js,css,wasm,woff2,png,svg,webmanifest}"],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [new RegExp(`^/(${screens.join("|")})?([/?]|$)`)],
    importScripts: ["notification-click.js"],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, "sw.js"),
  });
}

function addBrowserAgent(folder) {
  const entryPoints = [join(root, "src/platform/monitoring/browser-agent.ts")];
  buildSync({ entryPoints, outdir: folder, bundle: true, minify: true, format: "esm", target: "es2022" });
}

function compress(folder) {
  for (const file of filesUnder(folder).filter((name) => /\.(js|css|wasm|html)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }));
  }
}
