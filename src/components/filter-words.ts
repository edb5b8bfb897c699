import { type DueChip, dueRanges, excludedTokens, wantedTokens } from "@/core/domain/records/filter";
import type { Filter, StatusChip } from "@/core/domain/records/records";
import { type TokenName, withSigil } from "@/core/domain/text/tokens";

export const STATUS_LABELS: Record<StatusChip, string> = { open: "Open", snoozed: "Snoozed", done: "Done" };

export const DUE_LABELS: Record<DueChip, string> = {
  overdue: "Overdue",
  today: "Today",
  week: "7 days",
  none: "No date",
};

const DUE_WORDS = { ...DUE_LABELS, today: "Due today", week: "Due in 7 days" };

/** "@home #errand". */
export const tokenWords = (filter: Filter): string => wantedTokens(filter).map(withSigil).join(" ");

export const exclusionWords = (token: TokenName): string => `Not ${withSigil(token)}`;

/** "“milk” · @home #errand · Not @waiting · Open or Snoozed · Overdue or Due today". */
export function filterWords(filter: Filter): string {
  const parts = [
    filter.query && `“${filter.query}”`,
    tokenWords(filter),
    ...excludedTokens(filter).map(exclusionWords),
    filter.status.map((chip) => STATUS_LABELS[chip]).join(" or "),
    dueRanges(filter)
      .map((range) => DUE_WORDS[range])
      .join(" or "),
  ];
  return parts.filter(Boolean).join(" · ") || "All tasks";
}
