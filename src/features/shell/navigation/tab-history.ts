import type { Tabs } from "expo-router/js-tabs";
import type { ComponentProps } from "react";

/** What tells one list from another on the same screen. */
export interface ListParams {
  id?: string;
  keyword?: string;
  tag?: string;
}

const listOf = ({ id, keyword, tag }: ListParams = {}): string => JSON.stringify([id, keyword, tag]);

/** Makes another keyword, tag or saved view a step in the browser's history, as another screen is. */
export const withListsInHistory: ComponentProps<typeof Tabs>["UNSTABLE_router"] = (tabRouter) => ({
  getStateForAction(state, action, options) {
    const next = tabRouter.getStateForAction(state, action, options);
    if (action.type !== "NAVIGATE" || next?.stale !== false || next.index !== state.index) return next;
    if (listOf(state.routes[state.index]?.params) === listOf(next.routes[next.index]?.params)) return next;
    return { ...next, history: [...state.history, ...next.history.slice(-1)] };
  },
});
