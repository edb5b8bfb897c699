// Joining an account, leaving it, and restoring or undoing an import beside one.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import {
  addOutline,
  completeTasks,
  deletedQuery,
  deleteTasks,
  deleteView,
  editTask,
  insightsQuery,
  moveToEnd,
  onlyHereQuery,
  restoreTask,
  saveView,
  setElevation,
  textCopiesQuery,
} from "@/core";
import { DAY_MS } from "@/core/domain/dates/due";
import { NO_FILTER } from "@/core/domain/records/filter";
import { purge } from "@/core/upkeep/purge";
import { backupStoreAt } from "@/platform/storage/node/backup-store";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf, eventsOf, recordsOf, refusal } from "@test/support/contents";
import { exported, withoutStamps } from "@test/support/files";
import { importInto } from "@test/support/import";
import {
  CUT,
  newEmail,
  OPEN,
  openPair,
  openSyncDevice,
  PASSWORD,
  rowsOnServer,
  syncAll,
  type SyncDevice,
} from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { temporaryFolder } from "@test/support/temporary-folder";
import { passDays } from "@test/support/workspace";

const folder = temporaryFolder();
let server: SyncServer;
beforeAll(async () => void (server = await SyncServer.start()), 300_000);
afterAll(() => server.stop());

const newDevice = (options = {}) => openSyncDevice(server, { name: "c", ...options });
const backupOf = async (device: SyncDevice) => ({ "a.json": (await exported(device.workspace, "json")).text });
const sorted = async (device: SyncDevice) => (await device.texts()).sort();
const deletedOn = async (device: SyncDevice) =>
  (await device.ask(deletedQuery({ offset: 0, limit: 99 }))).rows.map(({ text }) => text);
const copiesOf = async (device: SyncDevice, id: string) =>
  (await device.ask(textCopiesQuery(id))).map(({ value }) => value);

async function merge(device: SyncDevice, email: string) {
  await device.signIn(email);
  await device.client.answerMerge("merge");
}

async function deleteAll(device: SyncDevice) {
  const live = (await recordsOf(device, "task")).filter(({ deletedAt }) => deletedAt === null);
  await deleteTasks(
    device.workspace,
    live.map(({ id }) => id),
  );
}

async function accountInUse() {
  const pair = await openPair(server);
  const { a, b } = pair;
  const [plumber, bank] = [await a.add("Plumber @home"), await a.add("Bank #call")];
  await completeTasks(a.workspace, [await a.add("Done")]);
  await saveView(a.workspace, "All", NO_FILTER);
  await syncAll(a, b);
  for (const { clock } of [a, b]) clock.now += 60_000;
  return { ...pair, plumber, bank, before: await contentsOf(b) };
}

