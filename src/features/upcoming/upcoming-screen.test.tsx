import { screen, userEvent } from "@testing-library/react-native";
import { addTask } from "@/core/workspace/tasks/add-tasks";
import { renderApp } from "@test/support/app";

test("overdue tasks come first, a subtask names its parent, and ticking the last task empties the screen", async () => {
  await renderApp("/upcoming", {
    now: "2027-03-10T10:00:00+01:00",
    seed: async (workspace) => {
      const { id } = await addTask(workspace, { text: "Plan the move" });
      await addTask(workspace, { text: "Pack", dueAt: "2027-03-12" });
      await addTask(workspace, { text: "Sign lease", parentId: id, dueAt: "2027-03-09" });
    },
  });
  await screen.findByRole("button", { name: /^Sign lease, under Plan the move, overdue/ });
  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual(["Upcoming", "Overdue", "Friday"]);
  for (const text of ["Sign lease", "Pack"])
    await userEvent.press(screen.getByRole("checkbox", { name: `Complete ${text}` }));
  await screen.findByText("Nothing coming up");
});
