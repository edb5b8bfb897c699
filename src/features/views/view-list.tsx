import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Bookmark from "lucide-react-native/icons/bookmark";
import { useState } from "react";
import { View } from "react-native";
import { goTo } from "@/components/navigation/go-to";
import { filterWords } from "@/components/filter-words";
import { useCommand } from "@/components/commands/use-command";
import type { SavedView } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useEntitlement } from "@/runtime/use-entitlement";
import {
  ListRow,
  LONG_PRESS_MS,
  makeStyles,
  Menu,
  SortableList,
  space,
  useLift,
  WindowedList,
  type MenuItem,
} from "@/ui";
import { moveView } from "@/core";
import { ReadOnlyNotice } from "./read-only-notice";
import { useViewActions } from "./use-view-actions";

export function ViewList({ views: stored }: { views: SavedView[] }) {
  const workspace = useWorkspace();
  const { run } = useCommand();
  const { pro } = useEntitlement();
  const actionsOf = useViewActions();
  // A dropped row keeps its new place until the committed order has been read.
  const [dropped, setDropped] = useState<{ over: SavedView[]; views: SavedView[] } | null>(null);
  const views = dropped?.over === stored ? dropped.views : stored;

  const move = async (from: number, to: number) => {
    const moved = views[from];
    if (!moved || from === to) return;
    const others = views.filter((view) => view !== moved);
    setDropped({ over: stored, views: [...others.slice(0, to), moved, ...others.slice(to)] });
    if (!(await run(moveView(workspace, moved.id, to)))) setDropped(null);
  };

  const list = {
    label: "Saved views",
    count: views.length,
    rowKey: (index: number) => views[index]?.id,
    renderRow: (index: number) => {
      const view = views[index];
      const moves = [
        { label: "Move up", icon: ArrowUp, disabled: index === 0, onPress: () => void move(index, index - 1) },
        {
          label: "Move down",
          icon: ArrowDown,
          disabled: index === views.length - 1,
          onPress: () => void move(index, index + 1),
        },
      ];
      return view && <ViewRow view={view} actions={() => actionsOf(view, moves)} />;
    },
  };
  if (!pro) return <WindowedList {...list} header={<ReadOnlyNotice />} />;
  return <SortableList {...list} onLift={() => undefined} onDrop={(from, to) => void move(from, to)} />;
}

function ViewRow({ view, actions }: { view: SavedView; actions: () => MenuItem[] }) {
  const styles = useStyles();
  const lift = useLift();
  return (
    <View style={styles.row}>
      <ListRow
        icon={Bookmark}
        title={view.name}
        subtitle={filterWords(view.filter)}
        onPress={() => goTo(`/views/${view.id}`)}
        onLongPress={lift}
        delayLongPress={LONG_PRESS_MS}
        trailing={<Menu label={`Actions for ${view.name}`} title={view.name} items={actions} />}
        style={styles.body}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.line },
  body: { paddingLeft: space.gutter, paddingVertical: space.md },
}));
