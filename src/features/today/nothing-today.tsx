import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Star from "lucide-react-native/icons/star";
import { useLiveQuery } from "@/runtime/use-live-query";
import { Empty } from "@/ui";
import { doneTodayQuery, suggestedTasksQuery } from "@/core";

export function NothingToday() {
  const done = useLiveQuery(doneTodayQuery({ offset: 0, limit: 0 })).data;
  const suggested = useLiveQuery(suggestedTasksQuery).data;
  if (!done || !suggested) return null;
  if (done.total > 0)
    return <Empty icon={CircleCheckBig} title="Done for today" message="The rest of the day is yours." />;
  const next = suggested.length > 0 ? "Pick a suggestion, or type a task below." : "Type a task below to do it today.";
  return <Empty icon={Star} title="A clear day" message={`Nothing is due today. ${next}`} />;
}
