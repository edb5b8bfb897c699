import { useNavigation } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { fromParams, toParams, type FilterParams } from "@/components/navigation/filter-address";
import { useRenamesFollowed } from "@/components/navigation/use-renames-followed";
import { NO_FILTER } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";

/** A new address renders every navigator again, so it waits for a pause in the typing. */
const PAUSE_MS = 250;

const keyOf = (filter: Filter): string => JSON.stringify(toParams(filter));

export interface AddressFilter {
  filter: Filter;
  setFilter: (filter: Filter) => void;
  /** Writes the address now. Call it before leaving, so that Back finds the same search. */
  flush: () => void;
  /** Whether the address has caught up with the typing. */
  isSettled: boolean;
}

/** The search, kept in the address. A link replaces it; a bare `/search`, as from the sidebar, leaves it as it was. */
export function useAddressFilter(): AddressFilter {
  const navigation = useNavigation<{ setParams: (params: FilterParams) => void }>();
  // Not useLocalSearchParams, which decodes a second time, and so would turn a typed "%25" into "%".
  const params: FilterParams = useRoute().params ?? {};
  const addressed = fromParams(params);
  // An address with `due=any` must count as different from one with no filter, though both match the same tasks.
  const address = keyOf(addressed) + (params.due === "any" ? "any" : "");
  const [filter, setFilter] = useState(addressed);
  const [seen, setSeen] = useState(address);
  const [written, setWritten] = useState<string | null>(null);
  if (address !== seen) {
    setSeen(address);
    setWritten(null);
    if (address !== written && address !== keyOf(NO_FILTER)) setFilter(addressed);
  }

  const wanted = keyOf(filter);
  const write = (next: Filter) => {
    if (keyOf(next) === address) return;
    setWritten(keyOf(next));
    navigation.setParams(toParams(next));
  };
  const writeAfterPause = useEffectEvent(() => write(filter));
  useEffect(() => {
    if (wanted === address) return;
    const timer = setTimeout(() => writeAfterPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted, address]);

  return {
    filter: useRenamesFollowed(filter),
    setFilter: (next) => {
      setFilter(next);
      const isTyping = next.query !== filter.query;
      if (!isTyping) write(next);
    },
    flush: () => write(filter),
    isSettled: wanted === address,
  };
}
