import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../controls/icon";
import { Touchable } from "../controls/touchable";
import { radius, space, TARGET } from "../theme/theme";

/** A line that opens in place. Its chevron stands under a list's checkboxes, and its words under the titles. */
export function Disclosure({ summary, children }: { summary: ReactNode; children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.summary}>
        <Icon icon={isOpen ? ChevronDown : ChevronRight} size={18} />
        {summary}
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingVertical: space.md,
    paddingHorizontal: 13,
    borderRadius: radius.sm,
  },
  content: { gap: space.sm, paddingLeft: 47, paddingRight: 13, paddingBottom: space.md },
});
