import { useNavigation } from "expo-router";
import SearchIcon from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { filterWords } from "@/components/filter-words";
import { SelectableRows } from "@/components/lists/selectable-rows";
import { TaskRowView } from "@/components/task-row/task-row-view";
import { NO_FILTER, withTypedTokens } from "@/core/domain/records/filter";
import { namesByElevation } from "@/core/domain/ranking/keywords";
import type { Filter } from "@/core/domain/records/records";
import { MAX_TEXT } from "@/core/domain/records/task-input";
import { withCommas } from "@/core/domain/text/wording";
import { useLiveQuery } from "@/runtime/use-live-query";
import { usePaged } from "@/runtime/use-paged";
import { useKeywords } from "@/runtime/use-workspace-state";
import {
  Button,
  Empty,
  Failed,
  IconButton,
  Loading,
  Screen,
  space,
  TextField,
  useWide,
  WindowedList,
  type WindowedListHandle,
} from "@/ui";
import { useStableCallback } from "@/use-stable-callback";
import { matchCountQuery, searchQuery, tagNamesQuery } from "@/core";
import { FilterChips } from "./filter-chips";
import { SaveViewButton } from "./save-view-button";
import { bestGuess, finished, halfTypedIn, type KnownNames } from "./typed-filter";
import { useAddressFilter } from "./use-address-filter";

const isBlank = (filter: Filter): boolean => filterWords(filter) === filterWords(NO_FILTER);

export function SearchScreen() {
  const field = useRef<TextInput>(null);
  const list = useRef<WindowedListHandle>(null);
  const { filter: typed, setFilter, flush, isSettled } = useAddressFilter();
  const known = { keyword: namesByElevation(useKeywords()), tag: useLiveQuery(tagNamesQuery).data ?? [] };
  const half = useHalfTyped(typed, known, isSettled);
  const filter = withTypedTokens(bestGuess(typed, half));
  const { paged, count, countWords } = useResults(filter, isSettled);

  // In a phone's browser the keyboard would hide the chips and the tabs, each time that this screen shows again.
  const wide = useWide();
  const navigation = useNavigation();
  const takeFocus = useEffectEvent(() => wide && navigation.isFocused() && field.current?.focus());
  useEffect(() => void takeFocus(), []);

  const change = useStableCallback((next: Filter) => {
    setFilter(next);
    paged.onRangeChange({ start: 0, end: 0 });
    if (count > 0) list.current?.scrollToIndex(0);
  });
  const clearText = () => {
    change({ ...typed, query: "" });
    field.current?.focus();
  };

  return (
    <Screen title="Search" subtitle={countWords} actions={<SaveViewButton filter={filter} />}>
      <TextField
        ref={field}
        label="Search"
        hideLabel
        autoFocus={process.env.EXPO_OS !== "web" && isBlank(typed)}
        placeholder="Words, @keywords or #tags"
        icon={SearchIcon}
        value={typed.query}
        maxLength={MAX_TEXT}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={!half && !wide}
        onChangeText={(query) => change({ ...typed, query })}
        onSubmitEditing={() => half?.likeliest && change(finished(typed, half, half.likeliest))}
        onBlur={flush}
        trailing={typed.query !== "" && <IconButton label="Clear text" icon={X} size={18} onPress={clearText} />}
        containerStyle={styles.field}
      />
      {paged.error ? (
        <Failed message={paged.error.message} onRetry={paged.retry} />
      ) : (
        <SelectableRows readRows={paged.readRows} filter={filter}>
          <WindowedList
            ref={list}
            label="Search results"
            count={count}
            rowKey={(index) => paged.rowAt(index)?.id}
            renderRow={(index) => {
              const row = paged.rowAt(index);
              return row && <TaskRowView row={row} showParent />;
            }}
            onRangeChange={paged.onRangeChange}
            header={<FilterChips filter={typed} known={known} half={half} onChange={change} />}
            footer={
              paged.total === undefined ? (
                <Loading />
              ) : count === 0 ? (
                <NoResults filter={filter} onClear={() => change(NO_FILTER)} />
              ) : null
            }
          />
        </SelectableRows>
      )}
    </Screen>
  );
}

/** `@desk` is not taken for the start of `@desktop` if a task's notes have it as it stands. */
function useHalfTyped(typed: Filter, known: KnownNames, isSettled: boolean) {
  const half = halfTypedIn(typed, known);
  const mayBeWhole = !!half?.likeliest && !half.token.excluded;
  const asItStands = useLiveQuery(matchCountQuery({ filter: typed }), { enabled: mayBeWhole && isSettled }).data;
  return mayBeWhole && asItStands ? { ...half, likeliest: undefined } : half;
}

/** Rows come first. A long result is counted only once they are there and the typing has paused. */
function useResults(filter: Filter, isSettled: boolean) {
  const paged = usePaged((range) => searchQuery({ filter }, range));
  const { page, total = 0 } = paged;
  const hasMore = page !== undefined && total > page.offset + page.rows.length;
  const counted = useLiveQuery(matchCountQuery({ filter }), { enabled: hasMore && isSettled }).data;
  const count = hasMore ? Math.max(counted ?? 0, total) : total;
  const figure =
    hasMore && counted === undefined ? `${withCommas(total - 1)}+` : withCommas(hasMore ? (counted ?? 0) : total);
  return { paged, count, countWords: total === 0 ? undefined : figure };
}

function NoResults({ filter, onClear }: { filter: Filter; onClear: () => void }) {
  if (isBlank(filter)) {
    return (
      <Empty
        icon={SearchIcon}
        title="Nothing to search yet"
        message="Once you add tasks, you can find them here by their words and notes."
      />
    );
  }
  return (
    <Empty icon={SearchIcon} title="No tasks match" message={filterWords(filter)}>
      <Button label="Clear search" onPress={onClear} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.sm },
});
