import { type Font, openSync } from "fontkit";

import type { Rect, View } from "./view";

export interface TextStyle {
  fontSize: number;
  fontWeight: string;
  lineHeight?: number;
  letterSpacing?: number;
  color?: number;
  backgroundColor?: number;
  textDecorationLine?: string;
  maxFontSizeMultiplier?: number;
  allowFontScaling?: boolean;
}

/** A word, with its place in its paragraph. */
export interface Word extends Rect {
  text: string;
  style: TextStyle;
  span: View;
}

const INHERITED = "fontSize fontWeight lineHeight letterSpacing color backgroundColor textDecorationLine"
  .split(" ")
  .concat("maxFontSizeMultiplier", "allowFontScaling");
export const FONT_FILES = Object.fromEntries(
  ["400Regular", "500Medium", "600SemiBold", "700Bold"].map((name) => [
    name.slice(0, 3),
    require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`),
  ]),
);

const fonts = new Map<string, { font: Font; advances: Map<string, number> }>();

/** In Inter, without kerning. */
function widthOf(text: string, { fontSize, fontWeight, letterSpacing = 0 }: TextStyle): number {
  const file = FONT_FILES[fontWeight === "bold" ? 700 : fontWeight] ?? FONT_FILES[400]!;
  if (!fonts.has(file)) fonts.set(file, { font: openSync(file) as Font, advances: new Map() });
  const { font, advances } = fonts.get(file)!;
  let width = 0;
  for (const letter of text) {
    if (!advances.has(letter)) {
      const code = letter.codePointAt(0)!;
      const isKnown = font.hasGlyphForCodePoint(code);
      advances.set(letter, isKnown ? font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm : 1.2);
    }
    width += advances.get(letter)! * fontSize + letterSpacing;
  }
  return width;
}

function runsOf(view: View, fontScale: number, outer: TextStyle): Pick<Word, "text" | "style" | "span">[] {
  const own = { ...outer };
  for (const name of INHERITED) if (view.props[name] != null) Reflect.set(own, name, view.props[name]);
  const isBare = view.kind === "input" && (view.text !== view.reactText || view.text === "");
  const text = isBare ? view.text || view.props.placeholder : view.props.text;
  if (!text) return view.shownChildren.flatMap((child) => runsOf(child, fontScale, own));

  const scale = own.allowFontScaling === false ? 1 : Math.min(fontScale, own.maxFontSizeMultiplier || Infinity);
  const style = { ...own, fontSize: own.fontSize * scale, lineHeight: (own.lineHeight ?? own.fontSize * 1.21) * scale };
  if (isBare && view.text === "") style.color = view.props.placeholderTextColor as number;
  return [{ text: String(text), style, span: view }];
}

/** Breaks the text of a paragraph or a field into lines. */
export function typeset(view: View, maxWidth: number, fontScale: number) {
  const runs = runsOf(view, fontScale, { fontSize: 14, fontWeight: "400" });
  const emptyHeight = Number(view.props.lineHeight ?? Number(view.props.fontSize ?? 14) * 1.21) * fontScale;
  const height = runs.length > 0 ? Math.max(...runs.map(({ style }) => style.lineHeight!)) : emptyHeight;
  const isOneLineField = view.kind === "input" && !view.props.multiline && !view.name.includes("Multiline");
  const maxLines = isOneLineField ? 1 : Number(view.props.numberOfLines) || Infinity;
  const room = maxLines === 1 ? Infinity : maxWidth + 0.5;

  const words: Word[] = [];
  let [x, line, widest] = [0, 0, 0];
  for (const { text: run, style, span } of runs) {
    const pieces = run.match(/\n|[^ \n]+ ?| /g) ?? [];
    for (const text of pieces.flatMap((piece) => (widthOf(piece.trimEnd(), style) > room ? [...piece] : piece))) {
      const overflows = x > 0 && x + widthOf(text.trimEnd(), style) > room;
      if (overflows || text === "\n") [x, line, widest] = [0, line + 1, overflows ? maxWidth : widest];
      if (text === "\n" || line >= maxLines) continue;
      const width = widthOf(text, style);
      words.push({ text, style, span, x, y: line * height, width, height });
      x += width;
      widest = Math.max(widest, x);
    }
  }
  return {
    words,
    width: Math.min(Math.ceil(widest), maxWidth),
    height: Math.min(line + 1, maxLines) * height,
    isCutShort: line >= maxLines || widest > maxWidth + 0.5,
  };
}
