import fc from "fast-check";

import { newTask } from "@/core/domain/records/new-records";
import type { Task } from "@/core/domain/records/records";
import { expectCachesRight } from "@test/support/cache-check";
import { recordsOf } from "@test/support/contents";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { descendantsOf, lineageOf } from "./tree";

const task = (id: string, parentId: string | null, more: Partial<Task> = {}): Task => ({
  ...newTask(id, id, NOW),
  parentId,
  ...more,
});
const receive = ({ workspace }: Device, ...tasks: Task[]) => workspace.database.write((tx) => tx.put("task", tasks));

test("a child that arrives before its parent shows at top level until then", async () => {
  const device = await openDevice();
  await receive(device, task("child", "parent"));
  expect(await device.texts()).toEqual(["child"]);
  await receive(device, task("parent", null));
  expect([await device.texts(), await device.texts("parent")]).toEqual([["parent"], ["child"]]);
});

test.each([{ deletedAt: NOW }, { status: "done" as const }])(
  "an open child of %j shows at top level",
  async (state) => {
    const device = await openDevice();
    await receive(device, task("parent", null), task("child", "parent"));
    await receive(device, task("parent", null, state));
    expect(await device.texts()).toEqual(["child"]);
  },
);

test("a loop is cut at its lowest id without a write, and heals when it is opened", async () => {
  const device = await openDevice();
  const loop = [task("a", "c"), task("b", "a"), task("c", "b")];
  await receive(device, ...loop);
  expect(await device.texts()).toEqual(["a"]);
  expect(await device.workspace.read((db) => lineageOf(db, "c"))).toEqual(loop);
  expect(await device.workspace.read((db) => descendantsOf(db, ["a"]))).toHaveLength(2);
  expect(await recordsOf(device, "task")).toEqual(loop);
  await receive(device, task("b", null));
  expect([await device.texts(), await device.texts("c")]).toEqual([["b"], ["a"]]);
});

test("rows that arrive in any order and any shape give the tree that the records describe", async () => {
  const id = fc.constantFrom(..."abcdef");
  const row = fc
    .tuple(id, fc.option(id), fc.constantFrom({}, {}, {}, { status: "done" as const }, { deletedAt: NOW }))
    .map(([own, parent, state]) => task(own, parent, { ...state, text: `@${parent} #${own}` }));
  const batches = fc.array(fc.uniqueArray(row, { selector: (one) => one.id, maxLength: 3 }), { minLength: 12 });
  const property = fc.asyncProperty(batches, async (arrivals) => {
    const device = await openDevice();
    for (const batch of arrivals) {
      await receive(device, ...batch);
      await expectCachesRight(device);
    }
  });
  await fc.assert(property, { seed: 20270310, numRuns: 40 });
}, 60_000);
