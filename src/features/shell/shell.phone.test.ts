import { addTask } from "@/core";
import { launch, newPhone } from "@test/phone";

const heading = (name: string) => ({ role: "heading", name });

test("the tabs, More and Back lead where they say, and a task is pushed over the tabs", async () => {
  const phone = await launch("/", { seed: (workspace) => addTask(workspace, { text: "Pack", dueAt: "2027-03-12" }) });
  await phone.tap("More", "Completed");
  await phone.find(heading("Completed"));
  expect((await phone.find("More")).selected).toBe(true);
  await phone.tap("Back");
  expect(phone.pathname).toBe("/more");

  await phone.tap("Upcoming", /^Pack/);
  expect(phone.has({ role: "tab" })).toBe(false);
  await phone.tap("Back");
  expect(phone.pathname).toBe("/upcoming");
});

test("an unknown address offers the way home", async () => {
  const phone = await launch("/nowhere");
  await phone.tap("Go to Tasks");
  await phone.find(heading("Tasks"));
});

test("a database from a newer version is refused, untouched", async () => {
  const phone = await newPhone();
  phone.disk.sql("PRAGMA user_version = 999");
  await phone.relaunch();
  await phone.find("Updraft needs an update");
  expect(phone.disk.sql("SELECT name FROM sqlite_schema")).toEqual([]);
  expect(phone.disk.sql("PRAGMA user_version")).toEqual([{ user_version: 999 }]);
});

test("a start that fails says why, and can be tried again", async () => {
  const phone = await newPhone();
  phone.disk.full = true;
  await phone.relaunch();
  await phone.find(/Storage is full/);
  phone.disk.full = false;
  await phone.tap("Try again");
  await phone.find(heading("Tasks"));
});
