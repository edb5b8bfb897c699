import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { StyleSheet, View } from "react-native";
import { useBulkActions } from "@/components/commands/use-bulk-actions";
import { useCommand } from "@/components/commands/use-command";
import { useShare } from "@/components/commands/use-share";
import { formatter } from "@/core/domain/dates/words";
import { FoldedTasks } from "@/components/lists/folded-tasks";
import { ListActions } from "@/components/lists/list-actions";
import { AddField } from "@/components/quick-add/add-field";
import { parseDue } from "@/core/domain/dates/due";
import { useLiveQuery } from "@/runtime/use-live-query";
import { usePaged } from "@/runtime/use-paged";
import { useToday } from "@/runtime/use-workspace-state";
import { Button, Screen, space } from "@/ui";
import { doneTodayQuery, LONG_OVERDUE_DAYS, longOverdueQuery, todayQuery, todaySummaryQuery } from "@/core";
import { NothingToday } from "./nothing-today";
import { Suggestions } from "./suggestions";
import { TodayList } from "./today-list";

const dateWords = formatter({ weekday: "short", day: "numeric", month: "short" });

export function TodayScreen() {
  const today = useToday();
  const paged = usePaged(todayQuery);
  const overdue = useLiveQuery(todaySummaryQuery).data?.overdue ?? 0;
  const { rescheduleOverdue } = useBulkActions();
  const { announce } = useCommand();
  const sharing = useShare();
  const isEmpty = paged.total === 0;
  const rescheduleAll = {
    label: "Reschedule all overdue",
    icon: CalendarClock,
    onPress: () => void rescheduleOverdue(),
  };

  const afterTasks = (
    <View style={styles.after}>
      {isEmpty && <NothingToday />}
      <FoldedTasks
        label="Long overdue"
        words={`overdue by over ${LONG_OVERDUE_DAYS} days`}
        queryFor={longOverdueQuery}
        action={<Button variant="plain" label="Reschedule" onPress={() => void rescheduleOverdue("long")} />}
      />
      <FoldedTasks label="Done today" words="done today" queryFor={doneTodayQuery} startsOpen={isEmpty} />
      <Suggestions />
    </View>
  );

  return (
    <Screen
      title="Today"
      subtitle={dateWords(parseDue(today))}
      actions={<ListActions items={[...(overdue > 0 ? [rescheduleAll] : []), sharing.listItem(todayQuery)]} />}
      footer={<AddField label="Add a task" forToday onAdded={(added) => announce(added, "Added to Today")} />}
    >
      <TodayList paged={paged} footer={afterTasks} />
    </Screen>
  );
}

const styles = StyleSheet.create({ after: { paddingBottom: space.lg } });
