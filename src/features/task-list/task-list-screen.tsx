import { useNavigation } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AddField, type AddFieldHandle } from "@/components/quick-add/add-field";
import { RankedList, useRanked, type RankedListHandle } from "@/components/lists/ranked-list";
import { SyncBadge } from "@/components/sync-badge";
import { AWAKE, withToken } from "@/core/domain/records/filter";
import { normalName, SIGILS } from "@/core/domain/text/tokens";
import { withCommas } from "@/core/domain/text/wording";
import { Chip, Screen, space } from "@/ui";
import { AttentionStrip } from "./attention-strip";
import { HistoryMenu } from "./history-menu";
import { NoTasks } from "./no-tasks";
import { QuickStartOffer } from "./quick-start-offer";
import { useLanding } from "./use-landing";

type Params = { keyword?: string; tag?: string; add?: string };

export function TaskListScreen() {
  const { keyword, tag, add }: Params = useRoute().params ?? {};
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const kind = keyword ? "keyword" : "tag";
  const name = normalName(String(keyword ?? tag ?? ""));
  const token = name === "" ? undefined : SIGILS[kind] + name;
  const filter = token ? withToken(AWAKE, kind, name) : undefined;

  const paged = useRanked(null, filter);
  const list = useRef<RankedListHandle>(null);
  const field = useRef<AddFieldHandle>(null);
  const onAdded = useLanding(list, filter);

  useEffect(() => {
    if (add === undefined) return;
    field.current?.focus(add);
    navigation.setParams({ add: undefined });
  }, [add, navigation]);

  return (
    <Screen
      title="Tasks"
      subtitle={paged.total ? `${withCommas(paged.total)} open` : undefined}
      actions={
        <>
          <SyncBadge />
          <HistoryMenu />
        </>
      }
      footer={
        <AddField ref={field} label="Add a task" start={token && `${token} `} list={{ filter }} onAdded={onAdded} />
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
        header={
          token ? null : (
            <>
              <QuickStartOffer />
              <AttentionStrip />
            </>
          )
        }
        footer={paged.total === 0 ? <NoTasks token={token} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.gutter } });
