import { act, screen, userEvent } from "@testing-library/react-native";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { changeSettings } from "@/core/workspace/settings";
import { renderApp } from "@test/support/app";

const withCompletions = (count: number, now = "2027-03-09T10:20:00+01:00") =>
  renderApp("/insights", {
    now,
    seed: (workspace) => addOutline(workspace, `Open @home\n${"- [x] Done\n".repeat(count)}`),
  });

test("below five completions there is a message and no chart", async () => {
  await withCompletions(4);
  await screen.findByText("Complete a few tasks to see patterns.");
  expect(screen.queryByRole("img")).toBeNull();
});

test("from five on, each chart says what it shows", async () => {
  await withCompletions(5);
  await screen.findByText(/^Tuesdays, 10(:00)?–11/);
  expect(screen.getByRole("img", { name: /^Line chart: 1 open task now, 1 more than/ })).toBeOnTheScreen();
  expect(screen.getByText("@home")).toBeOnTheScreen();
  await userEvent.press(screen.getByRole("radio", { name: "30 days" }));
  await screen.findByRole("img", { name: /^Bar chart: 5 tasks completed in the last 30 days/ });
});

test("completions with no time of day are charted by day, and name no hour", async () => {
  await withCompletions(5, "2027-03-09T00:00:00+01:00");
  await screen.findByRole("img", { name: /^Bar chart: 5 tasks completed/ });
  expect(screen.queryByText("Most productive")).toBeNull();
  expect(screen.queryByText("When you finish things")).toBeNull();
});

test("the heatmap's numbers follow the week start", async () => {
  const { workspace } = await withCompletions(5);
  await userEvent.press(await screen.findByRole("button", { name: "Show When you finish things as numbers" }));
  const rows = () => screen.getAllByRole("listitem");
  expect(rows()[1]).toHaveTextContent(/^Tuesday5 at 10/);
  await act(() => changeSettings(workspace, { weekStart: 0 }));
  expect(rows()[0]).toHaveTextContent("SundayNone");
});
