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
