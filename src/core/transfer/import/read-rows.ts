import { eachRow, type Header, type Row } from "./input/csv";
import { cutShort } from "./refusals";
import type { Source } from "./source";

/** Hands each row of a table to `read`, and warns of damage. An app always writes whole rows, and a person may not. */
export async function readRows(
  source: Source,
  header: Header,
  read: (row: Row) => void,
  writer: "app" | "person" = "person",
): Promise<void> {
  let last = 0;
  const take = (row: Row): void => {
    last = row.number;
    if (row.hasStrayQuote) source.warn(row.number, "A quotation mark is out of place, so the cells may be too.");
    read(row);
  };
  const skip = (number: number, cells: string[]): void =>
    source.leaveOut("heading", number, cells.filter(Boolean).join(" "));
  if (!(await eachRow(source, header, take, writer === "person" ? skip : undefined))) return;
  if (writer === "app") throw cutShort(source.file.name, "its last row stops before the end");
  source.warn(last, "This last row stops early. The file may be cut short.");
}
