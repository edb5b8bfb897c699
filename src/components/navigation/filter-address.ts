import type { DueRange, Filter, StatusChip } from "@/core/domain/records/records";
import { storable } from "@/core/domain/records/task-input";
import { normalName } from "@/core/domain/text/tokens";
import { DUE_LABELS, STATUS_LABELS } from "../filter-words";

/** A filter in Search's address: `/search?q=milk&keyword=home&tag=errand&status=open,snoozed&due=today`. */
export type FilterParams = Partial<Record<"q" | "keyword" | "tag" | "status" | "due", string>>;

export function toParams({ query, keywordIds, tagIds, status, due }: Filter): FilterParams {
  return {
    q: storable(query) || undefined,
    keyword: keywordIds.join() || undefined,
    tag: tagIds.join() || undefined,
    status: status.join() || undefined,
    due: due === "any" ? undefined : due,
  };
}

/** Anyone can write an address, so what it cannot mean is left out. */
export function fromParams({ q, keyword, tag, status, due }: FilterParams): Filter {
  const listOf = (joined = "") => [...new Set(normalName(String(joined)).split(","))].filter(Boolean);
  return {
    query: String(q ?? ""),
    keywordIds: listOf(keyword),
    tagIds: listOf(tag),
    status: listOf(status).filter((chip): chip is StatusChip => Object.keys(STATUS_LABELS).includes(chip)),
    due: due && Object.keys(DUE_LABELS).includes(due) ? (due as DueRange) : "any",
  };
}
