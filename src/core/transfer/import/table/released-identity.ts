// How version 0.1.0 told the rows of a table apart. It finds the tasks which that version imported, so it must not change.
import { unescapeFormula } from "@/core/domain/records/export-format";

import type { Row } from "../input/csv";
import type { IdParts } from "../source";

/** The title's headings, and then those of each part of the identity. */
const HEADINGS = [
  `title tasktitle taskname task todo subject summary cardname name content text item action actionitem tasks
    titel aufgabe betreff titre tache titulo tarea tarefa titolo attivita taak description taskdescription`,
  "id taskid uid uuid",
  "notes note description details body comments comment carddescription notizen beschreibung notas",
  "createdat created createddate createdtime createdon datecreated creationdate added",
  "duedate due dueat dueon dueby duedatetime fallig falligam echeance vencimiento date datum",
  "deadline",
  "project projects projectname projekt projet proyecto",
  "list listname tasklist liste",
  "folder foldername area",
  "section sectioncolumn",
];

export function releasedIdentity(names: readonly string[]): (row: Row) => IdParts {
  const free = new Set(names);
  const columns = HEADINGS.map((headings) => headings.split(/\s+/).find((heading) => free.delete(heading)));
  return (row) => {
    const [title = "", ...parts] = columns.map((column) => (column ? unescapeFormula(row.get(column)) : ""));
    return { code: "cs", uid: "", identity: parts.join("\n"), title };
  };
}
