import NetInfo from "@react-native-community/netinfo";

import type { Network } from "@/core/ports/network";

export const network: Network = {
  onReturn(listener) {
    // By default netinfo polls a Google address. Configuring drops all listeners, so it comes first.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let last: string | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const link = isConnected === false ? "none" : type;
      if (link !== "none" && last !== undefined && link !== last) listener();
      last = link;
    });
  },
};
