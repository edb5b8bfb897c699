import AtSign from "lucide-react-native/icons/at-sign";
import Calendar from "lucide-react-native/icons/calendar";
import Check from "lucide-react-native/icons/check";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eraser from "lucide-react-native/icons/eraser";
import ListChecks from "lucide-react-native/icons/list-checks";
import Moon from "lucide-react-native/icons/moon";
import Star from "lucide-react-native/icons/star";
import StarOff from "lucide-react-native/icons/star-off";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { BackHandler, useWindowDimensions, View } from "react-native";
import { useSelected, useSelection } from "@/components/lists/selection";
import { useBulkActions } from "@/components/commands/use-bulk-actions";
import { useShare } from "@/components/commands/use-share";
import { useTaskActions } from "@/components/commands/use-task-actions";
import { withCommas } from "@/core/domain/text/wording";
import { IconButton, makeStyles, radius, space, TARGET, Text, useMenu, type Glyph } from "@/ui";
import { useKeyDown } from "./keys/use-key-down";

const COUNT_WIDTH = 76;

/** What can be done to the selected tasks. The selection ends with the screen that it was made on. */
export function SelectionBar() {
  const selection = useSelection();
  useEffect(() => {
    // On a native stack, the screen that this one covers stays mounted.
    selection.clear();
    return () => selection.clear();
  }, [selection]);
  return useSelected((ids) => ids.size > 0) && <Bar />;
}

function Bar() {
  const styles = useStyles();
  const selection = useSelection();
  const count = useSelected((ids) => ids.size);
  const tasks = useTaskActions();
  const bulk = useBulkActions();
  const sharing = useShare();
  const { width, fontScale } = useWindowDimensions();
  // Two more always show: one stops selecting, and one has all the actions.
  const roomForButtons = Math.max(0, Math.floor((width - 2 * space.md - COUNT_WIDTH * fontScale) / TARGET) - 2);
  const openMenu = useMenu();

  const item = (label: string, icon: Glyph, act: (ids: string[]) => Promise<boolean>) => ({
    label,
    icon,
    onPress: () => void act([...selection.ids]).then((done) => done && selection.clear()),
  });
  const complete = item("Complete", Check, tasks.complete);
  const plan = item("Do today", Star, tasks.plan);
  const snooze = item("Snooze", Moon, tasks.snooze);
  const setDue = item("Set due date", Calendar, bulk.setDue);
  const addToken = item("Add a keyword or tag", AtSign, bulk.addToken);
  const remove = { ...item("Delete", Trash, tasks.remove), destructive: true };
  const waysToSelectMore = () => {
    const { id, list } = selection.anchor ?? {};
    if (!list) return [];
    const select = (label: string, beside?: string) => ({
      label,
      icon: ListChecks,
      onPress: () => void selection.selectAll(list, beside),
    });
    return list.sections === "none"
      ? [select("Select all")]
      : [select("Select all in this section", id), select("Select the whole list")];
  };
  const showAll = () =>
    void openMenu(`${withCommas(count)} selected`, [
      ...waysToSelectMore(),
      complete,
      plan,
      item("Remove from Today", StarOff, tasks.unplan),
      snooze,
      setDue,
      addToken,
      item("Remove a keyword or tag", Eraser, bulk.removeToken),
      item("Move under…", CornerDownRight, (ids) => bulk.moveUnder(ids, true)),
      item("Duplicate", CopyPlus, bulk.duplicate),
      item(sharing.label, sharing.icon, sharing.share),
      remove,
    ]);

  useKeyDown(({ key, command, field, isHeld }) => {
    const keys: Record<string, (() => void) | undefined> = {
      x: complete.onPress,
      t: plan.onPress,
      s: snooze.onPress,
      d: setDue.onPress,
      l: addToken.onPress,
      Delete: remove.onPress,
      Backspace: remove.onPress,
      m: showAll,
    };
    const action = command || field ? undefined : keys[key];
    if (!isHeld) action?.();
    return !!action;
  });

  useEffect(() => {
    if (process.env.EXPO_OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      selection.clear();
      return true;
    });
    return () => back.remove();
  }, [selection]);

  return (
    <View role="toolbar" aria-label="Selected tasks" style={styles.bar}>
      <IconButton label="Stop selecting" icon={X} color="accent" onPress={() => selection.clear()} />
      <Text aria-live="polite" variant="label" weight="semibold" color="accent" numeric style={styles.count}>
        {withCommas(count)} selected
      </Text>
      {[complete, plan, snooze, setDue].slice(0, roomForButtons).map((action) => (
        <IconButton key={action.label} {...action} color="accent" />
      ))}
      <IconButton label="More actions" aria-haspopup="dialog" icon={Ellipsis} color="accent" onPress={showAll} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginHorizontal: space.md,
    marginVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.softAccent,
  },
  count: { flexGrow: 1 },
}));
