import { Switch as NativeSwitch } from "react-native";
import type { SwitchProps } from "./switch.types";
import { useTheme } from "../theme/theme";

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: colors.accent, false: colors.outline }}
      thumbColor="#ffffff"
    />
  );
}
