import { join } from "node:path";

import { deleteTasks, restoreTask } from "@/core/workspace/tasks/deletion";
import { editTask } from "@/core/workspace/tasks/edit-tasks";
import { examine, withBackups, zeroPage } from "@test/support/backups";
import { refusal } from "@test/support/contents";
import { newEmail, openSyncDevice, syncAll } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { temporaryFolder } from "@test/support/temporary-folder";

const folder = temporaryFolder();
const file = () => join(folder(), "updraft.db");
let server: SyncServer;
beforeAll(async () => void (server = await SyncServer.start()), 300_000);
afterAll(() => server.stop());

async function openPair() {
  const email = newEmail();
  const here = withBackups(await openSyncDevice(server, { name: "here", file: file() }), folder());
  const other = await openSyncDevice(server, { name: "other" });
  await other.signUp(email);
  return { here, other, email };
}

test("restoring while signed in deletes nothing from the account, and undoes no later edit", async () => {
  const { here, other, email } = await openPair();
  await here.signIn(email);
  const [lost, edited, revived] = [await here.add("Lost"), await here.add("Old"), await here.add("Revived")];
  await deleteTasks(here.workspace, [revived]);
  await here.backups.takeDaily();
  await syncAll(here, other);
  await deleteTasks(other.workspace, [lost]);
  await editTask(other.workspace, edited, { text: "Edited" });
  await restoreTask(other.workspace, revived);
  await other.add("Added");
  await syncAll(other, here);

  await here.restore((await here.backups.list())[0]);
  await syncAll(here, other);
  expect((await other.texts()).sort()).toEqual(["Added", "Edited", "Lost", "Revived"]);
});

test("a backup goes to no account but its own without a yes, and never to a second one", async () => {
  const { here, email } = await openPair();
  await here.add("Private");
  await here.backups.takeDaily();
  await here.signIn(email);
  await here.client.answerMerge("merge");
  await here.add("Of the first account");
  await here.backups.takeDaily();
  const [ofFirst, ofNobody] = await here.backups.list();
  expect((await here.backups.openToRestore(ofFirst)).joins).toBeNull();
  expect((await here.backups.openToRestore(ofNobody)).joins).toBe(email);

  await here.client.signOut();
  await here.signUp(newEmail());
  await expect(here.restore(ofFirst)).rejects.toEqual(refusal("another account"));
});

test("after a repair the device asks before syncing, and a merge brings back what was lost", async () => {
  const { here, other, email } = await openPair();
  await here.signIn(email);
  for (let n = 0; n < 12; n++) await here.add(`Task ${n}`, { notes: "x".repeat(2000) });
  await syncAll(here, other);
  await here.add("Never sent");
  await here.workspace.database.close();
  const lost = zeroPage(file(), "task", 0);
  await (await examine(folder())).run();

  const repaired = await openSyncDevice(server, { name: "repaired", file: file(), secrets: here.secrets });
  expect(await repaired.who()).toMatchObject({ email, approved: false });
  expect(await repaired.texts()).toHaveLength(13 - lost);
  await repaired.client.answerMerge("merge");
  await syncAll(repaired, other);
  expect(await repaired.texts()).toHaveLength(13);
  expect(await other.texts()).toEqual(await repaired.texts());
});
