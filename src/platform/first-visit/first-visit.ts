import type { FirstVisit } from "./first-visit.types";

export const firstVisit: FirstVisit = {
  onTyping() {},
  closeField: () => null,
  end() {},
  entries: () => [],
  forget() {},
};
