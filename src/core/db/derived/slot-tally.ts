import { SLOT_MS } from "@/core/domain/activity/activity";
import type { Instant } from "@/core/domain/records/records";

import { inOrder, insertRows } from "../write/rows";
import type { Writer } from "../engine/writer";

export const slotOf = (at: Instant): number => Math.floor(at / SLOT_MS);

const COLUMNS = inOrder("slot", "completed", "opened");
const ADD_COUNTS = "DO UPDATE SET completed = completed + excluded.completed, opened = opened + excluded.opened";

/** Sums what one write adds to the totals behind Insights, and stores that once, at its end. */
export class SlotTally {
  private readonly gains = new Map<number, [slot: number, completed: number, opened: number]>();

  add(at: Instant, completed: number, opened: number): void {
    const slot = slotOf(at);
    let gain = this.gains.get(slot);
    if (!gain) this.gains.set(slot, (gain = [slot, 0, 0]));
    gain[1] += completed;
    gain[2] += opened;
  }

  store(db: Writer): Promise<void> {
    const changed = [...this.gains.values()].filter((gain) => gain[1] !== 0 || gain[2] !== 0);
    return insertRows(db, "activitySlot", COLUMNS, changed, ADD_COUNTS);
  }
}
