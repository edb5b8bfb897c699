import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";
import { newTask } from "@/core/domain/records/new-records";
import type { Task } from "@/core/domain/records/records";
import { linkTokens } from "@/core/workspace/tasks/link-tokens";
import { deleteTasks } from "@/core/workspace/tasks/deletion";
import { editTask, type TaskEdit } from "@/core/workspace/tasks/edit-tasks";
import { disk, pickNatively, renderApp } from "@test/support/app";
import { NOW } from "@test/support/workspace";

const MILK = "Buy milk @home";
const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const title = () => screen.getByLabelText("Task text");

async function openEditor(more: Partial<Task> = {}) {
  const app = await renderApp("/task/milk", {
    now: NOW,
    seed: (workspace) =>
      workspace.change("Seed", async (change) => {
        await linkTokens(change, [MILK]);
        await change.create("task", [{ ...newTask("milk", MILK, NOW), ...more }]);
      }),
  });
  await screen.findByLabelText("Task text");
  const stored = async () => (await app.workspace.read((db) => db.get("task", ["milk"])))[0];
  return {
    ...app,
    stored,
    expectStored: (fields: Partial<Task>) => waitFor(async () => expect(await stored()).toMatchObject(fields)),
    editElsewhere: (edit: TaskEdit) => act(() => editTask(app.workspace, "milk", edit)),
  };
}

test("Save writes only the field that was changed, and goes back", async () => {
  const app = await openEditor();
  type("Notes", "Oat");
  await press("Save");
  await waitFor(() => expect(app.pathname()).toBe("/"));
  expect(await app.stored()).toMatchObject({ notes: "Oat" });
  expect(Object.keys((await app.stored())!.stamps).sort()).toEqual(["deletedAt", "notes"]);
});

test("an edit is saved when the app goes to the background, a subtask opens, or the screen is left", async () => {
  const app = await openEditor();
  type("Task text", "Buy tea ");
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === "change");
  await act(async () => listeners.forEach(([, listener]) => listener("background")));
  await app.expectStored({ text: "Buy tea" });
  expect(title()).toHaveTextContent("Buy tea ", { normalizer: String });

  type("Add subtask", "Find the shop");
  fireEvent(screen.getByLabelText("Add subtask"), "submitEditing");
  type("Notes", "Green");
  await press("Find the shop");
  await app.expectStored({ notes: "Green" });

  await press("Back");
  await screen.findByDisplayValue("Green");
  type("Notes", "Black");
  act(() => router.back());
  await app.expectStored({ notes: "Black" });
  expect(disk.sqlite.prepare("SELECT * FROM textCopy").all()).toEqual([]);
});

test("on a full disk the edit stays in the form, and is offered again after a restart", async () => {
  const app = await openEditor();
  disk.full = true;
  type("Notes", "Oat");
  await press("Save");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Storage is full/);
  expect(app.pathname()).toBe("/task/milk");

  await app.relaunch("/");
  disk.full = false;
  await press("Open task");
  expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Oat");
  await press("Save");
  await app.expectStored({ notes: "Oat" });
});

test("a change from elsewhere fills untouched fields, and the version that loses can be restored", async () => {
  const app = await openEditor();
  type("Notes", "Mine");
  await app.editElsewhere({ text: "Buy bread", notes: "Theirs" });
  await waitFor(() => expect(title()).toHaveTextContent("Buy bread"));
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Mine");

  fireEvent(title(), "submitEditing");
  await screen.findByText("Theirs");
  type("Notes", "Mine, longer");
  await press("Restore");
  await screen.findByDisplayValue("Theirs");
  await screen.findByText("Mine, longer");
  await press("Dismiss");
  await waitFor(() => expect(screen.queryByText("Mine, longer")).toBeNull());
  await app.expectStored({ text: "Buy bread", notes: "Theirs" });
});

test("a task deleted during an edit stays deleted until Restore, which keeps the edit", async () => {
  const app = await openEditor();
  type("Notes", "Oat");
  await act(() => deleteTasks(app.workspace, ["milk"]));
  await screen.findByText(/In Recently deleted/);
  await press("Back");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Restore it to keep your edit/);
  await press("Open task");
  await press("Restore");
  await app.expectStored({ deletedAt: null, notes: "Oat" });
});

test("empty text stays beside its error, and holds back Complete", async () => {
  const app = await openEditor();
  type("Task text", " ");
  await press("Complete");
  expect(await screen.findByRole("alert")).toHaveTextContent("A task needs some text.");
  expect(await app.stored()).toMatchObject({ text: MILK, status: "open" });
});

test("the system's pickers set a day and a time, and another day keeps the time", async () => {
  const app = await openEditor();
  await press("Due date");
  await press("Pick a date and time…");
  await press("Add time");
  await pickNatively("Time", new Date(2001, 0, 1, 14, 30));
  await pickNatively("Date", new Date(2027, 2, 29, 12));
  await press("Done");
  await app.expectStored({ dueAt: "2027-03-29T12:30:00.000Z" });
  await press(/^Due /);
  await press(/^Tomorrow/);
  await app.expectStored({ dueAt: "2027-03-11T13:30:00.000Z" });
  await press("Snooze");
  await press("Next week");
  await app.expectStored({ snoozedUntil: Date.parse("2027-03-15T09:00:00+01:00") });
});

test("a day of the coming weeks is one tap, and days that have gone are not offered", async () => {
  const app = await openEditor();
  const day = (date: number, month: string) => new RegExp(`(, ${month} ${date}| ${date} ${month})$`);
  await press("Due date");
  await screen.findByRole("button", { name: day(10, "March") });
  expect(screen.queryByRole("button", { name: day(9, "March") })).toBeNull();
  await press(day(4, "April"));
  await app.expectStored({ dueAt: "2027-04-04" });
  await press("Snooze");
  await screen.findByRole("button", { name: day(11, "March") });
  expect(screen.queryByRole("button", { name: day(10, "March") })).toBeNull();
  await press(day(28, "March"));
  await app.expectStored({ snoozedUntil: Date.parse("2027-03-28T09:00:00+02:00") });
});

test("the score is explained term by term, and the adjustment can be reset", async () => {
  await openEditor({ dueAt: "2027-03-09", manualBias: -1.125, movedAt: NOW });
  for (const term of ["@home elevation", "5.0", "+2.0", "−1.125", "5.875"]) await screen.findByText(term);
  await press("Reset your adjustment");
  expect(await screen.findByText("7.0")).toBeOnTheScreen();
});

test("a done task can be reopened", async () => {
  const app = await openEditor({ status: "done", completedAt: NOW });
  expect(screen.queryByText("Why it ranks here")).toBeNull();
  await press("Reopen");
  await app.expectStored({ status: "open" });
});
