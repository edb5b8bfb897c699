import { newTask } from "@/core/domain/records/new-records";
import type { Task } from "@/core/domain/records/records";
import { expectCachesRight } from "@test/support/cache-check";
import { NOW, openDevice } from "@test/support/workspace";

// Statements differ with the number of rows, with the connection, and between values that all rows share and others.
const cases = [1, 3, 104, 401, 509].flatMap((count) => [false, true].map((canBindMany) => ({ count, canBindMany })));

test.each(cases)("tasks come back exactly as they were put, new or changed: %j", async ({ count, canBindMany }) => {
  const device = await openDevice({ canBindMany });
  const expectStored = async (tasks: Task[]) => {
    await device.workspace.database.write((tx) => tx.put("task", tasks));
    const ids = tasks.map(({ id }) => id);
    const stored = await device.workspace.read((db) => db.get("task", ids));
    expect(new Map(stored.map((task) => [task.id, task]))).toEqual(new Map(tasks.map((task) => [task.id, task])));
    await expectCachesRight(device);
  };
  const tasks = Array.from({ length: count }, (_, index) => ({
    ...newTask(`${index}`, `'); -- "${index}" \\ é € 🎈 @k${index % 3}`, NOW + index),
    notes: '["looks like JSON"]',
    extra: { shared: [1, null] },
    sortKey: 8_200_000_000_000.01 + index,
  }));

  await expectStored(tasks);
  await expectStored(tasks.map((task) => ({ ...task, text: "007", notes: "null", extra: null, pending: false })));
  await expectStored(tasks.map((task, index) => (index === count - 1 ? { ...task, dueAt: "2027-03-01" } : task)));
});
