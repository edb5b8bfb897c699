import type { Href } from "expo-router";
import { asTyped, type DueChip, dueRanges, NO_FILTER, withDueRanges } from "@/core/domain/records/filter";
import type { Filter, StatusChip } from "@/core/domain/records/records";
import { storable } from "@/core/domain/records/task-input";
import { normalName } from "@/core/domain/text/tokens";
import { DUE_LABELS, STATUS_LABELS } from "../filter-words";

/** A filter in Search's address: `/search?q=milk&keyword=home&notTag=errand&status=open,snoozed&due=overdue,today`. */
export type FilterParams = Partial<
  Record<"q" | "keyword" | "tag" | "notKeyword" | "notTag" | "status" | "due", string>
>;

export function toParams(filter: Filter): FilterParams {
  const { query, keywordIds, tagIds, withoutKeywordIds, withoutTagIds, status } = asTyped(filter);
  return {
    q: storable(query) || undefined,
    keyword: keywordIds.join() || undefined,
    tag: tagIds.join() || undefined,
    notKeyword: withoutKeywordIds?.join() || undefined,
    notTag: withoutTagIds?.join() || undefined,
    status: status.join() || undefined,
    due: dueRanges(filter).join() || undefined,
  };
}

/** Never a bare `/search`, which would show the previous search. */
export function searchHref(filter: Filter): Href {
  const params = toParams(filter);
  return { pathname: "/search", params: Object.values(params).some(Boolean) ? params : { due: "any" } };
}

/** Anyone can write an address, so what it cannot mean is left out. */
export function fromParams({ q, keyword, tag, notKeyword, notTag, status, due }: FilterParams): Filter {
  const listOf = (joined = "") => [...new Set(normalName(String(joined)).split(","))].filter(Boolean);
  const filter = {
    ...NO_FILTER,
    query: String(q ?? ""),
    keywordIds: listOf(keyword),
    tagIds: listOf(tag),
    withoutKeywordIds: listOf(notKeyword),
    withoutTagIds: listOf(notTag),
    status: listOf(status).filter((chip): chip is StatusChip => Object.keys(STATUS_LABELS).includes(chip)),
  };
  return withDueRanges(
    filter,
    listOf(due).filter((range): range is DueChip => Object.keys(DUE_LABELS).includes(range)),
  );
}
