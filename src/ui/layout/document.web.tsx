import { useEffect, useLayoutEffect } from "react";
import { useTheme } from "../theme/theme";

/** The titles of the screens in view; the last to open names the tab. */
const titles = new Set<{ title: string }>();

function showTitle() {
  const newest = [...titles].at(-1);
  document.title = newest ? `${newest.title} · Updraft` : "Updraft";
}

export function useDocumentTitle(title: string): void {
  useEffect(() => {
    const entry = { title };
    titles.add(entry);
    showTitle();
    return () => {
      titles.delete(entry);
      showTitle();
    };
  }, [title]);
}

export function SystemChrome() {
  const { scheme, colors } = useTheme();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const name of ["background", "accent", "hover", "pressed"] as const)
      style.setProperty(`--${name}`, colors[name]);
    document.querySelector("meta[name=theme-color]")?.setAttribute("content", colors.background);
  }, [scheme, colors]);
  return null;
}
