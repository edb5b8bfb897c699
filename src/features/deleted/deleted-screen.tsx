import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import Trash from "lucide-react-native/icons/trash";
import { DayHeading, DayList } from "@/components/lists/day-list";
import { parseDue } from "@/core/domain/dates/due";
import { countOf } from "@/core/domain/text/wording";
import { usePaged } from "@/runtime/use-paged";
import { useToday } from "@/runtime/use-workspace-state";
import { Empty, Screen } from "@/ui";
import { deletedQuery, KEEP_DELETED_DAYS } from "@/core";
import { DeletedRowView } from "./deleted-row-view";

export function DeletedScreen() {
  const paged = usePaged(deletedQuery);
  const today = useToday();
  const timeLeft = (day: string) => {
    const days = KEEP_DELETED_DAYS - differenceInCalendarDays(parseDue(today), parseDue(day));
    return days > 0 ? `${countOf(days, "day")} left` : "Last day";
  };
  return (
    <Screen title="Recently deleted">
      <DayList
        label="Recently deleted"
        paged={paged}
        renderHeading={(day) => <DayHeading day={day} detail={timeLeft(day)} />}
        renderRow={(row) => <DeletedRowView row={row} />}
        empty={
          <Empty
            icon={Trash}
            title="Nothing deleted"
            message={`A task that you delete waits here for ${KEEP_DELETED_DAYS} days, in case you want it back.`}
          />
        }
      />
    </Screen>
  );
}
