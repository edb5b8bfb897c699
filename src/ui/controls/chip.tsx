import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useStableCallback } from "@/use-stable-callback";
import { Icon, type Glyph } from "./icon";
import { Text } from "./text";
import { makeStyles, radius, space, TARGET, useTheme, type ColorName } from "../theme/theme";
import { Touchable } from "./touchable";

const tones = {
  accent: { fill: "softAccent", edge: "softAccent", ink: "accent" },
  danger: { fill: "softDanger", edge: "softDanger", ink: "danger" },
  neutral: { fill: "card", edge: "line", ink: "dim" },
  chosen: { fill: "accent", edge: "accent", ink: "onAccent" },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ChipProps {
  label: string;
  icon?: Glyph;
  tone?: "accent" | "danger" | "neutral";
  /** Makes the chip a toggle, with the role of a checkbox. */
  selected?: boolean;
  onPress?: () => void;
  /** Adds a cross, named `removeLabel` or "Remove <label>". */
  onRemove?: () => void;
  removeLabel?: string;
  disabled?: boolean;
  "aria-label"?: string;
}

/** A pill 32 points tall inside a 44-point target, so a wrapping row of chips needs `columnGap` only. */
export function Chip(props: ChipProps) {
  const {
    label,
    icon,
    tone = "accent",
    selected,
    onPress,
    onRemove,
    removeLabel,
    disabled,
    "aria-label": name,
  } = props;
  // Search has dozens of chips, and gives each a new `onPress` at every key.
  const press = useStableCallback(() => onPress?.());
  const isPressable = onPress !== undefined;
  const styles = useStyles();
  const { colors } = useTheme();
  const toggles = selected !== undefined;
  const { fill, edge, ink } = tones[toggles ? (selected ? "chosen" : "neutral") : tone];
  const bodyStyle = [styles.body, onRemove && styles.bodyBeforeCross];
  const body = (
    <>
      {icon && <Icon icon={icon} size={15} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, { backgroundColor: colors[fill], borderColor: colors[edge] }]} />
      {isPressable ? (
        <Touchable
          role={toggles ? "checkbox" : "button"}
          aria-checked={selected}
          feedback="fade"
          aria-label={name}
          disabled={disabled}
          onPress={press}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {onRemove && (
        <Touchable
          aria-label={removeLabel ?? `Remove ${label}`}
          feedback="fade"
          hitSlop={{ left: 6, right: 6 }}
          onPress={onRemove}
          style={styles.cross}
        >
          <Icon icon={X} size={15} color={ink} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  chip: { flexDirection: "row", alignSelf: "flex-start", maxWidth: "100%" },
  pill: { position: "absolute", top: 6, bottom: 6, left: 0, right: 0, borderRadius: radius.pill, borderWidth: 1 },
  body: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  bodyBeforeCross: { paddingRight: 0 },
  label: { flexShrink: 1 },
  cross: { width: 32, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
}));
