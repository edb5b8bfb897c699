import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text, WindowedList } from "..";

test("of 100,000 rows it draws a window, holds a place for those not loaded, and asks for what is in view", () => {
  const onRangeChange = jest.fn();
  const list = (loaded: number) => (
    <WindowedList
      label="Rows"
      count={100_000}
      onRangeChange={onRangeChange}
      renderRow={(index) => (index < loaded ? <Text>Row {index}</Text> : null)}
    />
  );
  render(list(3));
  expect(screen.getAllByText(/^Row/)).toHaveLength(3);

  screen.rerender(list(100_000));
  expect(screen.getAllByText(/^Row/)).toHaveLength(20);

  const viewableItems = [500, 501, 502].map((item) => ({ item }));
  fireEvent(screen.getByLabelText("Rows"), "viewableItemsChanged", { viewableItems });
  expect(onRangeChange).toHaveBeenLastCalledWith({ start: 484, end: 519 });
});
