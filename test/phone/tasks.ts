import type { Phone } from "./phone";

/** The texts of the rows that a list has drawn, in order. */
export function rowTexts(phone: Phone, list?: string): string[] {
  const within = list === undefined ? undefined : { role: "list", name: list };
  const names = phone.names({ role: "checkbox", name: /^(Complete|Select) (?!next subtask, )/, within });
  return names.map((name) => name.replace(/^\w+ /, ""));
}

/** Types each line into quick-add. */
export async function quickAdd(phone: Phone, ...lines: string[]): Promise<void> {
  for (const line of lines) await phone.submit("Add a task", line);
}

export async function storedTask(phone: Phone, id: string) {
  const [task] = await phone.inApp((_, { workspace }) => workspace.read((db) => db.get("task", [id])));
  return task;
}

/** Those of the tracked keywords, by name. */
export function elevations(phone: Phone): Promise<Record<string, number>> {
  return phone.inApp((_, { workspace }) => Object.fromEntries(workspace.database.keywords.elevations));
}
