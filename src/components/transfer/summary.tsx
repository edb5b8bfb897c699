import { StyleSheet, View } from "react-native";

import { countOf, withCommas } from "@/core/domain/text/wording";
import { addsAnything, type Preview } from "@/core/transfer/import";
import { space, Text } from "@/ui";

export function Summary({ name, preview }: { name: string; preview: Preview }) {
  const { open, done } = preview.counts;
  const arriving = `${countOf(open + done, "task")}: ${withCommas(open)} open, ${withCommas(done)} done`;
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="dim">
        {name}
      </Text>
      <Text role="status" weight="semibold">
        {addsAnything(preview) ? arriving : "Nothing new to import"}
      </Text>
      {detailsOf(preview).map((detail) => (
        <Text key={detail} variant="label" weight="regular" color="dim">
          {detail}
        </Text>
      ))}
      {addsAnything(preview) && preview.warnings.length > 0 && (
        <Text variant="label" color="elevationHigh">
          {`See ${countOf(preview.warnings.length, "warning")} below.`}
        </Text>
      )}
    </View>
  );
}

function detailsOf(preview: Preview): string[] {
  const { counts, backup, leftOut } = preview;
  const are = (count: number, one: string, many: string): string =>
    count === 0 ? "" : `${withCommas(count)} ${count === 1 ? one : many}.`;
  const live = (records: readonly { deletedAt: number | null }[], noun: string): string[] => {
    const { length } = records.filter(({ deletedAt }) => deletedAt === null);
    return length === 0 ? [] : [countOf(length, noun)];
  };
  const { keyword = [], savedView = [], activityEvent = [] } = (addsAnything(preview) && backup?.records) || {};
  const extras = [...live(keyword, "keyword"), ...live(savedView, "saved view")];
  if (activityEvent.length > 0) extras.push("your history");
  return [
    are(counts.subtasks, "is a subtask", "are subtasks"),
    are(counts.returning, "was deleted here, and comes back", "were deleted here, and come back"),
    extras.length === 0 ? "" : `With ${extras.join(", ").replace(/, (?!.*, )/, " and ")}.`,
    are(counts.deleted, "more goes to Recently deleted", "more go to Recently deleted"),
    are(counts.present, "task is already here, and stays as it is", "tasks are already here, and stay as they are"),
    leftOut.size === 0 ? "" : `Left out: ${[...leftOut].map(([kind, count]) => countOf(count, kind)).join(", ")}.`,
  ].filter(Boolean);
}

const styles = StyleSheet.create({ summary: { gap: space.xs } });
