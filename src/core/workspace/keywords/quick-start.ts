import { DEFAULT_ELEVATION, type Keywords } from "@/core/domain/ranking/keywords";

import type { LocalValue } from "../settings";

export const QUICK_START_OFFERED: LocalValue<boolean> = { key: "quickStartOffered", initial: false };

const FEWEST_KEYWORDS = 4;
const UNDECIDED_WITHIN = 0.5;

/**
 * True once a few keywords are still near where they started, and they are most of them: early on, and after an import.
 * A workspace that arrives already taught, by sync or from an export, gets no offer.
 */
export function isReadyForQuickStart({ elevations }: Keywords): boolean {
  const undecided = [...elevations.values()].filter(
    (elevation) => Math.abs(elevation - DEFAULT_ELEVATION) < UNDECIDED_WITHIN,
  );
  return undecided.length >= FEWEST_KEYWORDS && undecided.length > elevations.size / 2;
}
