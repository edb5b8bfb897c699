import { exported } from "@test/support/files";
import { importInto } from "@test/support/import";
import { openPair, syncAll } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { type Device, openDevice } from "@test/support/workspace";

import {
  deleteTasks,
  dismissSuggestedTask,
  moveInToday,
  parkKeyword,
  removeFromToday,
  suggestedTasksQuery,
  todayQuery,
} from "@/core";

async function arrange({ workspace, add }: Device) {
  const first = await add("First", { forToday: true });
  await add("Second", { forToday: true });
  await moveInToday(workspace, first, "top");
  await dismissSuggestedTask(workspace, await add("Dismissed"));
  const suggested = await add("Suggested");
  await add("Parked @someday");
  await parkKeyword(workspace, "someday");
  return { first, suggested };
}

async function screenOf({ ask }: Device) {
  const { rows } = await ask(todayQuery({ offset: 0, limit: 9 }));
  return [rows.map(({ text }) => text), (await ask(suggestedTasksQuery)).map(({ row }) => row.text)];
}

const ARRANGED = [["First", "Second"], ["Suggested"]];

test.each(["json", "csv"] as const)("Today and parking come back from a %s export", async (format) => {
  const [old, fresh] = [await openDevice(), await openDevice({ name: "new" })];
  await arrange(old);
  const { name, text } = await exported(old.workspace, format);
  await importInto(fresh, { [name]: text });
  expect(await screenOf(fresh)).toEqual(ARRANGED);
});

test("Today and parking sync, and a dismissal does not revive a task that was deleted elsewhere", async () => {
  const server = await SyncServer.start();
  try {
    const { a, b } = await openPair(server);
    const { first, suggested } = await arrange(a);
    await syncAll(a, b);
    expect(await screenOf(b)).toEqual(ARRANGED);

    await deleteTasks(a.workspace, [suggested]);
    b.clock.now += 60_000;
    await dismissSuggestedTask(b.workspace, suggested);
    await removeFromToday(b.workspace, [first]);
    await syncAll(a, b);
    expect(await screenOf(a)).toEqual([["Second"], []]);
    expect(await b.texts()).not.toContain("Suggested");
  } finally {
    await server.stop();
  }
}, 300_000);
