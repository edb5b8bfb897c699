import type { SqlResult } from "@/core/db/engine/connection";
import type * as native from "./sqlite";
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

export const openConnection: typeof native.openConnection = async () => {
  if (!isSecureContext) throw new Error("A browser keeps Updraft's data only on https or localhost.");
  await ask({ type: "open" });
  return {
    canBindMany: true,
    exec: async (sql) => void (await ask({ type: "exec", sql })),
    run: (statements) => ask(runOf(statements, spareCarrier)),
    close: async () => void (await ask({ type: "close" })),
  };
};
