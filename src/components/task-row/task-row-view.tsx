import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Moon from "lucide-react-native/icons/moon";
import { memo, use, useState, type ReactNode } from "react";
import type { GestureResponderEvent } from "react-native";
import type { TaskRow } from "@/core/domain/records/task-row";
import { readableText } from "@/core/domain/text/shown-links";
import { useToday } from "@/runtime/use-workspace-state";
import {
  Checkbox,
  DENSE_TARGET,
  Icon,
  LONG_PRESS_MS,
  makeStyles,
  PlainPressable,
  PlainView,
  radius,
  space,
  Swipeable,
  TARGET,
  Touchable,
  useLift,
  useTheme,
  type Anchor,
} from "@/ui";
import { NextSubtask } from "./next-subtask";
import { useRowKeys } from "./row-keys";
import { useRowTools } from "./row-tools";
import { ScoreMark } from "./score-mark";
import { ListIdsContext, useSelected, useSelection } from "../lists/selection";
import { showToken } from "../navigation/show-token";
import { factsOf, TaskFacts, type FactOptions } from "./task-facts";
import { TokenText } from "./token-text";
import { useOpenTaskId } from "../navigation/use-open-task";
import type { RowActionName, RowMoves } from "./use-row-actions";

export interface TaskRowViewProps extends FactOptions {
  row: TaskRow;
  /** Takes the place of the score and the menu. */
  trailing?: ReactNode;
  /** Given in a list where the row can be moved. */
  moves?: RowMoves;
  /** Tinted, as when it has just been pointed out. */
  highlighted?: boolean;
  /** Replaces opening the task in the usual way. */
  onOpen?: (id: string) => void;
}

/** A longer text would fill a phone's screen, so its row shows only the start. */
const LONG_TEXT = 200;

