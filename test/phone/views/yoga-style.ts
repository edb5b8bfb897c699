import * as Yoga from "yoga-layout/load";

import type { Props } from "./view";

type Setter = (node: Yoga.Node, value: never) => void;

const pascalCase = (name: string) => name.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase());

const setters = new Map<string, Setter>();

for (const name of [
  ...(["Width", "Height", "MinWidth", "MinHeight", "MaxWidth", "MaxHeight"] as const),
  ...(["Flex", "FlexGrow", "FlexShrink", "FlexBasis", "AspectRatio"] as const),
]) {
  setters.set(name[0]!.toLowerCase() + name.slice(1), (node, value) => node[`set${name}`](value));
}

for (const [name, choices] of [
  ["AlignItems", Yoga.Align],
  ["AlignSelf", Yoga.Align],
  ["AlignContent", Yoga.Align],
  ["JustifyContent", Yoga.Justify],
  ["FlexDirection", Yoga.FlexDirection],
  ["FlexWrap", { ...Yoga.Wrap, Nowrap: Yoga.Wrap.NoWrap }],
  ["PositionType", Yoga.PositionType],
  ["Display", Yoga.Display],
  ["Overflow", Yoga.Overflow],
] as const) {
  const style = name === "PositionType" ? "position" : name[0]!.toLowerCase() + name.slice(1);
  setters.set(style, (node, value: string) => node[`set${name}`](Reflect.get(choices, pascalCase(value)) as never));
}

for (const side of ["", "Top", "Bottom", "Left", "Right", "Start", "End", "Horizontal", "Vertical"] as const) {
  const edge = Yoga.Edge[side || "All"];
  setters.set(`margin${side}`, (node, value) => node.setMargin(edge, value));
  setters.set(`padding${side}`, (node, value) => node.setPadding(edge, value));
  if (side === "Horizontal" || side === "Vertical") continue;
  setters.set(`border${side}Width`, (node, value) => node.setBorder(edge, value));
  setters.set(side.toLowerCase() || "inset", (node, value) => node.setPosition(edge, value));
}

setters.set("gap", (node, value) => node.setGap(Yoga.Gutter.All, value));
setters.set("rowGap", (node, value) => node.setGap(Yoga.Gutter.Row, value));
setters.set("columnGap", (node, value) => node.setGap(Yoga.Gutter.Column, value));

export function applyStyle(node: Yoga.Node, props: Props): void {
  for (const name in props) if (props[name] != null) setters.get(name)?.(node, props[name] as never);
}

export function changesLayout(before: Props, after: Props): boolean {
  const differs = (name: string) => after[name] !== before[name] && setters.has(name);
  return before !== after && (Object.keys(after).some(differs) || Object.keys(before).some(differs));
}
