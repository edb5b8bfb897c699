import { RECORDS as PRESENT } from "@/core/domain/records/declaration";
import { choice, id, nullable, text, time, whole } from "@/core/domain/records/field-types";

const { task, activityEvent } = PRESENT;

/** One more field, one more event type and one more table. */
export const RECORDS = {
  ...PRESENT,
  task: { ...task, fields: { ...task.fields, estimate: nullable(whole(0, 10_000)) } },
  activityEvent: {
    ...activityEvent,
    fields: { ...activityEvent.fields, type: choice(...activityEvent.fields.type.choices, "estimated") },
  },
  comment: { plural: "comments", noun: "Comment", fields: { taskId: id, body: text(1, 500), createdAt: time } },
};
