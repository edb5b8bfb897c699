import { strToU8, unzipSync, zipSync } from "fflate";

import { launch } from "@test/phone";
import { fixture, workbookFixture } from "@test/support/import";

const button = (name: string | RegExp) => ({ role: "button", name });

test("a phone imports a workbook with a large part, a checklist and a TaskPaper file", async () => {
  const parts = unzipSync(workbookFixture());
  parts["xl/styles.xml"] = Buffer.concat([parts["xl/styles.xml"], strToU8(" ".repeat(600_000))]);
  const phone = await launch("/");
  phone.device.filesToPick = {
    "plans.xlsx": zipSync(parts),
    ...fixture("checklist.md"),
    ...fixture("outline.taskpaper"),
  };
  await phone.tap("Import file");
  await phone.find("13 tasks: 8 open, 5 done");
  await phone.tap(button("Import"));
  await phone.find("Complete Pay the dues");
  expect(phone.disk.sql("SELECT id FROM task")).toHaveLength(13);
});

test("a column is corrected, and a changed row updates its task", async () => {
  const phone = await launch("/settings");
  const choose = async (date: string) => {
    phone.device.filesToPick = { "jobs.csv": `Who,Thing,Until\nAda Byron,Sweep,${date}\n` };
    await phone.tap("Import file");
    await phone.find(/Please check the columns/);
    await phone.tap(button(/^Thing/), button("Title"));
  };
  await choose("2027-04-01");
  await phone.tap(button("Import"));
  await choose("2027-04-09");
  await phone.find("1 task to update");
  await phone.tap(button("Import"));
  await phone.find("Updated 1 task");
  expect(phone.disk.sql("SELECT text, dueAt FROM task")).toEqual([{ text: "Sweep", dueAt: "2027-04-09" }]);
});

test("the person says which statuses mean done", async () => {
  const phone = await launch("/");
  phone.device.filesToPick = { "jobs.csv": "Task;Status;Due\nSweep;Shipped;\nDust;Paid;\nMop;Stuck;3 févr. 2028\n" };
  await phone.tap("Import file");
  await phone.find(/Please check the statuses/);
  await phone.tap({ role: "checkbox", name: "Shipped" }, { role: "checkbox", name: "Paid" });
  await phone.find("3 tasks: 1 open, 2 done");
  await phone.tap(button("Import"));
  await phone.find("Imported 3 tasks");
  expect(phone.disk.sql("SELECT dueAt FROM task WHERE status = 'open'")).toEqual([{ dueAt: "2028-02-03" }]);
});
