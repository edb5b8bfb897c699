import { gunzipSync } from "node:zlib";

import { DAY_MS } from "@/core/domain/dates/due";
import { NO_FILTER } from "@/core/domain/records/filter";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { completeTasks } from "@/core/workspace/tasks/completion";
import { deleteTasks, restoreTask } from "@/core/workspace/tasks/deletion";
import { editTask } from "@/core/workspace/tasks/edit-tasks";
import { setElevation } from "@/core/workspace/keywords/elevation";
import { renameKeyword } from "@/core/workspace/keywords/rename";
import { textCopiesQuery } from "@/core/workspace/tasks/text-copies";
import { saveView } from "@/core/workspace/views/views";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf, recordsOf, refusal } from "@test/support/contents";
import { buyProSync, lapse } from "@test/support/pro";
import {
  CUT,
  measure,
  newEmail,
  OPEN,
  openPair,
  openSyncDevice,
  PASSWORD,
  syncAll,
  type SyncDevice,
  type Wire,
} from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { passDays } from "@test/support/workspace";

import { generatedTasks } from "../../../bench/workspaces";

const MINUTE = 60_000;
let server: SyncServer;
let emptyCopy: string;

beforeAll(async () => {
  server = await SyncServer.start();
  emptyCopy = await server.copy();
}, 300_000);
afterAll(() => server.stop());

const copiesOf = async (device: SyncDevice, id: string) =>
  (await device.ask(textCopiesQuery(id))).map(({ value }) => value);
const lines = (count: number, word = "Task") =>
  Array.from({ length: count }, (_, index) => `${word} ${index}`).join("\n");
const isPush = ({ method, url }: Request) => method === "POST" && url.endsWith("/sync");
const loseAnswers: Wire = (request, pass) => pass(request).then(() => CUT(request, pass));

async function pairWithTask(text = "Call plumber @home") {
  const pair = await openPair(server);
  const id = await pair.a.add(text);
  await syncAll(pair.a, pair.b);
  return { ...pair, id };
}

/** Calls the API as another kind of client would. */
async function asScript(device: SyncDevice, path: string, body?: object) {
  const { tokens } = JSON.parse((await device.secrets.read("updraft.session"))!);
  const headers = { Authorization: `Bearer ${tokens.access_token}`, "Content-Type": "application/json" };
  return (
    await fetch(server.url + path, { headers, ...(body && { method: "POST", body: JSON.stringify(body) }) })
  ).json();
}

