import {
  completeTasks,
  deletedIdsQuery,
  deleteTasks,
  editTask,
  insightsQuery,
  reopenTask,
  setElevation,
  textCopiesQuery,
} from "@/core";
import { successorId } from "@/core/domain/dates/calendar";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf } from "@test/support/contents";
import { exported, withoutStamps } from "@test/support/files";
import { importInto } from "@test/support/import";
import { type Device, openDevice } from "@test/support/workspace";

const jsonOf = async (device: Device) => (await exported(device.workspace, "json")).text;
const backupOf = async (device: Device) => ({ "a.json": await jsonOf(device) });
const copiesOf = async (device: Device, id: string) =>
  (await device.ask(textCopiesQuery(id))).map(({ value }) => value).sort();
const completionsOn = async (device: Device) => (await device.ask(insightsQuery(7))).completions;

/** Two devices that had one task, and have each changed it since. */
async function drifted() {
  const [there, here] = [await openDevice({ name: "there" }), await openDevice()];
  const id = await there.add("Call @home", { notes: "First" });
  await importInto(here, await backupOf(there));
  here.clock.now += 1000;
  await editTask(here.workspace, id, { text: "Call Kim @home" });
  there.clock.now += 2000;
  await editTask(there.workspace, id, { notes: "Newer", dueAt: "2027-04-01" });
  await setElevation(there.workspace, "home", 2);
  await completeTasks(there.workspace, [id]);
  return { there, here, id };
}

test.each(["json", "csv"] as const)(
  "a %s export merges field by field, and text that loses is kept",
  async (format) => {
    const { there, here, id } = await drifted();
    const before = await contentsOf(here);
    const { name, text } = await exported(there.workspace, format);
    const expectMerged = async () => {
      expect(await here.task(id)).toMatchObject({
        text: "Call Kim @home",
        notes: "Newer",
        dueAt: "2027-04-01",
        status: "done",
      });
      expect([await copiesOf(here, id), here.keyword("home")!.elevation, await completionsOn(here)]).toEqual([
        ["Call @home", "First"],
        2,
        1,
      ]);
      await expectCachesRight(here);
    };
    expect((await importInto(here, { [name]: text })).preview).toMatchObject({
      counts: { updated: 1, present: 0 },
      textsCopied: 2,
    });
    await expectMerged();
    expect((await importInto(here, { [name]: text })).entry).toBeNull();

    for (const again of [() => here.workspace.redo(), () => importInto(here, { [name]: text })]) {
      await here.workspace.undo();
      expect(await contentsOf(here)).toEqual(before);
      await again();
      await expectMerged();
    }
  },
);

test.each(["here", "there", "on both"])("a repeat's new text and rule reach the next one, ticked %s", async (where) => {
  const [there, here] = [await openDevice({ name: "there" }), await openDevice()];
  const id = await there.add("Take 50 mg", { dueAt: "2027-03-10", repeat: { rule: "FREQ=WEEKLY", from: "due" } });
  await importInto(here, await backupOf(there));
  const [editor, other] = where === "there" ? [here, there] : [there, here];
  await editTask(editor.workspace, id, { text: "Take 25 mg", repeat: { rule: "FREQ=DAILY", from: "due" } });
  if (where === "on both") await completeTasks(editor.workspace, [id]);
  other.clock.now += 1000;
  await completeTasks(other.workspace, [id]);
  const before = await contentsOf(here);

  await importInto(here, await backupOf(there));
  const next = { text: "Take 25 mg", dueAt: "2027-03-11", repeat: { rule: "FREQ=DAILY" }, deletedAt: null };
  expect(await here.task(successorId(id))).toMatchObject(next);
  expect(await copiesOf(here, successorId(id))).toEqual(["Take 50 mg"]);
  await here.workspace.undo();
  expect(await contentsOf(here)).toEqual(before);
  await here.workspace.redo();
  expect(await here.task(successorId(id))).toMatchObject(next);
  await expectCachesRight(here);
});

test("a file without stamps outranks no edit, and leaves a copy of text that differs", async () => {
  const { there, here, id } = await drifted();
  await editTask(here.workspace, id, { notes: "Mine" });
  await importInto(here, { "a.json": withoutStamps(await jsonOf(there)) });
  expect(await here.task(id)).toMatchObject({ text: "Call Kim @home", notes: "Mine", dueAt: "2027-04-01" });
  expect(await copiesOf(here, id)).toEqual(["Call @home", "Newer"]);
});

