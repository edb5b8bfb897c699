import { join } from "node:path";

import { editTask, renameKeyword, renameView, saveView, setRepeat } from "@/core";
import { NO_FILTER } from "@/core/domain/records/filter";
import { expectCachesRight } from "@test/support/cache-check";
import { recordsOf } from "@test/support/contents";
import { measure, memorySecrets, newEmail, OPEN, syncAll, type SyncDevice } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";

import { type App, nextApp, type NextApp, nextServer } from ".";
import * as present from "./app";

let next: NextApp;
let older: SyncServer;
let upgrading: SyncServer;

beforeAll(async () => {
  [next, older, upgrading] = await Promise.all([nextApp(), SyncServer.start(), SyncServer.start()]);
}, 300_000);
afterAll(() => Promise.all([older.stop(), upgrading.stop()]));

/** Devices on one new account, each of which can be opened again by the next version. */
async function devicesOn(server: SyncServer, ...apps: App[]) {
  const email = newEmail();
  const devices = [];
  for (const [index, app] of apps.entries()) {
    const options = { file: join(server.folder, `${email}-${index}.db`), secrets: memorySecrets() };
    const device = await app.openSyncDevice(server, { ...options, name: `d${index}-` });
    await (index === 0 ? device.signUp(email) : device.signIn(email));
    const upgrade = async () => {
      await device.updraft.close();
      return next.openSyncDevice(server, { ...options, name: `u${index}-` });
    };
    devices.push({ ...device, upgrade });
  }
  return devices;
}

const commentsOn = (device: SyncDevice) => recordsOf(device, "comment" as never);

test("a field that arrived before the upgrade shows after it, and outlasts an edit", async () => {
  const [a, b] = await devicesOn(older, next, present);
  const id = await a.add("Paint @home #diy");
  await next.setEstimate(a, id, 45);
  await syncAll(a, b);
  await editTask(b.workspace, id, { notes: "Unsent at the upgrade" });

  const upgraded = await b.upgrade();
  expect(await upgraded.task(id)).toMatchObject({ estimate: 45, extra: null, pending: true });
  await expectCachesRight(upgraded);
  await editTask(upgraded.workspace, id, { text: "Paint the hall" });
  await upgraded.add("A task can still be added, with one more type of event");
  await syncAll(upgraded, a);
  expect(await a.task(id)).toMatchObject({ estimate: 45, text: "Paint the hall", notes: "Unsent at the upgrade" });
});

test("a new field can be cleared through a server that does not know it", async () => {
  const [a, b] = await devicesOn(older, next, next);
  const id = await a.add("Paint");
  await next.setEstimate(a, id, 45);
  await syncAll(a, b);
  await next.setEstimate(b, id, null);
  await syncAll(b, a);
  expect(await a.task(id)).toMatchObject({ estimate: null });
});

test("undoing a restore clears a new field through such a server, although the field loses its stamp", async () => {
  const [a, b] = await devicesOn(older, next, next);
  const id = await a.add("Paint");
  const elsewhere = await next.openDevice();
  await next.importInto(elsewhere, { "a.json": (await next.exported(a.workspace, "json")).text });
  await next.setEstimate(elsewhere, id, 45);
  await next.importInto(a, { "b.json": (await next.exported(elsewhere.workspace, "json")).text });
  await syncAll(a, b);
  await a.workspace.undo();
  await syncAll(a, b);
  expect(await b.task(id)).toMatchObject({ estimate: null });
});

