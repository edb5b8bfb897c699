import { View } from "react-native";
import { makeStyles, radius, Sheet, space, Text } from "@/ui";

const KEYS: [action: string, ...keys: string[]][] = [
  ["Add a task", "N"],
  ["Search", "/"],
  ["Go to a screen", "G"],
  ["Next or previous task", "↓ ↑", "J K"],
  ["Open the task", "Enter"],
  ["Edit the text", "E"],
  ["Complete or reopen", "X"],
  ["Do today, or take it out again", "T"],
  ["Due date", "D"],
  ["Keyword or tag", "L"],
  ["Snooze", "S"],
  ["Delete", "Delete"],
  ["Move up or down", "Alt ↑ ↓"],
  ["All actions", "M"],
  ["Select several", "Shift ↓ ↑"],
  ["Select all", "Ctrl/⌘ A"],
  ["Undo", "Ctrl/⌘ Z"],
  ["Redo", "Ctrl/⌘ Shift Z"],
  ["Leave a field, a selection or a task", "Esc"],
  ["Show these keys", "?"],
];

export function KeyList({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      <View role="list" tabIndex={0} style={styles.keys}>
        {KEYS.map(([action, ...keys]) => (
          <View key={action} role="listitem" style={styles.line}>
            <Text variant="label" weight="regular" style={styles.action}>
              {action}
            </Text>
            {keys.map((key) => (
              <Text key={key} variant="caption" weight="medium" style={styles.key}>
                {key}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  keys: { outlineOffset: space.xs },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs, paddingVertical: space.xs },
  action: { flexGrow: 1, flexShrink: 1 },
  key: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm - 2,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));
