import { refusal } from "@test/support/contents";
import { buyProSync, lapse } from "@test/support/pro";
import { newEmail, openPair, openSyncDevice, syncAll } from "@test/support/sync-device";
import { SyncServer } from "@test/support/sync-server";
import { renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { deleteTasks } from "@/core/workspace/tasks/deletion";

let server: SyncServer;

beforeAll(async () => {
  server = await SyncServer.start();
}, 300_000);
afterAll(() => server.stop());

test("a mail that the server could not send is told in the server's words", async () => {
  const { a } = await openPair(server);
  const folder = join(server.folder, "mail");
  renameSync(folder, `${folder}.away`);
  writeFileSync(folder, "");
  await expect(a.client.requestMail("create-account", newEmail())).rejects.toEqual(
    refusal("could not send the e-mail"),
  );
  rmSync(folder);
  renameSync(`${folder}.away`, folder);
});

test("a password is limited in characters, and all of it counts", async () => {
  const { client, who } = await openSyncDevice(server);
  const email = newEmail();
  const password = "🪁".repeat(999);
  await client.requestMail("create-account", email);
  const link = { action: "verify-account", key: server.linkFor(email).key } as const;
  await expect(client.signIn({ ...link, password: password.repeat(9) })).rejects.toEqual(
    refusal("at most 1,000 characters", "password"),
  );
  await client.signIn({ ...link, password });
  expect(await who()).toMatchObject({ email });
  await expect(client.signIn({ action: "login", email, password: `${password}!` })).rejects.toEqual(refusal("match"));
});

test("sync stays on until the last device's subscription ends, also across signing out", async () => {
  const { a, b, email } = await openPair(server);
  await buyProSync(b);
  await syncAll(b);
  await lapse(a);
  await syncAll(a, b);

  await b.client.signOut();
  await lapse(b);
  await b.signIn(email);
  expect([await a.sync(), await b.sync()]).toEqual(["waiting", "waiting"]);
});

test("other devices hear that the account was deleted, and deleting it again is no error", async () => {
  const { a, b, email } = await openPair(server);
  const c = await openSyncDevice(server, { name: "c" });
  await c.signIn(email);
  await a.client.deleteAccount();

  expect(await b.sync()).toBe("off");
  expect(await b.who()).toMatchObject({ deleted: true });
  expect(b.entitlements.current.pro).toBe(false);
  await c.client.deleteAccount();
  expect(await c.who()).toBeNull();
});

test("after a restore, devices keep their tasks, sign in again and upload what the server lost", async () => {
  const { a, b, email } = await openPair(server);
  const backup = await server.copy();
  await a.add("After the backup");
  await syncAll(a);
  await server.operator("restore", backup, "--replace");

  expect([await a.sync(), await b.sync()]).toEqual(["off", "off"]);
  expect(await a.who()).toMatchObject({ expired: true, deleted: false });
  for (const device of [a, b]) await device.signIn(email);
  await syncAll(a, b);
  expect(await b.texts()).toEqual(["After the backup"]);
}, 60_000);

test("a device whose head the server has forgotten loses nothing and revives nothing", async () => {
  const { a, b, email } = await openPair(server);
  const deleted = await a.add("Deleted meanwhile");
  await syncAll(a, b);
  await deleteTasks(a.workspace, [deleted]);
  await a.add("Added meanwhile");
  await syncAll(a);
  await b.add("Added offline");
  await server.operator("purge", "--days-ahead", "366");

  for (const device of [a, b]) await device.signIn(email);
  await syncAll(b, a);
  for (const device of [a, b]) expect((await device.texts()).sort()).toEqual(["Added meanwhile", "Added offline"]);
}, 60_000);
