import { type ReactElement, useEffect } from "react";
import { useWorkspace } from "@/runtime/provider";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useToday } from "@/runtime/use-workspace-state";
import { useCramped } from "@/ui";
import { type LocalValue, localValueQuery, setLocalValue } from "@/core";
import { useDragHint } from "./drag-hint";
import { useEvictionWarning } from "./eviction-warning";
import { useTodayLine } from "./today-line";
import { useParkingOffer, useQuickStartOffer, useSortOutOffer } from "./use-offers";

interface Banner {
  aboveList: ReactElement | null;
  aboveField: ReactElement | null;
  /** A line that closes the list, for what did not get to be the banner. */
  lastLine: ReactElement | null;
}

const QUESTION_ASKED: LocalValue<{ key: string; day: string } | null> = { key: "questionAsked", initial: null };

/** Whether a question has stood unanswered since an earlier day. */
function useIsIgnored(key: string | null | undefined): boolean {
  const today = useToday();
  const workspace = useWorkspace();
  const asked = useLiveQuery(localValueQuery(QUESTION_ASKED), { enabled: !!key }).data;
  useEffect(() => {
    if (!key || asked === undefined || asked?.key === key) return;
    // If this cannot be stored, the question only leads for longer.
    setLocalValue(workspace, QUESTION_ASKED, { key, day: today }).catch(() => undefined);
  }, [workspace, key, asked, today]);
  return !!asked && asked.key === key && asked.day !== today;
}

/** The one banner of the Task List. On its first day a question goes before what is due next, since one tap ends it. */
export function useBanner(taskCount: number, onSortOut: () => void): Banner {
  const question = [useParkingOffer(), useQuickStartOffer()].find(Boolean);
  const dueNext = useTodayLine();
  const passedOver = useIsIgnored(question?.key) && dueNext ? question : undefined;
  const first = useEvictionWarning() ?? (passedOver ? dueNext : (question ?? dueNext));
  const sortOut = useSortOutOffer(onSortOut);
  const hint = useDragHint(taskCount);
  if (useCramped()) return { aboveList: null, aboveField: null, lastLine: sortOut.count };
  if (first) return { aboveList: first, aboveField: null, lastLine: sortOut.count ?? passedOver ?? hint };
  if (sortOut.news) return { aboveList: sortOut.news, aboveField: null, lastLine: null };
  return { aboveList: null, aboveField: hint, lastLine: sortOut.count };
}
