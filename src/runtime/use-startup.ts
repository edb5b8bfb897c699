import { useEffect, useState } from "react";
import { instance } from "@/platform/lifecycle/instance";
import { persistence } from "@/platform/storage/persistence";
import { reportError } from "./monitoring";
import { NewerDatabaseError } from "@/core";
import { type Held, holdServices } from "./shared-services";

type Stage =
  | { stage: "opening" }
  | { stage: "elsewhere" }
  | { stage: "taking-over" }
  | { stage: "failed"; message: string; isTooOld: boolean }
  | ({ stage: "ready" } & Held);

export type Startup = Stage & { takeOver(): void; retry(): void };

async function openServices(): Promise<Held> {
  const { services, release } = await holdServices();
  instance.beforeLeaving(services.close);

  // Some browsers put the request to the person, so it waits until there is a task worth keeping.
  const stop = services.workspace.database.subscribe((changed) => {
    if (!changed.has("task")) return;
    stop();
    persistence.request().catch(() => {});
  });
  return { services, release };
}

async function start(takesOver: boolean): Promise<Stage> {
  try {
    if (takesOver) await instance.takeOver();
    else if (!(await instance.claim())) return { stage: "elsewhere" };
    return { stage: "ready", ...(await openServices()) };
  } catch (error) {
    reportError(error, "startup");
    const message = error instanceof Error ? error.message : String(error);
    return { stage: "failed", message, isTooOld: error instanceof NewerDatabaseError };
  }
}

// In a browser SQLite's worker can boot while the rest of the code loads. A phone may have been woken with no screen.
let headStart = process.env.EXPO_OS === "web" ? start(false) : undefined;

function startOrTakeHeadStart(takesOver: boolean): Promise<Stage> {
  const starting = headStart ?? start(takesOver);
  headStart = undefined;
  return starting;
}

/** Gains the database, opens it and builds the services; closes them when the app goes. */
export function useStartup(): Startup {
  const [attempt, setAttempt] = useState({ takesOver: false });
  const [stage, setStage] = useState<Stage>({ stage: "opening" });

  useEffect(() => {
    const starting = startOrTakeHeadStart(attempt.takesOver);
    void starting.then(setStage);
    return () => void starting.then((result) => (result.stage === "ready" ? result.release() : undefined));
  }, [attempt]);

  const begin = (takesOver: boolean) => {
    setStage({ stage: takesOver ? "taking-over" : "opening" });
    setAttempt({ takesOver });
  };
  return { ...stage, takeOver: () => begin(true), retry: instance.restart ?? (() => begin(false)) };
}

export const { watchForUpdates } = instance;
