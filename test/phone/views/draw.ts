import { Edge } from "yoga-layout/load";

import { typeset } from "./text";
import type { Props, Rect, View } from "./view";

const SIDES = ["Top", "Right", "Bottom", "Left"];
const CORNERS = ["TopLeft", "TopRight", "BottomRight", "BottomLeft"];
const SVG_GEOMETRY = ["d", "cx", "cy", "r", "x", "y", "width", "height", "rx", "ry", "x1", "x2", "y1", "y2", "opacity"];

const escape = (text: string) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

export function box({ x, y, width, height }: Rect, style: string, inner = ""): string {
  return `<div style="left:${x}px;top:${y}px;width:${width}px;height:${height}px;${style}">${inner}</div>`;
}

/** React Native sends a colour as ARGB in one number, which react-native-svg wraps in a brush. */
function colour(value: unknown): string {
  const argb: unknown = typeof value === "object" ? Object(value).payload : value;
  if (typeof argb !== "number") return typeof value === "string" ? value : "transparent";
  return `rgba(${(argb >> 16) & 255},${(argb >> 8) & 255},${argb & 255},${(argb >>> 24) / 255})`;
}

function drawShape({ name, props, children }: View): string {
  if (name === "RNSVGDefs") return "";
  const tag = /^RNSVG(Path|Circle|Ellipse|Rect|Line)$/.exec(name)?.[1]?.toLowerCase() ?? "g";
  const geometry = SVG_GEOMETRY.filter((key) => props[key] != null).map((key) => `${key}="${props[key]}"`);
  const paint = `fill:${colour(props.fill)};fill-opacity:${props.fillOpacity ?? 1};stroke:${colour(props.stroke)};
    stroke-width:${props.strokeWidth ?? 1};stroke-dasharray:${props.strokeDasharray ?? "none"};transform:matrix(${props.matrix})`;
  return `<${tag} ${geometry.join(" ")} style="${paint}">${children.map(drawShape).join("")}</${tag}>`;
}

/** Word by word, so that the picture breaks lines where the layout did. */
function drawText(view: View, fontScale: number): string {
  const inset = (edge: Edge) => view.yoga!.getComputedPadding(edge) + view.yoga!.getComputedBorder(edge);
  const [x, y] = [inset(Edge.Left), inset(Edge.Top)];
  const [width, height] = [view.frame.width - x - inset(Edge.Right), view.frame.height - y - inset(Edge.Bottom)];
  const text = typeset(view, width, fontScale);
  const share = { center: 0.5, right: 1 }[String(view.props.textAlign)] ?? 0;
  const isCentred = view.kind === "input" && !view.name.includes("Multiline") && view.props.textAlignVertical !== "top";
  const words = text.words.map(({ style, ...word }) => {
    const lineEnd = Math.max(...text.words.filter((other) => other.y === word.y).map((other) => other.x + other.width));
    const left = word.x + Math.max(0, width - lineEnd) * share;
    return box(
      { ...word, x: left, y: word.y + (isCentred ? (height - text.height) / 2 : 0) },
      `font:${style.fontWeight} ${style.fontSize}px/${word.height}px Inter;letter-spacing:${style.letterSpacing ?? 0}px;
      color:${colour(style.color ?? 0xff000000)};background:${colour(style.backgroundColor)};text-decoration:${style.textDecorationLine}`,
      escape(view.props.secureTextEntry && view.text ? "•".repeat(word.text.length) : word.text),
    );
  });
  const fade = text.isCutShort ? "mask:linear-gradient(to left,transparent,#000 14px)" : "";
  return box({ x, y, width, height }, fade, words.join(""));
}

function drawContent(view: View, fontScale: number): string {
  const { kind, props } = view;
  const whole = { ...view.frame, x: 0, y: 0 };
  if (kind === "text" || kind === "input") return drawText(view, fontScale);
  if (kind === "svg") {
    const viewBox = props.vbWidth ? `viewBox="${props.minX} ${props.minY} ${props.vbWidth} ${props.vbHeight}"` : "";
    return `<svg width="100%" height="100%" ${viewBox}>${view.children.map(drawShape).join("")}</svg>`;
  }
  if (kind === "switch") {
    const isOn = props.value ?? props.on;
    const thumb = box({ x: isOn ? 22 : 2, y: 2, width: 27, height: 27 }, "background:#fff;border-radius:50%");
    const track = props.trackTintColor ?? (isOn ? props.onTintColor : props.tintColor);
    return box(whole, `background:${colour(track)};border-radius:16px`, thumb);
  }
  if (kind === "datePicker") return box(whole, "background:#8883;border-radius:8px");
  const children = view.shownChildren.filter((child) => child.kind !== "modal");
  const drawn = children.map((child) => drawView(child, fontScale)).join("");
  return kind === "scroller" ? box({ ...whole, x: -view.scroll.x, y: -view.scroll.y }, "", drawn) : drawn;
}

function transformOf({ transform }: Props): string {
  const steps = (Array.isArray(transform) ? transform : []).flatMap((step: object) => Object.entries(step));
  return steps.map(([name, value]) => `${name}(${value}${name.startsWith("translate") ? "px" : ""})`).join(" ");
}

/** A view as HTML, in which every box is placed where Yoga put it. */
export function drawView(view: View, fontScale: number): string {
  const { props, frame } = view;
  const radii = CORNERS.map((corner) => `${props[`border${corner}Radius`] ?? props.borderRadius ?? 0}px`);
  const borders = SIDES.map((side) => {
    const [width, color] = ["Width", "Color"].map((part) => props[`border${side}${part}`] ?? props[`border${part}`]);
    return width ? `border-${side}:${width}px ${props.borderStyle ?? "solid"} ${colour(color ?? 0xff000000)};` : "";
  }).join("");
  const style = `background:${colour(props.backgroundColor)};opacity:${props.opacity ?? 1};z-index:${props.zIndex ?? 0};
    border-radius:${radii.join(" ")};transform:${transformOf(props)};box-shadow:${props.boxShadow};
    overflow:${props.overflow === "hidden" || view.kind === "scroller" ? "hidden" : "visible"}`;
  const border = borders && box({ ...frame, x: 0, y: 0 }, `border-radius:inherit;${borders}`);
  return box(frame, style, border + drawContent(view, fontScale));
}
