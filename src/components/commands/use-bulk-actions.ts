import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import { dayOf } from "@/core/domain/dates/due";
import { NO_FILTER } from "@/core/domain/records/filter";
import { suggestNames } from "@/core/domain/learning/suggestions";
import { checkedName, normalName, SIGILS, type TokenKind } from "@/core/domain/text/tokens";
import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useDialog, useToast } from "@/ui";
import {
  addToken,
  moveUnder,
  removeToken,
  rescheduleOverdue,
  searchQuery,
  setDueDates,
  tagNamesQuery,
  type TokenName,
  tokensCarriedBy,
} from "@/core";
import { dueWords } from "../date-words";
import { useCommand } from "./use-command";
import { NO_DUE_DATE, useDuePicker } from "./use-due-picker";
import { useKeywordLimit } from "./use-keyword-limit";

/** Each asks what it needs to, is one undo step however many tasks it changes, and resolves to whether it was done. */
export interface BulkActions {
  setDue(ids: readonly string[]): Promise<boolean>;
  rescheduleOverdue(which?: "all" | "long"): Promise<boolean>;
  addToken(ids: readonly string[]): Promise<boolean>;
  removeToken(ids: readonly string[]): Promise<boolean>;
  /** `nested` says that one of them may be a subtask, and offers the top level. */
  moveUnder(ids: readonly string[], nested: boolean): Promise<boolean>;
}

const PARENTS_SHOWN = 7;
const written = ({ kind, name }: TokenName) => SIGILS[kind] + name;

export function useBulkActions(): BulkActions {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const toast = useToast();
  const { run } = useCommand();
  const pickDue = useDuePicker();
  const keywordLimit = useKeywordLimit();
  const dueReport = (count: number, due: string) =>
    `${countOf(count, "task")} ${due === NO_DUE_DATE ? "without a due date" : `due ${dueWords(due, dayOf(workspace.now()))}`}`;

  async function findTokens(typed: string) {
    const name = normalName(typed.trim().replace(/^[@#]/, ""));
    const known = {
      keyword: [...workspace.database.keywords.byName.keys()],
      tag: await workspace.read(tagNamesQuery.run),
    };
    const kinds = (["keyword", "tag"] satisfies TokenKind[]).filter(
      (kind) => !/^\s*[@#]/.test(typed) || typed.trim().startsWith(SIGILS[kind]),
    );
    const exact = name === "" ? [] : kinds.map((kind) => ({ kind, name: checkedName(name, kind) }));
    const similar = kinds.flatMap((kind) => suggestNames(name, known[kind]).map((other) => ({ kind, name: other })));
    const isNew = (token: TokenName) => !known[token.kind].includes(token.name);
    return [...exact.filter((token) => !isNew(token)), ...exact.filter(isNew), ...similar].map((value) => ({
      label: written(value),
      detail: isNew(value) ? `New ${value.kind}` : undefined,
      value,
    }));
  }

  async function findParents(query: string, ids: readonly string[], nested: boolean) {
    const search = searchQuery(
      { filter: { ...NO_FILTER, query, status: ["open", "snoozed"] } },
      { offset: 0, limit: 3 * PARENTS_SHOWN },
    );
    const rows = (await workspace.read(search.run)).rows.filter(({ id }) => !ids.includes(id)).slice(0, PARENTS_SHOWN);
    return [
      ...(nested && query === "" ? [{ label: "Top level", icon: ArrowUpLeft, value: { id: null, text: "" } }] : []),
      ...rows.map(({ id, text }) => ({ label: text, value: { id, text } })),
    ];
  }

  return {
    async setDue(ids) {
      const due = await pickDue({ removable: true });
      if (due === null) return false;
      return !!(await run(setDueDates(workspace, ids, due === NO_DUE_DATE ? null : due), ({ count }) =>
        dueReport(count, due),
      ));
    },
    async rescheduleOverdue(which = "all") {
      const due = await pickDue({ title: `Reschedule ${which} overdue` });
      return (
        due !== null && !!(await run(rescheduleOverdue(workspace, due, which), ({ count }) => dueReport(count, due)))
      );
    },
    async addToken(ids) {
      const token = await dialog.find<TokenName>({
        title: "Add a keyword or tag",
        label: "@keyword or #tag",
        find: findTokens,
      });
      if (!token) return false;
      const added = await run(
        addToken(workspace, ids, token),
        ({ count }) => `${written(token)} added to ${countOf(count, "task")}`,
      );
      keywordLimit.offer(added?.untracked ?? []);
      return !!added;
    },
    async removeToken(ids) {
      const carried = await tokensCarriedBy(workspace, ids).catch(() => []);
      if (carried.length === 0) toast.show("These tasks have no keyword or tag");
      const options = carried.map((value) => ({ label: written(value), detail: countOf(value.count, "task"), value }));
      const token = carried.length > 0 && (await dialog.choose({ title: "Remove a keyword or tag", options }));
      if (!token) return false;
      return !!(await run(
        removeToken(workspace, ids, token),
        ({ count }) => `${written(token)} removed from ${countOf(count, "task")}`,
      ));
    },
    async moveUnder(ids, nested) {
      const parent = await dialog.find<{ id: string | null; text: string }>({
        title: "Move under…",
        label: "Find a task",
        find: (typed) => findParents(typed, ids, nested),
      });
      if (!parent) return false;
      const report = parent.id === null ? "Moved to the top level" : "Moved under another task";
      return !!(await run(moveUnder(workspace, ids, parent.id), { message: report, detail: parent.text.slice(0, 80) }));
    },
  };
}
