import { useState } from "react";
import { Button } from "../controls/button";
import { joinDate, partsOf, splitDate, type DateParts } from "../fields/date-parts";
import { DateTimeField, DEFAULT_TIME, type DateTimeFieldProps } from "../fields/date-time-field";
import { useSubmit, type Answering, type Validated } from "./dialog-forms";
import { SheetFrame } from "./sheet-frame";

export interface PickDateOptions extends Validated {
  title: string;
  /** A plain date or an ISO instant; today if left out. */
  initialValue?: string | null;
  time?: DateTimeFieldProps["time"];
  confirmLabel?: string;
}

function startingParts({ initialValue, time }: Omit<PickDateOptions, "title">): DateParts {
  const parts = splitDate(initialValue ?? partsOf(new Date()).date);
  if (time === "none") return { ...parts, time: null };
  return time === "required" ? { ...parts, time: parts.time ?? DEFAULT_TIME } : parts;
}

export function DateDialog({ title, answer, ...options }: PickDateOptions & Answering<string>) {
  const [parts, setParts] = useState(() => startingParts(options));
  const { error, setError, busy, submit } = useSubmit({ validate: options.validate, answer });
  const finish = () => {
    const value = joinDate(parts);
    if (value) void submit(value);
    else setError(parts.time === "" ? "Enter a time." : "Enter a full date.");
  };
  const footer = (
    <>
      <Button variant="quiet" label="Cancel" onPress={() => answer(null)} />
      <Button variant="primary" label={options.confirmLabel ?? "Done"} busy={busy} onPress={finish} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(null)} footer={footer}>
      <DateTimeField
        value={parts}
        time={options.time}
        error={error}
        onSubmit={finish}
        onChange={(changed) => {
          setParts(changed);
          setError(null);
        }}
      />
    </SheetFrame>
  );
}
