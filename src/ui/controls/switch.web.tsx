import { View } from "react-native";
import type { SwitchProps } from "./switch.types";
import { makeStyles, radius, TARGET } from "../theme/theme";
import { Touchable } from "./touchable";

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      feedback="fade"
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { height: TARGET, justifyContent: "center", borderRadius: radius.pill },
  track: { width: TARGET, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    transitionProperty: "transform",
    transitionDuration: "140ms",
  },
  thumbOn: { transform: [{ translateX: 18 }] },
}));
