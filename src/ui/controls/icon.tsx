import type { LucideIcon } from "lucide-react-native";
import { useTheme, type ColorName } from "../theme/theme";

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

// A drawing that clips is more work to paint, and none of these reaches its edge.
const keepSize = { flexShrink: 0, overflow: "visible" } as const;
