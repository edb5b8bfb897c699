import envPaths from "env-paths";
import { resolve } from "node:path";

/** Where Updraft keeps this user's files. */
export const dataFolder = (): string => resolve(process.env.UPDRAFT_HOME || envPaths("updraft", { suffix: "" }).data);
