import { deleteTasks, renameKeyword, restoreTask, saveView, viewsQuery } from "@/core";
import { NO_FILTER } from "@/core/domain/records/filter";
import { expectCachesRight } from "@test/support/cache-check";
import { openDevice } from "@test/support/workspace";

test("a restored task gets the renames and merges that it missed, but not one that was undone", async () => {
  const device = await openDevice();
  const { workspace } = device;
  const id = await device.add("Mow @yard @sun");
  await device.add("Rake @yard", { parentId: id });
  await device.add("Sweep @home");
  await deleteTasks(workspace, [id]);
  await renameKeyword(workspace, "yard", "garden");
  await renameKeyword(workspace, "garden", "home");
  await renameKeyword(workspace, "sun", "@Home");
  expect(await workspace.undo()).toMatchObject({ label: "Merge keywords" });

  await restoreTask(workspace, id);
  await workspace.undo();
  await workspace.redo();
  expect(await device.task(id)).toMatchObject({ text: "Mow @home @sun", deletedAt: null });
  expect(await device.texts(id)).toEqual(["Rake @home"]);
  expect([...workspace.database.keywords.byName.keys()].sort()).toEqual(["home", "sun"]);
  await expectCachesRight(device);
});

test("a view goes on excluding a keyword under its new name", async () => {
  const { workspace, add, ask } = await openDevice({ pro: true });
  await add("Parcel @waiting");
  await saveView(workspace, "Ready", { ...NO_FILTER, query: "-@waiting" });
  await renameKeyword(workspace, "waiting", "blocked");
  expect((await ask(viewsQuery))[0]?.filter).toEqual({ ...NO_FILTER, withoutKeywordIds: ["blocked"] });
});
