import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import sirv from "sirv";

import { backupEndpoint, isBackupRequest } from "./backup-endpoint";

const hasContentHash = /[.-][0-9a-f]{32}\./;

/** Serves the built web app on loopback. Port 0 takes any free one. The app's backups go to `backupFolder`. */
export function serveApp(port: number, folder: string, backupFolder: string): Promise<Server> {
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
  const backups = backupEndpoint(backupFolder);

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (isBackupRequest(request)) return backups(request, response);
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
      answer(request, response).catch((error: Error) => {
        // A page that is closed breaks off its upload.
        if (request.socket.destroyed) return;
        process.stderr.write(`A request failed: ${error.message}\n`);
        if (response.headersSent) response.destroy();
        else response.writeHead(500).end();
      }),
    );
    server.once("error", reject).listen(port, "127.0.0.1", () => resolve(server));
  });
}
