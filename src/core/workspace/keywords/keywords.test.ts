import { NO_FILTER } from "@/core/domain/records/filter";
import { newRecord } from "@/core/domain/records/new-records";
import { expectCachesRight } from "@test/support/cache-check";
import { contentsOf, recordsOf, refusal } from "@test/support/contents";
import { type Device, NOW, openDevice } from "@test/support/workspace";

import { addTask } from "../tasks/add-tasks";
import { completeTasks } from "../tasks/completion";
import { deleteTasks } from "../tasks/deletion";
import { setPro } from "../settings";
import { resetBiasesOf, setElevation } from "./elevation";
import { keywordRowsQuery } from "./queries";
import { deleteKeyword, renameKeyword } from "./rename";
import { trackKeywords, untrackKeyword } from "./tracking";

let device: Device;
beforeEach(async () => void (device = await openDevice()));
afterEach(() => expectCachesRight(device));

const tracked = () => [...device.workspace.database.keywords.elevations.keys()];
const scoreOf = async (id: string) => (await device.rows()).find((row) => row.id === id)!.score! / 1e6;
/** One task for each of @k1 … @k<count>, a second apart. */
async function addKeywords(count: number) {
  for (let index = 1; index <= count; index++) {
    device.clock.now += 1000;
    await device.add(`Task @k${index}`);
  }
}
async function addMoved(text: string, manualBias: number) {
  const task = (await device.task(await device.add(text)))!;
  await device.workspace.database.write((tx) => tx.put("task", [{ ...task, manualBias, movedAt: NOW }]));
  return task.id;
}

describe("elevation", () => {
  test("set by hand re-ranks the list, with a point or a comma", async () => {
    await device.add("@work report");
    await device.add("@home dishes");
    await setElevation(device.workspace, "work", " 7,5 ");
    await setElevation(device.workspace, "home", "3");
    expect(await device.rows()).toMatchObject([{ text: "@work report", score: 7_500_000 }, { score: 3_000_000 }]);
  });

  test.each(["", "high", "-1", "10.01", "1e1", "0x5", "5.5.5", NaN])("%j is refused", async (typed) => {
    await device.add("@work report");
    await expect(setElevation(device.workspace, "work", typed)).rejects.toEqual(refusal("0 to 10", "elevation"));
  });

  test("the biases of one keyword's tasks can be reset", async () => {
    const [own, other] = [await addMoved("@home", -1.5), await addMoved("@work", 2)];
    await device.add("Never moved @home");
    expect(await device.ask(keywordRowsQuery)).toMatchObject([{ name: "home", open: 2, biased: 1 }, { biased: 1 }]);
    expect(await resetBiasesOf(device.workspace, "home")).toMatchObject({ count: 1 });
    expect([await scoreOf(own), await scoreOf(other)]).toEqual([5, 7]);
  });
});

describe("the free limit", () => {
  beforeEach(() => addKeywords(10));

  test("an eleventh keyword is saved untracked, and counts for nothing", async () => {
    const { id, untracked } = await addTask(device.workspace, { text: "New @eleventh" });
    expect(untracked).toEqual(["eleventh"]);
    expect([await scoreOf(id), await scoreOf(await device.add("@k1 @eleventh"))]).toEqual([0, 5]);
    await expect(trackKeywords(device.workspace, ["eleventh"])).rejects.toEqual(refusal("10 keywords"));
  });

  test("untracking frees a slot, which goes to the first new keyword written", async () => {
    await untrackKeyword(device.workspace, "k3");
    expect(await addTask(device.workspace, { text: "@zebra @ant" })).toMatchObject({ untracked: ["ant"] });
    expect(tracked()).toContain("zebra");
  });

  test("one keyword can be tracked instead of another, and moved tasks stay where they are", async () => {
    const [gains, loses] = [await addMoved("@eleventh", 6), await addMoved("@k1", 1)];
    await trackKeywords(device.workspace, ["eleventh"], "k1");
    expect([device.keyword("eleventh")!.tracked, device.keyword("k1")!.tracked]).toEqual([true, false]);
    expect((await device.rows()).slice(0, 2)).toMatchObject([{ id: loses }, { id: gains }]);
  });

  test("renaming at the limit keeps the slot", async () => {
    await renameKeyword(device.workspace, "k4", "fourth");
    expect(tracked()).toHaveLength(10);
    expect(tracked()[3]).toBe("fourth");
  });
});

