import CalendarDays from "lucide-react-native/icons/calendar-days";
import { DayHeading, DayList, GroupHeading } from "@/components/lists/day-list";
import { ListActions } from "@/components/lists/list-actions";
import { RescheduleButton } from "@/components/commands/reschedule-button";
import { useShare } from "@/components/commands/use-share";
import { TaskRowView } from "@/components/task-row/task-row-view";
import { LATER, OVERDUE } from "@/core/domain/dates/day-groups";
import { countOf } from "@/core/domain/text/wording";
import { usePaged } from "@/runtime/use-paged";
import { Empty, Screen } from "@/ui";
import { type UpcomingPage, upcomingQuery } from "@/core";

export function UpcomingScreen() {
  const sharing = useShare();
  const paged = usePaged(upcomingQuery);
  const overdue = (paged.page as UpcomingPage | undefined)?.overdue ?? 0;
  return (
    <Screen
      title="Upcoming"
      actions={<ListActions items={[sharing.listItem(upcomingQuery)]} />}
      subtitle={paged.total ? countOf(paged.total, "task") : undefined}
    >
      <DayList
        label="Upcoming"
        isSchedule
        paged={paged}
        renderHeading={(group) =>
          group === OVERDUE ? (
            <GroupHeading
              title="Overdue"
              detail={countOf(overdue, "task")}
              color="danger"
              action={<RescheduleButton />}
            />
          ) : group === LATER ? (
            <GroupHeading title="Later" />
          ) : (
            <DayHeading day={group} />
          )
        }
        renderRow={(row) => (
          <TaskRowView row={row} showParent underItsDay={row.group !== OVERDUE && row.group !== LATER} />
        )}
        empty={
          <Empty
            icon={CalendarDays}
            title="Nothing coming up"
            message="Give a task a due date or snooze it, and it shows here."
          />
        }
      />
    </Screen>
  );
}
