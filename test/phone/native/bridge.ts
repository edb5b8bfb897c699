import { types } from "node:util";

import type { EventLoop } from "../engine/event-loop";
import type { Faults } from "../engine/faults";
import type { Engine } from "../engine/hermes";

type Method = (...values: unknown[]) => unknown;

/** Stand-ins by the names of their native modules. `null` is a module that the build lacks. */
export type StandIns = Record<string, object | null>;

/** What JavaScript asks of any object, which is no call to native code. */
const PROBES = /^(then|toJSON|__esModule|\$\$typeof|__\w+)$/;

/** Methods that are allowed, and have no effect that a test could see. */
export function ignoring(...names: string[]): Record<string, Method> {
  return Object.fromEntries(names.map((name) => [name, name.endsWith("Async") ? async () => null : () => {}]));
}

export const withConstants = <Constants extends object>(constants: Constants) => ({
  ...constants,
  getConstants: () => constants,
});

/** For a module that sends events through React Native's own emitter. */
export const emitting = ignoring("addListener", "removeListeners");

/** Carries calls and values between the app's engine and the stand-ins, which are ordinary Node code. */
export class Bridge {
  /** The JavaScript modules that native code may call. */
  readonly callable = new Map<string, () => Record<string, Method>>();
  private readonly sharedClasses = new Set<unknown>();

  constructor(
    private readonly engine: Engine,
    readonly loop: EventLoop,
    private readonly faults: Faults,
  ) {}

  /** Sends an event through React Native's device emitter. */
  emit(event: string, payload?: unknown): void {
    this.callable.get("RCTDeviceEventEmitter")?.().emit?.(event, this.copy(payload));
  }

  /** Makes data anew from the app's own `Array`, `Object` and so on, since its `instanceof` knows no others. */
  copy<Value>(value: Value): Value;
  copy(value: unknown): unknown {
    const { engine } = this;
    const isTheApps: boolean = value instanceof engine.Object;
    if (typeof value !== "object" || value === null || isTheApps) return value;
    if (Array.isArray(value)) return engine.Array.from(value, (item) => this.copy(item));
    if (types.isUint8Array(value)) return new engine.Uint8Array(value);
    if (types.isArrayBuffer(value)) return new engine.Uint8Array(new Uint8Array(value)).buffer;
    if (types.isPromise(value)) return this.deliver(value);
    if ("stack" in value && "message" in value) return new engine.Error(String(value.message));
    if (this.sharedClasses.has(value.constructor)) return value;
    const copy = new engine.Object() as Record<string, unknown>;
    for (const [key, item] of Object.entries(value)) copy[key] = this.copy(item);
    return copy;
  }

  /** A stand-in as the app sees it. Results are copied, and a call to a method that it lacks fails the test. */
  expose<StandIn extends object>(name: string, standIn: StandIn): StandIn {
    const methods = new Map<string, Method>();
    return new Proxy(standIn, {
      get: (target, key, receiver) => {
        const member: unknown = Reflect.get(target, key, receiver);
        if (typeof key !== "string" || PROBES.test(key) || /^([A-Z]|constructor$)/.test(key)) return member;
        if (!(key in target)) return () => this.lacks(`${name}.${key}`);
        if (typeof member !== "function") return this.copy(member);
        if (!methods.has(key)) methods.set(key, this.exposeMethod(member as Method));
        return methods.get(key);
      },
    });
  }

  /** The same for a class of shared objects, which the app may construct and extend. */
  exposeClass<Class extends new (...values: never[]) => object>(kind: Class): Class {
    const Exposed = class extends (kind as new () => object) {};
    Object.setPrototypeOf(Exposed.prototype, this.expose(kind.name, kind.prototype));
    this.sharedClasses.add(Exposed);
    return Exposed as Class;
  }

  lacks(call: string): void {
    this.faults.add("No stand-in in test/phone/native for", call);
  }

  private exposeMethod(method: Method): Method {
    const copy = (value: unknown) => this.copy(value);
    return function (this: unknown, ...values) {
      try {
        return copy(method.apply(this, values));
      } catch (error) {
        throw copy(error);
      }
    };
  }

  /** A native reply is a task of its own, and never reaches a process that has ended. */
  private deliver(reply: Promise<unknown>): Promise<unknown> {
    return new this.engine.Promise((resolve, reject) => {
      const asTask = (settle: (value: unknown) => void) => (value: unknown) =>
        this.loop.post(() => settle(this.copy(value)));
      reply.then(asTask(resolve), asTask(reject));
    });
  }
}
