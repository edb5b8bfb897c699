// A bundle of its own that runs before the app's, so that a first visit can type at once. Its markup is in index.html.
import { QUICK_ADD_DRAFT } from "../storage/drafts.types";
import { drafts } from "../storage/drafts.web";
import { hasNeverOpened, keepEntry, readEntries } from "./stored";

/** Safari ends a composition before it sends the Enter that confirmed it, which only this key code gives away. */
const TAKEN_BY_INPUT_METHOD = 229;

function show(): void {
  const { content } = document.querySelector("template")!;
  const [form, field] = [content.querySelector("form")!, content.querySelector("textarea")!];
  const [list, notice] = [content.querySelector("ul")!, content.querySelector("p")!];
  document.body.prepend(content);

  function showEntry(text: string): void {
    const row = Object.assign(document.createElement("li"), { textContent: text, dir: "auto" });
    list.appendChild(row).scrollIntoView({ block: "nearest" });
  }
  const keepDraft = () => drafts.write(QUICK_ADD_DRAFT, field.value.trim() === "" ? null : field.value);

  function enter(event: Event): void {
    event.preventDefault();
    const text = field.value;
    if (text.trim() === "") return;
    if (!keepEntry(text)) {
      notice.textContent = "There is no room to keep this yet. Add it once Updraft has opened.";
      return;
    }
    showEntry(text);
    field.value = "";
    keepDraft();
  }

  for (const { text } of readEntries()) showEntry(text);
  field.value = drafts.read(QUICK_ADD_DRAFT) ?? "";
  field.oninput = keepDraft;
  field.onkeydown = (event) => {
    const isComposing = event.isComposing || event.keyCode === TAKEN_BY_INPUT_METHOD;
    if (event.key === "Enter" && !event.shiftKey && !isComposing) enter(event);
  };
  form.onsubmit = enter;

  function focus(event: Event): void {
    if (event.target === field || !field.isConnected) return;
    event.preventDefault();
    field.focus();
  }
  form.onmousedown = focus;
  addEventListener("keydown", (event) => event.key === "n" && !event.ctrlKey && !event.metaKey && focus(event));

  for (const script of document.scripts) {
    script.onerror = () =>
      (notice.textContent = "Updraft could not be loaded. Reload the page: what you typed is kept.");
  }
}

const opensOnTaskList = location.pathname === "/" && location.search === "";
if (isSecureContext && !navigator.serviceWorker?.controller && opensOnTaskList && hasNeverOpened()) show();
