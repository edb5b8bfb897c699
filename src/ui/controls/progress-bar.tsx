import { View, type StyleProp, type ViewStyle } from "react-native";
import { radius, useTheme, type ColorName } from "../theme/theme";

export interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** The accessible name. Without one the bar is decoration, for a figure written beside it. */
  label?: string;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ value, label, color = "accent", height = 4, style }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, value || 0)));
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: "progressbar",
            "aria-label": label,
            "aria-valuemin": 0,
            "aria-valuemax": 100,
            "aria-valuenow": percent,
          }
        : { "aria-hidden": true })}
      style={[{ borderRadius: radius.pill, backgroundColor: colors.line }, style]}
    >
      <View style={{ height, width: `${percent}%`, borderRadius: radius.pill, backgroundColor: colors[color] }} />
    </View>
  );
}
