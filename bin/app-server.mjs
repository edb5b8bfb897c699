import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import sirv from "sirv";
import { backupEndpoint, isBackupRequest } from "./backup-endpoint.mjs";

export const builtApp = fileURLToPath(new URL("../dist", import.meta.url));

const hasContentHash = /[.-][0-9a-f]{32}\./;

/** Serves the built web app on loopback. Port 0 takes any free one. With `backupFolder`, it keeps the app's backups there. */
export function serveApp(port, folder = builtApp, backupFolder = undefined) {
  const files = sirv(folder, {
    // Looks at the folder on each request, so that a new build is served without a restart.
    dev: true,
    single: true,
    etag: true,
    gzip: true,
    brotli: true,
    setHeaders(response, path) {
      response.setHeader("Cache-Control", hasContentHash.test(path) ? "max-age=31536000, immutable" : "no-cache");
      response.setHeader("X-Content-Type-Options", "nosniff");
      response.setHeader("Content-Security-Policy", "frame-ancestors 'none'");
    },
  });
  const backups = backupFolder && backupEndpoint(backupFolder);

  async function answer(request, response) {
    if (backups && isBackupRequest(request)) return backups(request, response);
    // A server may ignore ranges. The app asks for none, and sirv misreads several forms.
    delete request.headers.range;
    // sirv watches none of its streams, and a file can go while a new build takes its place.
    response.once("pipe", (file) => {
      file.once("error", () => response.destroy());
      response.once("close", () => file.destroy());
    });
    files(request, response);
  }

  return new Promise((resolve, reject) => {
    const server = createServer((request, response) =>
      answer(request, response).catch((error) => {
        console.error(`A request failed: ${error.message}`);
        if (response.headersSent) response.destroy();
        else response.writeHead(500).end();
      }),
    );
    server.once("error", reject).listen(port, "127.0.0.1", () => resolve(server));
  });
}
