import type { DueRange, Filter, StatusChip } from "@/core/domain/records/records";

export const STATUS_LABELS: Record<StatusChip, string> = { open: "Open", snoozed: "Snoozed", done: "Done" };

export const DUE_LABELS: Record<Exclude<DueRange, "any">, string> = {
  overdue: "Overdue",
  today: "Today",
  week: "7 days",
  none: "No date",
};

const DUE_WORDS = { ...DUE_LABELS, any: "", today: "Due today", week: "Due in 7 days" };

/** "@home #errand". */
export function tokenWords({ keywordIds, tagIds }: Filter): string {
  return [...keywordIds.map((name) => `@${name}`), ...tagIds.map((name) => `#${name}`)].join(" ");
}

/** "“milk” · @home #errand · Open or Snoozed · Due today". */
export function filterWords(filter: Filter): string {
  const { query, status, due } = filter;
  const statuses = status.map((chip) => STATUS_LABELS[chip]).join(" or ");
  return (
    [query && `“${query}”`, tokenWords(filter), statuses, DUE_WORDS[due]].filter(Boolean).join(" · ") || "All tasks"
  );
}
