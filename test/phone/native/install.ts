import type { AppProcess } from "../app-process";
import { animated } from "./animated";
import type { StandIns } from "./bridge";
import { expoEmitter, expoGlobal, smallExpoModules } from "./expo";
import { fabric } from "./fabric";
import { fileSystem } from "./file-system";
import { smallLibraries } from "./libraries";
import { network } from "./network";
import { notifications } from "./notifications";
import { reactNative } from "./react-native";
import { sqlite } from "./sqlite";
import { systemSheets } from "./system-sheets";

/** A new stand-in goes into one of these, or into a function of its own that is added here. */
const STAND_INS: ((app: AppProcess) => StandIns)[] = [
  reactNative,
  animated,
  smallExpoModules,
  smallLibraries,
  sqlite,
  fileSystem,
  systemSheets,
  notifications,
  network,
];

const ERROR_LEVEL = 3;

/** Gives an engine the globals that a phone's native side installs before the bundle runs. */
export function installNativeSide(app: AppProcess): void {
  const { engine, bridge, faults, device } = app;
  const { uiManager, dom } = fabric(app);
  const standIns: StandIns = { NativeDOMCxx: dom, RNGestureHandlerModule: app.gestures.module };
  for (const create of STAND_INS) Object.assign(standIns, create(app));

  // Libraries look up modules that they never use, so it is the first call that fails, and not the look-up.
  function registry(inherited: object) {
    const exposed: StandIns = {};
    const expose = (name: string) => bridge.expose(name, Object.setPrototypeOf(standIns[name] ?? {}, inherited));
    return new Proxy(exposed, {
      get: (_, name) =>
        typeof name !== "string" || /^(__esModule|default)$/.test(name) || standIns[name] === null
          ? undefined
          : (exposed[name] ??= expose(name)),
    });
  }

  Object.assign(engine, app.loop.timers(), {
    process: { env: { ...device.buildSettings } },
    expo: { ...expoGlobal(app), modules: registry({ ...expoEmitter, __expo_module_name__: "stand-in" }) },
    nativeModuleProxy: registry({}),
    nativeFabricUIManager: uiManager,
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LEVEL) faults.add("Logged error", message);
      else app.log.push(message);
    },
    RN$Bridgeless: true,
    RN$registerCallableModule: bridge.callable.set.bind(bridge.callable),
    RN$handleException: (error: unknown) => (faults.add("Exception", error), true),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    _REANIMATED_IS_REDUCED_MOTION: device.reducedMotion,
  });
}
