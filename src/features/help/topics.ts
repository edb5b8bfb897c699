import { FREE_KEYWORD_LIMIT } from "@/core/domain/ranking/keywords";
import { MAX_DEPTH } from "@/core/domain/records/task-input";

/** By topic, each question with the paragraphs of its answer. It is part of the app, so it needs no connection. */
export const TOPICS: Record<string, Record<string, string[]>> = {
  "Your list": {
    "How is the order decided?": [
      "Each keyword, such as @work, has an elevation from 0 to 10. Tasks with higher keywords stand higher, and overdue ones get a lift. A #tag only labels a task.",
      "Open a task and choose “Why it ranks here” to see its score added up.",
    ],
    "How do I teach it?": [
      "Hold a task and drag it. It stays where you put it, and tasks like it follow a little. “Only this task” keeps the place without the lesson.",
      "To start quickly, open Keywords and put them in order.",
    ],
    "Should I drag, or choose Do today?": [
      "Drag when tasks like this one matter more. Choose “Do today” when it is only more pressing. Today also holds what is due or overdue, and a drag there teaches nothing.",
    ],
    "How do I put a task aside?": [
      "Swipe it left to snooze it until a time that you choose. A swipe right completes it.",
      "For tasks with no date, write a keyword such as @someday, and choose “Park its tasks” in that keyword’s menu.",
    ],
  },
  "Writing tasks": {
    "How do I set a date or a repeat?": [
      "Say it in the line: “Call Sam tomorrow at 10”, or “Water the plants every friday”. A chip shows how it was read, and its × keeps the words as text.",
    ],
    "Can I add many at once?": [
      `Paste a list, and each line becomes a task. Indented lines become subtasks, up to ${MAX_DEPTH} levels deep.`,
      "To bring tasks from another app, choose “Import file” in Settings.",
    ],
    "What can notes hold?": [
      "Start a line with - or 1. for a list. Write **bold**, *italic* or [a name](https://example.org) for a link. Tap the notes to edit them.",
    ],
  },
  "When something is wrong": {
    "Where did my task go?": [
      "Search finds it, whether it is open, snoozed or done. Snoozed tasks and the next turn of a repeat wait in Upcoming. Parked tasks, and those with no keyword, are at the end of the list.",
      "Recently deleted keeps a task for 30 days.",
    ],
    "How do I undo something?": [
      "Choose Undo in the message at the bottom. After that has gone, it is in the menu at the top of Tasks and Today, until you close the app.",
    ],
    "Why does a keyword not count?": [
      `A keyword with a dotted line is untracked. The free plan ranks by ${FREE_KEYWORD_LIMIT} keywords, and you choose which on Keywords. Pro has no limit.`,
    ],
    "Why did no reminder ring?": [
      "Check that reminders are on in Settings, and that your device allows Updraft’s notifications. In a browser they ring only while Updraft is open.",
    ],
  },
  "Your data": {
    "Where are my tasks kept?": [
      "On this device, so everything works offline. A backup is made each day. Settings can restore one, or export all that you have.",
    ],
    "How do I use a second device?": [
      "With Pro+Sync, sign in under Account on each device. Without it, choose “Export JSON” in Settings on one, and import that file on the other.",
    ],
    "Can my calendar show my tasks?": [
      "With Pro+Sync, choose “Show in your calendar” under Account. Open tasks with a due date then appear there as events.",
    ],
  },
};
