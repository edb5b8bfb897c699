import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

/** A stand-in on loopback for New Relic's browser collector. It keeps the address, headers and body of each request. */
export async function startCollector() {
  const requests: string[] = [];
  const server = createServer(async (request, response) => {
    requests.push([request.url, ...request.rawHeaders, await text(request)].join("\n"));
    response.setHeader("Access-Control-Allow-Origin", request.headers.origin ?? "*");
    response.setHeader("Access-Control-Allow-Credentials", "true");
    // The agent sends errors only once it is told that the account takes them.
    response.end(JSON.stringify({ err: 1, app: { agents: [{ entityGuid: "stand-in" }], nrServerTime: Date.now() } }));
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
