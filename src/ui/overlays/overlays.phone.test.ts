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

test("one toast shows at a time, and an Undo that an error covers is not lost", async () => {
  const phone = await launch("/");
  await quickAdd(phone, "One", "Two");
  phone.disk.full = true;
  await phone.tap("Complete One");
  phone.disk.full = false;
  expect([phone.all({ role: "status" }).length, phone.all({ role: "alert" }).length]).toEqual([0, 1]);
  await phone.tap("Next message, 1 waiting");
  expect([phone.names({ role: "status" }), phone.has({ role: "alert" })]).toEqual([["Added at the top"], false]);
  await phone.tap("Undo");
  expect([rowTexts(phone), phone.has("Added at the top")]).toEqual([["One"], false]);
});

test("a toast keeps to the screen that it is about", async () => {
  const phone = await launch("/", { seed: (workspace) => addOutline(workspace, "One\nTwo") });
  await phone.tap("Complete One", "More");
  expect(phone.has("Undo")).toBe(false);
  await phone.tap("Tasks", "Two");
  expect(phone.has("Undo")).toBe(false);
  await phone.tap("Back", "Undo", "Two", "Complete");
  expect([phone.pathname, rowTexts(phone), phone.has("Undo")]).toEqual(["/", ["One"], true]);
});
