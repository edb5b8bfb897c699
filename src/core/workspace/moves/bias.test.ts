import { deviceWith, drag, idsOf } from "@test/support/moves";
import { openDevice } from "@test/support/workspace";
import fc from "fast-check";

import { loggedMoves } from "@/core/db/queries/learning-log";
import { DAY_MS, dayOf } from "@/core/domain/dates/due";

import { setElevation } from "../keywords/elevation";
import { orderKeywords } from "../keywords/learning";
import { parkKeyword } from "../keywords/parking";
import { renameKeyword } from "../keywords/rename";
import { trackKeywords, untrackKeyword } from "../keywords/tracking";
import { addOutline } from "../tasks/add-tasks";
import { editTask, snoozeTasks } from "../tasks/edit-tasks";
import { resetBias, resetBiases } from "./bias";

/** The dishes are dragged to the top. */
async function dragged() {
  const device = await deviceWith({ work: 9, garden: 5, home: 1 }, ["Report @work", "Weed @garden", "Dishes @home"]);
  await drag(device, 2, 0);
  return { ...device, dishes: device.ids[2] };
}

async function expectOnTopWithinReach({ rows, dishes }) {
  const [first, second] = await rows();
  expect([first.id, first.score - second.score]).toEqual([dishes, 100_000]);
}

test("merging a dragged task's keyword leaves it within reach", async () => {
  const device = await dragged();
  await renameKeyword(device.workspace, "home", "work");
  await expectOnTopWithinReach(device);
});

test.each([
  ["ordering the keywords", (workspace) => orderKeywords(workspace, ["work", "garden", "home"])],
  ["untracking its keyword", (workspace) => untrackKeyword(workspace, "home")],
  ["lowering its keyword", (workspace) => setElevation(workspace, "home", 0)],
  ["raising another keyword", (workspace) => setElevation(workspace, "garden", 10)],
])("after %s a dragged task stands against it, until it is let follow", async (_, state) => {
  const device = await dragged();
  const { outOfOrder } = await state(device.workspace);
  expect(outOfOrder).toEqual([device.dishes]);
  await expectOnTopWithinReach(device);
  await resetBiases(device.workspace, outOfOrder);
  expect((await idsOf(device)).at(-1)).toBe(device.dishes);
});

test("a task does not stand against a statement that agrees with it, or has nothing to do with it", async () => {
  const device = await dragged();
  expect(await setElevation(device.workspace, "garden", 4)).toMatchObject({ outOfOrder: [] });
  expect(await setElevation(device.workspace, "home", 10)).toMatchObject({ outOfOrder: [] });
  expect((await device.rows())[0]).toMatchObject({ id: device.dishes, score: 10_000_000 });
});

test.each([false, true])("a stored bias of 12 comes back within reach (snoozed: %s)", async (snoozed) => {
  const device = await dragged();
  const task = await device.task(device.dishes);
  await device.workspace.database.write((tx) => tx.put("task", [{ ...task, manualBias: 12 }]));
  if (snoozed) await snoozeTasks(device.workspace, [task.id], device.clock.now + DAY_MS);
  await orderKeywords(device.workspace, ["work", "garden", "home"]);
  await device.travelTo(device.clock.now + DAY_MS);
  await expectOnTopWithinReach(device);
});

test("a moved task stays between its neighbours when the rows above them are parked", async () => {
  const device = await deviceWith({}, ["@later", "@later", "@maybe", "@maybe", "a @work", "b @work", "c @work"]);
  await drag(device, 6, 5);
  await parkKeyword(device.workspace, "later");
  expect(await device.texts()).toEqual(["@maybe", "@maybe", "a @work", "c @work", "b @work"]);
  await renameKeyword(device.workspace, "maybe", "later");
  expect(await device.texts()).toEqual(["a @work", "c @work", "b @work"]);
});

test("putting off an overdue task day after day piles up no bias", async () => {
  const device = await dragged();
  for (let day = 0; day < 5; day++) {
    await device.travelTo(device.clock.now + DAY_MS);
    await editTask(device.workspace, device.dishes, { dueAt: dayOf(device.clock.now) });
  }
  await expectOnTopWithinReach(device);
});

test("no moved task leaves its row for a merge, a statement about keywords, or its own new date", async () => {
  const line = fc.subarray(["@a", "@b", "@c"], { maxLength: 2 }).map((keywords) => `task ${keywords.join(" ")}`);
  const property = fc.asyncProperty(
    fc.array(line, { minLength: 4, maxLength: 12 }),
    fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 2, maxLength: 6 }),
    async (lines, drags) => {
      const device = await deviceWith({}, [...lines, "@a @b @c"]);
      const { workspace } = device;
      const moved = [(await drag(device, 3, 1)).move.id];
      for (const [from, to] of drags) moved.push((await drag(device, from % lines.length, to % lines.length)).move?.id);
      const rows = async () => (await idsOf(device)).map((id) => (moved.includes(id) ? id : null));
      const before = await rows();
      for (const act of [
        ...["2027-03-20", "2027-03-01", null].map((dueAt) => () => editTask(workspace, moved[0], { dueAt })),
        () => untrackKeyword(workspace, "a"),
        () => setElevation(workspace, "b", 9),
        () => trackKeywords(workspace, ["a"]),
        () => renameKeyword(workspace, "a", "d"),
        () => renameKeyword(workspace, "c", "b"),
      ]) {
        await act();
        expect(await rows()).toEqual(before);
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 40 });
});

test("editing a moved task's keywords says where it went", async () => {
  const { workspace, dishes } = await dragged();
  expect(await editTask(workspace, dishes, { text: "Wash up @home" })).toMatchObject({ position: null });
  expect(await editTask(workspace, dishes, { text: "Wash up" })).toMatchObject({ position: 3 });
});

test("a reset also takes back a move among equals", async () => {
  const device = await deviceWith({}, ["a", "b", "c"]);
  await resetBias(device.workspace, (await drag(device, 2, 1)).move.id);
  expect(await device.texts()).toEqual(["a", "b", "c"]);
});

test.each([
  ["2027-03-01", 0],
  ["2027-03-10", 0],
  ["2027-03-11", 1],
])("on 10 March, moving a task due on %s teaches, and gives the fit %i moves", async (dueAt, count) => {
  const device = await deviceWith({ work: 9 }, ["@work"]);
  await device.add("@home", { dueAt });
  expect((await drag(device, 1, 0)).lesson).not.toBeNull();
  expect(await device.workspace.read((db) => loggedMoves(db, 10))).toHaveLength(count);
});

test.each([null, "2027-03-20"])("subtasks due %s keep the order in which they were typed", async (dueAt) => {
  const device = await openDevice();
  const parentId = await device.add("Parent");
  for (const text of ["one", "two", "three"]) {
    device.clock.now += 5000;
    await device.add(text, { parentId, dueAt });
  }
  await addOutline(device.workspace, "four\nfive", parentId);
  await device.add("six", { parentId });
  expect(await device.texts(parentId)).toEqual(["one", "two", "three", "four", "five", "six"]);
});
