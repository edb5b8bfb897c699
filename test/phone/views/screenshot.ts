import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import type { AppProcess } from "../app-process";
import { box, drawView } from "./draw";
import { FONT_FILES } from "./text";

const STYLE = `${Object.entries(FONT_FILES)
  .map(([weight, file]) => `@font-face{font-family:Inter;font-weight:${weight};src:url(${pathToFileURL(file)})}`)
  .join("")}
  body{margin:0;display:inline-flex;gap:12px;background:#888;align-items:start}
  section{position:relative;flex:none;overflow:hidden;font-kerning:none;text-rendering:geometricPrecision;font-variant-ligatures:none}
  div{position:absolute;box-sizing:border-box;white-space:pre}
  svg{display:block;stroke-linecap:round;stroke-linejoin:round}`;

/** The screen as HTML, with grey shapes where the system draws its own parts. */
export function drawScreen({ tree, keyboard, device }: AppProcess): string {
  const { width, height, top, bottom } = device.screen;
  const windows = [tree.root, ...tree.root.shown.filter(({ kind }) => kind === "modal")];
  const pill = (y: number, thickness: number) =>
    box({ x: width / 2 - 60, y, width: 120, height: thickness }, "background:#888;border-radius:20px");
  const parts = [
    ...windows.map((window) => drawView(window, device.fontScale)),
    box({ x: 0, y: height - keyboard.height, width, height: keyboard.height }, "background:#a9adb5"),
    pill(top / 4, top / 2),
    bottom ? pill(height - 13, 5) : "",
  ];
  return `<section style="width:${width}px;height:${height}px">${parts.join("")}</section>`;
}

/** Has Chromium paint each PNG file, with its screens side by side. */
export function paint(pictures: Record<string, string[]>): void {
  const pages = Object.entries(pictures).map(([file, screens]) => ({
    file,
    html: `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>${screens.join("")}`,
  }));
  execFileSync(process.execPath, [join(__dirname, "../../../scripts/paint.mjs")], { input: JSON.stringify(pages) });
}
