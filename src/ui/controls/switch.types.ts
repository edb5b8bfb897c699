export interface SwitchProps {
  /** The accessible name; nothing is written beside the switch. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}
