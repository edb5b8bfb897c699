/** Ends Do today, and forgets where the task stood there. */
export const OUT_OF_TODAY = { plannedAt: null, todayPlace: null };
