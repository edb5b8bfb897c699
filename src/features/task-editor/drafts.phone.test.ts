import { addOutline } from "@/core";
import { launch, type Phone } from "@test/phone";
import { rowTexts } from "@test/phone/tasks";

const seeded = (): Promise<Phone> => launch("/", { seed: (workspace) => addOutline(workspace, "Report") });

test("undoing a discard from the list opens the edit again", async () => {
  const phone = await seeded();
  await phone.tap("Report");
  await phone.fill("Notes", "Two pages");
  await phone.tap("Discard", "Back", "Undo");
  expect(phone.pathname).toMatch(/^\/task\//);
  await phone.tap("Discard", "Undo", "Back");
  expect([phone.pathname, phone.disk.sql("SELECT notes FROM task")]).toEqual(["/", [{ notes: "Two pages" }]]);
});

test("a link's words get a line of their own, and a draft that has been added does not return", async () => {
  const phone = await seeded();
  await phone.fill("Add a task", "Buy milk");
  await phone.openLink("/add?text=milk");
  await phone.hideKeyboard();
  await phone.tap("Report");
  await phone.openLink("/");
  await phone.tap("Add 2 tasks");
  await phone.openLink("/add");
  expect([rowTexts(phone), (await phone.find("Add a task")).text]).toEqual([["Buy milk", "milk", "Report"], ""]);
});
