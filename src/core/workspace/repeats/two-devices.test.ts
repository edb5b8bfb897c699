import { expectCachesRight } from "@test/support/cache-check";
import { openPair, type SyncDevice, syncAll } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { NOW } from "@test/support/workspace";

import { completeTasks, editTask, reopenTask, setRepeat, skipOccurrence, type TaskEdit } from "@/core";
import { liveCopiesOf } from "@/core/db/queries/text-copies";
import { successorId } from "@/core/domain/dates/calendar";
import { applyPatch } from "@/core/domain/merge/stamps";
import type { Task } from "@/core/domain/records/records";

const DAILY = { rule: "FREQ=DAILY", from: "due" } as const;
const WEEKLY = { rule: "FREQ=WEEKLY", from: "due" } as const;

let server: SyncServer, a: SyncDevice, b: SyncDevice;
let id: string, next: string;

jest.setTimeout(60_000);
beforeAll(async () => {
  server = await SyncServer.start();
  ({ a, b } = await openPair(server));
}, 300_000);
afterAll(() => server.stop());

beforeEach(async () => {
  for (const device of [a, b]) await device.travelTo(NOW);
  id = await a.add("Take 50 mg", { dueAt: "2027-03-10", repeat: WEEKLY });
  next = successorId(id);
  await syncAll(a, b);
});

/** Each act is a minute after the last, on both clocks. */
function workspaceOf(device: SyncDevice) {
  a.clock.now = b.clock.now = Math.max(a.clock.now, b.clock.now) + 60_000;
  return device.workspace;
}
const tick = (device: SyncDevice, task = id) => completeTasks(workspaceOf(device), [task]);
const edit = (device: SyncDevice, patch: TaskEdit, task = id) => editTask(workspaceOf(device), task, patch);

async function expectOnBoth(task: string, wanted: object, copies: string[] = []) {
  for (const device of [a, b]) {
    await device.travelTo(device.clock.now);
    expect(await device.task(task)).toMatchObject({ status: "open", deletedAt: null, pending: false, ...wanted });
    expect((await device.workspace.read((db) => liveCopiesOf(db, task))).map(({ value }) => value)).toEqual(copies);
    await expectCachesRight(device);
  }
}

describe.each(["a", "b"])("when %s syncs first", (first) => {
  const sync = () => (first === "a" ? syncAll(a, b) : syncAll(b, a));

  test.each(["before", "after"])("text typed %s the other device's tick reaches the next occurrence", async (when) => {
    const step = await a.add("Fill the glass", { parentId: id });
    await syncAll(a, b);
    const typed = { text: "Take 25 mg @health", notes: "With food", remindBefore: 1440 };
    if (when === "after") await tick(b);
    await edit(a, typed);
    await edit(a, { text: "Fill a cup" }, step);
    if (when === "before") await tick(b);
    await sync();
    await expectOnBoth(next, { ...typed, dueAt: "2027-03-17" });
    await expectOnBoth(successorId(step), { text: "Fill a cup" });
  });

  test("a new text and rule hold when both devices tick", async () => {
    await edit(a, { text: "Take 25 mg", repeat: DAILY });
    await tick(a);
    await tick(b);
    await sync();
    const snoozedUntil = new Date("2027-03-11T00:00").getTime();
    await expectOnBoth(next, { text: "Take 25 mg", dueAt: "2027-03-11", snoozedUntil, repeat: DAILY });
    expect((await reopenTask(workspaceOf(a), id)).withdrawn).toHaveLength(1);
  });

  test("an edit passes occurrences that are done, and leaves what was changed on the open one", async () => {
    await tick(b);
    await tick(b, next);
    await edit(b, { notes: "Theirs", dueAt: "2027-03-26" }, successorId(next));
    await edit(a, { text: "Take 25 mg", notes: "Ours", repeat: DAILY });
    await sync();
    await expectOnBoth(successorId(next), { text: "Take 25 mg", notes: "Theirs", dueAt: "2027-03-26", repeat: DAILY });
  });

  test("a skip and a tick of one occurrence leave the next", async () => {
    await skipOccurrence(workspaceOf(a), id);
    await tick(b);
    await sync();
    await expectOnBoth(next, { dueAt: "2027-03-17" });
  });

  test("a skip does not undo the other device's stop", async () => {
    await setRepeat(workspaceOf(a), id, null);
    await skipOccurrence(workspaceOf(b), id);
    await sync();
    await expectOnBoth(id, { repeat: null });
  });

  test.each([false, true])("a repeat that was stopped does not go on (ticked there too: %s)", async (isTicked) => {
    await setRepeat(workspaceOf(a), id, null);
    if (isTicked) await tick(a);
    await tick(b);
    await sync();
    await expectOnBoth(next, { repeat: null, snoozedUntil: null });
  });

  test("moving an occurrence does not undo the other device's new rule", async () => {
    await tick(a);
    await syncAll(a, b);
    await edit(a, { repeat: DAILY }, next);
    await edit(b, { dueAt: "2027-03-19" }, next);
    await sync();
    await expectOnBoth(next, { dueAt: "2027-03-19", repeat: DAILY });
  });

  test.each([false, true])("notes outlast a tick, an undo and a tick elsewhere (sync between: %s)", async (between) => {
    await tick(a);
    await edit(a, { notes: "Ask about the dose" }, next);
    await tick(b);
    await workspaceOf(b).undo();
    if (between) await sync();
    await tick(b);
    await sync();
    await expectOnBoth(next, { notes: "Ask about the dose" });
  });

  test("a late second tick leaves the next occurrence on its day", async () => {
    await tick(a);
    await b.travelTo("2027-03-18T10:00");
    await tick(b);
    await sync();
    await expectOnBoth(next, { dueAt: "2027-03-17", repeat: { scheduledFor: "2027-03-17" } });
  });
});

