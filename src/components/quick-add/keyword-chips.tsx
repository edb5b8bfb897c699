import { ScrollView, StyleSheet } from "react-native";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Chip, space } from "@/ui";
import { keywordChipsQuery } from "@/core";
import { keepFocusInField } from "./use-token-completion";

/** Keywords that suit a line which has none. One is written only when it is pressed. */
export function KeywordChips({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const names = useLiveQuery(keywordChipsQuery).data?.chipsFor(text) ?? [];
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Likely keywords"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      {...(process.env.EXPO_OS === "web" && { onMouseDown: keepFocusInField })}
    >
      {names.map((name) => (
        <Chip key={name} label={`@${name}`} tone="neutral" onPress={() => onChange(`${text.trimEnd()} @${name} `)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm, paddingHorizontal: space.md } });
