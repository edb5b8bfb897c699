import { addOutline, deleteTasks } from "@/core";
import { launch } from "@test/phone";

test("a deleted task says how long it will wait, and is restored with its subtasks", async () => {
  const phone = await launch("/deleted", {
    seed: async (workspace) => deleteTasks(workspace, (await addOutline(workspace, "Trip\n  Flights\n  Hotel")).ids),
  });
  await phone.find("with 2 subtasks");
  await phone.find("30 days left");
  await phone.tap("Restore Trip");
  await phone.find("3 tasks restored");
  await phone.find("Nothing deleted");
});

test("many tasks are restored at once, also those that are not on screen", async () => {
  const lines = Array.from({ length: 100 }, (_, index) => `Task ${index}`).join("\n");
  const phone = await launch("/deleted", {
    seed: async (workspace) => deleteTasks(workspace, (await addOutline(workspace, lines)).ids),
  });
  await phone.tap("Select all");
  await phone.tap("Select Task 99");
  await phone.tap("Restore 99");
  await phone.find("99 tasks restored");
  await phone.find("Restore Task 99");
});
