import type { SyncPorts } from "@/core/ports";
import { defaultServer } from "@/platform/network/default-server";
import { network } from "@/platform/network/network";
import { secrets } from "@/platform/storage/secrets";

export const syncPorts: SyncPorts = { fetch: (...request) => fetch(...request), network, secrets, defaultServer };
