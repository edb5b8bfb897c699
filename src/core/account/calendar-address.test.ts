import { addTask, completeTasks, deleteTasks, editTask } from "@/core";
import { eventsAt, titlesAt } from "@test/support/calendar";
import { CUT, openPair, syncAll } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";

let server: SyncServer;
beforeAll(async () => void (server = await SyncServer.start()));
afterAll(() => server.stop());

async function subscribed() {
  const { a, b } = await openPair(server);
  return { a, b, url: (await a.client.calendarAddress.change("create")).url! };
}

test("another reader finds each title, day and moment as the app has it", async () => {
  const { a, url } = await subscribed();
  expect(await eventsAt(url)).toEqual([]);
  const text = String.raw`Copy C:\new\, \\share; "a,b" ${"é👩‍👩‍👧漢".repeat(12)}`;
  const id = await a.add(text, { dueAt: "2027-03-28", notes: "Private" });
  // The second 2:30 of the night on which Berlin's clocks go back.
  await a.add("Night train", { dueAt: "2027-10-31T01:30:00.000Z" });
  await a.sync();

  const events = await eventsAt(url);
  const [day, moment] = [text, "Night train"].map((title) => events.find(({ summary }) => summary === title)!);
  expect([day.uid, day.description]).toEqual([`${id}@updraft`, null]);
  expect([day.startDate, day.endDate].map(String)).toEqual(["2027-03-28", "2027-03-29"]);
  expect(moment.startDate.toJSDate()).toEqual(new Date("2027-10-31T02:30:00+01:00"));

  await editTask(a.workspace, id, { text: "Renamed", dueAt: "2027-04-01" });
  await a.sync();
  expect((await eventsAt(url)).find(({ uid }) => uid === day.uid)!.summary).toBe("Renamed");
});

test("a subtask leaves with its parent, unless the app still shows it", async () => {
  const { a, b, url } = await subscribed();
  const dueAt = "2027-03-28";
  const [done, deleted] = [await a.add("To complete"), await a.add("To delete")];
  for (const parentId of [done, deleted]) await addTask(a.workspace, { text: "Seen", dueAt, parentId });
  await syncAll(a, b);
  expect(await titlesAt(url)).toEqual(["Seen", "Seen"]);

  await completeTasks(a.workspace, [done]);
  await deleteTasks(a.workspace, [deleted]);
  await addTask(b.workspace, { text: "Added meanwhile", dueAt, parentId: deleted });
  await syncAll(a, b);
  expect(await a.texts()).toEqual(["Added meanwhile"]);
  expect(await titlesAt(url)).toEqual(["Added meanwhile"]);
});

test("a server with no such address is told from one that cannot be reached", async () => {
  const { a } = await openPair(server);
  a.net.wire = (request, pass) => pass(new Request(`${request.url}-unknown`, request));
  expect(await a.client.calendarAddress.read()).toEqual({ url: null, isOffered: false });
  a.net.wire = CUT;
  await expect(a.client.calendarAddress.read()).rejects.toThrow("cannot be reached");
});
