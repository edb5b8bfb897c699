import { View } from "react-native";
import { Text } from "./text";
import { makeStyles, radius, space, TARGET } from "../theme/theme";
import { Touchable } from "./touchable";

export interface SegmentedProps<T> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text variant="label" weight={chosen ? "semibold" : "regular"} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.md, backgroundColor: colors.line },
  target: { flexGrow: 1, minHeight: TARGET, minWidth: TARGET, padding: 3, borderRadius: radius.md },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.md, borderRadius: radius.md - 3 },
  chosen: { backgroundColor: colors.card, boxShadow: "0 1px 2px #0000001f" },
}));
