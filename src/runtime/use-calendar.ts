import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { type Calendar, loadCalendar } from "@/core/domain/dates/load-calendar";

/** Time for the first rows to be drawn. */
const AFTER_FIRST_ROWS_MS = 250;

/** Typed dates and repeats, once their code has loaded: just after the first row, or at once if `isNeeded`. */
export function useCalendar(isNeeded: boolean): Calendar | undefined {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), AFTER_FIRST_ROWS_MS);
    return () => clearTimeout(timer);
  }, []);
  return useQuery({
    queryKey: ["calendar"],
    queryFn: loadCalendar,
    enabled: isNeeded || isSettled,
    structuralSharing: false,
  }).data;
}
