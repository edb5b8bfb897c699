import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import AtSign from "lucide-react-native/icons/at-sign";
import CircleParking from "lucide-react-native/icons/circle-parking";
import type { ReactElement } from "react";
import { useParking } from "@/components/commands/use-parking";
import { countOf } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useWorkspaceState } from "@/runtime/use-workspace-state";
import {
  isReadyForQuickStart,
  keywordToOfferParking,
  type LocalValue,
  QUICK_START_OFFERED,
  unrankedCountQuery,
} from "@/core";
import { Notice } from "./notice";
import { useLocalValue } from "./use-local-value";

/** The creation time of the newest task that the person has declined to sort out. */
const SORTING_DECLINED_UP_TO: LocalValue<number> = { key: "sortingDeclinedUpTo", initial: 0 };

/** A new task with no keyword sinks out of sight, so it is news. Older ones are only counted. */
export function useSortOutOffer(onSortOut: () => void): Record<"news" | "count", ReactElement | null> {
  const ranksAny = useWorkspaceState(({ database }) => database.keywords.elevations.size > 0);
  const unranked = useLiveQuery(unrankedCountQuery, { enabled: ranksAny }).data;
  const [declinedUpTo = Infinity, declineUpTo] = useLocalValue(SORTING_DECLINED_UP_TO);
  if (!ranksAny || !unranked?.count) return { news: null, count: null };

  const newestAt = unranked.newestAt ?? 0;
  const offer = {
    icon: AtSign,
    action: { label: "Sort out", onPress: onSortOut },
    children: `${countOf(unranked.count, "task")} not ranked yet`,
  };
  const dismissal = { label: "Not now", onPress: () => declineUpTo(newestAt) };
  return {
    news: newestAt > declinedUpTo ? <Notice {...offer} dismissal={dismissal} /> : null,
    count: <Notice {...offer} />,
  };
}

export function useParkingOffer(): ReactElement | null {
  const name = useWorkspaceState(({ database }) => keywordToOfferParking(database.keywords));
  const { park, decline } = useParking();
  if (name === undefined) return null;
  return (
    <Notice
      key={`park ${name}`}
      icon={CircleParking}
      action={{ label: "Park", onPress: () => park(name) }}
      dismissal={{ label: "No thanks", onPress: () => decline(name) }}
    >
      {`Fold @${name} tasks away at the end of the list?`}
    </Notice>
  );
}

/** Stays until it is answered, once, either way. */
export function useQuickStartOffer(): ReactElement | null {
  const isReady = useWorkspaceState(({ database }) => isReadyForQuickStart(database.keywords));
  const [wasOffered = true, setOffered] = useLocalValue(QUICK_START_OFFERED);
  if (!isReady || wasOffered) return null;
  const start = () => {
    setOffered(true);
    router.push("/keyword-order");
  };
  return (
    <Notice
      key="order"
      icon={ArrowDownUp}
      action={{ label: "Put in order", onPress: start }}
      dismissal={{ label: "No thanks", onPress: () => setOffered(true) }}
    >
      Which keywords matter most?
    </Notice>
  );
}
