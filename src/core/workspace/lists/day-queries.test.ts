import { DAY_MS } from "@/core/domain/dates/due";
import { NOW, openDevice } from "@test/support/workspace";

import { completeTasks } from "../tasks/completion";
import { completedQuery, deletedQuery, upcomingQuery } from "./day-queries";
import { deleteTasks } from "../tasks/deletion";
import { snoozeTasks } from "../tasks/edit-tasks";

const ALL = { offset: 0, limit: 60 };
const outline = ({ rows }: { rows: { startsGroup: string | null; text: string }[] }) =>
  rows.flatMap(({ startsGroup, text }) => (startsGroup ? [startsGroup, text] : [text]));

test("Upcoming shows each task once: overdue first, then on the day that it is due or wakes, and after 30 days as Later", async () => {
  const device = await openDevice();
  const add = async (text: string, dueAt: string | null, wakes?: string) => {
    const id = await device.add(text, { dueAt });
    if (wakes) await snoozeTasks(device.workspace, [id], Date.parse(`${wakes}T09:00:00+01:00`));
    return id;
  };
  await device.add("late subtask", { dueAt: "2027-03-08", parentId: await add("undated", null) });
  await add("late and snoozed", "2027-03-09", "2027-03-12");
  await add("all day", "2027-03-10");
  await add("at noon", "2027-03-10T11:00:00Z");
  await add("wakes", null, "2027-03-11");
  await add("due before it wakes", "2027-03-12", "2027-05-01");
  await add("wakes before it is due", "2027-03-20", "2027-03-13");
  await add("last day", "2027-04-09");
  await add("far", "2027-04-10");
  await add("wakes in summer", null, "2027-07-01");
  await device.add("rent", { dueAt: "2027-03-31", repeat: { rule: "FREQ=MONTHLY", from: "due" } });
  const yearly = await device.add("yearly", { dueAt: "2027-03-10", repeat: { rule: "FREQ=YEARLY", from: "due" } });
  await completeTasks(device.workspace, [yearly]);
  await completeTasks(device.workspace, [await add("done", "2027-03-10")]);

  const page = await device.ask(upcomingQuery(ALL));
  expect(outline(page)).toEqual(
    [
      ["overdue", "late subtask", "late and snoozed"],
      ["2027-03-10", "at noon", "all day"],
      ["2027-03-11", "wakes"],
      ["2027-03-12", "due before it wakes"],
      ["2027-03-13", "wakes before it is due"],
      ["2027-03-31", "rent"],
      ["2027-04-09", "last day"],
      ["later", "far", "wakes in summer", "yearly"],
    ].flat(),
  );
  expect(page).toMatchObject({ total: 12, overdue: 2 });
  expect(outline(await device.ask(upcomingQuery({ offset: 3, limit: 2 })))).toEqual(["all day", "2027-03-11", "wakes"]);
});

test("Completed has the newest day first, and a parent above the subtasks that were done with it", async () => {
  const device = await openDevice();
  await completeTasks(device.workspace, [await device.add("earlier")]);
  const parentId = await device.add("parent");
  await device.add("child", { parentId });
  await device.travelTo("2027-03-11T00:00:00+01:00");
  await completeTasks(device.workspace, [parentId]);
  expect(outline(await device.ask(completedQuery(ALL)))).toEqual([
    "2027-03-11",
    "parent",
    "child",
    "2027-03-10",
    "earlier",
  ]);
});

test("Recently deleted lists what was deleted, and counts the subtasks that went with it", async () => {
  const device = await openDevice();
  const parentId = await device.add("parent");
  await device.add("grandchild", { parentId: await device.add("child", { parentId }) });
  await deleteTasks(device.workspace, [await device.add("went first", { parentId })]);
  await device.travelTo(NOW + DAY_MS);
  await deleteTasks(device.workspace, [parentId]);
  expect((await device.ask(deletedQuery(ALL))).rows).toMatchObject([
    { startsGroup: "2027-03-11", text: "parent", subtasks: 2, parentText: null },
    { startsGroup: "2027-03-10", text: "went first", subtasks: 0, parentText: "parent" },
  ]);
});

test("a deleted loop of parents, as sync can make, can still be restored", async () => {
  const device = await openDevice();
  const first = await device.add("first");
  const looped = { ...(await device.task(first))!, parentId: await device.add("second", { parentId: first }) };
  await device.workspace.database.write((tx) => tx.put("task", [looped]));
  await deleteTasks(device.workspace, [first]);
  expect((await device.ask(deletedQuery(ALL))).rows).toMatchObject([{ text: "first", subtasks: 1 }]);
});
