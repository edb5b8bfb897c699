import { screen, userEvent } from "@testing-library/react-native";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { renderApp } from "@test/support/app";

test("a done task shows under its day until it is reopened, which can be undone", async () => {
  await renderApp("/completed", {
    now: "2027-03-10T10:00:00+01:00",
    seed: (workspace) => addOutline(workspace, "- [x] Pay rent\nStill open"),
  });
  await screen.findByRole("heading", { name: "Today" });
  expect(screen.queryByText("Still open")).toBeNull();
  await userEvent.press(screen.getByRole("button", { name: "Reopen Pay rent" }));
  await screen.findByText("Nothing completed yet");
  await userEvent.press(screen.getByRole("button", { name: "Undo" }));
  expect(await screen.findByRole("checkbox", { name: "Complete Pay rent" })).toBeChecked();
});
