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
