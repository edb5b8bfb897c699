import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { NO_FILTER } from "@/core/domain/records/filter";
import { drafts } from "@/platform/storage/drafts";
import { addOutline } from "@/core/workspace/tasks/add-tasks";
import { matchCountQuery } from "@/core/workspace/lists/search";
import { saveView, viewsQuery } from "@/core/workspace/views/views";
import { renderApp, type AppOptions } from "@test/support/app";
import { buyPro, lapse } from "@test/support/pro";

const seed: AppOptions["seed"] = async (workspace, services) => {
  await buyPro(services);
  await addOutline(workspace, "Stamps #errand\nTrip\n  Map #errand\n- [x] Bulbs #errand");
  await saveView(workspace, "Errands", { ...NO_FILTER, tagIds: ["errand"] });
  await saveView(workspace, "Finished", { ...NO_FILTER, status: ["done"] });
};
const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));

test("with no views, it says to save one from Search", async () => {
  const app = await renderApp("/views");
  await press("Go to Search");
  expect(app.pathname()).toBe("/search");
});

test.each([
  [/^Errands/, ["Stamps", "Map", "Bulbs"]],
  [/^Finished/, ["Bulbs"]],
])("%s opens with what Search showed", async (name, texts) => {
  await renderApp("/views", { seed });
  await press(name);
  for (const text of texts) await screen.findByRole("checkbox", { name: `Complete ${text} #errand` });
  expect(screen.getAllByRole("checkbox")).toHaveLength(texts.length);
});

test("a task dropped among the subtasks and done tasks goes to the end of the ranked ones", async () => {
  await renderApp("/views", { seed: (...given) => seed(...given).then(() => addOutline(given[0], "Bank #errand")) });
  await press(/^Errands/);
  fireEvent(await screen.findByRole("button", { name: "Bank #errand" }), "longPress");
  const [list] = screen.UNSAFE_root.findAll(({ props }) => props.onReorder && props["aria-label"] === "Tasks");
  await act(async () => list.props.onReorder({ from: 0, to: 3 }));
  await screen.findByText("Moved to 2nd");
  expect(screen.getByLabelText("Tasks")).toHaveTextContent(/^Stamps.*Bank.*SubtasksMap.*DoneBulbs/);
});

test("a view is moved, renamed and deleted from its menu", async () => {
  const { workspace } = await renderApp("/views", { seed });
  const expectNames = (...names: string[]) =>
    waitFor(async () => expect((await workspace.read(viewsQuery.run)).map(({ name }) => name)).toEqual(names));
  await press("Actions for Finished");
  await press("Move up");
  await expectNames("Finished", "Errands");
  await press("Actions for Errands");
  await press("Rename");
  await userEvent.paste(await screen.findByLabelText("Name"), "Town");
  await press("Save");
  await expectNames("Finished", "Town");
  await press("Actions for Finished");
  await press("Delete view");
  await expectNames("Town");
});

test("quick-add makes no task or draft of a view's own tag, and Back never returns to a deleted view", async () => {
  const app = await renderApp("/more", { seed });
  await press("Saved views");
  await press(/^Errands/);
  await screen.findByRole("checkbox", { name: "Complete Bulbs #errand" });
  fireEvent(screen.getByLabelText("Add a task"), "submitEditing");
  expect(drafts.read("add:")).toBeNull();
  await press("View actions");
  await press("Delete view");
  await screen.findByRole("heading", { name: "Saved views" });
  await press("Back");
  await screen.findByRole("heading", { name: "More" });
  expect(await app.workspace.read(matchCountQuery({ filter: NO_FILTER }).run)).toBe(4);
});

test("after a lapse the views stay, and offer no change", async () => {
  const { services } = await renderApp("/views", { seed });
  await act(() => lapse(services));
  await screen.findByText("Views are read-only without Pro.");
  await press("Actions for Errands");
  await screen.findByRole("button", { name: "Open in Search" });
  expect(screen.queryByRole("button", { name: /Rename|Move|Delete/ })).toBeNull();
});
