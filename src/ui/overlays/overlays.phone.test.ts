import { addOutline, addTask } from "@/core";
import { launch } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";

test("a question is declined by Close or a pull down, and stays when only nudged", async () => {
  const phone = await launch("/", { seed: (workspace) => addOutline(workspace, "Move\n  Pack\n  Clean") });
  const title = { role: "heading" };
  await phone.tap("Complete Move", "Close", "Complete Move");
  await phone.swipe(title, { y: 30 });
  expect(phone.has("Complete all")).toBe(true);
  await phone.swipe(title, { y: 120 });
  expect(rowTexts(phone)).toEqual(["Move"]);
});

test("a question that arrives over another waits its turn", async () => {
  const phone = await launch("/", { seed: (workspace) => addTask(workspace, { text: "Pay", dueAt: "2027-03-11" }) });
  await phone.tap("Actions for Pay");
  await phone.waitFor(() => phone.tapNotification("Pay", "snooze"));
  expect(phone.has("Later today")).toBe(false);
  await phone.tap("Close", "Later today");
  expect(rowTexts(phone)).toEqual([]);
});

test("a prompt keeps text that is refused, beside the reason", async () => {
  const phone = await launch("/keywords", { seed: (workspace) => addOutline(workspace, "Cook @home") });
  await phone.tap("Options for @home", "Rename");
  await phone.submit("Name", "two words");
  await phone.find({ role: "alert" });
  expect((await phone.find({ role: "textbox" })).text).toBe("two words");
  await phone.submit("Name", "house");
  await phone.find("Elevation of house");
});

test("a toast replaces the last, leaves an error beside it, and goes with its action", async () => {
  const phone = await launch("/");
  await quickAdd(phone, "One", "Two");
  phone.disk.full = true;
  await phone.tap("Complete One");
  phone.disk.full = false;
  expect([phone.all({ role: "status" }).length, phone.all({ role: "alert" }).length]).toEqual([1, 1]);
  const [added] = phone.names({ role: "status" });
  await phone.tap("Undo");
  expect([rowTexts(phone), phone.has(added)]).toEqual([["One"], false]);
});

test("a toast's time runs on when another screen takes it over", async () => {
  const phone = await launch("/", { seed: (workspace) => addOutline(workspace, "One") });
  await phone.tap("Complete One");
  await phone.wait(5000);
  await phone.tap("More");
  expect(phone.has("Undo")).toBe(true);
  await phone.wait(3000);
  expect(phone.has("Undo")).toBe(false);
});
