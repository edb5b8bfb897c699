import { addOutline, completeTasks, duplicateTasks, editTask, findParents, tasksAsText } from "@/core";
import { expectCachesRight } from "@test/support/cache-check";
import { openDevice } from "@test/support/workspace";

const PACKING = ["- [ ] Pack @trip", "  - [x] Passport", "  - [ ] Wash bag", "    - [x] Razor", "  - [ ] Socks"].join(
  "\n",
);

test("a duplicate has the subtasks unticked and in their order, and is one undo step", async () => {
  const device = await openDevice();
  const { workspace } = device;
  const { ids } = await addOutline(workspace, PACKING);
  const before = await tasksAsText(workspace, ids, String);
  const copy = await duplicateTasks(workspace, ids.slice(0, 3));
  expect(await tasksAsText(workspace, copy.ids, String)).toBe(PACKING.replaceAll("[x]", "[ ]"));
  expect(await tasksAsText(workspace, ids, String)).toBe(before);
  await expectCachesRight(device);
  await workspace.undo();
  expect(await device.rows()).toMatchObject([{ id: ids[0] }]);
});

test("a duplicate keeps an open task's date and repeat, but not a completed one's", async () => {
  const { workspace, add, task } = await openDevice();
  const repeat = { rule: "FREQ=DAILY", from: "due" } as const;
  const id = await add("Water", { dueAt: "2027-03-10", repeat, notes: "Rain water" });
  const copy = async () => task((await duplicateTasks(workspace, [id])).ids[0]!);
  expect(await copy()).toMatchObject({ dueAt: "2027-03-10", repeat, notes: "Rain water" });
  await completeTasks(workspace, [id]);
  expect(await copy()).toMatchObject({ status: "open", dueAt: null, repeat: null });
});

test("as text, a task has its notes and a list has none", async () => {
  const { workspace, add } = await openDevice();
  const ids = [await add("Call"), await add("Write")];
  await editTask(workspace, ids[0]!, { dueAt: "2027-03-12", notes: "Door code 41" });
  expect(await tasksAsText(workspace, ids.slice(0, 1), String)).toBe("- [ ] Call (due 2027-03-12)\n\nDoor code 41");
  expect(await tasksAsText(workspace, ids, String)).toBe("- [ ] Call (due 2027-03-12)\n- [ ] Write");
  await expect(tasksAsText(workspace, Array(1001).fill(ids[0]), String)).rejects.toThrow("over 1,000 tasks");
});

test("tasks with subtasks are offered as parents first, and a task's own subtasks never", async () => {
  const { workspace } = await openDevice();
  const { ids } = await addOutline(workspace, `Hat\nWalk\nWait\n${PACKING}`);
  const offered = async (index: number, query: string) =>
    (await findParents(workspace, [ids[index]!], query, 3)).map(({ text }) => text);
  expect(await offered(0, "")).toEqual(["Pack @trip", "Wash bag", "Walk"]);
  expect(await offered(3, "wa")).toEqual(["Walk", "Wait"]);
});
