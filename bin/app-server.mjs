import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import sirv from "sirv";

export const builtApp = fileURLToPath(new URL("../dist", import.meta.url));

const hasContentHash = /[.-][0-9a-f]{32}\./;

/** Serves the built web app on loopback. Port 0 takes any free one. */
export function serveApp(port, folder = builtApp) {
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
  return new Promise((resolve, reject) => {
    const server = createServer(files);
    server.once("error", reject).listen(port, "127.0.0.1", () => resolve(server));
  });
}
