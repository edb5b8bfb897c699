import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@test/support/app";

const now = "2027-03-10T10:00:00+01:00";

test("a typed repeat is shown before saving, and can then be changed and stopped in the editor", async () => {
  await renderApp("/add?text=Water%20the%20fern%20every%20friday", { now });
  await screen.findByText("Every Friday");
  await screen.findByText(/lands 1st/);
  fireEvent(screen.getByLabelText("Add a task"), "submitEditing");
  fireEvent.press(await screen.findByText("Water the fern"));

  fireEvent.press(await screen.findByLabelText("Repeats: Every Friday"));
  fireEvent.press(await screen.findByText("Custom…"));
  fireEvent.press(await screen.findByRole("radio", { name: "day" }));
  fireEvent.press(screen.getByRole("radio", { name: "Completion" }));
  fireEvent.changeText(screen.getByLabelText("Every"), "0");
  fireEvent.press(screen.getByText("Done"));
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 1 to 999.");
  fireEvent.changeText(screen.getByLabelText("Every"), "4");
  fireEvent.press(screen.getByText("Done"));

  fireEvent.press(await screen.findByLabelText("Repeats: Every 4 days after completion"));
  fireEvent.press(await screen.findByText("Stop repeating"));
  expect(await screen.findByRole("button", { name: "Repeat" })).toBeOnTheScreen();
});