describe("faults reported against other apps", () => {
  test("notes edited on one device and a due date set on another both survive", async () => {
    const { a, b, id } = await pairWithTask();
    await editTask(a.workspace, id, { notes: "Ask about the boiler" });
    b.clock.now += 5 * MINUTE;
    await editTask(b.workspace, id, { dueAt: "2027-03-15" });
    await syncAll(a, b);
    for (const device of [a, b])
      expect(await device.task(id)).toMatchObject({ notes: "Ask about the boiler", dueAt: "2027-03-15" });
  });

  test("a clock that is a day fast neither outranks a later edit nor makes copies", async () => {
    const { a, b, id } = await pairWithTask();
    a.clock.now += DAY_MS;
    await editTask(a.workspace, id, { text: "From the fast clock" });
    await syncAll(a, b);
    await editTask(b.workspace, id, { text: "Corrected" });
    await syncAll(b, a);
    for (const device of [a, b])
      expect([await device.texts(), await copiesOf(device, id)]).toEqual([["Corrected"], []]);
  });

  test("an edit that is uploaded after another device's last pull still reaches it", async () => {
    const { a, b, id } = await pairWithTask();
    await editTask(a.workspace, id, { text: "Edited offline" });
    b.clock.now += 60 * MINUTE;
    await b.add("Made later");
    await b.sync();
    a.clock.now += 120 * MINUTE;
    await syncAll(a, b);
    expect(await b.texts()).toContain("Edited offline");
  });

  test.each([
    ["merge", 21],
    ["use-account", 20],
    ["cancel", 1],
  ] as const)(
    "signing in over a workspace sends nothing unasked, and %s removes nothing from the server",
    async (choice, onDevice) => {
      const { a, email } = await openPair(server);
      await addOutline(a.workspace, lines(20));
      await a.sync();
      const fresh = await openSyncDevice(server, { name: "c" });
      await fresh.add("Only here @garden");
      const traffic = measure(fresh);
      await fresh.signIn(email);
      expect(await fresh.sync()).toBe("waiting");
      expect(await fresh.client.mergeCounts()).toMatchObject({ device: { open: 1 }, account: { tasks: 20 } });
      expect(traffic.requests.filter((request) => request.includes("/sync"))).toEqual([]);

      await (choice === "cancel" ? fresh.client.signOut() : fresh.client.answerMerge(choice));
      await fresh.sync();
      await a.sync();
      expect(await fresh.texts()).toHaveLength(onDevice);
      expect(await a.texts()).toHaveLength(choice === "merge" ? 21 : 20);
      expect(fresh.workspace.history.undoable).toHaveLength(choice === "use-account" ? 0 : 1);
      await expectCachesRight(fresh);
    },
  );

  test("a device that returns after the purge drops what was deleted, and uploads what it made or edited", async () => {
    const { a, b, id } = await pairWithTask("Deleted @old");
    const edited = await a.add("Deleted, but edited elsewhere");
    await syncAll(a, b);
    await b.add("Really new");
    await renameKeyword(b.workspace, "old", "new");
    await editTask(b.workspace, edited, { notes: "Still wanted" });
    await deleteTasks(a.workspace, [id, edited]);
    await a.sync();
    await passDays(40, a, b);
    await server.purge();
    await syncAll(b, a);
    for (const device of [a, b]) {
      expect((await device.texts()).sort()).toEqual(["Deleted, but edited elsewhere", "Really new"]);
      expect(await device.task(id)).toBeUndefined();
    }
  });

  test("two devices that complete one repeat and type one keyword make one of each", async () => {
    const { a, b } = await openPair(server);
    const id = await a.add("Water plants", { dueAt: "2027-03-10", repeat: { rule: "FREQ=DAILY", from: "due" } });
    await syncAll(a, b);
    b.clock.now += MINUTE;
    for (const device of [a, b]) {
      await completeTasks(device.workspace, [id]);
      await device.add("Dig @garden");
    }
    await syncAll(a, b);
    expect(await contentsOf(a)).toEqual(await contentsOf(b));
    const waterings = (await recordsOf(a, "task")).filter(({ repeat }) => repeat);
    expect(waterings.map(({ status, dueAt }) => `${status} ${dueAt}`).sort()).toEqual([
      "done 2027-03-10",
      "open 2027-03-11",
    ]);
    expect(await recordsOf(a, "keyword")).toMatchObject([{ name: "garden" }]);
    expect(await recordsOf(a, "textCopy")).toEqual([]);
  });

  test("a server with an empty database gets everything again, and nothing is wiped", async () => {
    const { a, b, email } = await openPair(server);
    await addOutline(a.workspace, lines(5));
    await a.sync();
    await server.putBack(emptyCopy);
    expect(await a.sync()).toBe("off");
    expect(await a.summary()).toMatchObject({ kind: "stopped", brief: "Account deleted" });
    await a.signUp(email);
    await a.client.answerMerge("merge");
    await b.signIn(email);
    await b.client.answerMerge("merge");
    await syncAll(a, b);
    for (const device of [a, b]) expect(await device.texts()).toEqual(lines(5).split("\n"));
  });
});

