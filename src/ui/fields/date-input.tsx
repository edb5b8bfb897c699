import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { Button } from "../controls/button";
import type { DateInputProps } from "./date-input.types";
import { momentOf, partsOf } from "./date-parts";
import { useTheme } from "../theme/theme";

/** The system's own picker: in place on iOS, and a button that opens it on Android. */
export function DateInput({ mode, label, value, onChange }: DateInputProps) {
  const { colors, scheme } = useTheme();
  const moment = momentOf(mode === "date" ? { date: value, time: null } : { date: "2001-01-01", time: value });
  const picker = { mode, value: moment, onValueChange: (_: unknown, picked: Date) => onChange(partsOf(picked)[mode]) };

  if (process.env.EXPO_OS === "ios") {
    const display = mode === "date" ? "inline" : "compact";
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display={display}
        accentColor={colors.accent}
        themeVariant={scheme}
      />
    );
  }

  const shown = moment.toLocaleString(undefined, mode === "date" ? { dateStyle: "full" } : { timeStyle: "short" });
  return (
    <Button
      label={shown}
      aria-label={`${label}, ${shown}`}
      icon={mode === "date" ? Calendar : Clock}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
