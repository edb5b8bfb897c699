import { randomBytes } from "node:crypto";

import type { AppProcess } from "../app-process";
import { emitting, ignoring, type StandIns, withConstants } from "./bridge";

const AGENT_METHODS = ["startAgent", "setJSAppVersion", "setStringAttribute", "recordHandledException"];

/** The modules of the libraries that need only a few lines each. */
export function smallLibraries({ device, tree, keyboard, loop }: AppProcess): StandIns {
  const { width, height, top, bottom } = device.screen;
  const safeArea = { insets: { top, bottom, left: 0, right: 0 }, frame: { x: 0, y: 0, width, height } };
  tree.on("mount", (view) => {
    if (view.name === "RNCSafeAreaProvider") loop.post(() => tree.send(view, "InsetsChange", safeArea));
    if (view.kind === "modal") loop.post(() => tree.send(view, "Show"));
  });
  const isMonitored = `EXPO_PUBLIC_NEW_RELIC_${device.platform.toUpperCase()}_TOKEN` in device.buildSettings;
  const record = (name: string) => [name, async (...values: unknown[]) => device.monitoring.push([name, ...values])];

  return {
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: safeArea }),
    RNGetRandomValues: { getRandomBase64: (length: number) => randomBytes(length).toString("base64") },
    KeyboardController: {
      ...emitting,
      ...withConstants({ keyboardBorderRadius: 0 }),
      ...ignoring("preload", "setInputMode", "setDefaultMode"),
      dismiss: () => void loop.post(() => keyboard.dismiss()),
      viewPositionInWindow: async (tag: number) => tree.mounted.get(tag)?.view.rect,
    },
    StatusBarManagerCompat: ignoring("setStyle", "setHidden", "setColor", "setTranslucent"),
    NRMModularAgent: isMonitored && !device.inExpoGo ? Object.fromEntries(AGENT_METHODS.map(record)) : null,
  };
}
