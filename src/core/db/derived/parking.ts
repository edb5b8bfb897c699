import { raw } from "sql-template-tag";

/** For a keyword called `k`. An app that knows nothing of parking may track it, and tracking wins. */
export const PARKS = "k.parks AND NOT k.tracked";

/** For `IN`: the ids of the groups that carry a parking keyword. */
export const PARKED_GROUPS = raw(
  `(SELECT link.groupId FROM keyword k CROSS JOIN groupKeyword link ON link.keyword = k.id WHERE ${PARKS})`,
);
