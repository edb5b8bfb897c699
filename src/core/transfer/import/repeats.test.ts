import { editTask, plannedReminders } from "@/core";
import { repeatInWords } from "@/core/domain/dates/repeat/words";
import { completeTasks } from "@/core/workspace/tasks/completion";
import { recordsOf } from "@test/support/contents";
import { exported } from "@test/support/files";
import { type Chosen, importInto, read } from "@test/support/import";
import { openDevice } from "@test/support/workspace";

const vtodo = (...lines: string[]) => ({
  "a.ics": `BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:A\n${lines.join("\n")}\nEND:VTODO\nEND:VCALENDAR`,
});

/** The first due dates of the file's one task, as it is completed again and again. */
async function duesOf(chosen: Chosen, count: number) {
  const device = await openDevice();
  await importInto(device, chosen);
  const dues = [];
  while (dues.length < count) {
    const open = (await recordsOf(device, "task")).find(({ status }) => status === "open");
    dues.push(open?.dueAt?.slice(5, 10));
    if (open) await completeTasks(device.workspace, [open.id]);
  }
  return dues;
}

test.each([
  [
    ["DUE;VALUE=DATE:20270310", "RRULE:FREQ=WEEKLY", "EXDATE;VALUE=DATE:20270317"],
    ["03-10", "03-24", "03-31"],
  ],
  [
    ["DUE:20270310", "RRULE:FREQ=WEEKLY;COUNT=4", "EXDATE:20270310,20270317", "EXDATE:20270331"],
    ["03-24", undefined],
  ],
  [
    ["DTSTART:20270310T090000Z", "DUE:20270312T090000Z", "RRULE:FREQ=WEEKLY", "EXDATE:20270317T090000Z"],
    ["03-12", "03-26"],
  ],
])("the dates left out of %j do not come", async (lines, dues) => {
  expect(await duesOf(vtodo(...lines), dues.length)).toEqual(dues);
});

test.each([
  ["WEEKLY;BYDAY=WE\nEXDATE:20270317", ["03-12", "03-26", "04-02"]],
  ["WEEKLY;INTERVAL=2;BYDAY=WE,SA", ["03-12", "03-15", "03-26"]],
  ["WEEKLY;UNTIL=20270317", ["03-12", "03-19", undefined]],
  ["WEEKLY;BYDAY=FR", ["03-12", "03-19"]],
  ["MONTHLY;BYMONTHDAY=10", ["03-12", "04-12"]],
  ["MONTHLY;BYDAY=2WE", ["03-12", undefined]],
])(
  "a task that starts on Wednesday the 10th stays due two days later, if a rule can say so: %j",
  async (rule, dues) => {
    expect(await duesOf(vtodo("DTSTART:20270310", "DUE:20270312", `RRULE:FREQ=${rule}`), dues.length)).toEqual(dues);
  },
);

test.each([
  ["due:2027-03-11 rec:+3b", ["03-11", "03-16", "03-19", "03-24", "03-29"]],
  ["due:2027-03-13 rec:+2b", ["03-13", "03-16", "03-18"]],
  ["due:2027-03-09 rec:3b", ["03-09", "03-15"]],
  ["due:2027-03-12 rec:+b", ["03-12", "03-15"]],
])("%s counts workdays", async (extras, dues) => {
  expect(await duesOf({ "todo.txt": `Post ${extras}` }, dues.length)).toEqual(dues);
});

test.each([
  ["everyday", "2027-03-10", "Every day"],
  ["every day at 9", "2027-03-11T08:00:00.000Z", "Every day"],
  ["every 27", "2027-03-27", "Every month on the 27th"],
  ["every 2 weeks starting 2026-11-03", "2027-03-23", "Every 2 weeks"],
  ["2017-09-21 Monthly", "2027-03-21", "Every month"],
  ["every Monday at 10", "2027-03-15T09:00:00.000Z", "Every Monday"],
  ["every other Tuesday starting March 3", "2027-03-23", "Every 2 weeks on Tuesday"],
  ["every weekend", "2027-03-13", "Every Saturday"],
  ["every evening", "2027-03-10T18:00:00.000Z", "Every day"],
  ["every night at 11", "2027-03-10T22:00:00.000Z", "Every day"],
  ["yesterday", "2027-03-09", "Once"],
])("Todoist's %j is due %s", async (date, dueAt, words) => {
  const {
    tasks: [task],
    warnings,
  } = await read({ "a.csv": `TYPE,CONTENT,PRIORITY,DATE\ntask,A,4,${date}\n` });
  expect([task.dueAt, warnings]).toEqual([dueAt, []]);
  expect(task.repeat ? repeatInWords(task.repeat) : "Once").toContain(words);
});

test.each([
  ["", "235959"],
  ["time:0930", "093000"],
  ["time:0000", "000001"],
])("an exported repeat is due later than it starts, on the same day: %s", async (time, wanted) => {
  const device = await openDevice();
  await importInto(device, { "todo.txt": `Swim rec:+1w due:2027-03-12 ${time}` });
  const { text } = await exported(device.workspace, "icalendar");
  expect(text).toContain(`DTSTART:20270312T000000\r\nDUE:20270312T${wanted}\r\nRRULE:FREQ=WEEKLY\r\n`);
});

test("a moved occurrence is exported as an exception to its series, and comes back as one task", async () => {
  const device = await openDevice();
  const id = await device.add("Swim", { dueAt: "2027-03-12", repeat: { rule: "FREQ=WEEKLY;INTERVAL=2", from: "due" } });
  await editTask(device.workspace, id, { dueAt: "2027-03-15" });
  const { name, text } = await exported(device.workspace, "icalendar");
  expect(text).toMatch(/DTSTART:20270312T000000.+RRULE.+RECURRENCE-ID:20270312T000000.+DUE;VALUE=DATE:20270315/s);
  expect((await read({ [name]: text })).tasks).toMatchObject([
    { dueAt: "2027-03-15", repeat: { scheduledFor: "2027-03-12" } },
  ]);
  await importInto(device, { [name]: text });
  expect(await device.texts()).toEqual(["Swim"]);
});

test.each(["TRIGGER;RELATED=END:-P2D", "TRIGGER:-P1D", "TRIGGER;VALUE=DATE-TIME:20270401T090000Z"])(
  "the alarm %s is two days before",
  async (trigger) => {
    const { tasks } = await read(
      vtodo("DTSTART:20270402T090000Z", "DUE:20270403T090000Z", "BEGIN:VALARM", trigger, "END:VALARM"),
    );
    expect(tasks).toMatchObject([{ notes: "", remindBefore: 2880 }]);
  },
);

test("an imported alarm rings, is exported, and comes back from the export", async () => {
  const alarms = ["-P1DT15H", "-PT15H"].flatMap((before) => ["BEGIN:VALARM", `TRIGGER:${before}`, "END:VALARM"]);
  const device = await openDevice();
  await importInto(device, vtodo("DUE;VALUE=DATE:20270320", ...alarms));
  const [first] = await device.workspace.read(plannedReminders);
  expect(first).toMatchObject({ at: Date.parse("2027-03-18T09:00+01:00"), body: "Due in 2 days" });
  const { name, text } = await exported(device.workspace, "icalendar");
  expect(text).toMatch(/BEGIN:VALARM\r\nACTION:DISPLAY\r\nDESCRIPTION:.+\r\nTRIGGER;RELATED=END:-P2D\r\nEND:VALARM/);
  expect((await read({ [name]: text })).tasks).toMatchObject([
    { remindBefore: 2880, notes: "Reminder: 15 hours before" },
  ]);
});
