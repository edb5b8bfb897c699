import { renderApp } from "@test/support/app";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { addOutline } from "@/core/workspace/tasks/add-tasks";

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));

test("the quick start is offered once, sets elevations, and Keywords shows the rise and its history", async () => {
  const app = await renderApp("/", { seed: (workspace) => addOutline(workspace, "@a\n@b\n@c\n@d") });
  await press("Put in order");
  await press("Move @b up");
  await act(async () =>
    screen.UNSAFE_root.findAll(({ props }) => props.onReorder)
      .at(-1)
      .props.onReorder({ from: 3, to: 0 }),
  );
  await press("Use this order");
  await waitFor(() =>
    expect(Object.fromEntries(app.workspace.database.keywords.elevations)).toEqual({ d: 8, b: 6, a: 4, c: 2 }),
  );

  await app.relaunch("/keywords");
  expect(await screen.findByRole("button", { name: "@d, 1 task, tracked, up 3.0 this week" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Put keywords in order" })).toBeOnTheScreen();
  await press("Options for @d");
  await press("History");
  expect(await screen.findByText("5.0 → 8.0")).toBeOnTheScreen();
});
