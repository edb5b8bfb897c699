import { type Device, NOW, openDevice } from "@test/support/workspace";

import {
  addToken,
  completeTasks,
  keywordChipsQuery,
  moveToEnd,
  parkKeyword,
  unrankedCountQuery,
  unrankedQuery,
  untrackKeyword,
} from "@/core";
import { DAY_MS } from "@/core/domain/dates/due";

let device: Device;
beforeEach(async () => {
  device = await openDevice();
  await completeTasks(device.workspace, [await device.add("Call the plumber @home")]);
  for (const text of ["Email Sam @work", "Prune roses @garden", "Learn Italian @someday"]) await device.add(text);
  await untrackKeyword(device.workspace, "garden");
  await parkKeyword(device.workspace, "someday");
});

test("chips come from open and done titles, pass over parking keywords, and stop once a line has a keyword", async () => {
  const { chipsFor } = await device.ask(keywordChipsQuery);
  expect(chipsFor("Pay plumber")).toEqual(["home", "garden", "work"]);
  expect(chipsFor("Learn Italian")).not.toContain("someday");
  expect(chipsFor("Pay plumber @money")).toEqual([]);
});

test("tasks that nothing ranks are counted, and sorted out with tracked keywords", async () => {
  await moveToEnd(device.workspace, await device.add("Placed by hand"), "up");
  const id = await device.add("Pay plumber", { dueAt: "2027-03-01" });
  await device.add("A subtask", { parentId: id });
  expect(await device.ask(unrankedCountQuery)).toEqual({ count: 2, newestAt: (await device.task(id))!.createdAt });
  expect(await device.ask(unrankedQuery(5))).toMatchObject([
    { text: "Pay plumber", chips: ["home", "work"] },
    { text: "Prune roses @garden", chips: ["work", "home"] },
  ]);
  await addToken(device.workspace, [id], { kind: "keyword", name: "home" });
  await device.travelTo(NOW + 8 * DAY_MS);
  expect(await device.ask(unrankedCountQuery)).toEqual({ count: 1, newestAt: null });
});
