/** What a column can hold, with its name for people. */
export const FIELDS = {
  title: "Title",
  notes: "Notes",
  due: "Due date",
  dueTime: "Due time",
  deadline: "Deadline",
  status: "Status or done",
  progress: "Percent complete",
  archived: "Archived",
  priority: "Priority",
  flag: "Flag or star",
  repeat: "Repeat",
  hiddenUntil: "Hide until",
  Projects: "Project",
  Lists: "List",
  Folders: "Folder",
  Sections: "Section",
  Contexts: "Contexts",
  Categories: "Categories",
  Labels: "Labels",
  Tags: "Tags",
  parent: "Parent",
  id: "ID",
  outlineNumber: "Outline number (1.2)",
  rowType: "Row type",
  createdAt: "Created on",
  completedAt: "Completed on",
  extra: "Add to notes",
  ignored: "Leave out",
} as const;
export type Field = keyof typeof FIELDS;

/** A cell of these is one name. */
export const SINGLE_GROUPS = ["Projects", "Lists", "Folders", "Sections"] as const;
/** A cell of these is a list of names. */
export const LISTED_GROUPS = ["Contexts", "Categories", "Labels", "Tags"] as const;

const REPEATABLE = new Set<Field>(["notes", "status", "extra", "ignored", ...SINGLE_GROUPS, ...LISTED_GROUPS]);

/** Gives a column a field. If only one column can have it, the one that had it is added to the notes instead. */
export function withField(fields: readonly Field[], column: number, field: Field): Field[] {
  return fields.map((old, index) => (index === column ? field : old === field && !REPEATABLE.has(old) ? "extra" : old));
}