test("an upgraded server shows the values that it kept, takes what it refused, and an upgraded app gets it", async () => {
  const [a, b, late] = await devicesOn(upgrading, next, present, next);
  const [kept, cleared] = [await a.add("Kept"), await a.add("Cleared")];
  for (const id of [kept, cleared]) await next.setEstimate(a, id, 45);
  for (let count = 0; count < 30; count++) await next.comment(a, kept, "Two coats");
  const traffic = measure(a);
  await syncAll(a, b);
  expect(await a.summary()).toMatchObject({ brief: "Not all synced" });
  // One refusal for the table, one for the type of event, and one batch for the rest.
  expect(traffic.requests.filter((request) => request === "POST /sync")).toHaveLength(3);

  await upgrading.upgradeTo(nextServer(upgrading.folder));
  await syncAll(a, b, late);
  expect(await a.summary()).toMatchObject({ brief: "Up to date" });
  expect(await late.task(kept)).toMatchObject({ estimate: 45 });

  await editTask(b.workspace, kept, { notes: "From the older app" });
  await next.setEstimate(a, cleared, null);
  await syncAll(a, b, late);
  expect(await late.task(kept)).toMatchObject({ estimate: 45, notes: "From the older app" });
  expect(await late.task(cleared)).toMatchObject({ estimate: null });

  // A program that has never heard of the field sends a whole row without it.
  await next.setEstimate(a, cleared, 10);
  await syncAll(a, b);
  await editTask(b.workspace, cleared, { notes: "From a script" });
  await syncRewriting(b, ({ estimate: _, ...row }) => row);
  await syncAll(late);
  expect(await late.task(cleared)).toMatchObject({ estimate: 10, notes: "From a script" });

  const upgraded = await b.upgrade();
  await syncAll(upgraded);
  expect(await commentsOn(upgraded)).toHaveLength(30);
  expect(await commentsOn(upgraded)).toEqual(await commentsOn(a));
});

type Row = Record<string, unknown>;

/** Gives the rows as they were sent. */
async function syncRewriting(device: SyncDevice, rewrite = (row: Row) => row) {
  const sent: Row[] = [];
  device.net.wire = async (request, pass) => {
    if (request.method !== "POST" || !request.url.endsWith("/sync")) return pass(request);
    const body = await request.json();
    const changes = body.changes.map(rewrite);
    sent.push(...changes);
    const { url, method, headers } = request;
    return pass(new Request(url, { method, headers, body: JSON.stringify({ ...body, changes }) }));
  };
  await syncAll(device);
  device.net.wire = OPEN;
  return sent;
}

test("values that this version does not understand outlast its edits to anything else", async () => {
  const [a, b] = await devicesOn(older, present, present);
  const id = await a.add("Water @garden");
  await saveView(a.workspace, "Soon", { ...NO_FILTER, keywordIds: ["garden"] });
  const repeat = { rule: "FREQ=DAILY", from: "sunrise" };
  const filter = { ...NO_FILTER, keywordIds: ["garden"], status: ["open", "delegated"], due: "month" };
  const newer: Record<string, Row> = { task: { repeat }, savedView: { filter } };
  await syncRewriting(a, (row) => ({ ...row, ...newer[row.table as string] }));
  await syncAll(b);
  const [view] = await recordsOf(b, "savedView");
  expect(view.filter).toMatchObject({ status: ["open"], due: "any" });
  expect(await b.task(id)).toMatchObject({ repeat: null });

  await editTask(b.workspace, id, { notes: "The roses too" });
  await renameView(b.workspace, view.id, "This month");
  await renameKeyword(b.workspace, "garden", "yard");
  const sent = await syncRewriting(b);
  expect(sent.find((row) => row.id === id)).toMatchObject({ notes: "The roses too", repeat });
  expect(sent.find((row) => row.id === view.id)).toMatchObject({ filter: { ...filter, keywordIds: ["yard"] } });

  await setRepeat(b.workspace, id, { rule: "FREQ=WEEKLY", from: "due" });
  expect((await syncRewriting(b)).find((row) => row.id === id)).toMatchObject({ repeat: { from: "due" } });
});

test.each(["json", "csv"] as const)("a new field and a new table are exported as %s, and restored", async (format) => {
  const [from, to] = [await next.openDevice(), await next.openDevice({ name: "to" })];
  const id = await from.add("Paint");
  await next.setEstimate(from, id, 45);
  await next.comment(from, id, "=Two coats");
  const { name, text } = await next.exported(from.workspace, format);

  await next.importInto(to, { [name]: text });
  expect(await to.task(id)).toMatchObject({ estimate: 45 });
  expect(await recordsOf(to, "comment" as never)).toMatchObject([{ taskId: id, body: "=Two coats" }]);
});
