import { expectCachesRight } from "@test/support/cache-check";
import { openDevice } from "@test/support/workspace";

import { addOutline } from "./add-tasks";
import { addToken, removeToken, rescheduleOverdue, setDueDates, tokensCarriedBy } from "./bulk-edits";
import { completeTasks } from "./completion";
import { moveUnder } from "./reparent";

async function deviceWith(...lines: string[]) {
  const device = await openDevice();
  return { ...device, ...(await addOutline(device.workspace, lines.join("\n"))) };
}

test("a bulk edit of 1,000 tasks is one commit and one undo step", async () => {
  const device = await deviceWith(...Array.from({ length: 1000 }, (_, n) => `Task ${n}`));
  const before = await device.texts();
  const commits = jest.fn();
  device.workspace.database.subscribe(commits);
  expect(await addToken(device.workspace, device.ids, { kind: "keyword", name: "@Home" })).toMatchObject({
    count: 1000,
  });
  expect(commits).toHaveBeenCalledTimes(1);
  expect(await device.texts()).toEqual(before.map((text) => `${text} @home`));
  await device.workspace.undo();
  expect(await device.texts()).toEqual(before);
  await expectCachesRight(device);
});

test("a token is added once, and removing it never empties a task", async () => {
  const { workspace, ids, texts } = await deviceWith("Buy #Errand stamps", "#errand", "Read");
  expect(await addToken(workspace, ids, { kind: "tag", name: "errand" })).toMatchObject({ count: 1 });
  expect(await tokensCarriedBy(workspace, ids)).toEqual([{ kind: "tag", name: "errand", count: 3 }]);
  await removeToken(workspace, ids, { kind: "tag", name: "errand" });
  expect(await texts()).toEqual(["Buy stamps", "errand", "Read"]);
});

test("a token that does not fit one task changes none", async () => {
  const { workspace, ids, texts } = await deviceWith("Short", "x".repeat(498));
  await expect(addToken(workspace, ids, { kind: "tag", name: "long" })).rejects.toThrow("longer than 500");
  expect((await texts())[0]).toBe("Short");
});

test("rescheduling keeps each time of day that is still to come, and leaves nothing overdue", async () => {
  const { workspace, add, task, rows } = await openDevice();
  const dues = ["2027-03-01", "2027-03-08T17:00:00.000Z", "2027-03-09T07:00:00.000Z", "2027-03-20"];
  const ids = [];
  for (const dueAt of dues) ids.push(await add("Task", { dueAt }));
  const stored = () => Promise.all(ids.map(async (id) => (await task(id)).dueAt));

  expect(await rescheduleOverdue(workspace, "2027-03-10")).toMatchObject({ count: 3 });
  expect(await stored()).toEqual(["2027-03-10", "2027-03-10T17:00:00.000Z", "2027-03-10", "2027-03-20"]);
  expect((await rows()).filter(({ overdue }) => overdue)).toEqual([]);
  await setDueDates(workspace, ids, null);
  expect(await stored()).toEqual([null, null, null, null]);
});

test("tasks that are given one date keep the order in which they were chosen", async () => {
  const { workspace, ids, texts } = await deviceWith("a", "b", "c");
  await setDueDates(workspace, [ids[2], ids[0], ids[1]], "2027-03-20");
  expect(await texts()).toEqual(["c", "a", "b"]);
});

test("a task moves under another with its subtasks, which reopens it, and back to top level", async () => {
  const device = await deviceWith("Home", "Paint", "  Buy brushes");
  const [home, paint] = device.ids;
  await completeTasks(device.workspace, [home]);
  await moveUnder(device.workspace, [paint], home);
  expect([await device.texts(), await device.texts(home), await device.texts(paint)]).toEqual([
    ["Home"],
    ["Paint"],
    ["Buy brushes"],
  ]);
  await moveUnder(device.workspace, [paint], null);
  expect(await device.texts()).toEqual(["Home", "Paint"]);
  await expectCachesRight(device);
});

test("a move that would make a loop or a sixth level is refused", async () => {
  const { workspace, ids } = await deviceWith("1", " 2", "  3", "   4", "a", " b");
  const [one, , three, four, a] = ids;
  await expect(moveUnder(workspace, [one], three)).rejects.toThrow("under itself");
  await expect(moveUnder(workspace, [one], one)).rejects.toThrow("under itself");
  await expect(moveUnder(workspace, [a], four)).rejects.toThrow("5 levels");
  expect(await moveUnder(workspace, [a], three)).toMatchObject({ count: 1 });
});

test("a change of keyword says where the highest of its tasks went", async () => {
  const { workspace, ids } = await deviceWith("Report @work", "Dishes @home", "Bins @home", "Read");
  const chores = ids.slice(1, 3);
  expect(await addToken(workspace, chores, { kind: "keyword", name: "work" })).toMatchObject({ position: 1 });
  expect(await removeToken(workspace, chores, { kind: "keyword", name: "work" })).toMatchObject({ position: 2 });
  expect(await addToken(workspace, chores, { kind: "tag", name: "quick" })).toMatchObject({ position: null });
});
