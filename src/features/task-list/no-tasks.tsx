import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Wind from "lucide-react-native/icons/wind";
import { useWindowDimensions, View } from "react-native";
import { goTo } from "@/components/navigation/go-to";
import { ImportButton } from "@/components/transfer/import-button";
import { instantWords } from "@/core/domain/dates/words";
import type { ListFilter } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useSignedIn } from "@/runtime/use-sync";
import { useToday } from "@/runtime/use-workspace-state";
import { Button, Empty, useCramped } from "@/ui";
import { offListQuery, rankedQuery, searchQuery } from "@/core";
import { WhereBackupsAre } from "./where-backups-are";

/** `token` is the keyword or tag that the list is filtered by, and `parked` finds the tasks that it folds away. */
export function NoTasks({ token, parked }: { token?: string; parked: Filter }) {
  const isSignedOut = useSignedIn() === null;
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = !useCramped() && height > 600 * fontScale;
  const offList = useLiveQuery(offListQuery).data;
  const hasParked = !!useLiveQuery(rankedQuery(null, { offset: 0, limit: 0 }, parked)).data?.total;
  const unfinished: ListFilter = { ...parked, parked: undefined, status: ["open", "snoozed"] };
  const elsewhere = useLiveQuery(searchQuery({ filter: unfinished }, { offset: 0, limit: 1 }), {
    enabled: !!token,
  }).data;
  // Subtasks, snoozed and parked tasks are listed below.
  if (!offList || (token && elsewhere?.total !== 0)) return null;
  const { hasTasks, nextWake } = offList;
  const allDone = hasParked ? "Only parked tasks are left." : "Everything is done.";
  return (
    <View style={{ paddingTop: isRoomy ? 72 : 0 }}>
      {token ? (
        <Empty icon={Wind} message={`Nothing on your list has ${token}. Type a task below to add one.`} />
      ) : hasTasks ? (
        <Empty
          icon={CircleCheckBig}
          title="All clear"
          message={nextWake === null ? allDone : `Next back from snooze: ${instantWords(nextWake, today)}.`}
        />
      ) : (
        <Empty
          icon={Wind}
          title="This list ranks itself by your @keywords."
          message="No tasks yet — type one below, e.g. 'Call plumber @home'."
        >
          <ImportButton />
          {isSignedOut && <Button variant="plain" label="Sign in" onPress={() => goTo("/account")} />}
        </Empty>
      )}
      {!hasTasks && <WhereBackupsAre />}
    </View>
  );
}
