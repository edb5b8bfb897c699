import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "@test/support/app";
import { centre } from "@test/support/expo-notifications";
import { addTask } from "@/core/workspace/tasks/add-tasks";
import { completeTasks } from "@/core/workspace/tasks/completion";
import { editTask } from "@/core/workspace/tasks/edit-tasks";

const mockPhone = { backgroundWork: async () => 0, pressQuickAction: (_: object) => {} };
jest.mock("expo-task-manager", () => ({ defineTask: (_, work) => (mockPhone.backgroundWork = work) }));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: async () => {},
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock("expo-quick-actions", () => ({
  setItems: async () => {},
  addListener: (listener) => ((mockPhone.pressQuickAction = listener), { remove() {} }),
}));

const now = "2027-03-10T10:00:00+01:00";
const RENT = "2027-03-11T08:00:00.000Z Pay rent: Due today";

async function withRentDue() {
  let id: string;
  const seed = async (workspace) => ({ id } = await addTask(workspace, { text: "Pay rent", dueAt: "2027-03-11" }));
  const app = await renderApp("/", { now, seed });
  await waitFor(() => expect(centre.list()).toEqual([RENT]));
  return { ...app, id };
}

test("permission is asked for at the first reminder, and the schedule follows each edit", async () => {
  const { workspace, services } = await renderApp("/", { now });
  const { id } = await act(() => addTask(workspace, { text: "Pay rent" }));
  await act(() => services.reminders.refresh());
  expect(centre.timesAsked).toBe(0);

  await act(() => editTask(workspace, id, { dueAt: "2027-03-11" }));
  await waitFor(() => expect(centre.list()).toEqual([RENT]));
  await act(() => editTask(workspace, id, { text: "Pay the rent" }));
  await waitFor(() => expect(centre.list()).toEqual([RENT.replace("Pay", "Pay the")]));
  await act(() => completeTasks(workspace, [id]));
  await waitFor(() => expect(centre.list()).toEqual([]));
  expect(centre.timesAsked).toBe(1);
});

test("a refusal breaks nothing, and Settings says what it means", async () => {
  centre.allows = false;
  const seed = (workspace) => addTask(workspace, { text: "Pay rent", dueAt: "2027-03-11" });
  const app = await renderApp("/", { now, seed });
  await waitFor(() => expect(centre.timesAsked).toBe(1));
  await app.relaunch("/settings");
  expect(await screen.findByText(/Notifications are off for Updraft/)).toBeOnTheScreen();
  expect(centre.list()).toEqual([]);
});

test("a reminder that is late stays scheduled, and Settings turns the others off", async () => {
  const { workspace, relaunch } = await withRentDue();
  await act(() => addTask(workspace, { text: "Call Jo", dueAt: "2027-03-10T10:00:00.000Z" }));
  await waitFor(() => expect(centre.list()).toHaveLength(2));
  jest.setSystemTime(new Date("2027-03-10T10:01:00Z"));
  await relaunch("/settings");
  fireEvent(await screen.findByLabelText("Reminders"), "valueChange", false);
  await waitFor(() => expect(centre.list()).toEqual(["2027-03-10T10:00:00.000Z Call Jo: Due now"]));
});

test("Snooze on a reminder asks until when, and the new time rings", async () => {
  await withRentDue();
  await act(async () => centre.respond("Pay rent", "snooze"));
  fireEvent.press(await screen.findByText("Later today"));
  await waitFor(() => expect(centre.list()).toContain("2027-03-10T12:00:00.000Z Pay rent: Back from snooze"));
});

test("from a cold start, a tap opens the task and Complete completes it, each once", async () => {
  const { id } = await withRentDue();
  await screen.unmountAsync();
  centre.respond("Pay rent");
  const opened = await renderApp();
  await waitFor(() => expect(opened.pathname()).toBe(`/task/${id}`));

  await screen.unmountAsync();
  centre.respond("Pay rent", "complete");
  const { workspace, pathname } = await renderApp();
  expect(await screen.findByText("Undo")).toBeOnTheScreen();
  expect(await workspace.read((db) => db.get("task", [id]))).toMatchObject([{ status: "done" }]);
  expect([pathname(), centre.lastResponse]).toEqual(["/", null]);
});

test("background work schedules reminders, with the app closed or beside it", async () => {
  require("@/runtime/background-work");
  const { workspace } = await withRentDue();
  expect(await act(mockPhone.backgroundWork)).toBe(1);
  await act(() => addTask(workspace, { text: "The database is still open" }));

  await screen.unmountAsync();
  centre.scheduled.clear();
  expect(await mockPhone.backgroundWork()).toBe(1);
  expect(centre.list()).toEqual([RENT]);
});

test("the quick action leads to quick-add from any screen", async () => {
  const { pathname } = await renderApp("/settings");
  await act(async () => mockPhone.pressQuickAction({ id: "add" }));
  await waitFor(() => expect(pathname()).toBe("/"));
  expect(screen.getByLabelText("Add a task")).toBeOnTheScreen();
});
