import Bookmark from "lucide-react-native/icons/bookmark";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GroupHeading } from "@/components/day-list";
import { RankedRows } from "@/components/ranked-list";
import { ListIdsContext } from "@/components/selection";
import { TaskRowView } from "@/components/task-row-view";
import type { Filter } from "@/domain/records";
import type { TaskRow } from "@/domain/task-row";
import { useLiveQuery } from "@/runtime/use-live-query";
import { usePaged } from "@/runtime/use-paged";
import { Button, Empty, Failed, Loading, space, WindowedList } from "@/ui";
import { searchQuery } from "@/workspace/search";

const MORE_ROWS = 30;

/** What Search shows, in the same order. Open top-level tasks come first, as a ranked list in which moves teach. */
export function ViewTasks({ filter }: { filter: Filter }) {
  const ranked = usePaged((range) => searchQuery({ filter, only: "topLevel" }, range));
  const { page, total } = ranked;
  if (total === 0) return <OnlyOtherMatches filter={filter} />;
  const reachesEnd = page !== undefined && page.offset + page.rows.length === total;
  return (
    <RankedRows
      paged={ranked}
      parentId={null}
      filter={filter}
      label="Tasks"
      footer={reachesEnd ? <OtherMatches filter={filter} /> : null}
    />
  );
}

/** Under the ranked list, which has the window, so these are drawn a few at a time. */
function OtherMatches({ filter }: { filter: Filter }) {
  const [limit, setLimit] = useState(MORE_ROWS);
  const query = searchQuery({ filter, only: "others" }, { offset: 0, limit: limit + 1 });
  const { data, error, refetch } = useLiveQuery(query, { keepPrevious: true });
  if (error) return <Failed message={error.message} onRetry={() => void refetch()} />;
  if (!data?.rows.length) return null;
  return (
    <>
      <View role="list" aria-label="Subtasks and done tasks">
        {data.rows.slice(0, limit).map((row, index) => (
          <View key={row.id} role="listitem">
            <OtherMatch row={row} above={data.rows[index - 1]} isFirst={index === 0} />
          </View>
        ))}
      </View>
      {data.rows.length > limit && (
        <Button variant="plain" label="Show more" onPress={() => setLimit(limit + MORE_ROWS)} style={styles.more} />
      )}
    </>
  );
}

function OnlyOtherMatches({ filter }: { filter: Filter }) {
  const paged = usePaged((range) => searchQuery({ filter, only: "others" }, range));
  if (paged.error) return <Failed message={paged.error.message} onRetry={paged.retry} />;
  if (paged.total === undefined) return <Loading />;
  if (paged.total === 0)
    return (
      <Empty icon={Bookmark} title="Nothing here now" message="Tasks show here as soon as they match this view." />
    );
  return (
    <ListIdsContext value={paged.readIds}>
      <WindowedList
        label="Tasks"
        count={paged.total}
        rowKey={(index) => paged.rowAt(index)?.id}
        renderRow={(index) => {
          const row = paged.rowAt(index);
          return row && <OtherMatch row={row} above={paged.rowAt(index - 1)} isFirst={index === 0} />;
        }}
        onRangeChange={paged.onRangeChange}
      />
    </ListIdsContext>
  );
}

function OtherMatch({ row, above, isFirst }: { row: TaskRow; above: TaskRow | undefined; isFirst: boolean }) {
  const startsGroup = isFirst || (above !== undefined && above.status !== row.status);
  return (
    <>
      {startsGroup && <GroupHeading title={row.status === "open" ? "Subtasks" : "Done"} />}
      <TaskRowView row={row} showParent />
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: "center", margin: space.md } });
