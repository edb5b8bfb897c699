import type { Network } from "./network.types";

export const network: Network = {
  onReturn(listener) {
    addEventListener("online", listener);
    return () => removeEventListener("online", listener);
  },
};
