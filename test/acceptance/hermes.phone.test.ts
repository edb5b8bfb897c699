// Logic that is right on V8, run where Hermes differs from it.
import { readdirSync, readFileSync } from "node:fs";

import { addTask } from "@/core";
import { readTypedLine } from "@/core/domain/dates/calendar";
import { launch } from "@test/phone";
import { quickAdd, storedTask } from "@test/phone/tasks";
import { NOW } from "@test/support/workspace";

test("every test title is read as it is on Node", async () => {
  const phone = await launch("/");
  await quickAdd(phone, "Pay rent every month on the 15th");
  await phone.find(/^Pay rent, due Mon, repeats Every month/);

  const onPhone = phone.app.modules.require("src/core/domain/dates/calendar.ts");
  const circumstances = { now: NOW, dayFirst: true, weekStart: 1 };
  for (const name of ["titles-with-dates", "titles-without-dates"]) {
    const lines = readFileSync(`test/cases/${name}.txt`, "utf8").trim().split("\n");
    const titles = lines.map((line) => line.replace(/^\? | → .+/g, ""));
    const readAll = (read) => titles.map((title) => read(title, circumstances).task);
    expect(readAll(onPhone.readTypedLine)).toEqual(readAll(readTypedLine));
  }
});

test("each app's sample file is imported", async () => {
  const phone = await launch("/settings");
  for (const name of readdirSync("test/cases/imports").filter((name) => /\.[a-z]+$/.test(name))) {
    phone.device.filesToPick = { [name]: readFileSync(`test/cases/imports/${name}`) };
    await phone.tap("Import file", "Import");
    await phone.find(/^Imported [1-9]/);
    await phone.tap("Undo");
  }
});

test.each([
  ["createdAt", "2027-13-10T09:00:00.000Z"],
  ["createdAt", "2027-03-10T25:00:00.000Z"],
  ["dueAt", "2027-13-10T09:00:00.000Z"],
  ["dueAt", "2027-13-10"],
])("in a backup, %s %s is no date", async (field, value) => {
  const phone = await launch("/settings", { seed: (workspace) => addTask(workspace, { text: "Pay rent" }) });
  await phone.tap("Export JSON");
  const backup = JSON.parse(phone.device.sharedFiles[0].text);
  Object.assign(backup.tasks[0], { id: "other", [field]: value });
  phone.device.filesToPick = { "backup.json": JSON.stringify(backup) };
  await phone.tap("Import file");
  await phone.find(new RegExp(`“${value}” is not valid`));
  await phone.tap("Import");
  const { dueAt, createdAt } = await storedTask(phone, "other");
  expect(dueAt).toBeNull();
  expect(createdAt).toBeLessThan(phone.device.now);
});
