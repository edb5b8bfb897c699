import GripVertical from "lucide-react-native/icons/grip-vertical";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "../controls/icon";
import { useLift } from "../theme/lift";
import { TARGET } from "../theme/theme";

/** Lifts its row at a touch, with no long press. Its list needs `hasGrips`. */
export function Grip() {
  return (
    <View testID="grip" onStartShouldSetResponder={() => true} onResponderGrant={useLift()} style={styles.grip}>
      <Icon icon={GripVertical} size={18} color="outline" />
    </View>
  );
}

const IN_BROWSER = { cursor: "grab", touchAction: "none" } as unknown as ViewStyle;

const styles = StyleSheet.create({
  grip: {
    width: TARGET + 4,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    ...(process.env.EXPO_OS === "web" && IN_BROWSER),
  },
});
