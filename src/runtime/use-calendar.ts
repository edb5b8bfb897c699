import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { type Calendar, loadCalendar } from "@/domain/load-calendar";

import { useWorkspace } from "./provider";

/** Time for the first rows, once read, to be drawn. */
const AFTER_FIRST_READ_MS = 250;

/** Typed dates and repeats, once their code has loaded: just after the first row, or at once if `isNeeded`. */
export function useCalendar(isNeeded: boolean): Calendar | undefined {
  const workspace = useWorkspace();
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    let isWanted = true;
    const wait = async () => {
      if (isWanted) timer = setTimeout(() => setSettled(true), AFTER_FIRST_READ_MS);
    };
    // The read only waits for its turn, and fails only once the app has closed.
    let timer = setTimeout(() => void workspace.read(wait).catch(() => undefined));
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [workspace]);
  return useQuery({
    queryKey: ["calendar"],
    queryFn: loadCalendar,
    enabled: isNeeded || isSettled,
    structuralSharing: false,
  }).data;
}
