import { type Device, openDevice } from "@test/support/workspace";

import {
  keywordToOfferParking,
  nudgeTask,
  parkKeyword,
  rankedQuery,
  renameKeyword,
  todayQuery,
  trackKeywords,
  unparkKeyword,
  untrackKeyword,
} from "@/core";
import { AWAKE, type ListFilter, withToken } from "@/core/domain/records/filter";
import { freeSlots } from "@/core/domain/ranking/keywords";

const PARKED: ListFilter = { ...AWAKE, parked: true };
const QUOTE = "Quote @work @waiting";

let device: Device;
let dishes: string;
beforeEach(async () => {
  device = await openDevice();
  dishes = await device.add("Dishes");
  await device.add("Report @work @launch");
  await device.add(QUOTE, { dueAt: "2027-03-10" });
});
const keywords = () => device.workspace.database.keywords;

test("a parking keyword folds its tasks away, frees its slot, and leaves a due task in Today", async () => {
  const topics: string[] = [];
  await untrackKeyword(device.workspace, "waiting");
  device.workspace.database.subscribe((changed) => topics.push(...changed));
  await parkKeyword(device.workspace, "waiting");
  expect(topics).toContain("task");
  expect(await device.ask(rankedQuery(null, { offset: 1, limit: 5 }))).toMatchObject({
    total: 2,
    rows: [{ text: "Dishes" }],
  });
  expect(await device.texts(null, PARKED)).toEqual([QUOTE]);
  expect(await device.texts(null, withToken(AWAKE, "keyword", "waiting"))).toEqual([QUOTE]);
  expect(await device.ask(todayQuery({ offset: 0, limit: 5 }))).toMatchObject({ rows: [{ text: QUOTE }] });
  expect(freeSlots(keywords())).toBe(8);
  await nudgeTask(device.workspace, { id: dishes, direction: "up" });
  expect(await device.texts()).toEqual(["Dishes", "Report @work @launch"]);
});

test("parking is offered until it is answered either way", async () => {
  await parkKeyword(device.workspace, "waiting");
  expect(keywordToOfferParking(keywords())).toBeUndefined();
  expect(device.keyword("waiting")?.storedTracked).toBe(false);
  await device.workspace.undo();
  expect(keywordToOfferParking(keywords())).toBe("waiting");
  await unparkKeyword(device.workspace, "waiting");
  expect(keywordToOfferParking(keywords())).toBeUndefined();
  expect(await device.texts()).toContain(QUOTE);
});

test("parking outlasts a rename, and ends with tracking", async () => {
  await parkKeyword(device.workspace, "waiting");
  await renameKeyword(device.workspace, "waiting", "blocked");
  expect(await device.texts(null, PARKED)).toEqual(["Quote @work @blocked"]);
  await trackKeywords(device.workspace, ["blocked"]);
  await untrackKeyword(device.workspace, "blocked");
  expect(await device.texts(null, PARKED)).toEqual([]);
});

test("a parking keyword that an older app tracks ranks again", async () => {
  await parkKeyword(device.workspace, "waiting");
  await device.workspace.database.write(async (tx) => {
    const [record] = await tx.get("keyword", ["waiting"]);
    await tx.put("keyword", [{ ...record!, tracked: true }]);
  });
  expect(device.keyword("waiting")).toMatchObject({ tracked: true, parks: false });
  expect(await device.texts()).toContain(QUOTE);
});
