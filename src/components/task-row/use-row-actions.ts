import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import AtSign from "lucide-react-native/icons/at-sign";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import ListFilter from "lucide-react-native/icons/list-filter";
import Moon from "lucide-react-native/icons/moon";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipForward from "lucide-react-native/icons/skip-forward";
import SquareCheck from "lucide-react-native/icons/square-check";
import Star from "lucide-react-native/icons/star";
import StarOff from "lucide-react-native/icons/star-off";
import Sun from "lucide-react-native/icons/sun";
import Trash from "lucide-react-native/icons/trash";
import type { TaskRow } from "@/core/domain/records/task-row";
import { findTokens, SIGILS } from "@/core/domain/text/tokens";
import type { MenuItem } from "@/ui";
import { useSelection, type ShownList } from "../lists/selection";
import { showToken } from "../navigation/show-token";
import { useBulkActions } from "../commands/use-bulk-actions";
import type { Moves } from "../commands/use-moves";
import { useShare } from "../commands/use-share";
import { useTaskActions } from "../commands/use-task-actions";

export type RowActionName =
  | "toggle"
  | "plan"
  | "unplan"
  | "day"
  | "due"
  | "keyword"
  | "duplicate"
  | "share"
  | "snooze"
  | "wake"
  | "skip"
  | "top"
  | "up"
  | "down"
  | "filter"
  | "nest"
  | "select"
  | "remove";

export interface RowAction extends MenuItem {
  name: RowActionName;
  onPress: () => Promise<unknown>;
}

/** How a list moves its rows, whether or not that teaches. */
export type RowMoves = { [Name in "past" | "nudge" | "toTop"]: (...move: Parameters<Moves[Name]>) => Promise<unknown> };

export type ActionsOf = (row: TaskRow, moves: RowMoves | undefined, list: ShownList | undefined) => RowAction[];

/** All that can be done to a row. Its menu, swipes, keys and screen-reader actions each draw on this one list. */
export function useRowActions(): ActionsOf {
  const tasks = useTaskActions();
  const bulk = useBulkActions();
  const sharing = useShare();
  const selection = useSelection();
  return (row, moves, list) => {
    const { id } = row;
    const actions: RowAction[] = [];
    const offer = (name: RowActionName, label: string, icon: RowAction["icon"], act: () => unknown) =>
      actions.push({ name, label, icon, destructive: name === "remove", onPress: async () => act() });

    if (row.deletedAt !== null) {
      offer("toggle", "Restore", RotateCcw, () => tasks.restore([id]));
      return actions;
    }
    if (row.status === "done") {
      offer("toggle", "Reopen", RotateCcw, () => tasks.reopen(id));
    } else {
      offer("toggle", "Complete", Check, () => tasks.complete([id]));
      if (row.inToday !== "planned") offer("plan", "Do today", Star, () => tasks.plan([id]));
      if (row.inToday && row.inToday !== "due") offer("unplan", "Remove from Today", StarOff, () => tasks.unplan([id]));
      if (list?.sections === "schedule") offer("day", "Move to another day", CalendarDays, () => bulk.moveToDay([id]));
      offer("due", "Due date", Calendar, () => bulk.setDue([id], row.dueAt));
      offer("keyword", "Keyword", AtSign, () => bulk.addToken([id], findTokens(row.text)));
      offer("snooze", "Snooze", Moon, () => tasks.snooze([id]));
      if (row.asleepUntil !== null) offer("wake", "Wake now", Sun, () => tasks.wake([id]));
      if (row.repeat !== null) offer("skip", "Skip this one", SkipForward, () => tasks.skip(id));
    }
    if (moves) {
      offer("top", "Move to top", ArrowUpToLine, () => moves.toTop(id));
      offer("up", "Move up", ArrowUp, () => moves.nudge(id, "up"));
      offer("down", "Move down", ArrowDown, () => moves.nudge(id, "down"));
    }
    offer("nest", "Move under…", CornerDownRight, () => bulk.moveUnder([id], row.parent !== null));
    offer("duplicate", "Duplicate", CopyPlus, () => bulk.duplicate([id]));
    offer("share", sharing.label, sharing.icon, () => sharing.share([id]));
    offer("select", "Select", SquareCheck, () => selection.toggle(id, list));
    const [token] = findTokens(row.text);
    if (token) offer("filter", `Show only ${SIGILS[token.kind]}${token.name}`, ListFilter, () => showToken(token));
    offer("remove", "Delete", Trash, () => tasks.remove([id]));
    return actions;
  };
}
