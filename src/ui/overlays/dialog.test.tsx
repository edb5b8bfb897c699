import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { pickNatively } from "@test/support/native-picker";
import { Button, Screen, Sheet, UiProvider, useDialog, useToast, type Dialogs, type Toaster } from "..";

async function open<T>(start: (dialog: Dialogs, toast: Toaster) => T, { inSheet = false } = {}) {
  const result = jest.fn();
  function Opener() {
    const [dialog, toast] = [useDialog(), useToast()];
    return <Button label="Open" onPress={async () => result(await start(dialog, toast))} />;
  }
  render(
    <UiProvider theme="light">
      <Screen title="Test">{!inSheet && <Opener />}</Screen>
      <Sheet visible={inSheet} title="Sheet" onClose={() => {}}>
        <Opener />
      </Sheet>
    </UiProvider>,
  );
  await press("Open");
  return result;
}

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));

afterEach(() => jest.useRealTimers());

test.each([
  ["Delete", true],
  ["Cancel", false],
  ["Close", false],
])("confirm answers %s with %s", async (button, answer) => {
  const result = await open((dialog) => dialog.confirm({ title: "Sure?", confirmLabel: "Delete" }));
  await press(button);
  expect(result).toHaveBeenCalledWith(answer);
  expect(screen.queryByText("Sure?")).toBeNull();
});

test("questions asked together come one at a time, also over a sheet", async () => {
  const ask = (dialog: Dialogs, label: string) =>
    dialog.choose({ title: "Which?", options: [{ label, value: label }] });
  const result = await open((dialog) => Promise.all([ask(dialog, "First"), ask(dialog, "Second")]), { inSheet: true });
  expect(screen.queryByText("Second")).toBeNull();
  await press("First");
  await press("Second");
  expect(result).toHaveBeenCalledWith(["First", "Second"]);
});

test("a prompt keeps text that is refused, beside the reason", async () => {
  const validate = async (name: string) => {
    if (name.includes(" ")) throw new Error("No spaces.");
  };
  const result = await open((dialog) => dialog.prompt({ title: "Rename", label: "Name", validate }));
  fireEvent.changeText(await screen.findByLabelText("Name"), "two words");
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("No spaces.");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("two words");

  fireEvent.changeText(screen.getByLabelText("Name"), "one");
  await press("Save");
  expect(result).toHaveBeenCalledWith("one");
});

test("picking another day keeps the time of day across a clock change", async () => {
  const result = await open((dialog) => dialog.pickDate({ title: "Due", initialValue: "2027-03-26T08:30:00.000Z" }));
  await screen.findByText("Due");
  await pickNatively("Date", new Date(2027, 2, 29, 12));
  await press("Done");
  expect(result).toHaveBeenCalledWith("2027-03-29T07:30:00.000Z");
});

test("a date without its time is a plain date", async () => {
  const result = await open((dialog) => dialog.pickDate({ title: "Due", initialValue: "2027-03-26T23:30:00.000Z" }));
  await press("Remove time");
  await press("Done");
  expect(result).toHaveBeenCalledWith("2027-03-27");
});

test("a toast replaces the last, leaves an error beside it, and goes with its action", async () => {
  const undo = jest.fn();
  await open((_, toast) => {
    toast.error("Not saved");
    toast.show("Added");
    toast.show("Completed", { actions: [{ label: "Undo", onPress: undo }] });
  });
  expect(screen.getByRole("status")).toHaveTextContent("Completed");
  await press("Undo");
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole("status")).toBeNull();
  expect(screen.getByRole("alert")).toHaveTextContent("Not saved");
});

test("a sheet that is pulled down closes, and one that is only nudged stays", async () => {
  const result = await open((dialog) => dialog.confirm({ title: "Sure?", confirmLabel: "Delete" }));
  const title = await screen.findByText("Sure?");
  const pull = (distance: number) =>
    act(async () => {
      fireEvent(title, "responderGrant", { nativeEvent: { pageY: 500 } });
      fireEvent(title, "responderRelease", { nativeEvent: { pageY: 500 + distance } });
    });
  await pull(30);
  expect(result).not.toHaveBeenCalled();
  await pull(120);
  expect(result).toHaveBeenCalledWith(false);
});

test("a toast's time runs on when another screen takes it over", () => {
  jest.useFakeTimers();
  const Saver = () => {
    const toast = useToast();
    return <Button label="Save" onPress={() => toast.show("Saved", { duration: 4000 })} />;
  };
  const app = (title: string) => (
    <UiProvider theme="light">
      <Screen key={title} title={title} footer={<Saver />} />
    </UiProvider>
  );
  render(app("First"));
  fireEvent.press(screen.getByText("Save"));
  act(() => jest.advanceTimersByTime(3000));
  screen.rerender(app("Second"));
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText("Saved")).toBeNull();
});
