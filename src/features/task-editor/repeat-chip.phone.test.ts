import { launch } from "@test/phone";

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
