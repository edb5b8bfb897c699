import { runInThisContext } from "node:vm";

/** Jest gives a test a copy of `process.env`, and only the real one moves the clock to another zone. */
const { env } = runInThisContext("process") as NodeJS.Process;

export async function inZone<Result>(zone: string, work: () => Promise<Result>): Promise<Result> {
  const before = env.TZ;
  env.TZ = zone;
  try {
    return await work();
  } finally {
    env.TZ = before;
  }
}
