import { launch, type Phone } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";

import { addOutline, addTask, type Workspace } from "@/core";

/** On a phone the suggestions are inside Today's list, as its footer. */
function todayTexts(phone: Phone) {
  const suggested = phone.has({ role: "list", name: "Suggested" }) ? rowTexts(phone, "Suggested") : [];
  return rowTexts(phone, "Today").filter((text) => !suggested.includes(text));
}

async function seed(workspace: Workspace) {
  await addOutline(workspace, "Report @work\nMove house @home\n  Pack\n  Clean\nRun @health");
  await addTask(workspace, { text: "Dentist", dueAt: "2027-03-10T10:00:00.000Z" });
  await addTask(workspace, { text: "Old form", dueAt: "2027-01-05" });
}

test("a day is planned and ordered, and the app opens where it was left", async () => {
  const phone = await launch("/", { seed });
  await phone.tap("Actions for Report @work", "Do today", /^Due next: Dentist, Today 11:00/);
  await phone.tap("Do today: Pack", "Dismiss Run @health");
  await phone.drag("Report @work", { to: /^Dentist, / });
  expect(todayTexts(phone)).toEqual(["Report @work", "Dentist", "Pack"]);

  await phone.relaunch();
  expect(phone.pathname).toBe("/today");
  expect(todayTexts(phone)).toEqual(["Report @work", "Dentist", "Pack"]);
  await phone.tap("Reschedule", /^Tomorrow/);
  await phone.find("Old form, Due tomorrow");

  await phone.relaunch("/add?text=Milk");
  expect(phone.pathname).toBe("/");
  await phone.relaunch();
  expect(phone.pathname).toBe("/");
  await phone.tap("Complete next subtask, Pack");
  await phone.find("Complete next subtask, Clean");
});

test("quick-add on Today offers keywords above the keyboard, and plans its task", async () => {
  const phone = await launch("/today", { seed });
  await phone.fill("Add a task", "Long run");
  await phone.tap({ role: "button", name: "@health" }, "Add");
  await quickAdd(phone, "Milk");
  expect(todayTexts(phone)).toEqual(["Dentist", "Long run @health", "Milk"]);
});
