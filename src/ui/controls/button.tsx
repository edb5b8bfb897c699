import { ActivityIndicator } from "react-native";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { makeStyles, radius, space, TARGET, useTheme, type ColorName } from "../theme/theme";
import { Touchable, type TouchableProps } from "./touchable";

const variants = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { fill: "softAccent", ink: "accent" },
  danger: { fill: "softDanger", ink: "danger" },
  plain: { fill: null, ink: "accent" },
  quiet: { fill: null, ink: "dim" },
} as const satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof variants;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, without losing keyboard focus. */
  busy?: boolean;
}

export function Button({ label, variant = "secondary", icon, busy, onPress, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink } = variants[variant];
  return (
    <Touchable
      aria-busy={busy}
      feedback={fill ? "fade" : "tint"}
      onPress={busy ? undefined : onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={ink} />
      )}
      <Text weight="semibold" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  /** The accessible name. */
  label: string;
  icon: Glyph;
  color?: ColorName;
  size?: number;
}

export function IconButton({ label, icon, color, size, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    minHeight: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: { fontSize: 15, flexShrink: 1 },
  iconButton: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
}));
