import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow, Sheet, space, WindowedList } from "@/ui";
import type { KeywordRow } from "@/workspace/keywords/queries";
import { KeywordFinder, matching } from "./keyword-finder";
import { describeUse } from "./keyword-row";
import type { KeywordActions } from "./use-keyword-actions";

const ROW_HEIGHT = 50;
const ROWS_IN_VIEW = 6.5;

interface MergeSheetProps {
  source: KeywordRow;
  keywords: KeywordRow[];
  merge: KeywordActions["merge"];
  onClose: () => void;
}

export function MergeSheet({ source, keywords, merge, onClose }: MergeSheetProps) {
  const [query, setQuery] = useState("");
  const others = keywords.filter(({ name }) => name !== source.name);
  const shown = matching(others, query);
  const renderRow = (index: number) => {
    const target = shown[index];
    if (!target) return null;
    const choose = () => {
      onClose();
      void merge(source, target.name);
    };
    return <ListRow title={`@${target.name}`} value={describeUse(target)} onPress={choose} style={styles.row} />;
  };

  return (
    <Sheet title={`Merge @${source.name} into…`} scroll={false} onClose={onClose}>
      <KeywordFinder query={query} onChange={setQuery} found={shown.length} />
      <View style={[styles.list, { height: ROW_HEIGHT * Math.min(ROWS_IN_VIEW, others.length) }]}>
        <WindowedList
          label="Keywords to merge into"
          count={shown.length}
          rowKey={(index) => shown[index]?.name}
          renderRow={renderRow}
          estimatedRowHeight={ROW_HEIGHT}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginBottom: space.lg },
  row: { paddingHorizontal: space.gutter },
});
