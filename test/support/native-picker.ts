import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Chooses a value in the system's date or time picker, which a test cannot draw. */
export async function pickNatively(label: string, picked: Date): Promise<void> {
  if (Platform.OS === "ios") return fireEvent(screen.getByLabelText(label), "valueChange", {}, picked);
  await userEvent.press(screen.getByRole("button", { name: new RegExp(`^${label},`) }));
  const [picker] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  act(() => picker.onValueChange!({} as never, picked));
}
