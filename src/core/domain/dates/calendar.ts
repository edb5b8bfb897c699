// All that needs the recurrence and date-reading libraries. Reach it through `loadCalendar`: a module that two
// lazy parts of the web app import is moved into the code that loads before the first row.
export { firstDayOf, nextOccurrence, resumedOccurrence } from "./repeat/occurrences";
export { successorId } from "./repeat/successor";
export { readDateText, readTypedLine } from "./typed/read";