test("notes on a withdrawn occurrence are kept as a copy when newer ones replace them", async () => {
  await tick(a);
  await edit(a, { notes: "Older" }, next);
  await tick(b);
  await workspaceOf(b).undo();
  await syncAll(a, b);
  await edit(b, { notes: "Newer" });
  await tick(b);
  await syncAll(b, a);
  await expectOnBoth(next, { notes: "Newer" }, ["Older"]);
});

test("what is done to an occurrence that is seen finished, or reopened as a one-off, stays with it", async () => {
  await tick(a);
  await edit(a, { notes: "Took it late" });
  await syncAll(a, b);
  await edit(a, { text: "Take 25 mg" }, next);
  await reopenTask(workspaceOf(a), id);
  await tick(a);
  await syncAll(a, b);
  await expectOnBoth(next, { notes: "", repeat: { from: "due" } });
});

test.each(["catches up", "ticks too"])("later skips stand when another device %s", async (what) => {
  await edit(a, { repeat: DAILY });
  await syncAll(a, b);
  await tick(a);
  for (let count = 0; count < 2; count++) await skipOccurrence(workspaceOf(a), next);
  await tick(a, next);
  if (what === "ticks too") await tick(b);
  await syncAll(a, b);
  await expectOnBoth(successorId(next), { dueAt: "2027-03-14" });
});

describe("after writes as the first release makes them", () => {
  const rewrite = async (change: (task: Task) => Task) => {
    const task = change(await b.task(next));
    await workspaceOf(b).database.write((tx) => tx.put("task", [task]));
  };

  test("a successor that was counted from a moved date goes back on the schedule", async () => {
    await edit(a, { dueAt: "2027-03-12" });
    await syncAll(a, b);
    await tick(b);
    await rewrite((task) => ({ ...task, dueAt: "2027-03-19", repeat: { rule: "FREQ=WEEKLY;BYDAY=FR", from: "due" } }));
    await syncAll(b, a);
    await expectOnBoth(next, { dueAt: "2027-03-17", repeat: { rule: "FREQ=WEEKLY;BYDAY=WE" } });
  });

  test("edits that it merged into the finished occurrence alone reach the next", async () => {
    await edit(a, { text: "Take 25 mg", repeat: DAILY });
    await syncAll(a, b);
    await tick(b);
    await rewrite((task) => ({ ...task, text: "Take 50 mg", dueAt: "2027-03-17", repeat: WEEKLY }));
    await syncAll(b, a);
    await expectOnBoth(next, { text: "Take 25 mg", dueAt: "2027-03-11", repeat: DAILY });
  });

  test("an occurrence that it reopened as a one-off, and ticked again, does not end the series", async () => {
    await tick(a);
    await syncAll(a, b);
    const reopened = applyPatch(
      await b.task(id),
      { status: "open", completedAt: null, repeat: null },
      "edit",
      b.clock.now,
    );
    await workspaceOf(b).database.write((tx) => tx.put("task", [reopened]));
    await tick(b);
    await syncAll(b, a);
    await expectOnBoth(next, { repeat: { from: "due" } });
  });

  test("notes that were overwritten as a successor came back are kept as a copy", async () => {
    await tick(a);
    await edit(a, { notes: "Ask about the dose" }, next);
    await syncAll(a, b);
    const now = b.clock.now + 1000;
    await rewrite((task) => applyPatch(task, { notes: "", createdAt: now }, "edit", now));
    await syncAll(b, a);
    await expectOnBoth(next, { notes: "" }, ["Ask about the dose"]);
  });
});
