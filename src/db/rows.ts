// Any number of rows in one statement. They cross to SQLite as JSON, which is far cheaper than binding each value.
import sql, { join, raw, type Sql } from "sql-template-tag";

import { sameValue } from "@/domain/stamps";

/** A column's name, and how to get its value from an item. */
export type Column<Item> = readonly [name: string, valueOf: (item: Item) => unknown];

/** From this many rows on, it pays to prepare a statement for the very columns in which they differ. */
const MANY = 100;

export const fieldsOf = <Item>(names: readonly (keyof Item & string)[]): Column<Item>[] =>
  names.map((name) => [name, (item) => item[name]]);

/** The columns in which any of the pairs differ. */
export function differing<Item>(columns: readonly Column<Item>[], pairs: readonly [Item, Item][]): Column<Item>[] {
  return columns.filter(([, valueOf]) => pairs.some(([a, b]) => !sameValue(valueOf(a), valueOf(b))));
}

/** Picking a value out of JSON is most of a bulk write's cost, so one that all rows share is sent once. */
function select<Item>(columns: readonly Column<Item>[], items: readonly Item[]): Sql {
  const first = items[0] as Item;
  const varying = columns.filter(([, valueOf]) => {
    const shared = valueOf(first);
    return items.length < MANY || items.some((item) => !sameValue(valueOf(item), shared));
  });
  const values = columns.map((column) =>
    varying.includes(column)
      ? raw(`json_extract(item, '$[${varying.indexOf(column)}]')`)
      : sql`json_extract(${JSON.stringify(column[1](first) ?? null)}, '$')`,
  );
  const rows = JSON.stringify(items.map((item) => varying.map(([, valueOf]) => valueOf(item))));
  // The OFFSET keeps the subquery apart, so that a row is parsed once and not for each column.
  return sql`SELECT ${join(values)} FROM (SELECT jsonb(value) AS item FROM json_each(${rows}) LIMIT -1 OFFSET 0) WHERE true`;
}

const namesOf = <Item>(columns: readonly Column<Item>[]): Sql => raw(columns.map(([name]) => name).join(", "));

export function insertRows<Item>(table: string, columns: readonly Column<Item>[], items: readonly Item[]): Sql {
  return sql`INSERT INTO ${raw(table)} (${namesOf(columns)}) ${select(columns, items)}`;
}

/** A row whose key, the first column, is taken overwrites the stored one. */
export function upsertRows<Item>(table: string, columns: readonly Column<Item>[], items: readonly Item[]): Sql {
  const updates = columns.slice(1).map(([name]) => `${name} = excluded.${name}`);
  return sql`${insertRows(table, columns, items)} ON CONFLICT DO UPDATE SET ${raw(updates.join(", "))}`;
}

/** Sets the other columns in the rows that the first names. Indexes on columns left out are not touched. */
export function updateRows<Item>(table: string, columns: readonly Column<Item>[], items: readonly Item[]): Sql {
  const [key, ...others] = columns.map(([name]) => name);
  const updates = others.map((name) => `${name} = fresh.${name}`);
  // Unless they are materialized, SQLite scans the given rows for each row of the table.
  return sql`WITH fresh(${namesOf(columns)}) AS MATERIALIZED (${select(columns, items)})
    ${raw(`UPDATE ${table} SET ${updates.join(", ")} FROM fresh WHERE ${table}.${key} = +fresh.${key}`)}`;
}
