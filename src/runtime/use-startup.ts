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

// A page starts once, while the rest of its code loads, and keeps the database for as long as it lives: after a reload,
// Back and Forward mount the root layout again. A phone may have been woken with no screen.
let pageStart = process.env.EXPO_OS === "web" ? start(false) : undefined;

function startOrJoin(takesOver: boolean): Promise<Stage> {
  if (pageStart && takesOver) pageStart = start(true);
  return pageStart ?? start(takesOver);
}

/** Gains the database, opens it and builds the services; closes them when the app goes. */
export function useStartup(): Startup {
  const [attempt, setAttempt] = useState({ takesOver: false });
  const [stage, setStage] = useState<Stage>({ stage: "opening" });
  const [isDamaged, setIsDamaged] = useState(false);

  useEffect(() => {
    const starting = startOrJoin(attempt.takesOver);
    void starting.then((result) => {
      setStage(result);
      if (result.stage === "ready") void result.services.damageFound.then(() => setIsDamaged(true));
    });
    if (pageStart) return;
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