describe("clashes and deletes", () => {
  test("text that loses is kept on both devices, and undo still works after the sync", async () => {
    const { a, b, id } = await pairWithTask();
    await editTask(a.workspace, id, { text: "Earlier" });
    await editTask(a.workspace, id, { notes: "A note" });
    b.clock.now += MINUTE;
    await editTask(b.workspace, id, { text: "Later" });
    await syncAll(a, b);
    for (const device of [a, b])
      expect([await device.texts(), await copiesOf(device, id)]).toEqual([["Later"], ["Earlier"]]);

    expect(await a.workspace.undo()).toMatchObject({ skipped: 0 });
    expect(await a.workspace.undo()).toMatchObject({ skipped: 1 });
    await syncAll(a, b);
    expect(await b.task(id)).toMatchObject({ text: "Later", notes: "" });
  });

  test("a delete that was purged here before it was sent still reaches the others, unless they edited later", async () => {
    const { a, b, id, email } = await pairWithTask();
    const [editedBefore, editedAfter] = [await a.add("Edited before"), await a.add("Edited after")];
    await syncAll(a, b);
    await editTask(b.workspace, editedBefore, { notes: "Lost to the delete" });
    await passDays(1, a, b);
    await deleteTasks(a.workspace, [id, editedBefore, editedAfter]);
    await a.client.signOut();
    await passDays(35, a, b);
    expect(await a.task(id)).toBeUndefined();
    await editTask(b.workspace, editedAfter, { notes: "Wanted" });
    await a.signIn(email);
    await a.client.answerMerge("merge");
    await syncAll(b, a);
    for (const device of [a, b]) {
      expect(await device.texts()).toEqual(["Edited after"]);
      expect(await device.task(editedBefore)).toMatchObject({ notes: "Lost to the delete", deletedAt: a.clock.now });
    }
  });

  test("copies go when their task is purged, and stay if another device restored it", async () => {
    const { a, b, id } = await pairWithTask();
    const restored = await a.add("Restored");
    for (const each of [id, restored]) await editTask(a.workspace, each, { text: "New" }, { text: "Stale" });
    await deleteTasks(a.workspace, [id, restored]);
    await syncAll(a, b);
    await restoreTask(b.workspace, restored);
    await b.sync();
    await passDays(31, a, b);
    await server.purge();
    await syncAll(a, b);
    for (const device of [a, b])
      expect([await copiesOf(device, id), await copiesOf(device, restored)]).toEqual([[], ["Restored"]]);
  });

  test("a renamed keyword that another device's task still carries keeps its elevation through the purge", async () => {
    const { a, b, email } = await pairWithTask();
    await setElevation(a.workspace, "home", 8);
    await syncAll(a, b);
    await b.add("Dishes @home");
    await renameKeyword(a.workspace, "home", "house");
    await syncAll(a, b);
    await passDays(31, a, b);
    await server.purge();
    await syncAll(a, b);
    const newcomer = await openSyncDevice(server, { name: "c", now: a.clock.now });
    await newcomer.signIn(email);
    await newcomer.sync();
    expect(newcomer.keyword("home")).toMatchObject({ elevation: 8, tracked: true });
  });
});

describe("other clients", () => {
  test("the plainest row arrives, and fields from a newer app outlive an edit", async () => {
    const { a } = await openPair(server);
    const updatedAt = "2025-03-02T10:14:00Z";
    await asScript(a, "/sync", {
      changes: [
        {
          table: "task",
          id: "k3f9Qa",
          text: "Call plumber @home",
          status: "open",
          updatedAt,
          deletedAt: null,
          colour: "red",
        },
        { table: "task", id: "odd", text: "Odd", updatedAt, repeat: { every: 3 }, stamps: { text: "yesterday" } },
        { table: "savedView", id: "all", name: "All", updatedAt, filter: { status: 7 } },
      ],
    });
    await a.sync();
    expect(await recordsOf(a, "savedView")).toMatchObject([{ filter: NO_FILTER }]);
    expect(await a.task("odd")).toMatchObject({ repeat: null, stamps: { text: 0 } });
    await editTask(a.workspace, "k3f9Qa", { notes: "Mine" });
    await a.sync();
    expect((await asScript(a, "/sync")).changes).toContainEqual(
      expect.objectContaining({ notes: "Mine", colour: "red" }),
    );
  });

  test("a row that the server refuses is set aside and named, and the rest syncs", async () => {
    const { a, b } = await openPair(server);
    const id = await a.add("Damaged");
    await a.add("Sound");
    a.connection.sqlite.prepare("UPDATE task SET dueAt = 'soon' WHERE id = ?").run(id);
    await syncAll(a, b);
    expect(await b.texts()).toEqual(["Sound"]);
    expect(await a.summary()).toMatchObject({
      kind: "stopped",
      refused: [{ label: "Damaged", reason: expect.stringContaining("dueAt") }],
    });
    await editTask(a.workspace, id, { dueAt: null });
    await syncAll(a, b);
    expect([await b.texts(), (await a.summary()).kind]).toEqual([["Sound", "Damaged"], "synced"]);
  });
});

