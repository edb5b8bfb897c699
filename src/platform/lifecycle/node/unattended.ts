import type { Ports } from "@/core/ports";

const neverHappens = () => () => undefined;

/** For a program with no screen: it is always in sight, and shows no notifications. */
export const unattended: Pick<Ports, "lifecycle" | "notifier"> = {
  lifecycle: { isVisible: () => true, onVisibilityChange: neverHappens, onInput: neverHappens },
  notifier: {
    needsOpenApp: false,
    permission: async () => "refused",
    ask: async () => "refused",
    schedule: async () => undefined,
    shown: async () => [],
    dismiss: async () => undefined,
    onResponse: neverHappens,
  },
};
