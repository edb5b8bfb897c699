import { launch, type Phone } from "@test/phone";
import { elevations } from "@test/phone/tasks";

async function choose(phone: Phone, name: string, text: string) {
  phone.device.filesToPick = { [name]: text };
  await phone.tap("Import file");
}

test("the empty list imports a file as its preview was set, and Undo takes it back", async () => {
  const phone = await launch("/");
  await choose(phone, "jobs.csv", "Title,Project,Due\nSweep,Home,4/5/2091\nDust,Home,soon\n");
  await phone.find("2 tasks: 2 open, 0 done");
  await phone.find(/Row 3: Due date “soon” could not be read/);
  await phone.tap("Day first");
  await phone.find(/May/);
  await phone.tap("#tags", "Import");

  await phone.find("Complete Sweep #home");
  await phone.find("Imported 2 tasks");
  expect(phone.disk.list("cache")).toEqual([]);
  await phone.tap("Undo");
  await phone.find("Import file");
});

test("Settings names the cause of a refusal, keeps the preview on a full disk, and lets the ten be chosen", async () => {
  const phone = await launch("/settings");
  await choose(phone, "half.json", '[{"description":"Sw');
  await phone.find(/half\.json is cut short/);
  await phone.tap("OK");

  await choose(phone, "todo.txt", Array.from({ length: 11 }, (_, index) => `Task @k${index}`).join("\n"));
  const box = (name: string) => phone.find({ role: "checkbox", name });
  expect((await box("@k10")).checked).toBe(false);
  await phone.tap("@k10");
  expect((await box("@k9")).checked).toBe(false);
  await phone.tap("@k0");
  phone.disk.full = true;
  await phone.tap("Import");
  await phone.find({ role: "alert" });
  phone.disk.full = false;
  await phone.tap("Import");
  await phone.find("Imported 11 tasks");
  const tracked = await elevations(phone);
  expect(["k10" in tracked, "k0" in tracked]).toEqual([true, false]);
});
