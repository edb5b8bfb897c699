import { act, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { disk, launchApp, renderApp } from "@test/support/app";
import { addTask } from "@/core/workspace/tasks/add-tasks";

const heading = (name: string) => screen.findByRole("heading", { name });

test("the tabs, More and Back lead where they say", async () => {
  const app = await renderApp();
  await userEvent.press(screen.getByRole("tab", { name: "More" }));
  await userEvent.press(await screen.findByRole("button", { name: "Completed" }));
  await heading("Completed");
  expect(screen.getByRole("tab", { name: "More" })).toBeSelected();

  await userEvent.press(screen.getByRole("button", { name: "Back" }));
  await heading("More");
  expect(app.pathname()).toBe("/more");
});

test("a task is pushed over the tabs, and Back returns to the screen that opened it", async () => {
  let id = "";
  const app = await renderApp("/upcoming", {
    seed: async (workspace) => ({ id } = await addTask(workspace, { text: "Buy milk" })),
  });
  await act(async () => router.push(`/task/${id}`));
  expect(screen.queryByRole("tab")).toBeNull();

  await userEvent.press(await screen.findByRole("button", { name: "Back" }));
  await heading("Upcoming");
  expect(app.pathname()).toBe("/upcoming");
});

test("an unknown address offers the way home", async () => {
  await renderApp("/nowhere");
  await userEvent.press(screen.getByRole("button", { name: "Go to Tasks" }));
  expect(await heading("Tasks")).toBeOnTheScreen();
});

test("a database from a newer version is refused, untouched", async () => {
  disk.sqlite.pragma("user_version = 999");
  const before = disk.sqlite.serialize();
  launchApp();
  expect(await screen.findByText("Updraft needs an update")).toBeOnTheScreen();
  expect(disk.sqlite.serialize()).toEqual(before);
});

test("a start that fails says why, and can be tried again", async () => {
  disk.full = true;
  launchApp();
  await screen.findByText(/Storage is full/);
  disk.full = false;
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await heading("Tasks")).toBeOnTheScreen();
});
