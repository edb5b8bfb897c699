import { addTask } from "@/core";
import { launch } from "@test/phone";

test("overdue tasks come first, a subtask names its parent, and ticking the last task empties the screen", async () => {
  const phone = await launch("/upcoming", {
    seed: async (workspace) => {
      const { id } = await addTask(workspace, { text: "Plan the move" });
      await addTask(workspace, { text: "Pack", dueAt: "2027-03-12" });
      await addTask(workspace, { text: "Sign lease", parentId: id, dueAt: "2027-03-09" });
    },
  });
  await phone.find(/^Sign lease, under Plan the move, overdue/);
  expect(phone.names({ role: "heading" })).toEqual(["Upcoming", "Overdue", "Friday"]);
  await phone.tap("Complete Sign lease", "Complete Pack");
  await phone.find("Nothing coming up");
});
