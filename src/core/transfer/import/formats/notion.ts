// Notion exports a database as "Name <id>_all.csv", each view of it as another CSV, and each row's page as Markdown.
import { headOf, type ImportFile } from "../input/text";
import type { Source } from "../source";

const TABLE = /^(.*) [\da-f]{32}(_all)?\.csv$/;
const PAGE = / [\da-f]{32}\.md$/;
const LINK = / \((?:https:\/\/www\.notion\.so\/\S{1,1000}?|\S{0,1000}?[\da-f]{32}\.(?:md|csv|html))\)(?=,|$)/gm;

export const isNotionTable = ({ name }: ImportFile): boolean => TABLE.test(name);
const isWholeTable = ({ file }: Source): boolean => TABLE.exec(file.name)?.[2] !== undefined;

/** A related page is written as its title and then its address. */
export const withoutNotionLinks = (text: string): string => (text.includes(" (") ? text.replace(LINK, "") : text);

/** Takes the pages out of an export's files, and gives each table a way to find the text of a row's page. */
export async function withPagesAttached(files: readonly ImportFile[]): Promise<ImportFile[]> {
  const folderOf = ({ path = "" }: ImportFile): string => path.replace(/(?:_all)?\.csv$/, "");
  const folders = new Set(files.filter(isNotionTable).map(folderOf));
  const pages = new Map<string, { properties: string; body: string }[]>();
  const others: ImportFile[] = [];
  for (const file of files) {
    const folder = file.path?.slice(0, -file.name.length - 1) ?? "";
    if (!PAGE.test(file.name) || !folders.has(folder) || !(await headOf(file)).startsWith("# ")) {
      others.push(file);
      continue;
    }
    const [heading = "", ...blocks] = new TextDecoder().decode(await file.read(0, file.size)).split(/\r?\n\r?\n/);
    const properties = /^[^\n:]{1,100}: /.test(blocks[0] ?? "") ? (blocks.shift() ?? "") : "";
    const key = `${folder}/${heading.slice(2).trim()}`;
    pages.set(key, [...(pages.get(key) ?? []), { properties, body: blocks.join("\n\n").trim() }]);
  }
  return others.map((file) => {
    // Pages with one title are told apart by their properties.
    const pageOf = (title: string, cells: readonly string[]): string => {
      const candidates = pages.get(`${folderOf(file)}/${title}`) ?? [];
      const scores = candidates.map(({ properties }) => cells.filter((cell) => properties.includes(cell)).length);
      return candidates[scores.indexOf(Math.max(...scores))]?.body ?? "";
    };
    return isNotionTable(file) ? { pageOf, ...file } : file;
  });
}

/** For each table of an export that holds no tasks of its own, the reason. */
export function redundantTables(sources: readonly Source[]): Map<Source, string> {
  const tables = sources.filter(({ file, items }) => isNotionTable(file) && items.length > 0);
  const titles = new Set(tables.filter(isWholeTable).flatMap(({ items }) => items.map(({ title }) => title)));
  const reasons = new Map<Source, string>();
  for (const table of tables) {
    if (!isWholeTable(table) && table.items.every(({ title }) => titles.has(title))) {
      reasons.set(table, "It is a view of another table.");
    } else if (
      /^projects? [\da-f]{32}/i.test(table.file.name) &&
      tables.some((other) => other !== table && namesProjects(other))
    ) {
      reasons.set(table, "It lists projects, which become keywords.");
    }
  }
  return reasons;
}

const namesProjects = ({ items }: Source): boolean =>
  items.some(({ labels }) => labels.some(([group]) => group === "Projects"));