describe("a bad network", () => {
  test("a batch whose answer was lost is sent again unchanged, and a further edit is no clash", async () => {
    const { a, b, id } = await pairWithTask();
    await editTask(a.workspace, id, { text: "First" });
    a.net.wire = loseAnswers;
    expect(await a.sync()).toBe("failed");
    expect(await a.summary()).toMatchObject({ kind: "waiting", brief: "1 change waiting" });
    await editTask(a.workspace, id, { text: "Second" });
    a.net.wire = OPEN;
    await syncAll(a, b);
    expect([await b.texts(), await copiesOf(b, id)]).toEqual([["Second"], []]);
  });

  test.each([
    ["a 503", () => Response.json({ error: "Busy", code: "unavailable" }, { status: 503 })],
    ["a captive portal's page", () => new Response("<h1>Log in to our Wi-Fi</h1>")],
    ["a proxy's 401", () => new Response("Unauthorized", { status: 401 })],
  ])("%s keeps the queue and the session", async (_, answer) => {
    const { a } = await openPair(server);
    await a.add("Waiting");
    a.net.wire = async () => answer();
    expect(await a.sync()).toBe("failed");
    expect(await a.summary()).toMatchObject({ kind: "waiting", changes: 1 });
  });

  test("edits during a long push all arrive, whether their batch is on its way or still to come", async () => {
    const { a, b } = await openPair(server);
    const ids = [...(await addOutline(a.workspace, lines(900), null, "")).ids];
    ids.push(...(await addOutline(a.workspace, lines(900, "Later"), null, "")).ids);
    let requests = 0;
    a.net.wire = async (request, pass) => {
      if (!isPush(request) || ++requests > 4) return pass(request);
      const edit = (at: number) => editTask(a.workspace, ids[at + requests]!, { text: `Edited ${at + requests}` });
      await edit(0);
      const response = await pass(request);
      for (const at of [10, 600, 1600]) await edit(at);
      return response;
    };
    await syncAll(a, b);
    expect(requests).toBeGreaterThan(4);
    expect(await contentsOf(b)).toEqual(await contentsOf(a));
    for (const at of [1, 11, 601, 1602]) {
      expect(await b.workspace.read((db) => db.get("task", [ids[at]!]))).toMatchObject([{ text: `Edited ${at}` }]);
      expect(await copiesOf(a, ids[at]!)).toEqual([]);
    }
  });

  test("a full account says so, keeps the queue and still receives", async () => {
    const { a, b } = await openPair(server);
    await a.add("Too much");
    await b.add("News");
    await b.sync();
    const full = () => Response.json({ error: "This account is full.", code: "storage_limit" }, { status: 403 });
    a.net.wire = async (request, pass) => (isPush(request) ? full() : pass(request));
    expect(await a.sync()).toBe("failed");
    expect(await a.summary()).toMatchObject({ kind: "stopped", message: "This account is full.", changes: 1 });
    expect(await a.texts()).toContain("News");
  });

  test("batches and pages shrink until they fit the timeout", async () => {
    const { a, b } = await openPair(server);
    await addOutline(a.workspace, lines(600));
    const rowsIn = async (request: Request) => {
      if (!isPush(request)) return Number(new URL(request.url).searchParams.get("limit"));
      const body = Buffer.from(await request.clone().arrayBuffer());
      return JSON.parse(String(request.headers.has("Content-Encoding") ? gunzipSync(body) : body)).changes.length;
    };
    for (const device of [a, b]) {
      device.net.wire = async (request, pass) =>
        (await rowsIn(request)) > 200 ? new Response("", { status: 504 }) : pass(request);
      for (let tries = 0; (await device.sync()) !== "synced"; tries++) expect(tries).toBeLessThan(12);
    }
    expect(await contentsOf(b)).toEqual(await contentsOf(a));
  });

  test("a first pull shows its progress, and resumes where it was interrupted", async () => {
    const { a, email } = await openPair(server);
    await addOutline(a.workspace, lines(2000));
    await a.sync();
    const c = await openSyncDevice(server, { name: "c" });
    await c.signIn(email);
    const stop = c.status.subscribe(() => c.status.current.progress?.done && (stop(), void c.client.interrupt()));
    expect(await c.sync()).toBe("interrupted");
    const kept = (await c.texts()).length;
    expect(kept).toBeGreaterThan(0);
    expect(kept).toBeLessThan(2000);
    expect(c.connection.sqlite.pragma("wal_autocheckpoint", { simple: true })).toBe(1000);

    const seen: unknown[] = [];
    c.status.subscribe(() => seen.push(c.status.current.progress));
    expect(await c.sync()).toBe("synced");
    expect(seen[0]).toEqual({ step: "receiving", done: kept, total: 4000 });
    expect(await contentsOf(c)).toEqual(await contentsOf(a));
  });
});

