import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { addOutline } from "@/core";
import { launch, newPhone, type Phone, PLATFORMS } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";
import { zeroPage } from "@test/support/backups";

const backupFiles = (phone: Phone) => phone.disk.list("documents").filter((path) => path.startsWith("backups"));

/** Leaves everything in the database's own file, and nothing in its log. */
function quit(phone: Phone) {
  phone.kill();
  phone.disk.sql("PRAGMA wal_checkpoint(TRUNCATE)");
}

test("a backup is made after the start, and Settings restores, saves and deletes it", async () => {
  const phone = await launch("/", { seed: (workspace) => addOutline(workspace, "Renew passport") });
  expect(backupFiles(phone)).toEqual([]);
  await phone.wait(6000);
  const [{ id }] = phone.disk.sql<{ id: string }>("SELECT id FROM task");
  await phone.inApp((core, { workspace }) => core.deleteTasks(workspace, [id]));

  await phone.tap("Restore a backup");
  await phone.find(/^Daily · 1 task/);
  await phone.tap(/^Backup from Today/, "Save as a file");
  expect(phone.device.sharedFiles).toMatchObject([{ name: "updraft-daily-2027-03-10.json" }]);
  await phone.tap(/^Backup from Today/, "Restore", { role: "button", name: "Import" });
  await phone.tap(/^Backup from Today/, "Delete", "Delete");
  expect(backupFiles(phone)).toEqual([]);
  await phone.relaunch();
  expect(rowTexts(phone)).toEqual(["Renew passport"]);
});

test("Settings says when a full disk has prevented the backup", async () => {
  const phone = await launch("/settings", { seed: (workspace) => addOutline(workspace, "Renew passport") });
  phone.disk.full = true;
  await phone.wait(6000);
  await phone.find("Today's backup failed");
  expect(backupFiles(phone)).toEqual([]);
});

test.each(PLATFORMS)("damage is found and repaired on %s, whether or not the app opens", async (platform) => {
  const phone = await launch("/", { platform });
  await quickAdd(phone, "Backed up");
  await phone.wait(6000);
  await quickAdd(phone, "Added since #trip");
  quit(phone);
  zeroPage(phone.disk.database, "tag", 0);
  await phone.relaunch();
  await phone.wait(70_000);
  await phone.tap("Repair");
  await phone.find(/keeps the 2 tasks that can still be read/);
  await phone.tap(/^What can still be read/, /^The damaged file/, "Repair");
  expect(phone.device.sharedFiles).toHaveLength(2);
  expect(rowTexts(phone)).toEqual(["Added since #trip", "Backed up"]);

  await phone.wait(6000);
  quit(phone);
  writeFileSync(phone.disk.database, Buffer.alloc(20_000, "noise"));
  await phone.relaunch();
  await phone.tap("Restore the latest backup");
  expect(rowTexts(phone)).toEqual(["Added since #trip", "Backed up"]);
});

test("the database of an earlier version is copied before it is migrated", async () => {
  const phone = await newPhone();
  writeFileSync(phone.disk.database, gunzipSync(readFileSync("test/released/device.db.gz")));
  const [{ text }] = phone.disk.sql<{ text: string }>("SELECT text FROM task");
  await phone.relaunch();
  expect(rowTexts(phone)).not.toEqual([]);
  const copy = readFileSync(join(phone.disk.documents, backupFiles(phone)[0]));
  const userVersion = copy.readUInt32BE(60);
  expect([userVersion, copy.includes(text)]).toEqual([1, true]);
});
