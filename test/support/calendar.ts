// Shared by the unit tests and the browser tests.
import ICAL from "ical.js";

/** A feed's events, as read by a library that had no part in writing it. */
export async function eventsAt(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The feed answered ${response.status}`);
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  return calendar.getAllSubcomponents("vevent").map((event) => new ICAL.Event(event));
}

export const titlesAt = async (url: string) => (await eventsAt(url)).map(({ summary }) => summary).sort();
