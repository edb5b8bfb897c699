import type { QuickAction } from "./quick-action.types";

/** The installed web app has a shortcut in its manifest instead. */
export const quickAction: QuickAction = { onPress: () => () => {} };
