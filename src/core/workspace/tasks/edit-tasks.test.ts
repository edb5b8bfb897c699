import { expectCachesRight } from "@test/support/cache-check";
import { eventsOf, recordsOf, refusal } from "@test/support/contents";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { deleteTasks } from "./deletion";
import { resetBias } from "../moves/bias";
import { editTask, snoozeTasks } from "./edit-tasks";
import { keywordRowsQuery, tagNamesQuery } from "../keywords/queries";
import { taskDetailQuery } from "../lists/task-queries";
import { dismissCopy, restoreCopy, textCopiesQuery } from "./text-copies";

const HOUR = 3_600_000;
let device: Device;
let id: string;
beforeEach(async () => {
  device = await openDevice();
  id = await device.add("Buy milk @home #errand");
});
afterEach(() => expectCachesRight(device));

const edit = (...fields: [object, object?]) => editTask(device.workspace, id, ...fields);
async function giveBias(manualBias: number) {
  const task = (await device.task(id))!;
  await device.workspace.database.write((tx) => tx.put("task", [{ ...task, manualBias, movedAt: NOW }]));
}

describe("editing", () => {
  test("writes and stamps only the fields that differ", async () => {
    await edit({ text: "Buy milk @home #errand ", notes: "Oat", dueAt: null });
    expect(Object.keys((await device.task(id))!.stamps).sort()).toEqual(["deletedAt", "notes"]);
    expect((await edit({ notes: "Oat" })).entry).toBeNull();
  });

  test("a removed token is unlinked, and its keyword stays", async () => {
    await edit({ text: "Buy milk @shop" });
    expect(await device.ask(keywordRowsQuery)).toMatchObject([
      { name: "home", live: 0 },
      { name: "shop", live: 1 },
    ]);
    expect(await device.ask(tagNamesQuery)).toEqual([]);
  });

  test("one bad field saves none", async () => {
    await expect(edit({ notes: "Oat", text: "" })).rejects.toEqual(refusal("needs some text", "text"));
    expect(await device.task(id)).toMatchObject({ notes: "" });
  });

  test("a moved task loses its bias only when its keywords change", async () => {
    await giveBias(3);
    await edit({ text: "@HOME buy tea" });
    expect(await device.task(id)).toMatchObject({ manualBias: 3 });
    await edit({ text: "Buy tea @shop" });
    expect(await device.task(id)).toMatchObject({ manualBias: 0, movedAt: null });
  });

  test("saving a task that was deleted meanwhile brings it back", async () => {
    await deleteTasks(device.workspace, [id]);
    await edit({ notes: "Oat" });
    expect(await device.rows()).toMatchObject([{ id, hasNotes: true }]);
    expect(await eventsOf(device)).toEqual(["created", "deleted", "restored"]);
  });
});

test("the score is explained term by term, and the bias can be reset", async () => {
  await device.add("Rival @home @shop @car", { dueAt: "2027-03-01" });
  await edit({ text: "Buy milk @home @shop", dueAt: "2027-03-09" });
  await giveBias(1.25);
  const ranking = async () => (await device.ask(taskDetailQuery(id)))!.ranking;
  expect(await ranking()).toMatchObject({
    position: 1,
    score: 8_750_000,
    terms: { lead: "home", elevation: 5, others: ["shop"], othersBonus: 0.5, overdueBonus: 2, manualBias: 1.25 },
  });
  await resetBias(device.workspace, id);
  expect(await ranking()).toMatchObject({ position: 2, score: 7_500_000 });
});

describe("text that changed since the form loaded it", () => {
  const copies = () => device.ask(textCopiesQuery(id));
  beforeEach(async () => {
    await edit({ notes: "Theirs" });
    await edit({ notes: "Mine" }, { notes: "" });
  });

  test("is kept as a copy", async () => {
    expect(await device.task(id)).toMatchObject({ notes: "Mine" });
    expect(await copies()).toMatchObject([{ field: "notes", value: "Theirs" }]);
  });

  test("leaves no copy where nothing would be lost", async () => {
    await edit({ text: "Buy tea" }, { text: "Buy milk @home #errand", notes: "" });
    await edit({ text: "Buy tea " }, { text: "Buy milk @home #errand" });
    expect(await recordsOf(device, "textCopy")).toHaveLength(1);
  });

  test("restoring it keeps the text that it replaces", async () => {
    await restoreCopy(device.workspace, (await copies())[0]!.id);
    expect(await device.task(id)).toMatchObject({ notes: "Theirs" });
    expect(await copies()).toMatchObject([{ value: "Mine" }]);
    await device.workspace.undo();
    expect(await device.task(id)).toMatchObject({ notes: "Mine" });
    expect(await copies()).toMatchObject([{ value: "Theirs" }]);
  });

  test("dismissing it can be undone", async () => {
    await dismissCopy(device.workspace, (await copies())[0]!.id);
    expect(await copies()).toEqual([]);
    await device.workspace.undo();
    expect(await copies()).toHaveLength(1);
  });
});

describe("snoozing", () => {
  test("hides the task until its time", async () => {
    await snoozeTasks(device.workspace, [id], NOW + HOUR);
    await device.travelTo(NOW + HOUR - 1);
    expect(await device.rows()).toEqual([]);
    await device.travelTo(NOW + HOUR);
    expect(await device.rows()).toMatchObject([{ id, asleepUntil: null }]);
    expect(await eventsOf(device)).toEqual(["created", "snoozed"]);
  });

  test("can be ended early", async () => {
    await snoozeTasks(device.workspace, [id], NOW + HOUR);
    await snoozeTasks(device.workspace, [id], null);
    expect(await device.rows()).toHaveLength(1);
  });

  test.each([NOW, NOW - HOUR, NaN])("until %d is refused", async (until) => {
    await expect(snoozeTasks(device.workspace, [id], until)).rejects.toEqual(refusal("", "snoozedUntil"));
  });

  test("that has ended does not stand in the way of an edit", async () => {
    await snoozeTasks(device.workspace, [id], NOW + HOUR);
    await device.travelTo(NOW + 2 * HOUR);
    await edit({ notes: "Oat", snoozedUntil: NOW + HOUR });
    expect(await device.task(id)).toMatchObject({ notes: "Oat" });
  });
});
