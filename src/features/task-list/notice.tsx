import X from "lucide-react-native/icons/x";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button, fillsLine, type Glyph, Icon, IconButton, space, TARGET, Text } from "@/ui";

interface Answer {
  label: string;
  onPress: () => void;
  busy?: boolean;
}

interface NoticeProps {
  icon: Glyph;
  children: string;
  action?: Answer;
  secondAction?: Answer;
  /** Drawn as a cross. */
  dismissal?: Answer;
}

/** A quiet line beside the list, set like its rows. */
export function Notice({ icon, children, action, secondAction, dismissal }: NoticeProps) {
  // On a phone, two buttons go below the words.
  const flexBasis = (secondAction ? 260 : 110) * useWindowDimensions().fontScale;
  return (
    <View style={styles.notice}>
      <Icon icon={icon} size={18} />
      <Text variant="label" weight="regular" color="dim" style={[styles.words, { flexBasis }]}>
        {children}
      </Text>
      <View style={styles.answers}>
        {action && <Button variant="plain" {...action} style={styles.action} />}
        {secondAction && <Button variant="plain" {...secondAction} style={styles.action} />}
        {dismissal && <IconButton icon={X} size={16} {...dismissal} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: 22,
    paddingRight: space.sm,
  },
  // The maximum width keeps the words from wrapping below the icon.
  words: { ...fillsLine, maxWidth: "90%", paddingVertical: space.sm, paddingLeft: 15 },
  answers: { flexDirection: "row", alignItems: "center" },
  action: { paddingHorizontal: space.sm },
});
