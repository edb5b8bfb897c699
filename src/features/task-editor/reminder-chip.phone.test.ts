import { addTask } from "@/core";
import { launch } from "@test/phone";

test("a task reminds as long before as was chosen, and a plain date at the hour in Settings", async () => {
  const phone = await launch("/", {
    seed: (workspace) => addTask(workspace, { text: "Pay rent", dueAt: "2027-03-20" }),
  });
  const expectRinging = (...planned: string[]) =>
    phone.waitFor(() => expect(phone.notifications.list()).toEqual(planned));
  await phone.tap("Pay rent", "Remind me before", /^2 days before/);
  await expectRinging(
    "2027-03-18T08:00:00.000Z Pay rent: Due in 2 days",
    "2027-03-20T08:00:00.000Z Pay rent: Due today",
  );

  await phone.tap("Reminds 2 days before", "Custom…");
  await phone.fill("How long before", "400");
  await phone.tap("Done");
  await phone.find({ role: "alert", text: "Enter a whole number, for up to 365 days." });
  await phone.fill("How long before", "5");
  await phone.tap("Done");
  await phone.find("Reminds 5 days before");

  await phone.relaunch("/settings");
  await phone.tap(/^For a date with no time/, /^7:00\sAM/);
  await expectRinging(
    "2027-03-15T06:00:00.000Z Pay rent: Due in 5 days",
    "2027-03-20T06:00:00.000Z Pay rent: Due today",
  );
});
