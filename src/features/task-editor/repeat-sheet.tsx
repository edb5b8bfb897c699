import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Repeat } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { formOf, type RepeatForm, repeatOf, withBasis } from "@/core/domain/dates/repeat/form";
import { UNITS } from "@/core/domain/dates/repeat/rule";
import { Button, DateInput, FieldError, FieldLabel, Segmented, Sheet, space, TextField } from "@/ui";
import { RepeatDays } from "./repeat-days";
import { RepeatSummary } from "./repeat-summary";

const BASES = [
  { value: "due", label: "Due date" },
  { value: "completion", label: "Completion" },
] as const;

const ENDINGS = [
  { value: "never", label: "Never" },
  { value: "until", label: "On a date" },
  { value: "count", label: "After…" },
] as const;

interface RepeatSheetProps {
  repeat: Repeat | null;
  /** The due day, or today for a task that has none. */
  day: string;
  isDated: boolean;
  onSave: (repeat: Repeat) => void;
  onClose: () => void;
}

function attempt(form: RepeatForm, day: string): { repeat?: Repeat; fault?: Refusal } {
  try {
    return { repeat: repeatOf(form, day) };
  } catch (error) {
    if (error instanceof Refusal) return { fault: error };
    throw error;
  }
}

export function RepeatSheet({ repeat: initial, day, isDated, onSave, onClose }: RepeatSheetProps) {
  const [form, setForm] = useState(() => formOf(initial, day));
  const [hasTried, setTried] = useState(false);
  const { repeat, fault } = attempt(form, day);
  const { unit } = form.rule;
  const change = (part: Partial<RepeatForm>) => setForm({ ...form, ...part });
  const submit = () => (repeat ? onSave(repeat) : setTried(true));
  const errorOf = (field: string) => hasTried && fault?.field === field && <FieldError>{fault.message}</FieldError>;
  const numeric = { inputMode: "numeric", selectTextOnFocus: true, onSubmitEditing: submit } as const;
  const units = UNITS.map((value) => ({ value, label: form.interval === "1" ? value : `${value}s` }));

  const footer = (
    <>
      <Button variant="quiet" label="Cancel" onPress={onClose} />
      <Button variant="primary" label="Done" onPress={submit} />
    </>
  );
  return (
    <Sheet title="Custom repeat" onClose={onClose} footer={footer}>
      <RepeatSummary repeat={repeat} day={day} isDated={isDated} />
      <View style={styles.group}>
        <FieldLabel>Every</FieldLabel>
        <View style={styles.row}>
          <TextField
            {...numeric}
            hideLabel
            label="Every"
            value={form.interval}
            containerStyle={styles.interval}
            onChangeText={(interval) => change({ interval })}
          />
          <View style={styles.units}>
            <Segmented
              label="Unit"
              options={units}
              value={unit}
              onChange={(chosen) => chosen !== unit && setForm(withBasis(form, chosen, form.from, day))}
            />
          </View>
        </View>
        {errorOf("interval")}
        {form.from === "due" && <RepeatDays rule={form.rule} day={day} onChange={(rule) => change({ rule })} />}
      </View>
      <View style={styles.group}>
        <FieldLabel>Counted from</FieldLabel>
        <Segmented
          label="Counted from"
          options={BASES}
          value={form.from}
          onChange={(from) => from !== form.from && setForm(withBasis(form, unit, from, day))}
        />
      </View>
      <View style={styles.group}>
        <FieldLabel>Ends</FieldLabel>
        <Segmented label="Ends" options={ENDINGS} value={form.ends} onChange={(ends) => change({ ends })} />
        {form.ends === "until" && (
          <DateInput
            mode="date"
            label="Last day"
            value={form.until}
            onChange={(until) => change({ until })}
            onSubmit={submit}
          />
        )}
        {form.ends === "count" && (
          <TextField
            {...numeric}
            label="Times, counting this one"
            value={form.count}
            onChangeText={(count) => change({ count })}
          />
        )}
        {errorOf(form.ends)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  interval: { width: 56 },
  units: { flexGrow: 1, maxWidth: "100%" },
});
