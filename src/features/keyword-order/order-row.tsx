import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { Pressable, View } from "react-native";
import { elevationColor, Grip, IconButton, LONG_PRESS_MS, makeStyles, space, Text, useLift } from "@/ui";

interface OrderRowProps {
  name: string;
  /** What it will get in this place. */
  elevation: number;
  onStep: (step: 1 | -1) => void;
}

export function OrderRow({ name, elevation, onStep }: OrderRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Grip />
      <Pressable tabIndex={-1} onLongPress={useLift()} delayLongPress={LONG_PRESS_MS} style={styles.handle}>
        <Text weight="semibold" color={elevationColor(elevation)} style={styles.name}>
          @{name}
        </Text>
        <Text variant="label" color="dim" numeric>
          {elevation.toFixed(1)}
        </Text>
      </Pressable>
      <IconButton label={`Move @${name} up`} icon={ChevronUp} onPress={() => onStep(-1)} />
      <IconButton label={`Move @${name} down`} icon={ChevronDown} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  handle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 14,
    paddingRight: space.sm,
  },
  name: { flex: 1 },
}));
