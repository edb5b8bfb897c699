import type { Connection, SqlResult } from "@/core/db/engine/connection";
import type { DatabaseFile } from "@/core/ports/database-file";

import { BROWSER_PRAGMAS, SALVAGE_PRAGMAS } from "./pragmas";
import { type Reply, type Request, runOf } from "./web/sqlite-messages";

function startWorker(): Worker {
  const started = new Worker(new URL("./web/sqlite-worker", window.location.href));
  started.onerror = () => (worker = undefined);
  return started;
}

/** It boots while the rest of the code loads, and touches no file until it is asked to. */
let worker: Worker | undefined = startWorker();
let spareCarrier: ArrayBuffer | undefined;

/** The worker takes one request at a time, so the next message is the reply. */
function ask(request: Request): Promise<SqlResult[]> {
  const asked = (worker ??= startWorker());
  spareCarrier = undefined;
  return new Promise((resolve, reject) => {
    asked.onmessage = ({ data }: MessageEvent<Reply>) => {
      if ("error" in data) return reject(new Error(data.error));
      spareCarrier = data.carrier;
      resolve(data.results);
    };
    asked.onerror = () => {
      asked.terminate();
      worker = undefined;
      reject(new Error("SQLite's worker could not be loaded."));
    };
    asked.postMessage(request, request.type === "run" ? [request.carrier] : []);
  });
}

async function open(pragmas: string): Promise<Connection> {
  if (!isSecureContext) throw new Error("A browser keeps Updraft's data only on https or localhost.");
  await ask({ type: "open", pragmas });
  return {
    canBindMany: true,
    exec: async (sql) => void (await ask({ type: "exec", sql })),
    run: (statements) => ask(runOf(statements, spareCarrier)),
    close: async () => void (await ask({ type: "close" })),
  };
}

export const databaseFile: DatabaseFile = {
  open: () => open(BROWSER_PRAGMAS),
  openDamaged: () => open(SALVAGE_PRAGMAS),
  remove: async () => void (await ask({ type: "remove" })),
};

/** Part of the file as it is on disk, and empty beyond its end. No statement may be running. */
export async function readDatabaseBytes(offset: number, length: number): Promise<Uint8Array> {
  return (await ask({ type: "read", offset, length }))[0] as Uint8Array;
}
