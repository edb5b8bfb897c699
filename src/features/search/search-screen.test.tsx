import { screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { viewsQuery } from "@/core/workspace/views/views";
import type { Workspace } from "@/core/workspace/workspace";
import { disk, renderApp } from "@test/support/app";
import { buyPro } from "@test/support/pro";

const seed = (workspace: Workspace) => addOutline(workspace, "Dishes @home\nStamps #errand\n- [x] Bulbs @home #errand");
const shown = () =>
  screen
    .queryAllByRole("checkbox", { name: /^Complete / })
    .map(({ props }) => (props["aria-label"] ?? props.accessibilityLabel).split(" ")[1]);
const expectShown = (...texts: string[]) => waitFor(() => expect(shown()).toEqual(texts));
const press = async (role: string, name: string) => userEvent.press(await screen.findByRole(role, { name }));

test("chips and typed tokens narrow the results alike", async () => {
  await renderApp("/search", { seed });
  await expectShown("Dishes", "Stamps", "Bulbs");
  await userEvent.type(screen.getByPlaceholderText(/^Words/), "#errand");
  await expectShown("Stamps", "Bulbs");
  await press("checkbox", "Done");
  await expectShown("Bulbs");
  await press("checkbox", "Overdue");
  await press("button", "Clear search");
  await expectShown("Dishes", "Stamps", "Bulbs");
});

test("a half-typed keyword is offered, and its tasks show meanwhile", async () => {
  await renderApp("/search?q=%40ho&status=open,nonsense", { seed });
  await expectShown("Dishes");
  await userEvent.press(within(screen.getByLabelText("Suggestions")).getByText("@home"));
  expect(await screen.findByRole("checkbox", { name: "@home" })).toBeChecked();
});

test("the lock opens the Paywall", async () => {
  const app = await renderApp("/search?tag=errand", { seed });
  await press("button", "Save as view");
  await waitFor(() => expect(app.pathname()).toBe("/paywall"));
  expect(await app.workspace.read(viewsQuery.run)).toEqual([]);
});

test("a view's name stays in the dialog until it is saved", async () => {
  const app = await renderApp("/search?tag=errand", { seed: (_, services) => buyPro(services) });
  await press("button", "Save as view");
  await userEvent.type(await screen.findByLabelText("Name"), "Errands");
  disk.full = true;
  await press("button", "Save");
  expect(await screen.findByRole("alert")).toHaveTextContent(/full/i);
  disk.full = false;
  await press("button", "Save");
  await screen.findByText("View saved");
  expect(await app.workspace.read(viewsQuery.run)).toMatchObject([{ name: "Errands", filter: { tagIds: ["errand"] } }]);
});
