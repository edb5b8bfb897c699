import type { Rect, View } from "../views/view";

const ROLE_OF_KIND: Record<string, string> = { input: "textbox", switch: "switch" };
const ARIA_NAMES: Record<string, string> = { header: "heading", image: "img", adjustable: "slider" };

const paragraphsOf = (view: View): string[] =>
  /^(text|span|input)$/.test(view.kind ?? "") ? [view.text] : view.shownChildren.flatMap(paragraphsOf);

/** A view as a person or a screen reader meets it. It stays current while the view is on screen. */
export class Element {
  // Not a plain field, which Jest would print with the whole app behind it.
  readonly #view: View;

  constructor(view: View) {
    this.#view = view;
  }

  get view(): View {
    return this.#view;
  }

  get role(): string | undefined {
    const { props, kind = "" } = this.view;
    const role = (props.role ?? props.accessibilityRole ?? ROLE_OF_KIND[kind]) as string | undefined;
    return role && (ARIA_NAMES[role] ?? role);
  }

  get label(): string | undefined {
    return (this.view.props.accessibilityLabel ?? this.view.props["aria-label"] ?? undefined) as string | undefined;
  }

  /** Its label, or else its paragraphs. */
  get name(): string {
    return this.label ?? paragraphsOf(this.view).filter(Boolean).join(" ");
  }

  /** All the text inside it. For a field, what it holds. */
  get text(): string {
    return this.view.text;
  }

  get checked(): boolean {
    const { kind, props } = this.view;
    return kind === "switch" ? Boolean(props.value ?? props.on) : this.is("checked");
  }

  get selected(): boolean {
    return this.is("selected");
  }

  get disabled(): boolean {
    return this.is("disabled");
  }

  /** What a screen reader offers to do with it. */
  get actions(): { name: string; label?: string }[] {
    return [...((this.view.props.accessibilityActions ?? []) as Element["actions"])];
  }

  get rect(): Rect {
    return this.view.rect;
  }

  is(state: "checked" | "selected" | "disabled" | "busy" | "expanded"): boolean {
    const { props } = this.view;
    return (Object(props.accessibilityState)[state] ?? props[`aria-${state}`]) === true;
  }

  toJSON(): string {
    const states = (["checked", "selected", "disabled"] as const).filter((state) => this[state]);
    const value = this.view.kind === "input" ? [`= ${JSON.stringify(this.text)}`] : [];
    return [this.role ?? "text", JSON.stringify(this.name.slice(0, 120)), ...value, ...states].join(" ");
  }
}