describe("joining an account deletes nothing from it", () => {
  test.each(["before signing in", "before the first sync", "after the first sync"])(
    "an import of its export is undone %s",
    async (when) => {
      const { a, b, email, before } = await accountInUse();
      const c = await newDevice({ now: a.clock.now });
      await importInto(c, await backupOf(a));
      if (when === "before signing in") await c.workspace.undo();
      await merge(c, email);
      if (when === "after the first sync") await c.sync();
      await c.workspace.undo();
      await syncAll(c, b);
      for (const device of [b, c]) expect(await contentsOf(device)).toEqual(before);
      await expectCachesRight(c);
    },
  );

  test.each([0, 40])("its tasks were deleted on a signed-out device %i days ago", async (days) => {
    const { a, b, email, before } = await accountInUse();
    await a.client.signOut();
    await deleteAll(a);
    await passDays(days, a, b);
    await merge(a, email);
    await syncAll(a, b);
    for (const device of [a, b]) expect(await contentsOf(device)).toEqual(before);
    expect(await a.ask(insightsQuery(90))).toEqual(await b.ask(insightsQuery(90)));
  });

  test.each(
    [
      ["import", "merge", "undo"],
      ["import", "merge", "sync", "undo"],
      ["merge", "import", "undo"],
      ["import", "undo", "merge", "redo", "undo"],
    ].map((steps) => [steps]),
  )("its tasks were deleted while signed out, and an import revives them: %j", async (steps) => {
    const { a, b, email } = await accountInUse();
    const backup = await backupOf(a);
    await a.client.signOut();
    await deleteAll(a);
    await deleteView(a.workspace, (await recordsOf(a, "savedView"))[0].id);
    const actions: Record<string, () => Promise<unknown>> = {
      import: () => importInto(a, backup),
      merge: () => merge(a, email),
      sync: a.sync,
      undo: () => a.workspace.undo(),
      redo: () => a.workspace.redo(),
    };
    for (const step of steps) await actions[step]();
    await syncAll(a, b);
    for (const device of [a, b]) {
      expect(await sorted(device)).toEqual(["Bank #call", "Plumber @home"]);
      expect((await contentsOf(device)).savedView).toHaveLength(1);
    }
  });

  test("a task is deleted after signing out, while its batch is still unanswered", async () => {
    const { a, b, email, bank } = await accountInUse();
    await editTask(a.workspace, bank, { text: "Bank, soon" });
    a.net.wire = (request, pass) => pass(request).then(() => CUT(request, pass));
    await a.sync();
    a.net.wire = OPEN;
    await a.client.signOut();
    await deleteAll(a);
    await merge(a, email);
    await syncAll(a, b);
    for (const device of [a, b]) expect(await sorted(device)).toEqual(["Bank, soon", "Plumber @home"]);
  });

  test("an old export has a task as deleted, and brings none that the account has purged unless it is edited", async () => {
    const { a, b, email, plumber, bank } = await accountInUse();
    const restored = await a.add("Restored");
    await deleteTasks(a.workspace, [restored]);
    const c = await newDevice({ now: a.clock.now });
    await importInto(c, await backupOf(a));
    await editTask(c.workspace, bank, { notes: "Still wanted" });
    await passDays(1, a);
    await restoreTask(a.workspace, restored);
    await deleteTasks(a.workspace, [plumber, bank]);
    await a.sync();
    await server.purge();
    await merge(c, email);
    await syncAll(c, b);
    for (const device of [b, c]) expect(await sorted(device)).toEqual(["Bank #call", "Restored"]);
  });

  test("a merge that version 0.1.0 agreed to is carried out after the upgrade", async () => {
    const { a, b, email, before } = await accountInUse();
    const c = await newDevice({ now: a.clock.now });
    await c.signIn(email);
    await importInto(c, await backupOf(a));
    await deleteAll(c);
    c.connection.sqlite.exec("UPDATE localValue SET value = json_remove(value, '$.isJoining') WHERE key = 'sync.link'");
    await syncAll(c, b);
    expect(await contentsOf(b)).toEqual(before);
  });

  test.each(["offline", "offline, 40 days before", "with an expired session"])(
    "but a delete made while signed in is sent: %s",
    async (how) => {
      const { a, b, email, plumber, bank } = await accountInUse();
      if (how === "with an expired session") {
        a.net.wire = async () => Response.json({ error: "Signed out", code: "invalid_token" }, { status: 401 });
        expect(await a.sync()).toBe("off");
        a.net.wire = OPEN;
      }
      await deleteTasks(a.workspace, [plumber]);
      await a.client.signOut();
      await deleteTasks(a.workspace, [bank]);
      if (how.includes("40")) await passDays(40, a);
      await merge(a, email);
      await syncAll(a, b);
      expect([await b.texts(), await deletedOn(b)]).toEqual([["Bank #call"], ["Plumber @home"]]);
    },
  );
});

describe("a merge sends what its prompt counted", () => {
  test("nothing of the last person's deleted tasks reaches the next one's account", async () => {
    const { a } = await openPair(server);
    const id = await a.add("See the secret doctor @secret #secret", { notes: "secret" });
    await editTask(a.workspace, id, { notes: "More secret" }, { notes: "Stale" });
    await setElevation(a.workspace, "secret", 9);
    await a.sync();
    await a.client.signOut();
    const own = await a.add("Mine @own");
    await moveToEnd(a.workspace, own, "up");
    await completeTasks(a.workspace, [await a.add("Mine, done")]);
    await deleteTasks(a.workspace, [id]);

    const next = await accountInUse();
    await a.signIn(next.email);
    expect(await a.client.mergeCounts()).toEqual({
      device: { open: 1, done: 1, savedViews: 0 },
      account: { tasks: 3, open: 2 },
      isFromOtherAccount: true,
    });
    await a.client.signOut();
    await a.signUp(newEmail());
    await a.client.answerMerge("merge");
    await syncAll(a);
    await passDays(40, a);
    await syncAll(a);
    const rows = await rowsOnServer(a);
    expect(rows.filter(({ table }) => table === "task")).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`secret|${id}`));
  });

  test("Recently deleted stays on the device, and a task restored from it syncs with its history and copies", async () => {
    const { b, email } = await openPair(server);
    const c = await newDevice();
    const id = await c.add("Old @garden");
    await setElevation(c.workspace, "garden", 8);
    await editTask(c.workspace, id, { text: "Weed @garden" }, { text: "Stale" });
    await deleteTasks(c.workspace, [id]);
    await merge(c, email);
    await syncAll(c, b);
    expect([await deletedOn(c), await rowsOnServer(c)]).toEqual([["Weed @garden"], []]);
    await restoreTask(c.workspace, id);
    await syncAll(c, b);
    expect(await eventsOf(b)).toEqual(["created", "deleted", "restored"]);
    expect([await copiesOf(b, id), b.keyword("garden")!.elevation]).toEqual([["Old @garden"], 8]);
  });
});

