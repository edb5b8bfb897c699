import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { editTask } from "@/core/workspace/tasks/edit-tasks";
import { disk, renderApp } from "@test/support/app";
import { buyPro } from "@test/support/pro";

const ELEVEN = "@a @b @c @d @e @f @g @h @i @j @eleventh";
const findButton = (name: string | RegExp) => screen.findByRole("button", { name });
const openKeywords = (tasks: string) => renderApp("/keywords", { seed: (workspace) => addOutline(workspace, tasks) });

async function press(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await findButton(name));
}

test("an elevation is saved by a button, since the keypad has no Enter, and stays if the disk is full", async () => {
  const { workspace } = await openKeywords("Buy milk @home");
  const field = await screen.findByLabelText("Elevation of home");
  expect(field).toHaveDisplayValue("5.0");
  expect(screen.getByText("1 / 10 tracked")).toBeOnTheScreen();

  disk.full = true;
  fireEvent.changeText(field, "7,5");
  await press("Save elevation of home");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Storage is full/);
  expect(field).toHaveDisplayValue("7,5");

  disk.full = false;
  await press("Save elevation of home");
  await screen.findByText("@home 5.0 → 7.5");
  expect(workspace.database.keywords.elevations.get("home")).toBe(7.5);
});

test("at the free limit, tracking offers Pro, and untracking frees a slot", async () => {
  const app = await openKeywords(ELEVEN);
  await press("Options for @eleventh", "Track");
  await findButton("Get Pro");
  await press("Close", "Options for @a", "Untrack");
  await screen.findByText("9 / 10 tracked");
  await press("Options for @eleventh", "Track");
  await findButton("@eleventh, 1 task, tracked");
  await press("Options for @a", "Track", "Get Pro");
  expect(app.pathname()).toBe("/paywall");
});

test("Pro shows no limit", async () => {
  await renderApp("/keywords", {
    seed: (workspace, services) => buyPro(services).then(() => addOutline(workspace, ELEVEN)),
  });
  expect(await screen.findByText("11 tracked")).toBeOnTheScreen();
});

test("a merge is chosen from a list, confirmed, and can be undone", async () => {
  await openKeywords("Sweep @house\nCook @home\nWrite @work");
  await press("Options for @house", "Merge into…");
  fireEvent.changeText(await screen.findByLabelText("Find a keyword"), "ho");
  await press("@home", "Merge");
  await findButton("@home, 2 tasks, tracked");
  await press("Undo");
  expect(await findButton("@house, 1 task, tracked")).toBeOnTheScreen();
});

test("an unused keyword is deleted, and one that completed tasks carry says why it is not", async () => {
  await renderApp("/keywords", {
    seed: async (workspace) => {
      const { ids } = await addOutline(workspace, "Once @unused\n[x] Done @old");
      await editTask(workspace, ids[0]!, { text: "Plain" });
    },
  });
  await press("Options for @old", "Delete");
  await screen.findByText(/written in 1 completed task/);
  await press("Keep it", "Options for @unused", "Delete");
  await waitFor(() => expect(screen.queryByLabelText("Elevation of unused")).toBeNull());
  expect(screen.getByLabelText("Elevation of old")).toBeOnTheScreen();
});

test("a row shows its tasks on the Task List", async () => {
  await openKeywords("Cook @home\nWrite @work");
  await press("@home, 1 task, tracked");
  await screen.findByRole("checkbox", { name: "Complete Cook @home" });
  expect(screen.queryByRole("checkbox", { name: "Complete Write @work" })).toBeNull();
});
