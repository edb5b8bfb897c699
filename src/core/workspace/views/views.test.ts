import { NO_FILTER } from "@/core/domain/records/filter";
import { openDevice } from "@test/support/workspace";

import { setPro } from "../settings";
import { deleteView, moveView, renameView, saveView, viewsQuery } from "./views";

async function withViews(...given: string[]) {
  const device = await openDevice({ pro: true });
  const ids = [];
  for (const name of given) ids.push((await saveView(device.workspace, name, NO_FILTER)).id);
  return { ...device, ids, names: async () => (await device.ask(viewsQuery)).map(({ name }) => name).join("") };
}

test("views are renamed, reordered and deleted, and each step can be undone", async () => {
  const { workspace, ids, names } = await withViews("A", "B", "C");
  await moveView(workspace, ids[2]!, 0);
  await renameView(workspace, ids[0]!, "  Z ");
  await deleteView(workspace, ids[1]!);
  for (const expected of ["CZ", "CZB", "CAB", "ABC"]) {
    expect(await names()).toBe(expected);
    await workspace.undo();
  }
});

test("typed tokens are saved as chips", async () => {
  const { workspace, ask } = await withViews();
  await saveView(workspace, "Errands", { ...NO_FILTER, query: "buy #Errand @home" });
  expect((await ask(viewsQuery))[0]?.filter).toEqual({
    ...NO_FILTER,
    query: "buy",
    keywordIds: ["home"],
    tagIds: ["errand"],
    alsoInNotes: ["#errand", "@home"],
  });
});

test("a name has 1 to 60 characters", async () => {
  const { workspace } = await withViews("x".repeat(60));
  await expect(saveView(workspace, " ", NO_FILTER)).rejects.toThrow("A view needs a name.");
  await expect(saveView(workspace, "x".repeat(61), NO_FILTER)).rejects.toThrow("60 characters");
});

test("after a lapse views stay, and cannot be changed until Pro returns", async () => {
  const { workspace, ids, names } = await withViews("A", "B");
  await setPro(workspace, false);
  await expect(saveView(workspace, "C", NO_FILTER)).rejects.toThrow("needs Pro");
  await expect(renameView(workspace, ids[0]!, "Z")).rejects.toThrow("needs Pro");
  await expect(moveView(workspace, ids[0]!, 1)).rejects.toThrow("needs Pro");
  await expect(deleteView(workspace, ids[0]!)).rejects.toThrow("needs Pro");
  expect(await names()).toBe("AB");
  await setPro(workspace, true);
  await moveView(workspace, ids[0]!, 1);
  expect(await names()).toBe("BA");
});

test("no two views share a name, though one may change its own case", async () => {
  const { workspace, ids, names } = await withViews("Home", "Work");
  await expect(saveView(workspace, " home ", NO_FILTER)).rejects.toThrow("already have a view called “Home”");
  await expect(renameView(workspace, ids[1]!, "HOME")).rejects.toMatchObject({ field: "name" });
  await renameView(workspace, ids[0]!, "HOME");
  expect(await names()).toBe("HOMEWork");
});