describe("erasing a device", () => {
  test("using the account's tasks keeps a backup that brings the device's back", async () => {
    const { email } = await accountInUse();
    const c = await newDevice();
    await c.add("Only here");
    await c.signIn(email);
    await c.client.answerMerge("use-account");
    await c.sync();
    expect(await sorted(c)).toEqual(["Bank #call", "Plumber @home"]);
    const { backups } = c.updraft;
    const { file } = await backups.openToRestore((await backups.list())[0]);
    await importInto(c, { [file.name]: await file.read(0, file.size) });
    expect(await c.texts()).toContain("Only here");
  });

  test("without a backup nothing is replaced", async () => {
    const { email } = await accountInUse();
    const full = () => {
      throw new Error("No space");
    };
    const c = await newDevice({ ports: { backupStore: { ...backupStoreAt(folder(), ""), create: full } } });
    await c.add("Only here");
    await c.signIn(email);
    await expect(c.client.answerMerge("use-account")).rejects.toEqual(refusal("No backup"));
    expect([await c.texts(), (await c.who())!.approved]).toEqual([["Only here"], false]);
  });

  test("removing everything counts what is unsent, leaves no word in any file, and takes nothing from the account", async () => {
    const { b, email, before, bank } = await accountInUse();
    const c = await newDevice({ file: join(folder(), "updraft.db") });
    await c.signIn(email);
    await c.sync();
    await c.updraft.backups.takeDaily();
    await editTask(c.workspace, bank, { notes: "Plumber's number" });
    c.net.wire = CUT;
    await c.sync();
    expect(await c.ask(onlyHereQuery)).toEqual({ tasks: 3, unsentChanges: 1 });

    await c.updraft.clearDevice();
    expect([await c.who(), await c.workspace.undo(), readdirSync(join(folder(), "backups"))]).toEqual([null, null, []]);
    for (const name of ["updraft.db", "updraft.db-wal"])
      expect(readFileSync(join(folder(), name)).includes("lumber")).toBe(false);
    c.net.wire = OPEN;
    await c.signIn(email);
    await syncAll(c, b);
    for (const device of [b, c]) expect(await contentsOf(device)).toEqual(before);
  });
});

describe("sessions", () => {
  async function sessionCheck({ secrets }: SyncDevice) {
    const { tokens } = JSON.parse((await secrets.read("updraft.session"))!);
    return async () =>
      (await fetch(`${server.url}/account`, { headers: { Authorization: `Bearer ${tokens.access_token}` } })).ok;
  }
  async function strangersLink(request: "email-auth-request" | "reset-password-request" = "email-auth-request") {
    const { a, email } = await openPair(server);
    await a.client.requestMail(request, email);
    const { action, key } = server.linkFor(email);
    return { email, link: { action: action as "reset-password", key, password: PASSWORD } };
  }

  test.each(["email-auth-request", "reset-password-request"] as const)(
    "a link from another device's %s names its account, and waits for a yes",
    async (request) => {
      const { email, link } = await strangersLink(request);
      const c = await newDevice();
      await c.client.requestMail(request, newEmail());
      const asked: unknown[] = [];
      expect(await c.client.signIn(link, async (named) => (asked.push(named, await c.who()), false))).toBe(false);
      expect([asked, await c.who(), await c.secrets.read("updraft.session")]).toEqual([[email, null], null, null]);
    },
  );

  test("changing account by a link ends the old session", async () => {
    const { a } = await openPair(server);
    const isValid = await sessionCheck(a);
    const { email, link } = await strangersLink();
    await a.client.signIn(link, async () => true);
    expect([await isValid(), (await a.who())!.email]).toEqual([false, email]);
  });

  test("a session that was left offline is ended once the app is next online", async () => {
    const { email } = await openPair(server);
    const file = join(folder(), "updraft.db");
    const c = await newDevice({ file });
    await c.signIn(email);
    const isValid = await sessionCheck(c);
    c.net.wire = CUT;
    await c.client.signOut();
    await c.updraft.close();
    expect(await isValid()).toBe(true);
    await (await newDevice({ file, secrets: c.secrets })).updraft.sync.syncOnce();
    expect([await isValid(), await c.secrets.read("updraft.endedSessions")]).toEqual([false, null]);
  });
});