describe("when Pro lapses", () => {
  beforeEach(async () => {
    await setPro(device.workspace, true);
    await addKeywords(13);
  });

  test("the first ten count, nothing is written, and Pro's return restores all", async () => {
    const records = await recordsOf(device, "keyword");
    await setPro(device.workspace, false);
    expect(tracked()).toEqual(Array.from({ length: 10 }, (_, index) => `k${index + 1}`));
    await expectCachesRight(device);
    await setPro(device.workspace, true);
    expect(tracked()).toHaveLength(13);
    expect(await recordsOf(device, "keyword")).toEqual(records);
  });

  test("a slot goes to the keyword that it was freed for", async () => {
    await setPro(device.workspace, false);
    await trackKeywords(device.workspace, ["k13"], "k2");
    expect(tracked()).toEqual(["k1", "k3", "k4", "k5", "k6", "k7", "k8", "k9", "k10", "k13"]);
  });

  test("merging two keywords that do not count takes no slot from one that does", async () => {
    await untrackKeyword(device.workspace, "k1");
    await setPro(device.workspace, false);
    const before = tracked();
    await renameKeyword(device.workspace, "k13", "k1");
    expect(tracked()).toEqual(before);
  });
});

describe("renaming and merging", () => {
  const saveView = (keywordIds: string[]) =>
    device.workspace.change("Save view", (change) =>
      change.create("savedView", [
        { ...newRecord("view", NOW), name: "View", filter: { ...NO_FILTER, keywordIds }, position: 0, createdAt: NOW },
      ]),
    );

  test("a rename rewrites open and done tasks and saved views, and keeps elevation, biases and links", async () => {
    const done = await device.add("@docs done");
    await completeTasks(device.workspace, [done]);
    await setElevation(device.workspace, "docs", 8);
    const moved = await addMoved("Read https://example.org/@docs/guide#setup @Docs", 1);
    await saveView(["docs"]);
    expect(await renameKeyword(device.workspace, "docs", "@Manual")).toMatchObject({ merged: false, count: 2 });
    expect(await device.texts()).toEqual(["Read https://example.org/@docs/guide#setup @manual"]);
    expect(await device.task(done)).toMatchObject({ text: "@manual done" });
    expect(await scoreOf(moved)).toBe(9);
    expect(await recordsOf(device, "savedView")).toMatchObject([{ filter: { keywordIds: ["manual"] } }]);
    expect(device.keyword("docs")).toBeUndefined();
  });

  test("a merge keeps the target's elevation, and doubles no token", async () => {
    await device.add("Both @house @home");
    await device.add("One @house");
    await setElevation(device.workspace, "home", 8);
    expect(await renameKeyword(device.workspace, "house", "home")).toMatchObject({ merged: true });
    expect(await device.texts()).toEqual(["One @home", "Both @home"]);
    expect(await device.ask(keywordRowsQuery)).toMatchObject([{ name: "home", elevation: 8, open: 2 }]);
  });

  test("a name can be changed back", async () => {
    await device.add("@a");
    await renameKeyword(device.workspace, "a", "b");
    await setElevation(device.workspace, "b", 9);
    await renameKeyword(device.workspace, "b", "a");
    expect(await device.ask(keywordRowsQuery)).toMatchObject([{ name: "a", elevation: 9, tracked: true }]);
  });

  test.each([
    ["two words", "no spaces"],
    ["longer", "longer than 500"],
  ])("the name %j is refused, and nothing is written", async (name, message) => {
    await device.add(`${"x".repeat(497)} @a`);
    const before = await contentsOf(device);
    await expect(renameKeyword(device.workspace, "a", name)).rejects.toEqual(refusal(message, "name"));
    expect(await contentsOf(device)).toEqual(before);
    expect(tracked()).toEqual(["a"]);
  });
});

test("a keyword can be deleted once no task carries it, and comes back fresh", async () => {
  const id = await device.add("@home");
  await setElevation(device.workspace, "home", 9);
  await completeTasks(device.workspace, [id]);
  await expect(deleteKeyword(device.workspace, "home")).rejects.toEqual(refusal("still carry"));
  await deleteTasks(device.workspace, [id]);
  await deleteKeyword(device.workspace, "home");
  expect(device.keyword("home")).toBeUndefined();
  await device.add("Again @home");
  expect(device.keyword("home")).toMatchObject({ elevation: 5, tracked: true });
});
