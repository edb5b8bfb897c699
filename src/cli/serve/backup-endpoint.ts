// Keeps the web app's daily exports on disk, where a browser cannot evict them. It never sends one back.
import { randomUUID } from "node:crypto";
import { createWriteStream, existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, statfs } from "node:fs/promises";
import type { IncomingMessage, ServerResponse } from "node:http";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

const ROOT = "/local-backups";
const ADDRESS = new RegExp(`^${ROOT}(?:/([0-9a-f-]{36})(?:/(\\d{4}-\\d\\d-\\d\\d))?)?$`);
const COPIES_KEPT = 7;
/** The largest export that the app can import. */
const MOST_BYTES = 400 * 1024 * 1024;
const UNFINISHED = ".unfinished";

const isCopy = (path: string): boolean => /updraft-\d{4}-\d\d-\d\d\.json$/.test(path);

export const isBackupRequest = ({ url = "" }: IncomingMessage): boolean => url.startsWith(ROOT);

/** Checking the host stops a site whose name has been pointed at this machine. */
function isFromOwnPage({ method, headers, socket }: IncomingMessage): boolean {
  const origin = `http://${headers.host}`;
  const own = ["localhost", "127.0.0.1"].map((name) => new URL(`http://${name}:${socket.localPort}`).origin);
  // A browser names no origin when a page gets something from its own.
  return own.includes(origin) && (headers.origin === origin || (method === "GET" && !headers.origin));
}

/** Gives the status to answer with. */
async function store(request: IncomingMessage, folder: string, day: string): Promise<number> {
  const size = Number(request.headers["content-length"]);
  if (!size) return 411;
  if (size > MOST_BYTES) return 413;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const { bavail, bsize } = await statfs(folder);
  if (size > (bavail * bsize) / 2) return 507;
  const unfinished = join(folder, randomUUID() + UNFINISHED);
  const copy = join(folder, `updraft-${day}.json`);
  try {
    await pipeline(request, createWriteStream(unfinished, { mode: 0o600, flush: true }));
    await rename(unfinished, copy);
  } finally {
    await rm(unfinished, { force: true });
  }
  await prune(folder, copy);
  return 204;
}

/** The newest copy stays even if a wrong clock has given the others later dates. */
async function prune(folder: string, newest: string): Promise<void> {
  const paths = (await readdir(folder)).map((name) => join(folder, name)).sort();
  const surplus = paths.filter((path) => isCopy(path) && path !== newest).slice(0, 1 - COPIES_KEPT);
  for (const path of [...surplus, ...paths.filter((path) => path.endsWith(UNFINISHED))])
    await rm(path, { force: true });
}

export function backupEndpoint(folder: string): (request: IncomingMessage, response: ServerResponse) => Promise<void> {
  return async (request, response) => {
    const end = (status: number): void => void response.writeHead(status, { Connection: "close" }).end();
    if (!isFromOwnPage(request)) return end(403);
    const [known, workspace, day] = ADDRESS.exec(request.url ?? "") ?? [];
    if (!known) return end(404);
    if (request.method === "PUT" && workspace && day) return end(await store(request, join(folder, workspace), day));
    if (request.method === "DELETE" && workspace && !day) {
      await rm(join(folder, workspace), { recursive: true, force: true });
      return end(204);
    }
    if (request.method !== "GET" || workspace) return end(405);
    const copies = existsSync(folder) ? (await readdir(folder, { recursive: true })).filter(isCopy).length : 0;
    response.writeHead(200, { "Content-Type": "application/json", "Cache-Control": "no-store" });
    response.end(JSON.stringify({ folder, copies }));
  };
}
