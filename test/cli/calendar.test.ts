import { titlesAt } from "@test/support/calendar";
import { openPair, PASSWORD } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { temporaryFolder } from "@test/support/temporary-folder";
import { terminalAt } from "@test/support/terminal";

const folder = temporaryFolder();
let server: SyncServer;
beforeAll(async () => void (server = await SyncServer.start()));
afterAll(() => server.stop());

test("a task completed through MCP leaves the calendar feed", async () => {
  const { a, email } = await openPair(server);
  const url = (await a.client.calendarAddress.change("create")).url!;
  const updraft = terminalAt(folder());
  const [id] = await updraft.add("Pay rent tomorrow", "Call dentist tomorrow 3pm", "Read a book");
  await updraft.run(["login", email, "--server", server.url, "--merge"], PASSWORD);
  expect(await titlesAt(url)).toEqual(["Call dentist", "Pay rent"]);

  const assistant = await updraft.assistant();
  const done = await assistant.callTool({ name: "done", arguments: { ids: [id] } }).finally(() => assistant.close());
  // On a busy machine the call may stop waiting for the server, and then says so.
  if (JSON.stringify(done).includes("Not synced")) await updraft.run(["sync"]);
  expect(await titlesAt(url)).toEqual(["Call dentist"]);
});
