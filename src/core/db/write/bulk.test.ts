import { newEvent, newTask } from "@/core/domain/records/new-records";
import { expectCachesRight } from "@test/support/cache-check";
import { NOW, openDevice } from "@test/support/workspace";

import { loadOf } from "./load";

const COUNT = 2100;

/** Each task's parent comes later, and for some in another batch. The last hangs under a task that is stored. */
const tasks = Array.from({ length: COUNT }, (_, n) => ({
  ...newTask(`t${n}`, `Task ${n} @k${n % 7} #t${n % 3}`, NOW),
  parentId: n === COUNT - 1 ? "stored" : n % 50 === 0 ? `t${COUNT - 1 - n}` : null,
}));
const events = tasks.map(({ id }) => newEvent(`${id}.c`, "created", id, NOW));

async function deviceWithStrays(canBindMany: boolean) {
  const device = await openDevice({ canBindMany });
  await device.workspace.database.write(async (tx) => {
    await tx.put("task", [newTask("stored", "Here @k1", NOW), { ...newTask("orphan", "Early", NOW), parentId: "t7" }]);
    await tx.put("activityEvent", [newEvent("early", "completed", "t7", NOW + 1)]);
  });
  const schema = () => device.connection.sqlite.prepare("SELECT sql FROM sqlite_master ORDER BY name").pluck().all();
  const load = (onStored?: () => void) =>
    device.workspace.change("Load", async (change) => {
      await change.create("task", tasks);
      await change.createAll("activityEvent", { ...loadOf<"activityEvent">(events), onStored });
    });
  return { device, schema, load };
}

test.each([false, true])(
  "a load far larger than its table joins up with what was there (repeats: %s)",
  async (repeats) => {
    const { device, schema, load } = await deviceWithStrays(repeats);
    const before = schema();
    const trips = jest.spyOn(device.connection, "run");
    await load();
    expect(trips.mock.calls.flat(2).flat()).toEqual(expect.arrayContaining(["DROP INDEX taskById"]));
    expect(schema()).toEqual(before);
    expect([await device.texts("t7"), await device.texts("stored")]).toEqual([["Early"], [tasks.at(-1)!.text]]);
    expect(device.connection.sqlite.prepare("SELECT * FROM activitySlot").all()).toMatchObject([
      { completed: 1, opened: COUNT + 2 },
    ]);
    await expectCachesRight(device);
  },
);

test("a load that is called off leaves every index in place", async () => {
  const { device, schema, load } = await deviceWithStrays(true);
  const before = schema();
  await expect(
    load(() => {
      throw new Error("Called off");
    }),
  ).rejects.toThrow("Called off");
  expect(schema()).toEqual(before);
  expect(await device.rows()).toHaveLength(2);
});
