import { Refusal } from "@/core/domain/refusal";

import { cutShort } from "../refusals";
import { eachText, type Input } from "./text";

const [QUOTE, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] = [34, 44, 91, 93, 123, 125];
const DEEPEST_LIST = 4;
const MAX_DEPTH = 100;
const LIST_MARK = "\u0000list";

/** What becomes of the array under a key: parsed in pieces, searched for longer arrays, or not kept. */
export type ArrayUse = "list" | "enter" | "drop";

/**
 * Runs JSON.parse on a slice of a long array's elements at a time, and at the end on the skeleton around those arrays.
 * This code only finds where elements end. docs/import-and-export.md has the comparison with a streaming parser.
 */
export async function parseJson(input: Input, useOf: (key: string, depth: number) => ArrayUse): Promise<unknown> {
  const { name } = input.file;
  const broken = (): Refusal => new Refusal(`${name} is damaged: it is not valid JSON. Export it again.`);
  const parse = (text: string, reviver?: (key: string, value: unknown) => unknown): unknown => {
    try {
      return JSON.parse(text, reviver);
    } catch {
      throw broken();
    }
  };

  const lists: unknown[][] = [];
  let [skeleton, elements, key] = ["", "", ""];
  let [depth, isInString, isEscaped] = [0, false, false];
  let list: { depth: number; items: unknown[] | null } | null = null;

  const flush = (text: string): void => {
    const items = list?.items;
    if (items) for (const item of parse(`[${elements}${text}]`) as unknown[]) items.push(item);
    elements = "";
  };

  await eachText(input, (text) => {
    let [from, cut, keyFrom, quote, backslash] = [0, -1, 0, -1, -1];
    const next = (character: string, start: number): number => (text.indexOf(character, start) + 1 || Infinity) - 1;
    for (let at = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      if (isEscaped) isEscaped = false;
      else if (isInString) {
        // Most of a file is strings, which a search crosses faster than this loop.
        if (quote < at) quote = next('"', at);
        if (backslash < at) backslash = next("\\", at);
        at = Math.min(quote, backslash);
        isEscaped = backslash < quote;
        isInString = backslash <= quote;
        if (!isInString && !list) key += text.slice(keyFrom, at);
      } else if (code === QUOTE) {
        isInString = true;
        key = "";
        keyFrom = at + 1;
      } else if (code === COMMA) {
        if (depth === list?.depth) cut = at;
      } else if (code === OPEN_OBJECT || code === OPEN_ARRAY) {
        if (++depth > MAX_DEPTH) throw broken();
        const use = list || code === OPEN_OBJECT || depth > DEEPEST_LIST ? "enter" : useOf(key, depth);
        if (use === "enter") continue;
        const items: unknown[] = [];
        skeleton += text.slice(from, at) + JSON.stringify({ [LIST_MARK]: lists.push(items) - 1 });
        list = { depth, items: use === "list" ? items : null };
        from = at + 1;
      } else if ((code === CLOSE_OBJECT || code === CLOSE_ARRAY) && depth-- === list?.depth) {
        flush(text.slice(from, at));
        [list, from, cut] = [null, at + 1, -1];
      }
    }
    if (cut >= 0) flush(text.slice(from, cut));
    const rest = text.slice(cut >= 0 ? cut + 1 : from);
    if (list) elements += rest;
    else skeleton += rest;
    if (!list && isInString) key += text.slice(keyFrom);
  });

  if (depth > 0 || isInString) throw cutShort(name, "its JSON stops before the end");
  return parse(skeleton, (_, value) =>
    isObject(value) && LIST_MARK in value ? lists[Number(value[LIST_MARK])] : value,
  );
}

export type Fields = Record<string, unknown>;

export function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

// Another app's JSON may hold anything anywhere, so these make the best of what they are given.
export const fieldsOf = (value: unknown): Fields => (isObject(value) ? value : {});
export const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : value == null ? [] : [value]);
export const textOf = (value: unknown): string =>
  typeof value === "string" ? value : value == null ? "" : JSON.stringify(value);
export const isYes = (value: unknown): boolean => /^(?:true|yes|y|1|wahr|vrai|verdadero)$/i.test(textOf(value).trim());
