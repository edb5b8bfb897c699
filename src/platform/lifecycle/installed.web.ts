/** Whether the app runs in a window of its own, and not in a tab. */
export const isInstalled = (): boolean => matchMedia("(display-mode: standalone)").matches;
