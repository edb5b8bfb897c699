import { once } from "node:events";
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { temporaryFolder } from "@test/support/temporary-folder";

import { serveApp } from "./app-server";

jest.mock("@/platform/storage/backup-store.web", () => ({ storedBlob: async (name: string) => new Blob([name]) }));
const { backupMirror } = require("@/platform/storage/backup-mirror.web");

const ID = "0b0e5a0c-7c1e-4d53-9d0a-3f6f1f0c2a11";
const OTHER_ID = ID.replace("0b", "ff");
const folder = temporaryFolder();
const kept = (...path: string[]) => join(folder(), "kept", ...path);
let port = 0;
let stop: () => void;

beforeEach(async () => {
  mkdirSync(join(folder(), "site"));
  writeFileSync(join(folder(), "site/index.html"), "The whole page");
  const server = await serveApp(0, join(folder(), "site"), kept());
  stop = () => server.close().closeAllConnections();
  ({ port } = server.address() as AddressInfo);
});
afterEach(() => void stop());

async function ask(method: string, path: string, headers: Record<string, string> = {}, body?: string) {
  const asking = request({
    host: "127.0.0.1",
    port,
    method,
    path,
    headers: { origin: `http://127.0.0.1:${port}`, ...headers },
  });
  const [response] = await once(asking.end(body), "response");
  return [response.statusCode, await text(response)];
}
const put = async (path: string, headers = {}) => (await ask("PUT", `/local-backups/${path}`, headers, "secret"))[0];

test("no odd request ends the process", async () => {
  for (const range of ["bytes=10-5", "bytes=-5", "bytes=1-99999999999999999999999", "bytes=a,b", "x"])
    expect(await ask("GET", "/", { range })).toEqual([200, "The whole page"]);
  for (const path of ["/%00", "/%E0%A4%A", "//", `/${"a".repeat(9000)}`, "*"]) await ask("GET", path);
  writeFileSync(kept(), "A file where the folder should be");
  expect(await put(`${ID}/2027-03-10`)).toBe(500);
  expect(await ask("GET", "/")).toEqual([200, "The whole page"]);
});

test("each workspace's last seven are kept for this user alone, are never served, and go when it asks", async () => {
  await put(`${OTHER_ID}/2027-01-01`);
  for (let day = 10; day < 19; day++) expect(await put(`${ID}/2027-03-${day}`)).toBe(204);
  expect(readdirSync(kept(ID))).toEqual([12, 13, 14, 15, 16, 17, 18].map((day) => `updraft-2027-03-${day}.json`));
  const modes = [kept(), kept(ID), kept(ID, "updraft-2027-03-18.json")].map((path) => statSync(path).mode & 0o777);
  expect(modes).toEqual([0o700, 0o700, 0o600]);

  expect(JSON.parse((await ask("GET", "/local-backups"))[1])).toEqual({ folder: kept(), copies: 8 });
  for (const path of [
    `/local-backups/${ID}/2027-03-18`,
    `/local-backups/${ID}`,
    `/../kept/${ID}/updraft-2027-03-18.json`,
  ])
    expect((await ask("GET", path))[1]).toBe("");
  expect((await ask("DELETE", "/local-backups"))[0]).toBe(405);
  await ask("DELETE", `/local-backups/${ID}`);
  expect(readdirSync(kept())).toEqual([OTHER_ID]);
});

test("another origin or host, a strange name and a huge file are refused", async () => {
  const copy = `${ID}/2027-03-10`;
  expect(await put(copy, { origin: "http://localhost:1" })).toBe(403);
  expect(await put(copy, { origin: "" })).toBe(403);
  expect(await put(copy, { host: `example.com:${port}`, origin: `http://example.com:${port}` })).toBe(403);
  expect(await put("../2027-03-10")).toBe(404);
  expect(await put(copy, { "content-length": "500000000" })).toBe(413);
  expect(readdirSync(folder())).toEqual(["site"]);
});

test("the page hands over, and removes, what it could not while the process was down", async () => {
  const origin = `http://127.0.0.1:${port}`;
  const stored = new Map<string, string>();
  const { fetch } = globalThis;
  let isDown = true;
  Object.assign(globalThis, {
    location: new URL(origin),
    localStorage: {
      getItem: stored.get.bind(stored),
      setItem: stored.set.bind(stored),
      removeItem: stored.delete.bind(stored),
    },
    fetch: (path: string, init: RequestInit) =>
      isDown ? Promise.reject(new TypeError("Refused")) : fetch(origin + path, { ...init, headers: { origin } }),
  });
  const latest = { name: "the export", day: "2027-03-10" };
  await backupMirror.update(latest);
  isDown = false;
  await backupMirror.update(latest);
  expect(readFileSync(kept(readdirSync(kept())[0], "updraft-2027-03-10.json"), "utf8")).toBe("the export");

  isDown = true;
  await backupMirror.removeAll();
  isDown = false;
  await backupMirror.update(null);
  expect([readdirSync(kept()), stored.size]).toEqual([[], 0]);
});
