export interface DateInputProps {
  mode: "date" | "time";
  /** The accessible name. */
  label: string;
  /** `2027-03-15` or `09:30`. A browser reports an empty value while it is half typed. */
  value: string;
  onChange: (value: string) => void;
  /** Enter, where there is a keyboard. */
  onSubmit?: () => void;
}