describe("what a sync costs", () => {
  test("a title edit reaches another device in 2 requests and 2 kB, and an empty poll writes nothing", async () => {
    const { a, b, id } = await pairWithTask();
    await saveView(a.workspace, "All", NO_FILTER);
    await syncAll(a, b);
    const traffic = measure(a, b);
    await editTask(a.workspace, id, { text: "Call the plumber about the boiler @home" });
    await a.sync();
    await b.sync();
    expect(await b.texts()).toEqual(["Call the plumber about the boiler @home"]);
    expect(traffic.requests).toEqual(["POST /sync", "GET /sync"]);
    expect(traffic.bytes).toBeLessThan(2000);

    const commit = jest.fn();
    b.workspace.database.subscribe(commit);
    await b.sync();
    expect(commit).not.toHaveBeenCalled();
  });

  test("a first pull of tasks without history takes at most 120 bytes a task", async () => {
    const { a, b } = await openPair(server);
    const tasks = generatedTasks({ seed: 1, open: 2000 });
    await a.workspace.database.write((tx) => tx.put("task", tasks));
    await a.sync();
    const traffic = measure(b);
    await b.sync();
    expect(await recordsOf(b, "task")).toEqual(await recordsOf(a, "task"));
    expect(traffic.bytes / tasks.length).toBeLessThan(120);
  });
});