describe("restoring", () => {
  async function newPhone(asSaved: (json: string) => string) {
    const { a, b, email, plumber } = await accountInUse();
    await editTask(a.workspace, plumber, { notes: "Old" });
    await a.sync();
    await editTask(a.workspace, plumber, { notes: "New", dueAt: "2027-04-01" });
    await setElevation(a.workspace, "home", 2);
    const c = await newDevice();
    await importInto(c, { "a.json": asSaved((await backupOf(a))["a.json"]) });
    await merge(c, email);
    await syncAll(c, b);
    const { notes, dueAt } = await b.task(plumber);
    return [notes, await copiesOf(b, plumber), dueAt, b.keyword("home")!.elevation];
  }

  test("edits that were exported before they synced reach the account", async () => {
    expect(await newPhone((json) => json)).toEqual(["New", ["Old"], "2027-04-01", 2]);
  });

  test("from a file without stamps, notes that lose are kept as a copy", async () => {
    expect(await newPhone(withoutStamps)).toEqual(["Old", ["New"], "2027-04-01", 2]);
  });

  test("on a synced device it brings back a task that the account has purged", async () => {
    const { a, b, plumber } = await accountInUse();
    const backup = await backupOf(a);
    await deleteTasks(a.workspace, [plumber]);
    await a.sync();
    await server.purge();
    await passDays(1, a);
    await a.sync();
    expect(await a.task(plumber)).toBeUndefined();
    await importInto(a, backup);
    await syncAll(a, b);
    expect(await sorted(b)).toEqual(["Bank #call", "Plumber @home"]);
  });

  test("keywords that found no slot on the free plan are tracked again in their account", async () => {
    const { a, b, email } = await openPair(server);
    for (let n = 10; n < 22; n++) await a.add(`Task @k${n}`);
    await setElevation(a.workspace, "k21", 9);
    await a.sync();
    const c = await newDevice();
    await importInto(c, await backupOf(a));
    await merge(c, email);
    await syncAll(c, b);
    for (const { workspace } of [b, c]) expect(workspace.database.keywords.elevations.size).toBe(12);
  });
});

describe("undoing an import", () => {
  const file = { "todo.txt": "Sweep @home\nDust\nMop" };

  test.each(["has arrived", "is on the server", "is unsent"])(
    "spares a task whose edit on another device %s",
    async (where) => {
      const { a, b } = await openPair(server);
      const [{ id }] = (await importInto(a, file)).preview.tasks;
      await importInto(b, file);
      await syncAll(a, b);
      await editTask(b.workspace, id, { notes: "Under the bed" });
      if (where !== "is unsent") await b.sync();
      if (where === "has arrived") await a.sync();
      a.clock.now += 60_000;
      await a.workspace.undo();
      await syncAll(a, b);
      for (const device of [a, b]) {
        expect([await device.texts(), await deletedOn(device)]).toEqual([["Sweep @home"], []]);
        expect(device.keyword("home")).toMatchObject({ tracked: true, onlyCarried: false });
        expect((await backupOf(device))["a.json"]).not.toContain("Dust");
      }
    },
  );

  test.each(["before", "after"])(
    "spares notes that their own device synced, %s this one heard of that",
    async (when) => {
      const { a, b, bank } = await accountInUse();
      await editTask(b.workspace, bank, { notes: "Typed there" });
      await importInto(a, await backupOf(b));
      await a.sync();
      await b.sync();
      if (when === "after") await a.sync();
      await a.workspace.undo();
      await syncAll(a, b);
      expect(await b.task(bank)).toMatchObject({ notes: "Typed there" });
    },
  );

  test("spares the tasks of the device that made them, although it joined after the import", async () => {
    const { a, email } = await openPair(server);
    const old = await newDevice();
    await addOutline(old.workspace, "Sweep\nDust");
    await importInto(a, await backupOf(old));
    await a.sync();
    await merge(old, email);
    await syncAll(old, a);
    await a.workspace.undo();
    await syncAll(a, old);
    expect(await sorted(old)).toEqual(["Dust", "Sweep"]);
  });
});

test("whatever their clocks say, synced devices purge when the server has", async () => {
  const { a, b, plumber, bank } = await accountInUse();
  a.clock.now -= 40 * DAY_MS;
  await deleteTasks(a.workspace, [plumber]);
  await syncAll(a, b);
  await purge(b.workspace);
  await passDays(60, a, b);
  await syncAll(a, b);
  for (const device of [a, b]) expect(await deletedOn(device)).toEqual(["Plumber @home"]);

  await server.purge();
  await deleteTasks(a.workspace, [bank]);
  await passDays(1, a, b);
  await syncAll(a, b);
  for (const device of [a, b]) expect(await deletedOn(device)).toEqual(["Bank #call"]);
});
