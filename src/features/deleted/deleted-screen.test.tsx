import { screen, userEvent } from "@testing-library/react-native";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { renderApp } from "@test/support/app";

test("a deleted task says how long it will wait, and is restored with its subtasks", async () => {
  await renderApp("/deleted", {
    now: "2027-03-10T10:00:00+01:00",
    seed: async (workspace) => deleteTasks(workspace, (await addOutline(workspace, "Trip\n  Flights\n  Hotel")).ids),
  });
  await screen.findByText("with 2 subtasks");
  expect(screen.getByText("30 days left")).toBeOnTheScreen();
  await userEvent.press(screen.getByRole("button", { name: "Restore Trip" }));
  await screen.findByText("3 tasks restored");
  await screen.findByText("Nothing deleted");
});
