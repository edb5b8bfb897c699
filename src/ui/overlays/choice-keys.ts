import type { KeyboardEvent } from "react";

const STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };
/** A calendar among the choices is one stop, and has arrows of its own. */
const STOPS = "input, [data-choices] button:enabled:not([tabindex='-1'])";

/** In a browser the arrows go round a dialog's field and choices, and a letter to the next choice that starts with it. */
export function moveAmongChoices(event: KeyboardEvent<HTMLElement>): void {
  const { key, ctrlKey, metaKey, altKey, nativeEvent } = event;
  if (ctrlKey || metaKey || altKey || nativeEvent.isComposing) return;
  const from = event.target as HTMLElement;
  const stops = [...(from.closest("[aria-modal]")?.querySelectorAll<HTMLElement>(STOPS) ?? [])];
  const at = stops.indexOf(from);
  const step = STEPS[key];
  if (step) {
    event.preventDefault();
    stops.at((at + step) % stops.length)?.focus();
  } else if (/^\S$/.test(key)) {
    const field = stops.find((stop) => stop instanceof HTMLInputElement);
    const following = [...stops.slice(at + 1), ...stops];
    (field ?? following.find((stop) => stop.innerText.toLowerCase().startsWith(key.toLowerCase())))?.focus();
  }
}
