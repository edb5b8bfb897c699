import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import { dayOf, parseDue } from "@/core/domain/dates/due";
import type { Due } from "@/core/domain/records/records";
import { namesByElevation } from "@/core/domain/ranking/keywords";
import { suggestNames } from "@/core/domain/learning/suggestions";
import { checkedName, SIGILS, type TokenKind, typedName, withSigil } from "@/core/domain/text/tokens";
import { countOf, shortened } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useDialog, useToast } from "@/ui";
import {
  addToken,
  duplicateTasks,
  findParents,
  moveToDay,
  moveUnder,
  removeToken,
  rescheduleOverdue,
  setDueDates,
  tagNamesQuery,
  tokenEditInWords,
  type TokenName,
  tokensCarriedBy,
} from "@/core";
import { dueWords } from "@/core/domain/dates/words";
import { useOpenTask } from "../navigation/use-open-task";
import { useCommand } from "./use-command";
import { NO_DUE_DATE, useDuePicker } from "./use-due-picker";
import { useKeywordLimit } from "./use-keyword-limit";

/** Each asks what it needs to, is one undo step however many tasks it changes, and resolves to whether it was done. */
export interface BulkActions {
  /** `current` is given for a single task. */
  setDue(ids: readonly string[], current?: Due | null): Promise<boolean>;
  moveToDay(ids: readonly string[]): Promise<boolean>;
  duplicate(ids: readonly string[]): Promise<boolean>;
  rescheduleOverdue(which?: "all" | "long"): Promise<boolean>;
  /** Those of `carried` show as chosen, and choosing one again takes it off. */
  addToken(ids: readonly string[], carried?: readonly TokenName[]): Promise<boolean>;
  removeToken(ids: readonly string[]): Promise<boolean>;
  /** `nested` says that one of them may be a subtask, and offers the top level. */
  moveUnder(ids: readonly string[], nested: boolean): Promise<boolean>;
}

const PARENTS_SHOWN = 7;
const NAMES_SHOWN = { keyword: 10, tag: 4 };

export function useBulkActions(): BulkActions {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const toast = useToast();
  const { run } = useCommand();
  const pickDue = useDuePicker();
  const keywordLimit = useKeywordLimit();
  const openTask = useOpenTask();
  const dueReport = (count: number, due: string) => {
    if (due === NO_DUE_DATE) return count === 1 ? "Due date removed" : `${countOf(count, "task")} without a due date`;
    return `${count === 1 ? "Due" : `${countOf(count, "task")} due`} ${dueWords(due, dayOf(workspace.now()))}`;
  };
  const takeOff = async (ids: readonly string[], token: TokenName) =>
    !!(await run(removeToken(workspace, ids, token), (edited) =>
      tokenEditInWords(`${withSigil(token)} removed from`, edited),
    ));

  async function findTokens(typed: string, isCarried: (token: TokenName) => boolean) {
    const name = typedName(typed);
    const known = {
      keyword: namesByElevation(workspace.database.keywords),
      tag: await workspace.read(tagNamesQuery.run),
    };
    const kinds = (["keyword", "tag"] satisfies TokenKind[]).filter(
      (kind) => !/^\s*[@#]/.test(typed) || typed.trim().startsWith(SIGILS[kind]),
    );
    const exact = name === "" ? [] : kinds.map((kind) => ({ kind, name: checkedName(name, kind) }));
    const carriedFirst = (kind: TokenKind) =>
      known[kind].sort((a, b) => Number(isCarried({ kind, name: b })) - Number(isCarried({ kind, name: a })));
    const similar = kinds.flatMap((kind) =>
      suggestNames(name, carriedFirst(kind), NAMES_SHOWN[kind]).map((other) => ({ kind, name: other })),
    );
    const isNew = (token: TokenName) => !known[token.kind].includes(token.name);
    return [...exact.filter((token) => !isNew(token)), ...similar, ...exact.filter(isNew)].map((value) => ({
      label: withSigil(value),
      selected: isCarried(value) || undefined,
      detail: isNew(value) ? `New ${value.kind}` : undefined,
      value,
    }));
  }

  async function parentOptions(query: string, ids: readonly string[], nested: boolean) {
    const rows = await findParents(workspace, ids, query, PARENTS_SHOWN);
    return [
      ...(nested && query === "" ? [{ label: "Top level", icon: ArrowUpLeft, value: { id: null, text: "" } }] : []),
      ...rows.map(({ id, text, parent, subtasks }) => ({
        label: text,
        note: parent ? `under ${shortened(parent.text)}` : undefined,
        detail: subtasks.total > 0 ? countOf(subtasks.total, "subtask") : undefined,
        value: { id, text },
      })),
    ];
  }

  return {
    async setDue(ids, current) {
      // Only the day is passed, since the command decides whether each time of day can be kept.
      const due = await pickDue({ current: current && dayOf(parseDue(current)), removable: current !== null });
      if (due === null) return false;
      return !!(await run(setDueDates(workspace, ids, due === NO_DUE_DATE ? null : due), ({ count }) =>
        dueReport(count, due),
      ));
    },
    async moveToDay(ids) {
      const day = await pickDue({ title: "Move to another day" });
      return (
        day !== null &&
        !!(await run(moveToDay(workspace, ids, day), `Moved to ${dueWords(day, dayOf(workspace.now()))}`))
      );
    },
    duplicate: async (ids) =>
      !!(await run(duplicateTasks(workspace, ids), ({ ids: [copy, ...others] }) =>
        copy !== undefined && others.length === 0
          ? { message: "Duplicated", actions: [{ label: "Open", onPress: () => openTask(copy) }] }
          : `${countOf(others.length + 1, "task")} duplicated`,
      )),
    async rescheduleOverdue(which = "all") {
      const due = await pickDue({ title: `Reschedule ${which} overdue` });
      return (
        due !== null && !!(await run(rescheduleOverdue(workspace, due, which), ({ count }) => dueReport(count, due)))
      );
    },
    async addToken(ids, carried = []) {
      const isCarried = (wanted: TokenName) => carried.map(withSigil).includes(withSigil(wanted));
      const token = await dialog.find<TokenName>({
        title: carried.length > 0 ? "Add or remove a keyword or tag" : "Add a keyword or tag",
        label: "@keyword or #tag",
        find: (typed) => findTokens(typed, isCarried),
      });
      if (!token) return false;
      if (isCarried(token)) return takeOff(ids, token);
      const added = await run(addToken(workspace, ids, token), (edited) =>
        tokenEditInWords(`${withSigil(token)} added to`, edited),
      );
      keywordLimit.offer(added?.untracked ?? []);
      return !!added;
    },
    async removeToken(ids) {
      const carried = await tokensCarriedBy(workspace, ids).catch(() => []);
      if (carried.length === 0) toast.show("These tasks have no keyword or tag");
      const options = carried.map((value) => ({
        label: withSigil(value),
        detail: countOf(value.count, "task"),
        value,
      }));
      const token = carried.length > 0 && (await dialog.choose({ title: "Remove a keyword or tag", options }));
      return !!token && takeOff(ids, token);
    },
    async moveUnder(ids, nested) {
      const parent = await dialog.find<{ id: string | null; text: string }>({
        title: "Move under…",
        label: "Find a task",
        find: (typed) => parentOptions(typed, ids, nested),
      });
      if (!parent) return false;
      const report = parent.id === null ? "Moved to the top level" : "Moved under another task";
      return !!(await run(moveUnder(workspace, ids, parent.id), { message: report, detail: parent.text.slice(0, 80) }));
    },
  };
}
