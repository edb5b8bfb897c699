import type { LucideIcon } from "lucide-react-native";
import { useTheme, type ColorName } from "./theme";

/** A default import from `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ icon: Drawing, size = 20, color = "dim", strokeWidth = 1.9 }: IconProps) {
  const { colors } = useTheme();
  return <Drawing aria-hidden size={size} color={colors[color]} strokeWidth={strokeWidth} style={keepSize} />;
}

const keepSize = { flexShrink: 0 };
