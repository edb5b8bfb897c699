import type { Network } from "@/core/ports/network";

export const network: Network = {
  onReturn(listener) {
    addEventListener("online", listener);
    return () => removeEventListener("online", listener);
  },
};
