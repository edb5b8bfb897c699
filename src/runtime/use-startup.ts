import { createContext, useEffect, useState } from "react";
import { isDamage, NewerDatabaseError } from "@/core";
import { instance } from "@/platform/lifecycle/instance";
import { reportError } from "./monitoring";
import { type Held, holdServices, withDatabaseClosed } from "./shared-services";

type Stage =
  | { stage: "opening" }
  | { stage: "elsewhere" }
  | { stage: "taking-over" }
  | { stage: "damaged" }
  | { stage: "failed"; message: string; isTooOld: boolean }
  | ({ stage: "ready" } & Held);

/** Closes the app and shows the repair screen. Null while the database is not known to be damaged. */
type StartRepair = (() => void) | null;

export type Startup = Stage & { takeOver(): void; retry(): void; repair: StartRepair };

export const RepairContext = createContext<StartRepair>(null);

instance.beforeLeaving(() => withDatabaseClosed(async () => {}));

async function start(takesOver: boolean): Promise<Stage> {
  try {
    if (takesOver) await instance.takeOver();
    else if (!(await instance.claim())) return { stage: "elsewhere" };
    return { stage: "ready", ...(await holdServices()) };
  } catch (error) {
    reportError(error, "startup");
    if (isDamage(error)) return { stage: "damaged" };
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
  const [isDamaged, setIsDamaged] = useState(false);

  useEffect(() => {
    const starting = startOrTakeHeadStart(attempt.takesOver);
    void starting.then((result) => {
      setStage(result);
      if (result.stage === "ready") void result.services.damageFound.then(() => setIsDamaged(true));
    });
    return () => void starting.then((result) => (result.stage === "ready" ? result.release() : undefined));
  }, [attempt]);

  const begin = (takesOver: boolean) => {
    setStage({ stage: takesOver ? "taking-over" : "opening" });
    setIsDamaged(false);
    setAttempt({ takesOver });
  };
  const repair = isDamaged ? () => setStage({ stage: "damaged" }) : null;
  return { ...stage, takeOver: () => begin(true), retry: instance.restart ?? (() => begin(false)), repair };
}

export const { watchForUpdates } = instance;
