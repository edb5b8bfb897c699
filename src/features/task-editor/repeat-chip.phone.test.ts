import { launch } from "@test/phone";
import { quickAdd, rowTexts } from "@test/phone/tasks";

test("a typed repeat is shown before saving, and can then be changed and stopped in the editor", async () => {
  const phone = await launch("/add?text=Water%20the%20fern%20every%20friday");
  await phone.find("Every Friday");
  await phone.find(/lands 1st/);
  await phone.submit("Add a task");

  await phone.tap("Water the fern", "Repeats: Every Friday", "Custom…", "day", "Completion");
  await phone.fill("Every", "0");
  await phone.tap("Done");
  await phone.find({ role: "alert", text: "Enter a whole number from 1 to 999." });
  await phone.fill("Every", "4");
  await phone.tap("Done", "Repeats: Every 4 days after completion", "Stop repeating");
  await phone.find({ role: "button", name: "Repeat" });
});

test("an overdue routine keeps its time through Reschedule, and its date through Reopen", async () => {
  const phone = await launch("/");
  await quickAdd(phone, "Pills every day 8am");
  phone.device.now = Date.parse("2027-03-12T10:00:00+01:00");
  await phone.relaunch("/upcoming");
  await phone.tap(/^Reschedule/, { role: "button", name: /^Today/ }, "Complete Pills");
  await phone.waitFor(() => expect(phone.notifications.list()).toContain("2027-03-13T07:00:00.000Z Pills: Due now"));

  phone.device.now = Date.parse("2027-03-13T07:00:00+01:00");
  await phone.relaunch("/completed");
  await phone.tap("Reopen Pills");
  await phone.find(/The next “Pills” \(Today 8:00\sAM\) is withdrawn/);
  await phone.relaunch("/");
  await phone.tap("Complete Pills");
  await phone.find(/^Completed. Next: Today 8:00/);
});

test("a new date moves one occurrence, until the later ones are moved too", async () => {
  const phone = await launch("/");
  await quickAdd(phone, "Choir every other friday");
  await phone.tap("Choir", "Due Fri", /^Tomorrow/);
  await phone.find("Only this one moved, from Fri, Mar 12.");
  await phone.tap(/^Repeats:/, "Skip this one");
  await phone.find("Skipped. Next: Fri, Mar 26");
  await phone.tap("Undo", "Move later ones too");
  await phone.find("Repeats: Every 2 weeks on Thursday");
  await phone.tap("Complete");
  await phone.find("Completed. Next: Thu, Mar 25");
});

test("a repeat that starts later waits in Upcoming, under its due day or Later", async () => {
  const phone = await launch("/");
  await phone.fill("Add a task", "Renew the licence every year on november 3");
  await phone.find(/waits in Upcoming/);
  await phone.submit("Add a task");
  await phone.find("Added to Upcoming");
  await quickAdd(phone, "Rent every month on the 31st");
  expect(rowTexts(phone)).toEqual([]);
  await phone.relaunch("/upcoming");
  await phone.find(/^Rent, due Wed, Mar 31/);
  expect(phone.names({ role: "heading" })).toEqual(["Upcoming", expect.stringMatching(/31/), "Later"]);
});
