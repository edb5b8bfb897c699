// What the headings of a table mean. They are compared as `columnName` gives them.
import type { PriorityOrder } from "../reading";
import type { Field } from "./fields";

/** The likeliest first. Words such as "name" and "subject" mean a title only where no plainer word does. */
const WORDS: Partial<Record<Field, string>> = {
  title: `tasktitle taskname title task todo todoitem actionitem cardname assignment assignmentname homework chore
    action nextaction tasks todos todolist actionitems chores thingstodo summary item itemname activity job errand
    deliverable reminder what subject name content text titel aufgabe betreff titre tache titulo tarea tarefa titolo
    attivita taak taskdescription description`,
  notes: `notes note description taskdescription details body comments comment carddescription notizen notiz
    beschreibung bemerkung bemerkungen remarques commentaires notas descripcion observaciones descricao observacoes
    descrizione notities opmerkingen`,
  status: `done completed complete isdone iscompleted duecomplete finished checked erledigt fertig fait hecho completada
    feito concluido fatto klaar status statut etat estado stato state progress`,
  progress: "percentcomplete percentdone completion",
  archived: "archived",
  completedAt: "completedat completeddate completedtime completedon datecompleted completiondate doneat resolved",
  createdAt: "createdat created createddate createdtime createdon datecreated creationdate added dateadded",
  deadline: "deadline",
  due: `duedate due dueat dueon dueby datedue duedatetime targetdate bywhen doby completeby finishdate enddate eta fallig
    falligam falligkeit frist termin echeance datedecheance datelimite vencimiento fechadevencimiento fechalimite prazo
    vencimento datalimite scadenza vervaldatum einddatum when date datum fecha`,
  dueTime: "duetime",
  hiddenUntil: "hideuntil hiddenuntil snoozeduntil snoozeuntil deferuntil deferdate defer wait",
  repeat: "repeat repeats recurrence recurring recur rrule frequency howoften",
  priority: "priority prio importance prioritat priorite prioridad prioridade priorita prioriteit",
  flag: "flagged flag starred star important",
  id: "id taskid cardid uid uuid",
  outlineNumber: "wbs outlinenumber",
  parent: "parentid parenttaskid parent parenttask parentitem",
  Projects: "project projects projectname boardname projekt projet proyecto projeto progetto",
  Lists: "list listname tasklist liste",
  Folders: "folder foldername area",
  Sections: "section sectioncolumn bucketname",
  Contexts: "context contexts room",
  Categories: "category categories kategorie categorie categoria subject course class",
  Labels: "labels label",
  Tags: "tags tag",
};

export const HEADINGS = new Map(Object.entries(WORDS).map(([field, words]) => [field as Field, words.split(/\s+/)]));
const KNOWN = new Set([...HEADINGS.values()].flat());

export const isKnownHeading = (name: string): boolean => KNOWN.has(name);
export const isTitleHeading = (name: string): boolean => HEADINGS.get("title")?.includes(name) ?? false;

/** An app whose export is an ordinary table, with a few meanings of its own. */
interface App {
  name: string;
  headings: string[];
  fields?: Record<string, Field>;
  highestPriority?: PriorityOrder;
  /** What it writes in a column that nobody filled in, which is not worth a note. */
  blank?: RegExp;
}

const APPS: App[] = [
  {
    name: "OmniFocus",
    headings: ["taskid", "type", "name", "flagged"],
    fields: { taskid: "outlineNumber", type: "rowType", startdate: "hiddenUntil" },
  },
  { name: "Trello", headings: ["cardname", "listname"], fields: { listid: "ignored", boardid: "ignored" } },
  { name: "Toodledo", headings: ["task", "folder", "context", "star"], highestPriority: "largest" },
  { name: "Outlook", headings: ["subject", "reminderonoff", "totalwork"], blank: /^(?:0(?:\.0+)?|false|normal)$/i },
];

export const appOf = (names: readonly string[]): App | undefined =>
  APPS.find(({ headings }) => headings.every((heading) => names.includes(heading)));
