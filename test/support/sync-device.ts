import { randomUUID } from "node:crypto";
import { join } from "node:path";

import { SIGNED_IN } from "@/core/account/state";
import type { Secrets } from "@/core/ports/secrets";
import { backlogQuery } from "@/core/sync/queries";
import { summarizeSync } from "@/core/sync/summary";
import { backupStoreAt } from "@/platform/storage/node/backup-store";

import { buyProSync } from "./pro";
import type { SyncServer } from "./sync-server";
import { openDevice } from "./workspace";

export const PASSWORD = "correct horse battery";

/** Stands between a device and the server. `pass` sends a request on. */
export type Wire = (request: Request, pass: (request: Request) => Promise<Response>) => Promise<Response>;

export const OPEN: Wire = (request, pass) => pass(request);
export const CUT: Wire = () => Promise.reject(new TypeError("No network"));

export function memorySecrets(): Secrets {
  const kept = new Map<string, string | null>();
  return { read: async (key) => kept.get(key) ?? null, write: async (key, value) => void kept.set(key, value) };
}

interface StackOptions {
  secrets?: Secrets;
}

/** A device that can reach the server, and syncs only when told to. */
export async function openSyncDevice(
  server: SyncServer,
  options: Parameters<typeof openDevice>[0] & StackOptions = {},
) {
  const { secrets = memorySecrets() } = options;
  const net = { wire: OPEN };
  const faults: unknown[] = [];
  const device = await openDevice({
    ...options,
    ports: {
      loadSyncPorts: async () => ({
        fetch: (request, init) => net.wire(request as Request, (passed) => fetch(passed, init)),
        network: { onReturn: () => () => undefined },
        secrets,
        defaultServer: async () => server.url,
      }),
      ...(!options.file && { backupStore: backupStoreAt(join(server.folder, randomUUID()), ":memory:") }),
      reportError: (error) => faults.push(error),
      ...options.ports,
    },
  });
  const { workspace, entitlements, sync } = device.updraft;
  const [client, status] = [await sync.client(), sync.status];
  const who = () => workspace.read((db) => db.local(SIGNED_IN));

  return {
    ...device,
    net,
    status,
    client,
    secrets,
    who,
    summary: async () => summarizeSync((await who())!, status.current, await workspace.read(backlogQuery.run)),
    /** One sync. Gives its outcome, and throws what the engine would have reported as a fault. */
    async sync() {
      const { outcome } = await client.sync();
      if (faults.length > 0) throw faults.pop();
      return outcome;
    },
    /** Buys Pro+Sync, and makes the account through the mailed link. */
    async signUp(email: string) {
      await buyProSync({ entitlements });
      await client.requestMail("create-account", email);
      await client.signIn({ action: "verify-account", key: server.linkFor(email).key, password: PASSWORD });
    },
    signIn: (email: string) => client.signIn({ action: "login", email, password: PASSWORD }),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Two devices with one new account. */
export async function openPair(server: SyncServer) {
  const email = newEmail();
  const a = await openSyncDevice(server, { name: "a" });
  const b = await openSyncDevice(server, { name: "b" });
  await a.signUp(email);
  await b.signIn(email);
  await syncAll(a, b);
  return { a, b, email };
}

/** Twice round, so that what a merge wrote on a later device reaches the earlier ones. */
export async function syncAll(...devices: Pick<SyncDevice, "sync" | "status">[]) {
  for (const device of [...devices, ...devices]) {
    const outcome = await device.sync();
    if (outcome !== "synced") throw new Error(`Sync was ${outcome}: ${device.status.current.trouble?.message}`);
  }
}

/** Counts requests from now on, and the bytes of their bodies in both directions as they are on the wire. */
export function measure(...devices: Pick<SyncDevice, "net">[]) {
  const traffic = { requests: [] as string[], bytes: 0 };
  for (const { net } of devices) {
    net.wire = async (request, pass) => {
      traffic.requests.push(`${request.method} ${new URL(request.url).pathname}`);
      traffic.bytes += (await request.clone().arrayBuffer()).byteLength;
      const response = await pass(request);
      traffic.bytes += Number(response.headers.get("Content-Length") ?? NaN);
      return response;
    };
  }
  return traffic;
}

/** Everything in the device's account, as the API gives it. */
export async function rowsOnServer({ secrets, who }: SyncDevice) {
  const { tokens } = JSON.parse((await secrets.read("updraft.session"))!);
  const headers = { Authorization: `Bearer ${tokens.access_token}` };
  const rows: Record<string, unknown>[] = [];
  for (let query = ""; ;) {
    const page = await (await fetch(`${(await who())!.address}/sync${query}`, { headers })).json();
    rows.push(...page.changes);
    if (!page.more) return rows;
    query = `?since=${page.cursor}`;
  }
}
