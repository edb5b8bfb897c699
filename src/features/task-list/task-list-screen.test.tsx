import { disk, renderApp } from "@test/support/app";
import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Linking } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { addOutline, addTask } from "@/core/workspace/tasks/add-tasks";
import { setElevation } from "@/core/workspace/keywords/elevation";

const NOW = "2027-03-10T10:00:00+01:00";
const listWith = (...lines: string[]) =>
  renderApp("/", { now: NOW, seed: (workspace) => addOutline(workspace, lines.join("\n")) });
const texts = () =>
  within(screen.getByLabelText("Tasks", { exact: true, includeHiddenElements: false }))
    .queryAllByRole("checkbox", { name: /^(?!Complete next subtask,)/ })
    .map((box) => (box.props["aria-label"] ?? box.props.accessibilityLabel).replace(/^(Complete|Select) /, ""));
const expectOrder = (...expected: string[]) => waitFor(() => expect(texts()).toEqual(expected));
const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));

async function add(text: string) {
  const field = await screen.findByLabelText("Add a task");
  fireEvent.changeText(field, text);
  await act(async () => fireEvent(field, "submitEditing"));
}

/** The drag itself runs on the UI thread of a phone, so this starts at the long press and ends with the list's report. */
async function drag(text: string, from: number, to: number) {
  fireEvent(screen.getByRole("button", { name: text }), "longPress");
  await act(async () => screen.UNSAFE_root.findAll(({ props }) => props.onReorder)[0].props.onReorder({ from, to }));
}

const swipe = (text: string, translationX: number) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe ${text}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );

test("a typed task appears, clears the field, and is there after a relaunch", async () => {
  const app = await renderApp("/");
  expect(await screen.findByText("No tasks yet — type one below, e.g. 'Call plumber @home'.")).toBeOnTheScreen();
  await add("Buy milk @home");
  await expectOrder("Buy milk @home");
  expect(screen.getByLabelText("Add a task")).toHaveTextContent("");
  await app.relaunch();
  await expectOrder("Buy milk @home");
});

test("a drag teaches and holds, also among rows of several heights after an insert", async () => {
  const long = `@work report ${"with a long title ".repeat(8)}`.trim();
  const { workspace } = await listWith(long, "  a subtask", "@home dishes");
  await act(() => Promise.all([setElevation(workspace, "work", 7), setElevation(workspace, "home", 3)]));
  await add("@work slides");
  await expectOrder("@work slides", long, "@home dishes");
  const impact = jest.spyOn(Haptics, "impactAsync").mockResolvedValue();

  await drag("@home dishes", 2, 0);
  expect(await screen.findByText("@home matters more now")).toBeOnTheScreen();
  await expectOrder("@home dishes", "@work slides", long);
  expect(workspace.database.keywords.elevations.get("home")).toBe(4.025);
  expect(impact).toHaveBeenCalled();
  await press("Undo");
  await expectOrder("@work slides", long, "@home dishes");
});

test("a swipe right completes, and a swipe left snoozes", async () => {
  await listWith("Keep", "Finish", "Postpone");
  await expectOrder("Keep", "Finish", "Postpone");
  await swipe("Keep", 30);
  await swipe("Finish", 120);
  await expectOrder("Keep", "Postpone");
  await swipe("Postpone", -120);
  await press(/^Tomorrow/);
  await expectOrder("Keep");
});

test("completing a parent asks about its subtasks", async () => {
  await listWith("Move house", "  Pack", "  Clean");
  await userEvent.press(await screen.findByRole("checkbox", { name: "Complete Move house" }));
  await press("Complete all");
  expect(await screen.findByText("3 tasks completed")).toBeOnTheScreen();
  await expectOrder();
});

test("an eleventh keyword is saved untracked, and can take another's slot", async () => {
  const { workspace } = await listWith(...Array.from({ length: 10 }, (_, n) => `Task @k${n}`));
  await add("One more @eleventh");
  expect(await screen.findByText(/@eleventh is not tracked.*Pro/)).toBeOnTheScreen();
  await press("Track instead of…");
  const choice = within(await screen.findByLabelText("Track @eleventh instead of…")).getByRole("button", {
    name: "@k3",
  });
  expect(within(choice).getByText("1 task")).toBeOnTheScreen();
  await userEvent.press(choice);
  await waitFor(() => expect([...workspace.database.keywords.elevations.keys()]).toContain("eleventh"));
  expect(workspace.database.keywords.elevations.has("k3")).toBe(false);
});

test("a failed write shows an error and keeps the text", async () => {
  await renderApp("/");
  disk.full = true;
  await add("Precious words");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Storage is full/);
  expect(screen.getByLabelText("Add a task")).toHaveTextContent("Precious words");
  await expectOrder();
});

test("a screen reader can move, snooze and complete a row, and hears where it went", async () => {
  await listWith("One", "Two", "Three");
  await expectOrder("One", "Two", "Three");
  const row = () => screen.getByRole("button", { name: "Three" });
  const labels = row().props.accessibilityActions.map(({ label }) => label);
  expect(labels).toEqual(expect.arrayContaining(["Complete", "Snooze", "Move up", "Move down"]));
  fireEvent(row(), "accessibilityAction", { nativeEvent: { actionName: "up" } });
  expect(await screen.findByRole("status")).toHaveTextContent("Moved to 2nd");
  await expectOrder("One", "Three", "Two");
});

test("the strip counts an overdue subtask, and reschedules it", async () => {
  await renderApp("/", {
    now: NOW,
    seed: async (workspace) => {
      const { id } = await addTask(workspace, { text: "Plan the move @home" });
      await addTask(workspace, { text: "Sign lease", parentId: id, dueAt: "2027-03-09" });
    },
  });
  expect(await screen.findByText("Subtask overdue")).toBeOnTheScreen();
  await press("1 overdue");
  await press("Reschedule all overdue");
  await press("Tomorrow");
  expect(await screen.findByRole("button", { name: "1 due tomorrow" })).toBeOnTheScreen();
});

test("several tasks are selected and changed as one undo step", async () => {
  await listWith("One", "Two", "Three");
  await press("Actions for One");
  await press("Select");
  await userEvent.press(await screen.findByRole("checkbox", { name: "Select Three" }));
  await press("More actions");
  await press("Add a keyword or tag");
  fireEvent.changeText(await screen.findByLabelText("@keyword or #tag"), "@home");
  await press(/^@home/);
  await expectOrder("One @home", "Three @home", "Two");
  await press("Undo");
  await expectOrder("One", "Two", "Three");
});

test("a link in a title opens", async () => {
  const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await listWith("Read https://example.org/guide.");
  fireEvent.press(await screen.findByText("https://example.org/guide"));
  expect(open).toHaveBeenCalledWith("https://example.org/guide");
});