test("a restore deletes nothing, and brings no history that does not match the task", async () => {
  const { there, here, id } = await drifted();
  await deleteTasks(there.workspace, [id]);
  here.clock.now += 5000;
  await completeTasks(here.workspace, [id]);
  await reopenTask(here.workspace, id);
  await importInto(here, await backupOf(there));
  expect([await here.texts(), await completionsOn(here)]).toEqual([["Call Kim @home"], 0]);
});

test("stamps from the future or of no field cannot outrank the next edit", async () => {
  const { there, id } = await drifted();
  const file = JSON.parse(await jsonOf(there));
  file.tasks[0].stamps = { notes: 9e15, text: "soon", ["x".repeat(3000)]: 1 };
  const fresh = await openDevice();
  await importInto(fresh, { "a.json": JSON.stringify(file) });
  const { stamps, updatedAt } = await fresh.task(id);
  expect(stamps).toEqual({ notes: updatedAt });
});

test("an undone restore leaves no trace, and a second one brings all its history", async () => {
  const [old, fresh] = [await openDevice({ name: "old" }), await openDevice()];
  const ids = [await old.add("Done @home"), await old.add("Done and deleted")];
  await completeTasks(old.workspace, ids);
  await deleteTasks(old.workspace, ids.slice(1));
  const nothing = await jsonOf(fresh);
  await importInto(fresh, await backupOf(old));
  for (const again of [() => fresh.workspace.redo(), async () => importInto(fresh, await backupOf(old))]) {
    await fresh.workspace.undo();
    expect([await jsonOf(fresh), await fresh.ask(deletedIdsQuery)]).toEqual([nothing, []]);
    await again();
    expect(await fresh.ask(insightsQuery(7))).toEqual(await old.ask(insightsQuery(7)));
    expect([await completionsOn(fresh), await fresh.ask(deletedIdsQuery)]).toEqual([2, ids.slice(1)]);
  }
});

test("undoing an import spares what was changed or built on, but not a change that was undone", async () => {
  const device = await openDevice();
  const { preview, entry } = await importInto(device, {
    "list.md": "- [ ] Trip\n  - [ ] Pack\n- [ ] House\n- [ ] Mop",
  });
  const [trip, pack, house, mop] = preview.tasks.map(({ id }) => id);
  await editTask(device.workspace, pack, { notes: "Socks" });
  await device.add("Roof", { parentId: house });
  await completeTasks(device.workspace, [mop]);
  await device.workspace.undo();
  expect(await device.workspace.undo(entry!)).toMatchObject({ skipped: 3 });
  expect([await device.texts(), await device.texts(trip)]).toEqual([["Trip", "House"], ["Pack"]]);
});

test("on the free plan a Pro backup keeps its top tasks on top, unless other keywords are chosen", async () => {
  const pro = await openDevice({ name: "pro", pro: true });
  for (let n = 10; n < 24; n++) await pro.add(`Task @k${n}`);
  await setElevation(pro.workspace, "k23", 9);
  await setElevation(pro.workspace, "k22", 8);
  const restored = async (tracked: string[] | null) => {
    const free = await openDevice({ now: pro.clock.now + 1000 });
    await free.add("Mine @own");
    await importInto(free, await backupOf(pro), { tracked });
    return { texts: await free.texts(), tracked: [...free.workspace.database.keywords.elevations.keys()] };
  };
  const byDefault = await restored(null);
  expect(byDefault.texts.slice(0, 2)).toEqual(["Task @k23", "Task @k22"]);
  expect(byDefault.tracked).toContain("own");
  expect((await restored(["k20"])).tracked).toEqual(["k20", "own"]);
});

test("undoing a restore leaves the whole of a task's place if part of it has changed since", async () => {
  const [there, here] = [await openDevice({ name: "there" }), await openDevice()];
  const id = await there.add("Call @home");
  const place = ({ workspace }: Device, patch: object) =>
    workspace.change("Move", async (change) => change.editAll("task", await change.db.get("task", [id]), patch));
  await importInto(here, await backupOf(there));
  await place(there, { movedAt: there.clock.now });
  await importInto(here, await backupOf(there));
  const restore = here.workspace.history.undoable.at(-1);
  await place(here, { manualBias: 1.2 });

  const held = await here.task(id);
  await here.workspace.undo(restore);
  expect(await here.task(id)).toEqual(held);
});