describe("the account", () => {
  test("a rejected sign-in gives the server's words, and an unreachable server its own", async () => {
    const { email } = await openPair(server);
    const c = await openSyncDevice(server, { name: "c" });
    await expect(c.client.signIn({ action: "login", email, password: "wrong" })).rejects.toEqual(refusal("password"));
    c.net.wire = CUT;
    await expect(c.signIn(email)).rejects.toEqual(refusal("Can't sign in right now"));
    expect(await c.who()).toBeNull();
  });

  test("an empty device is ready to sync from the first commit that shows it signed in", async () => {
    const { email } = await openPair(server);
    const fresh = await openSyncDevice(server, { name: "c" });
    const committed: ReturnType<typeof fresh.who>[] = [];
    fresh.workspace.database.subscribe(() => committed.push(fresh.who()));
    await fresh.signIn(email);
    expect((await Promise.all(committed)).find(Boolean)).toMatchObject({ email, approved: true });
  });

  test("a magic link signs in, and a reset ends the other sessions, which carry on after signing in again", async () => {
    const { a, email, id } = await pairWithTask();
    const c = await openSyncDevice(server, { name: "c" });
    await c.client.requestMail("email-auth-request", email);
    await c.client.signIn({ action: "email-auth", key: server.linkFor(email).key });
    await c.client.requestMail("reset-password-request", email);
    await c.client.signIn({ action: "reset-password", key: server.linkFor(email).key, password: `new ${PASSWORD}` });

    await editTask(a.workspace, id, { text: "Edited meanwhile" });
    expect(await a.sync()).toBe("off");
    await a.client.signIn({ action: "login", email, password: `new ${PASSWORD}` });
    await syncAll(a, c);
    expect(await c.texts()).toEqual(["Edited meanwhile"]);
  });

  test("a refused access token is refreshed, and a lost answer to the refresh signs nobody out", async () => {
    const { a } = await openPair(server);
    let stale: string | null = null;
    let losses = 1;
    a.net.wire = (request, pass) => {
      if (request.url.endsWith("jwt-refresh"))
        return losses-- > 0 ? loseAnswers(request, pass) : ((stale = "none"), pass(request));
      stale ??= request.headers.get("Authorization");
      if (request.headers.get("Authorization") === stale) request.headers.set("Authorization", "Bearer expired");
      return pass(request);
    };
    expect([await a.sync(), await a.sync()]).toEqual(["failed", "synced"]);
  });

  test("one purchase serves every device, its end turns sync off, and edits wait for its return", async () => {
    const { a, b } = await openPair(server);
    expect(b.entitlements.current).toMatchObject({ pro: true, proSync: true, products: [] });
    await lapse(a);
    await b.add("Waiting");
    expect([await a.sync(), await b.sync()]).toEqual(["waiting", "waiting"]);
    expect([b.entitlements.current.pro, (await b.summary()).brief]).toEqual([false, "Sync is off"]);
    await buyProSync(b);
    await syncAll(b, a);
    expect(await a.texts()).toEqual(["Waiting"]);
  });

  test("a device that has not asked Billing for a week reports no cancellation", async () => {
    const { a, b } = await openPair(server);
    await passDays(8, a);
    await syncAll(a, b);
    expect(await b.who()).toMatchObject({ proSync: true });
  });

  test("signing out keeps the workspace and forgets the tokens, and another account gets all of it", async () => {
    const { a } = await pairWithTask();
    await a.client.signOut();
    expect([await a.sync(), await a.secrets.read("updraft.session")]).toEqual(["off", null]);
    const other = await openPair(server);
    await a.signIn(other.email);
    await a.client.answerMerge("merge");
    await syncAll(a, other.b);
    expect(await contentsOf(other.b)).toEqual(await contentsOf(a));
    expect(await other.b.texts()).toEqual(["Call plumber @home"]);
  });

  test("changing the server address signs out, so no token goes to the new one", async () => {
    const { a } = await openPair(server);
    await a.client.setAddress(server.url.replace("localhost", "127.0.0.1"));
    expect([await a.who(), await a.secrets.read("updraft.session")]).toEqual([null, null]);
  });

  test("deleting the account leaves each device its tasks", async () => {
    const { a, b, email } = await pairWithTask();
    await a.client.deleteAccount();
    expect([await a.who(), await b.sync()]).toEqual([null, "off"]);
    for (const device of [a, b]) expect(await device.texts()).toEqual(["Call plumber @home"]);
    await expect(b.signIn(email)).rejects.toEqual(refusal("password"));
    await expect(b.signIn(newEmail().replace("@", ""))).rejects.toEqual(refusal("e-mail address", "email"));
  });
});
