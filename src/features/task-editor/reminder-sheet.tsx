import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { inLargestUnit, isLeadTime, LEAD_TIME_LIMITS, type LeadUnit, MINUTES_IN } from "@/core/domain/dates/lead-time";
import { Button, FieldError, Segmented, Sheet, space, Text, TextField } from "@/ui";

const UNITS = Object.keys(MINUTES_IN) as LeadUnit[];

interface ReminderSheetProps {
  initial: number;
  /** When a reminder so many minutes before would ring. */
  ringWords: (minutes: number) => string;
  onSave: (minutes: number) => void;
  onClose: () => void;
}

export function ReminderSheet({ initial, ringWords, onSave, onClose }: ReminderSheetProps) {
  const [count, setCount] = useState(String(inLargestUnit(initial).count));
  const [unit, setUnit] = useState(inLargestUnit(initial).unit);
  const minutes = Number(count) * MINUTES_IN[unit];
  const submit = () => isLeadTime(minutes) && onSave(minutes);
  const units = UNITS.map((value) => ({ value, label: count === "1" ? value : `${value}s` }));

  const footer = (
    <>
      <Button variant="quiet" label="Cancel" onPress={onClose} />
      <Button variant="primary" label="Done" onPress={submit} />
    </>
  );
  return (
    <Sheet title="Custom reminder" onClose={onClose} footer={footer}>
      <View style={styles.fields}>
        <TextField
          label="How long before"
          inputMode="numeric"
          selectTextOnFocus
          value={count}
          onChangeText={setCount}
          onSubmitEditing={submit}
        />
        <Segmented label="Unit" options={units} value={unit} onChange={setUnit} />
        {isLeadTime(minutes) ? (
          <Text variant="caption" color="dim" aria-live="polite">
            {ringWords(minutes)}
          </Text>
        ) : (
          <FieldError>{LEAD_TIME_LIMITS}</FieldError>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.sm } });
