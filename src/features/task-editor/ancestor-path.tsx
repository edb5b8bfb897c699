import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useOpenTask } from "@/components/navigation/use-open-task";
import { readableText } from "@/core/domain/text/shown-links";
import { Icon, radius, space, TARGET, Text, Touchable } from "@/ui";
import type { TaskDetail } from "@/core";

export function AncestorPath({ ancestors }: Pick<TaskDetail, "ancestors">) {
  const openTask = useOpenTask();
  if (ancestors.length === 0) return null;
  return (
    <View role="navigation" aria-label="Parent tasks" style={styles.path}>
      {ancestors.map(({ id, text }) => (
        <Touchable
          key={id}
          onPress={() => openTask(id)}
          style={[styles.step, ancestors.length > 1 && styles.oneOfSeveral]}
        >
          <Text variant="label" color="accent" numberOfLines={1} style={styles.text}>
            {readableText(text)}
          </Text>
          <Icon icon={ChevronRight} size={14} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.xs, marginTop: -space.sm },
  step: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  oneOfSeveral: { maxWidth: "50%" },
  text: { flexShrink: 1 },
});
