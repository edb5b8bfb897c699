import fc from "fast-check";

import { DAY_MS } from "@/core/domain/dates/due";
import { Refusal } from "@/core/domain/refusal";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf, recordsOf } from "@test/support/contents";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { addOutline, addTask } from "../tasks/add-tasks";
import { completeTasks, reopenTask } from "../tasks/completion";
import { deleteTasks, restoreTask } from "../tasks/deletion";
import { resetBias } from "../moves/bias";
import { editTask, snoozeTasks } from "../tasks/edit-tasks";
import { resetBiasesOf, setElevation } from "../keywords/elevation";
import { deleteKeyword, renameKeyword } from "../keywords/rename";
import { trackKeywords, untrackKeyword } from "../keywords/tracking";
import type { Outcome, Workspace } from "../workspace";

/** A workspace in which every command has something to do, and nothing to undo yet. */
async function furnishedDevice() {
  const device = await openDevice();
  const { workspace } = device;
  const outline =
    "Trip @a @b #t\n Pack @b\n  Socks\n[x] Done @c\n [x] Done too\nGone @unused\n Gone too\n@d @e @f @g @h";
  const [open, , , , done, gone] = (await addOutline(workspace, outline)).ids as string[];
  await deleteTasks(workspace, [gone!]);
  await untrackKeyword(workspace, "c");
  const moved = { ...(await device.task(open!))!, manualBias: 1.5, movedAt: NOW };
  await workspace.database.write((tx) => tx.put("task", [moved]));
  workspace.history.clear();
  return { device, open: open!, done: done!, gone: gone! };
}

type Targets = Record<"open" | "done" | "gone" | "keyword" | "other" | "idle" | "unused", string>;
const NAMES = { keyword: "a", other: "b", idle: "c", unused: "unused" };
const COMMANDS: Record<string, (workspace: Workspace, targets: Targets) => Promise<Outcome>> = {
  add: (w, t) => addTask(w, { text: `New @${t.other} @x${t.idle} #u`, dueAt: "2027-03-11" }),
  "add under a done task": (w, t) => addTask(w, { text: `Sub @${t.keyword}`, parentId: t.done }),
  paste: (w, t) => addOutline(w, `One @${t.unused}\n [x] Two #t`, t.open),
  edit: (w, t) => editTask(w, t.open, { text: `Edited @${t.other}`, notes: t.idle, dueAt: "2027-03-09" }),
  "edit with a clash": (w, t) => editTask(w, t.open, { text: `Mine #${t.other}` }, { text: "Older" }),
  "edit a deleted task": (w, t) => editTask(w, t.gone, { notes: "Back" }),
  snooze: (w, t) => snoozeTasks(w, [t.open], w.now() + DAY_MS),
  complete: (w, t) => completeTasks(w, [t.open]),
  "complete alone": (w, t) => completeTasks(w, [t.open], "keep"),
  reopen: (w, t) => reopenTask(w, t.done),
  delete: (w, t) => deleteTasks(w, [t.open]),
  restore: (w, t) => restoreTask(w, t.gone),
  "reset a bias": (w, t) => resetBias(w, t.open),
  "reset a keyword's biases": (w, t) => resetBiasesOf(w, t.keyword),
  "set an elevation": (w, t) => setElevation(w, t.keyword, t.other.charCodeAt(0) % 10),
  rename: (w, t) => renameKeyword(w, t.keyword, `x${t.other}`),
  merge: (w, t) => renameKeyword(w, t.keyword, t.other),
  "delete a keyword": (w, t) => deleteKeyword(w, t.unused),
  track: (w, t) => trackKeywords(w, [t.idle]),
  "track instead": (w, t) => trackKeywords(w, [t.idle], t.keyword),
  untrack: (w, t) => untrackKeyword(w, t.keyword),
};

test.each(Object.keys(COMMANDS))("%s can be undone, redone and undone again", async (name) => {
  const { device, ...tasks } = await furnishedDevice();
  const before = await contentsOf(device);
  await COMMANDS[name]!(device.workspace, { ...tasks, ...NAMES });
  const after = await contentsOf(device);
  expect(after).not.toEqual(before);
  for (const step of ["undo", "redo", "undo"] as const) {
    expect(await device.workspace[step]()).toMatchObject({ skipped: 0 });
    expect(await contentsOf(device)).toEqual(step === "undo" ? before : after);
    await expectCachesRight(device);
  }
  expect(await device.workspace.undo()).toBeNull();
});

describe("an undo", () => {
  let device: Device;
  let id: string;
  beforeEach(async () => {
    device = await openDevice();
    id = await device.add("First");
  });

  test("skips fields that were changed since, and says so", async () => {
    const { entry } = await editTask(device.workspace, id, { text: "Second", notes: "Mine" });
    await editTask(device.workspace, id, { notes: "Theirs" });
    expect(await device.workspace.undo(entry!)).toMatchObject({ label: "Edit task", skipped: 1 });
    expect(await device.task(id)).toMatchObject({ text: "First", notes: "Theirs" });
    expect(await device.workspace.undo(entry!)).toBeNull();
  });

  test("does not revive a task that was deleted since", async () => {
    const { entry } = await completeTasks(device.workspace, [id]);
    await deleteTasks(device.workspace, [id]);
    expect(await device.workspace.undo(entry!)).toMatchObject({ skipped: 1 });
    expect(await device.rows()).toEqual([]);
  });

  test("is a new write, so that it syncs", async () => {
    await editTask(device.workspace, id, { text: "Second" });
    await device.travelTo(NOW + 5000);
    await device.workspace.undo();
    expect(await device.task(id)).toMatchObject({ text: "First", pending: true, stamps: { text: NOW + 5000 } });
  });

  test("cannot be redone after another command", async () => {
    await device.workspace.undo();
    await device.add("Other");
    expect(await device.workspace.redo()).toBeNull();
  });
});

test("random commands keep the caches right, and undoing them all restores the start", async () => {
  const name = fc.constantFrom("a", "b", "c", "d", "unused", "xa", "xb", "xc");
  const step = fc.record({
    command: fc.constantFrom(...Object.keys(COMMANDS), "undo", "redo"),
    names: fc.record({ keyword: name, other: name, idle: name, unused: name }),
    task: fc.nat(50),
    wait: fc.constantFrom(0, 1, DAY_MS / 2),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
    const { device } = await furnishedDevice();
    const { workspace } = device;
    const start = await contentsOf(device);
    for (const { command, names, task, wait } of steps) {
      await device.travelTo(device.clock.now + wait);
      const tasks = await recordsOf(device, "task");
      const { id } = tasks[task % tasks.length]!;
      const run = COMMANDS[command] ?? (() => workspace[command as "undo" | "redo"]());
      await run(workspace, { ...names, open: id, done: id, gone: id }).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
      await expectCachesRight(device);
    }
    for (let undone; (undone = await workspace.undo());) expect(undone.skipped).toBe(0);
    expect(await contentsOf(device)).toEqual(start);
    await expectCachesRight(device);
  });
  await fc.assert(property, { seed: 20270310, numRuns: 25 });
}, 60_000);

test("undo and redo name the task, if there was just one", async () => {
  const { workspace } = await openDevice();
  const { ids } = await addOutline(workspace, "Trip\n Pack\nMilk");
  await deleteTasks(workspace, [ids[0]!]);
  expect((await workspace.undo())?.task).toBe("Trip");
  expect((await workspace.redo())?.task).toBe("Trip");
  await workspace.undo();
  expect(await workspace.undo()).toMatchObject({ task: undefined });
});
