import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import * as v from "valibot";

import { createHttp } from "./http";

test.each(["/silent", "/half"])("the timeout covers the whole answer: %s", async (path) => {
  const server = createServer((request, response) => request.url === "/half" && response.write('{"changes": ['));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const call = createHttp(fetch, 100)(address, { path, answer: v.unknown() });
  await expect(call).rejects.toMatchObject({ name: "Unreachable", tooMuch: true });
  server.close().closeAllConnections();
});
