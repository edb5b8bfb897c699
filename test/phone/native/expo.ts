import { randomUUID } from "node:crypto";

import { expo as manifest } from "../../../app.json";
import type { AppProcess } from "../app-process";
import { ignoring, type StandIns } from "./bridge";

type Listener = (...values: unknown[]) => void;

const listeners = new WeakMap<object, Map<string, Set<Listener>>>();

function listenersOf(emitter: object, event: string): Set<Listener> {
  const events = listeners.get(emitter) ?? new Map<string, Set<Listener>>();
  listeners.set(emitter, events);
  return events.get(event) ?? events.set(event, new Set()).get(event)!;
}

/** What every Expo module and shared object inherits. */
export const expoEmitter = {
  addListener(event: string, listener: Listener) {
    listenersOf(this, event).add(listener);
    return { remove: () => void listenersOf(this, event).delete(listener) };
  },
  removeListener(event: string, listener: Listener) {
    listenersOf(this, event).delete(listener);
  },
  removeAllListeners(event: string) {
    listenersOf(this, event).clear();
  },
  listenerCount(event: string) {
    return listenersOf(this, event).size;
  },
  emit(event: string, ...values: unknown[]) {
    for (const listener of [...listenersOf(this, event)]) listener(...values);
  },
  release() {},
};

export class SharedObject {}
Object.assign(SharedObject.prototype, expoEmitter);

/** The `expo` global, less its modules. */
export const expoGlobal = ({ device }: AppProcess) => ({
  EventEmitter: SharedObject,
  NativeModule: SharedObject,
  SharedObject,
  SharedRef: SharedObject,
  uuidv4: () => randomUUID(),
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  reloadAppAsync: async () => void device.reloads++,
});

/** The Expo modules that need only a few lines each. */
export function smallExpoModules({ device, start }: AppProcess): StandIns {
  const feel = async (kind = "selection") => void device.haptics.push(kind);
  return {
    ExponentConstants: {
      manifest,
      linkingUri: device.inExpoGo ? "exp://localhost:8081" : "updraft://",
      executionEnvironment: device.inExpoGo ? "storeClient" : "bare",
    },
    ExpoGo: device.inExpoGo ? { projectConfig: {} } : null,
    ExpoLinking: { getLinkingURL: () => start.url ?? null },
    ExpoQuickActions: { initial: start.quickAction && { id: start.quickAction }, setItems: async () => {} },
    ExpoSplashScreen: ignoring(
      ...["hide", "preventAutoHideAsync", "internalPreventAutoHideAsync", "internalMaybeHideAsync"],
    ),
    ExpoSystemUI: ignoring("setBackgroundColorAsync"),
    ExpoHaptics: { impactAsync: feel, notificationAsync: feel, selectionAsync: feel, performHapticsAsync: feel },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key: string) => device.keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value: string, key: string) => void device.keychain.set(key, value),
      deleteValueWithKeyAsync: async (key: string) => void device.keychain.delete(key),
    },
    ExpoLocalization: {
      getLocales() {
        const { language, region } = new Intl.Locale(device.locale);
        return [{ languageTag: device.locale, languageCode: language, regionCode: region }];
      },
      getCalendars() {
        const { locale, timeZone, firstWeekday } = device;
        const { hour12 } = new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions();
        return [{ calendar: "gregory", timeZone, firstWeekday, uses24hourClock: !hour12 }];
      },
    },
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name: string) => void device.backgroundTasks.set(name, undefined),
    },
    ExpoTaskManager: {
      EVENT_NAME: "TaskManager.executeTask",
      isTaskRegisteredAsync: async (name: string) => device.backgroundTasks.has(name),
      notifyTaskFinishedAsync: async (name: string, { result }: { result: unknown }) =>
        void device.backgroundTasks.set(name, result),
    },
    ExpoCrypto: null,
    ExpoUpdates: null,
    ExpoObserve: null,
    ExpoDevLauncher: null,
    EXDevLauncher: null,
    NativeUnimoduleProxy: null,
    ExpoModulesCore: null,
  };
}