export const TaskRowView = memo(function TaskRowView({
  row,
  showParent,
  onToday,
  underItsDay,
  reason,
  trailing,
  moves,
  highlighted,
  onOpen,
}: TaskRowViewProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { actionsOf, openMenu, openTask, dense } = useRowTools();
  const lift = useLift();
  const isOpenBeside = useOpenTaskId() === row.id;
  const [isPressed, setPressed] = useState(false);
  const today = useToday();
  const selection = useSelection();
  const list = use(ListIdsContext);
  const actions = () => actionsOf(row, moves, list);
  const isSelected = useSelected((ids) => (ids.size > 0 ? ids.has(row.id) : null));
  const isSelecting = isSelected !== null;
  const isMarked = isSelected ?? (highlighted || isOpenBeside);
  const isLive = row.deletedAt === null;
  const isOpen = isLive && row.status === "open";
  const listsSubtask = onToday ? !!row.nextSubtask?.inToday : showParent;
  const next = isOpen && !listsSubtask ? row.nextSubtask : null;

  // The tick shows from the press on, until the row has been read again or the completion is called off.
  const [ticked, setTicked] = useState<TaskRow | null>(null);
  const isTicked = ticked === row;
  if (ticked && !isTicked) setTicked(null);

  const perform = (wanted: string) => {
    const doing = actions()
      .find(({ name }) => name === wanted)
      ?.onPress();
    if (wanted !== "toggle" || !isOpen) return doing;
    setTicked(row);
    return doing?.then((done) => done || setTicked(null));
  };
  const swipe = (name: RowActionName, icon: typeof Check, color: string) =>
    isOpen && !isSelecting
      ? { color, content: <Icon icon={icon} size={22} color="onAccent" />, onSwipe: () => perform(name) }
      : undefined;
  const showMenu = (at?: Anchor) => void openMenu(readableText(row.text), actions(), at);
  const keys = useRowKeys({ id: row.id, perform, showMenu });
  // After the last hook, or the compiler would not keep these between renders.
  const facts = factsOf(row, today, { showParent, onToday, underItsDay, reason });

  const press = (event?: GestureResponderEvent) => {
    const { shiftKey, ctrlKey, metaKey } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
    if (isLive && shiftKey) void selection.extendTo(row.id, list);
    else if (isLive && (isSelecting || ctrlKey || metaKey)) selection.toggle(row.id, list);
    else (onOpen ?? openTask)(row.id);
  };

  return (
    <Swipeable
      leaving={isTicked}
      right={swipe("toggle", Check, colors.accent)}
      left={swipe("snooze", Moon, colors.attention)}
    >
      <PlainView
        {...keys}
        data-feedback={isMarked ? undefined : "row"}
        style={[styles.row, isPressed && styles.pressed, isMarked && styles.marked]}
      >
        {isLive && isSelecting && (
          <Checkbox
            shape="square"
            label={`Select ${row.text}`}
            checked={isSelected}
            onChange={() => press()}
            style={dense && styles.denseCheck}
          />
        )}
        {isLive && !isSelecting && (
          <Checkbox
            label={`Complete ${row.text}`}
            checked={isTicked || row.status === "done"}
            onChange={() => perform("toggle")}
            style={dense && styles.denseCheck}
          />
        )}
        <PlainPressable
          role="button"
          aria-label={[readableText(row.text), ...facts.map(({ spoken }) => spoken)].join(", ")}
          accessibilityActions={
            process.env.EXPO_OS === "web" ? undefined : actions().map(({ name, label }) => ({ name, label }))
          }
          onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName)}
          data-opens=""
          onPress={press}
          onLongPress={lift}
          delayLongPress={LONG_PRESS_MS}
          onPressIn={() => setPressed(true)}
          onPressOut={() => setPressed(false)}
          style={[styles.body, dense && styles.denseBody, !isLive && styles.bodyAlone]}
        >
          <TokenText
            text={row.text}
            color={isOpen && !isTicked && row.asleepUntil === null ? "text" : "dim"}
            numberOfLines={row.text.length > LONG_TEXT ? 5 : undefined}
            style={[styles.text, dense && styles.denseText]}
            inert={isSelecting}
            onTokenPress={isLive && !isSelecting ? showToken : undefined}
          />
          <TaskFacts facts={facts} beside={dense} />
        </PlainPressable>
        {trailing ? (
          <PlainView style={dense && styles.denseTrailing}>{trailing}</PlainView>
        ) : (
          <Touchable
            aria-label={`Actions for ${row.text}`}
            aria-haspopup="dialog"
            onPress={(event) => showMenu(pointOf(event))}
            data-on-hover=""
            style={[styles.menu, dense && styles.denseMenu]}
          >
            {dense && !onToday && row.score !== null && (row.parent === null || row.score !== 0) && (
              <ScoreMark score={row.score} />
            )}
            <Icon icon={Ellipsis} size={16} color="outline" />
          </Touchable>
        )}
        {next && <NextSubtask key={next.id} subtask={next} disabled={isSelecting} onPress={press} />}
      </PlainView>
    </Swipeable>
  );
});

/** Where a press was. A key press is nowhere. */
function pointOf(event: GestureResponderEvent | undefined): Anchor | undefined {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : undefined;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    marginHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  marked: { backgroundColor: colors.softAccent },
  body: {
    flex: 1,
    alignSelf: "stretch",
    // Right-to-left text too stays beside its checkbox and above its date.
    alignItems: "flex-start",
    paddingVertical: 11,
    paddingLeft: 3,
    borderRadius: radius.sm,
    outlineOffset: -2,
  },
  bodyAlone: { paddingLeft: space.md },
  text: { maxWidth: "100%" },
  menu: {
    minWidth: TARGET,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    paddingRight: 14,
    borderRadius: radius.sm,
  },
  denseCheck: { height: DENSE_TARGET, width: DENSE_TARGET, marginHorizontal: 5 },
  // The facts share the title's line while both fit.
  denseBody: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.md,
    paddingVertical: 6,
    // Room for the focus ring.
    marginLeft: -5,
    paddingLeft: space.sm,
    paddingRight: space.sm,
  },
  denseText: { fontSize: 15, marginRight: "auto" },
  denseMenu: { minHeight: DENSE_TARGET, minWidth: 62 },
  denseTrailing: { marginVertical: (DENSE_TARGET - TARGET) / 2 },
}));
