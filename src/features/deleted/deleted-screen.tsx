import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";
import { useTaskActions } from "@/components/commands/use-task-actions";
import { DayHeading, DayList } from "@/components/lists/day-list";
import { parseDue } from "@/core/domain/dates/due";
import { countOf, withCommas } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { usePaged } from "@/runtime/use-paged";
import { useToday } from "@/runtime/use-workspace-state";
import { Button, Empty, makeStyles, Screen, space } from "@/ui";
import { deletedIdsQuery, deletedQuery, KEEP_DELETED_DAYS } from "@/core";
import { DeletedRowView } from "./deleted-row-view";

const NONE: ReadonlySet<string> = new Set();

export function DeletedScreen() {
  const styles = useStyles();
  const workspace = useWorkspace();
  const actions = useTaskActions();
  const paged = usePaged(deletedQuery);
  const today = useToday();
  const [selected, setSelected] = useState(NONE);

  const timeLeft = (day: string) => {
    const days = KEEP_DELETED_DAYS - Math.max(0, differenceInCalendarDays(parseDue(today), parseDue(day)));
    return days > 0 ? `${countOf(days, "day")} left` : "Last day";
  };
  const select = (id: string, isSelected: boolean) =>
    setSelected((ids) => new Set(isSelected ? [...ids, id] : [...ids].filter((other) => other !== id)));
  const selectAll = async () => setSelected(new Set(await workspace.read(deletedIdsQuery.run)));
  const restoreOne = async (id: string) => (await actions.restore([id])) && select(id, false);
  const restoreSelected = async () => (await actions.restore([...selected])) && setSelected(NONE);

  const footer = (
    <View style={styles.footer}>
      <Button variant="plain" label="Select all" onPress={() => void selectAll()} />
      {selected.size > 0 && (
        <>
          <Button variant="quiet" label="Cancel" onPress={() => setSelected(NONE)} style={styles.cancel} />
          <Button
            variant="primary"
            label={`Restore ${withCommas(selected.size)}`}
            onPress={() => void restoreSelected()}
          />
        </>
      )}
    </View>
  );
  return (
    <Screen title="Recently deleted" footer={!!paged.total && footer}>
      <DayList
        label="Recently deleted"
        paged={paged}
        renderHeading={(day) => <DayHeading day={day} detail={timeLeft(day)} />}
        renderRow={(row) => (
          <DeletedRowView
            row={row}
            isSelected={selected.has(row.id)}
            onSelect={(isSelected) => select(row.id, isSelected)}
            onRestore={() => void restoreOne(row.id)}
          />
        )}
        empty={
          <Empty
            icon={Trash}
            title="Nothing deleted"
            message={`A task that you delete waits here for ${KEEP_DELETED_DAYS} days, in case you want it back.`}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.xs,
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  cancel: { marginLeft: "auto" },
}));
