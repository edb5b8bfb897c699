import { types } from "node:util";

import type { View } from "../views/view";
import { Element } from "./element";

export type Pattern = string | RegExp;

export interface Query {
  role?: string;
  /** The accessible name: a label, or else the text. */
  name?: Pattern;
  text?: Pattern;
  /** For what has no name, because a screen reader is given another way. */
  testID?: string;
  within?: Target;
}

/** A pattern alone matches a name, or the text of a paragraph or a span. A string must match the whole. */
export type Target = Pattern | Query | Element;

const CONTAINERS = ["main", "list", "listitem", "navigation", "tablist", "radiogroup"];

const isText = ({ kind, name }: View) => kind === "text" || name === "RCTVirtualText";

function fits(pattern: Pattern | undefined, text: string): boolean {
  const plain = text.replace(/\s+/g, " ").trim();
  return pattern === undefined || (typeof pattern === "string" ? pattern === plain : pattern.test(plain));
}

function elementsIn(root: View): Element[] {
  const element = new Element(root);
  const inner = root.kind === "input" ? [] : root.shownChildren.flatMap(elementsIn);
  return isText(root) || element.role || element.label ? [element, ...inner] : inner;
}

/** In reading order. Plain text inside a match is no further match. */
export function queryAll(root: View, target: Target): Element[] {
  if (target instanceof Element) return root.shown.includes(target.view) ? [target] : [];
  let found: Element[];
  if (typeof target === "string" || types.isRegExp(target)) {
    found = elementsIn(root).filter(({ view, label, role = "" }) => {
      const isNamedByText = isText(view) || (label === undefined && !CONTAINERS.includes(role));
      return (label !== undefined && fits(target, label)) || (isNamedByText && fits(target, view.text));
    });
  } else if (target.testID) {
    const roots = target.within ? queryAll(root, target.within).map(({ view }) => view) : [root];
    found = roots
      .flatMap(({ shown }) => shown.filter(({ props }) => props.testID === target.testID))
      .map((view) => new Element(view));
  } else {
    const roots = target.within ? queryAll(root, target.within).flatMap(({ view }) => view.shownChildren) : [root];
    found = roots
      .flatMap(elementsIn)
      .filter(({ role, view, label }) => (target.role ? role === target.role : isText(view) || (label && target.name)))
      .filter((element) => fits(target.name, element.name) && fits(target.text, element.text));
  }
  const views = new Set(found.map(({ view }) => view));
  const isRepeat = ({ view, role }: Element) => !role && view.lineage.slice(1).some((outer) => views.has(outer));
  return found.filter((element) => !isRepeat(element));
}

/** The screen as indented lines of roles and names. */
export function outline(view: View, indent = "", said = ""): string {
  const element = new Element(view);
  const { role, label, text } = element;
  const isLeaf = view.kind === "text" || view.kind === "input";
  const isListed = role || label || (isLeaf && !said.includes(text));
  if (!isListed) return isLeaf ? "" : view.shownChildren.map((child) => outline(child, indent, said)).join("");
  const line = !label && CONTAINERS.includes(role ?? "") ? role! : element.toJSON();
  const inner = isLeaf ? [] : view.shownChildren.map((child) => outline(child, `${indent}  `, line));
  return `${indent}${line}\n${inner.join("")}`;
}
