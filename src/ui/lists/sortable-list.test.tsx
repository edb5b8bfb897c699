import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Input, SortableList, UiProvider } from "..";

test("a touch on a field above the rows is left to the field, and rows can be dragged afterwards", async () => {
  const list = { count: 0, order: [], rowKey: String, renderRow: () => null, onLift() {}, onDrop() {} };
  render(
    <UiProvider theme="light">
      <SortableList {...list} label="Subtasks" header={<Input label="Notes" />} />
    </UiProvider>,
  );
  const pans = () => screen.UNSAFE_root.findAll(({ props }) => props.panGesture)[0].props.panGesture.config.enabled;
  fireEvent(screen.getByLabelText("Notes"), "touchStart");
  expect(pans()).toBe(false);
  await waitFor(() => expect(pans()).toBe(true));
});
