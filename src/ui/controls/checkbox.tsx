import Check from "lucide-react-native/icons/check";
import { Icon } from "./icon";
import { PlainView } from "./plain";
import { makeStyles, radius, TARGET } from "../theme/theme";
import { Touchable, type TouchableProps } from "./touchable";

export interface CheckboxProps extends Omit<TouchableProps, "children" | "onPress"> {
  /** The accessible name; nothing is written beside the box. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Round completes something; square selects it. */
  shape?: "round" | "square";
  /** A smaller box in a target of the same size. */
  small?: boolean;
}

export function Checkbox({ label, checked, onChange, shape = "round", small, style, ...props }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.target, style]}
      {...props}
    >
      <PlainView
        style={[styles.box, small && styles.small, shape === "square" && styles.square, checked && styles.checked]}
      >
        {checked && <Icon icon={Check} size={small ? 10 : 13} color="onAccent" strokeWidth={3} />}
      </PlainView>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  box: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  small: { width: 15, height: 15 },
  square: { borderRadius: 6 },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
