import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import { Button } from "../controls/button";
import { DateInput } from "./date-input";
import type { DateParts } from "./date-parts";
import { FieldError, FieldLabel } from "./text-field";
import { space } from "../theme/theme";

export const DEFAULT_TIME = "09:00";

export interface DateTimeFieldProps {
  value: DateParts;
  onChange: (value: DateParts) => void;
  time?: "optional" | "required" | "none";
  error?: string | null;
  onSubmit?: () => void;
}

/** Inputs named "Date" and "Time". */
export function DateTimeField({ value, onChange, time = "optional", error, onSubmit }: DateTimeFieldProps) {
  const setDate = (date: string) => onChange({ ...value, date });
  const setTime = (time: string | null) => onChange({ ...value, time });
  return (
    <View style={styles.field}>
      <FieldLabel>Date</FieldLabel>
      <DateInput mode="date" label="Date" value={value.date} onChange={setDate} onSubmit={onSubmit} />
      {value.time !== null && <FieldLabel>Time</FieldLabel>}
      {time !== "none" && (
        <View style={styles.time}>
          {value.time !== null && (
            <DateInput mode="time" label="Time" value={value.time} onChange={setTime} onSubmit={onSubmit} />
          )}
          {time === "optional" &&
            (value.time === null ? (
              <Button variant="plain" icon={Clock} label="Add time" onPress={() => setTime(DEFAULT_TIME)} />
            ) : (
              <Button variant="quiet" label="Remove time" onPress={() => setTime(null)} />
            ))}
        </View>
      )}
      {!!error && <FieldError>{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  time: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
});
