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

  const view = { width: 390, height: 140 };
  fireEvent(screen.getByLabelText("Rows"), "layout", { nativeEvent: { layout: view } });
  fireEvent.scroll(screen.getByLabelText("Rows"), {
    nativeEvent: { contentOffset: { y: 500 * 56 }, layoutMeasurement: view, contentSize: { height: 100_000 * 56 } },
  });
  expect(onRangeChange).toHaveBeenLastCalledWith({ start: 484, end: 519 });
});
