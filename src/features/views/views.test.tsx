import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { NO_FILTER } from "@/domain/filter";
import { addOutline } from "@/workspace/add-tasks";
import { saveView, viewsQuery } from "@/workspace/views";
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

test("after a lapse the views stay, and offer no change", async () => {
  const { services } = await renderApp("/views", { seed });
  await act(() => lapse(services));
  await screen.findByText("Views are read-only without Pro.");
  await press("Actions for Errands");
  await screen.findByRole("button", { name: "Open in Search" });
  expect(screen.queryByRole("button", { name: /Rename|Move|Delete/ })).toBeNull();
});
