import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import AtSign from "lucide-react-native/icons/at-sign";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useKeywords } from "@/runtime/use-workspace-state";
import { Empty, Failed, IconButton, Loading, Screen, SectionTitle, space, Text, WindowedList } from "@/ui";
import { type KeywordRow, keywordRowsQuery, keywordTrendsQuery } from "@/core";
import { HistorySheet } from "./history-sheet";
import { KeywordFinder, matching, MOST_WITHOUT_FINDER } from "./keyword-finder";
import { KEYWORD_ROW_HEIGHT, KeywordRowView } from "./keyword-row";
import { SuggestionCard } from "./suggestion-card";
import { useKeywordActions } from "./use-keyword-actions";

export function KeywordsScreen() {
  const { elevations, limit } = useKeywords();
  const { data: keywords, error, refetch } = useLiveQuery(keywordRowsQuery);
  const tracked = `${withCommas(elevations.size)}${limit === null ? "" : ` / ${limit}`} tracked`;
  return (
    <Screen
      title="Keywords"
      subtitle={tracked}
      actions={
        elevations.size > 1 && (
          <IconButton label="Put keywords in order" icon={ArrowDownUp} onPress={() => router.push("/keyword-order")} />
        )
      }
      footer={keywords && <SuggestionCard />}
    >
      {keywords ? (
        <KeywordList keywords={keywords} />
      ) : error ? (
        <Failed message={error.message} onRetry={() => void refetch()} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function KeywordList({ keywords }: { keywords: KeywordRow[] }) {
  const [query, setQuery] = useState("");
  const [historyOf, setHistoryOf] = useState<string | null>(null);
  const menuFor = useKeywordActions(keywords, setHistoryOf);
  const trends = useLiveQuery(keywordTrendsQuery).data;

  if (keywords.length === 0) {
    return (
      <Empty
        icon={AtSign}
        title="No keywords yet"
        message="Write @home or @work in a task. The higher a keyword's elevation, the nearer the top its tasks stand."
      />
    );
  }

  const shown = matching(keywords, query);
  const firstUntracked = shown.findIndex(({ tracked }) => !tracked);
  const renderRow = (index: number) => {
    const keyword = shown[index];
    if (!keyword) return null;
    return (
      <>
        {index === firstUntracked && <UntrackedHeading />}
        <KeywordRowView keyword={keyword} trend={trends?.[`@${keyword.name}`] ?? 0} menuFor={menuFor} />
      </>
    );
  };

  return (
    <>
      {(keywords.length > MOST_WITHOUT_FINDER || query !== "") && (
        <KeywordFinder query={query} onChange={setQuery} found={shown.length} />
      )}
      <WindowedList
        label="Keywords"
        count={shown.length}
        rowKey={(index) => shown[index]?.name}
        renderRow={renderRow}
        estimatedRowHeight={KEYWORD_ROW_HEIGHT}
        footer={
          <Text variant="caption" color="dim" style={styles.hint}>
            Elevations learn from the tasks that you drag. Select a number to set it yourself.
          </Text>
        }
      />
      {historyOf !== null && <HistorySheet name={historyOf} onClose={() => setHistoryOf(null)} />}
    </>
  );
}

function UntrackedHeading() {
  return (
    <View style={styles.heading}>
      <SectionTitle>Untracked</SectionTitle>
      <Text variant="caption" color="dim">
        These add nothing to a task's score.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.gutter, paddingVertical: space.lg },
  heading: { gap: 2, paddingHorizontal: space.gutter, paddingTop: space.xl, paddingBottom: space.xs },
});
