import { addOutline } from "@/core";
import { launch, type Phone } from "@test/phone";
import { rowTexts } from "@test/phone/tasks";

const seeded = (): Promise<Phone> => launch("/", { seed: (workspace) => addOutline(workspace, "One\nTwo\nThree") });

test("a double tap reopens one task", async () => {
  const phone = await seeded();
  await phone.tap("Complete One", "Complete Two", "Complete Three");
  await phone.openLink("/completed");
  await phone.doubleTap("Complete Three");
  expect(phone.disk.sql("SELECT text FROM task WHERE status = 'open'")).toEqual([{ text: "Three" }]);
});

test("the second tap reaches nothing on the screen or the sheet that the first one opened", async () => {
  const phone = await seeded();
  await phone.tap("Two");
  await phone.doubleTap("Save");
  expect([phone.pathname, rowTexts(phone)]).toEqual(["/", ["One", "Two", "Three"]]);
  await phone.doubleTap("Actions for One");
  expect(phone.has("Snooze")).toBe(true);
});
