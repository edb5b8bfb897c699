import { moveToDay, snoozeTasks, upcomingQuery } from "@/core";
import { openDevice } from "@test/support/workspace";

const march = (day: number | null) => (day === null ? null : `2027-03-${day}`);

test.each([
  [12, null, 15, 15],
  [null, 12, 15, null],
  [20, 12, 15, 20],
  [13, 12, 15, 15],
  [12, 14, 16, 16],
  [12, 20, 15, 15],
  [null, 12, 10, 10],
])("due %s and snoozed until %s, a task moved to %s shows on that day and is due %s", async (due, wake, to, newDue) => {
  const { workspace, add, ask } = await openDevice();
  const id = await add("Dentist", { dueAt: march(due) });
  if (wake) await snoozeTasks(workspace, [id], Date.parse(`${march(wake)}T09:00:00+01:00`));
  await moveToDay(workspace, [id], march(to)!);
  const { rows } = await ask(upcomingQuery({ offset: 0, limit: 5 }));
  expect(rows).toMatchObject([{ startsGroup: march(to), dueAt: march(newDue) }]);
});
