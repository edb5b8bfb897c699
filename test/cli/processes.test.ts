import Sqlite from "better-sqlite3";
import { once } from "node:events";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { addTask, openUpdraft } from "@/core";
import { nodePorts } from "@test/support/ports";
import { newEmail, openSyncDevice, PASSWORD, rowsOnServer } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { temporaryFolder } from "@test/support/temporary-folder";
import { terminalAt } from "@test/support/terminal";

const folder = temporaryFolder();
let server: SyncServer;
let updraft: ReturnType<typeof terminalAt>;
beforeAll(async () => void (server = await SyncServer.start()));
afterAll(() => server.stop());
beforeEach(() => void (updraft = terminalAt(folder())));

const numbered = (count: number) => Array.from({ length: count }, (_, index) => `Task ${index} @k${index % 13}`);

async function newAccount() {
  const [email, app] = [newEmail(), await openSyncDevice(server, { ports: { now: Date.now } })];
  await app.signUp(email);
  const textsOnServer = async () => (await rowsOnServer(app)).flatMap((row) => row.text ?? []).sort();
  return { app, textsOnServer, login: ["login", email, "--server", server.url] };
}

test("twenty commands at once lose and double nothing, from the first use on", async () => {
  await Promise.all(numbered(20).map((line) => updraft.run(["add", line])));
  const tasks = await updraft.json("next");
  expect(tasks.map(({ text }) => text).sort()).toEqual(numbered(20).sort());
  const tracked = (await updraft.json("keywords")).flatMap(({ name, tracked }) => (tracked ? name : []));
  expect(tracked).toHaveLength(10);
  for (const { text, score } of tasks) expect(score).toBe(tracked.includes(text.split("@")[1]) ? 5 : 0);

  const [daily] = await updraft.add("Stretch every day");
  await Promise.all([1, 2, 3, 4].map(() => updraft.run(["done", daily])));
  expect(await updraft.json("search", "stretch")).toMatchObject([{ status: "open" }, { status: "done" }]);
});

test("commands that sync at once send each task once", async () => {
  const { login, textsOnServer } = await newAccount();
  await updraft.run(login, PASSWORD);
  await Promise.all(numbered(13).map((line) => updraft.run(["add", line])));
  await updraft.run(["sync"]);
  expect(await textsOnServer()).toEqual(numbered(13).sort());
  expect((await updraft.json("keywords")).filter(({ tracked }) => tracked)).toHaveLength(13);
  await updraft.run(["logout"]);
  expect((await updraft.json("keywords")).filter(({ tracked }) => tracked)).toHaveLength(10);
});

test("an import that is killed while it writes leaves nothing, and can be run again", async () => {
  await updraft.add("Before");
  const file = join(folder(), "list.txt");
  writeFileSync(file, numbered(20_000).join("\n"));
  const probe = new Sqlite(join(folder(), "updraft.db"), { timeout: 0 });
  const { child, ended } = updraft.start(["import", file, "--yes"]);
  await once(child.stdout, "readable");
  const isWriting = () => {
    try {
      return !probe.exec("BEGIN IMMEDIATE; COMMIT");
    } catch {
      return true;
    }
  };
  while (!isWriting() && child.exitCode === null) await sleep(5);
  child.kill("SIGKILL");
  await ended;
  probe.close();
  expect([1, 20_001]).toContain((await updraft.run(["next", "--all"])).split("\n").length - 1);
  await updraft.run(["import", file, "--yes"]);
  expect((await updraft.attempt(["next"])).err).toContain("of 20,001 tasks");
});

test("a process that stays open ranks by the keywords that another has changed", async () => {
  const [home] = await updraft.add("First @home");
  await updraft.add("Second @work");
  const ports = nodePorts(join(folder(), "updraft.db"));
  const open = await openUpdraft({ ...ports, now: Date.now, connection: { ...ports.connection, isShared: true } });
  await addTask(open.workspace, { text: "Third @work" });
  await updraft.run(["move", home, "top"]);
  await addTask(open.workspace, { text: "Fourth @home" });
  await open.close();
  const [highest] = await updraft.json("keywords");
  expect(highest).toMatchObject({ name: "home" });
  expect(highest.elevation).toBeGreaterThan(5);
  expect((await updraft.json("search", "fourth"))[0].score).toBeCloseTo(highest.elevation);
});

test("login sends no task until it is told to merge, and keeps its tokens private", async () => {
  const { app, login, textsOnServer } = await newAccount();
  await addTask(app.workspace, { text: "From the app" });
  await app.sync();
  await updraft.add("From the terminal");
  expect(await updraft.attempt(login, "wrong password")).toMatchObject({ status: 1, out: "" });
  expect((await updraft.attempt([...login, "--password", PASSWORD])).err).toContain("unknown option");
  expect((await updraft.attempt(login, PASSWORD)).err).toMatch(/1 open and 0 done[^]*--merge/);
  const CTRL_D = "\x04";
  expect(updraft.onScreen(login, { keys: [`${PASSWORD}\r`, CTRL_D] })).toMatchObject({
    status: 1,
    shown: expect.stringMatching(/Password: \nThis device[^]*\nCancelled/),
  });
  expect((await updraft.attempt(["sync"])).err).toContain("Not signed in");
  expect(await textsOnServer()).toEqual(["From the app"]);

  await updraft.run([...login, "--merge"], `${PASSWORD}\n`);
  expect((await updraft.texts("next")).sort()).toEqual(["From the app", "From the terminal"]);
  expect(await textsOnServer()).toEqual(["From the app", "From the terminal"]);
  expect(statSync(join(folder(), "updraft.session")).mode & 0o777).toBe(0o600);
});

test("a logout that found the server down is sent by a later command", async () => {
  const { login } = await newAccount();
  await updraft.run(login, PASSWORD);
  const { tokens } = JSON.parse(readFileSync(join(folder(), "updraft.session"), "utf8"));
  await server.halt();
  await updraft.run(["logout"]);
  await server.launch();
  await updraft.run(["next"]);
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  expect((await fetch(`${server.url}/account`, { headers })).status).toBe(401);
});

test("a server that is down or silent costs no task, and a later command catches up", async () => {
  const { app, login, textsOnServer } = await newAccount();
  await updraft.run(login, PASSWORD);
  await server.halt();
  const unsynced = { status: 0, err: expect.stringContaining("Not synced") };
  expect(await updraft.attempt(["add", "While down"])).toMatchObject(unsynced);
  expect((await updraft.attempt(["sync"])).status).toBe(1);
  const silent = createServer((socket) => socket.on("error", () => undefined).resume());
  await once(silent.listen(Number(new URL(server.url).port), "127.0.0.1"), "listening");
  expect(await updraft.attempt(["add", "While silent"])).toMatchObject(unsynced);
  await once(silent.close(), "close");

  await server.launch();
  await addTask(app.workspace, { text: "From the app" });
  while ((await app.sync()) !== "synced");
  // A read syncs once its copy is stale.
  while (!(await updraft.texts("next")).includes("From the app")) await sleep(1000);
  expect(await textsOnServer()).toEqual(["From the app", "While down", "While silent"]);
});
