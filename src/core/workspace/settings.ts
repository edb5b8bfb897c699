import type { LocalValue } from "@/core/db/engine/local-values";
import type { Reader } from "@/core/db/engine/reader";
import { topicOf } from "@/core/db/write/transaction";
import { FREE_KEYWORD_LIMIT } from "@/core/domain/ranking/keywords";
import { DEFAULT_SETTINGS, type Settings, type WeekStart } from "@/core/domain/records/settings";

import type { Query } from "./query";
import type { Workspace } from "./workspace";

export type { LocalValue };

/** Only what the person has chosen, so that a default can change. */
export const CHOSEN_SETTINGS: LocalValue<Partial<Settings>> = { key: "settings", initial: {} };

const DEVICE_WEEK_START: LocalValue<WeekStart> = { key: "deviceWeekStart", initial: DEFAULT_SETTINGS.weekStart };

export async function readSettings(db: Reader): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, weekStart: await db.local(DEVICE_WEEK_START), ...(await db.local(CHOSEN_SETTINGS)) };
}

export const settingsQuery: Query<Settings> = {
  key: ["settings"],
  topics: [topicOf(CHOSEN_SETTINGS), topicOf(DEVICE_WEEK_START)],
  run: readSettings,
};

export function changeSettings(workspace: Workspace, chosen: Partial<Settings>): Promise<void> {
  return workspace.database.write(async (tx) =>
    tx.setLocal(CHOSEN_SETTINGS, { ...(await tx.local(CHOSEN_SETTINGS)), ...chosen }),
  );
}

/** The week starts on this day until the person chooses one. Null if the device names none. */
export async function setDeviceWeekStart(workspace: Workspace, day: WeekStart | null): Promise<void> {
  if (day === null || day === (await workspace.read((db) => db.local(DEVICE_WEEK_START)))) return;
  await setLocalValue(workspace, DEVICE_WEEK_START, day);
}

export function setLocalValue<Value>(workspace: Workspace, local: LocalValue<Value>, value: Value): Promise<void> {
  return workspace.database.write((tx) => tx.setLocal(local, value));
}

/** Lifts or applies the free tier's keyword limit. No record is written, so Pro's return restores everything. */
export function setPro(workspace: Workspace, isPro: boolean): Promise<void> {
  return workspace.database.write((tx) => tx.setKeywordLimit(isPro ? null : FREE_KEYWORD_LIMIT));
}
