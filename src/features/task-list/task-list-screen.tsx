import { useNavigation } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AddField, type AddFieldHandle } from "@/components/quick-add/add-field";
import { RankedList, useRanked, type RankedListHandle } from "@/components/lists/ranked-list";
import { FoldedTasks } from "@/components/lists/folded-tasks";
import { ListActions } from "@/components/lists/list-actions";
import { useShare } from "@/components/commands/use-share";
import { useRenamesFollowed } from "@/components/navigation/use-renames-followed";
import { AWAKE, type ListFilter, NO_FILTER, TASK_LIST, withToken } from "@/core/domain/records/filter";
import { normalName, SIGILS } from "@/core/domain/text/tokens";
import { withCommas } from "@/core/domain/text/wording";
import { useWorkspaceState } from "@/runtime/use-workspace-state";
import { Chip, Screen, space } from "@/ui";
import { rankedQuery } from "@/core";
import { NoTasks } from "./no-tasks";
import { OtherCarriers } from "./other-carriers";
import { SortOutSheet } from "./sort-out-sheet";
import { useBanner } from "./use-banner";
import { useLanding } from "./use-landing";

type Params = { keyword?: string; tag?: string; add?: string };

export function TaskListScreen() {
  const { keyword, tag, add }: Params = useRoute().params ?? {};
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const kind = keyword ? "keyword" : "tag";
  const addressed = normalName(String(keyword ?? tag ?? ""));
  const carrying = useRenamesFollowed(addressed === "" ? NO_FILTER : withToken(NO_FILTER, kind, addressed));
  const name = carrying.keywordIds[0] ?? addressed;
  const token = name === "" ? undefined : SIGILS[kind] + name;
  const showsParked = useWorkspaceState(({ database }) => !!keyword && !!database.keywords.byName.get(name)?.parks);
  const filter = token ? withToken(showsParked ? AWAKE : TASK_LIST, kind, name) : TASK_LIST;
  const parked: ListFilter = { ...filter, parked: true };

  const paged = useRanked(null, filter);
  const list = useRef<RankedListHandle>(null);
  const field = useRef<AddFieldHandle>(null);
  const sharing = useShare();
  const onAdded = useLanding(list, filter);
  const [isSortingOut, setSortingOut] = useState(false);
  const banner = useBanner(paged.total ?? 0, () => setSortingOut(true));

  useEffect(() => {
    if (add === undefined) return;
    field.current?.focus(add);
    navigation.setParams({ add: undefined });
  }, [add, navigation]);

  return (
    <Screen
      title="Tasks"
      subtitle={paged.total ? `${withCommas(paged.total)} open` : undefined}
      actions={<ListActions items={[sharing.listItem((range) => rankedQuery(null, range, filter))]} />}
      footer={
        <>
          {!token && banner.aboveField}
          <AddField ref={field} label="Add a task" start={token && `${token} `} list={{ filter }} onAdded={onAdded} />
        </>
      }
    >
      {token && (
        <View style={styles.filter}>
          <Chip
            label={token}
            removeLabel="Show all tasks"
            onRemove={() => navigation.setParams({ keyword: undefined, tag: undefined })}
          />
        </View>
      )}
      <RankedList
        key={token}
        ref={list}
        paged={paged}
        filter={filter}
        label="Tasks"
        header={token ? null : banner.aboveList}
        footer={
          <>
            {paged.total === 0 && <NoTasks token={token} parked={parked} />}
            {token && <OtherCarriers filter={carrying} isListEmpty={paged.total === 0} />}
            {!token && banner.lastLine}
            {!showsParked && (
              <FoldedTasks label="Parked" words="parked" queryFor={(range) => rankedQuery(null, range, parked)} />
            )}
          </>
        }
      />
      {isSortingOut && <SortOutSheet onClose={() => setSortingOut(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.gutter } });
