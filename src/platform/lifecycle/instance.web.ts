import type { Instance } from "./instance.types";
import { watchServiceWorker } from "./service-worker";

const NAME = "updraft.database";
/** Long enough for the page that this one has just replaced to lose its lock. */
const CLAIM_TIMEOUT_MS = 600;
const ASK_AGAIN_MS = 1000;

const channel = new BroadcastChannel(NAME);
let finish = async () => {};
let leaving = false;

/** Reloading is the only way to make SQLite's worker let go of its files. */
function restart(): void {
  if (leaving) return;
  leaving = true;
  void finish().finally(() => location.reload());
}

/** Resolves once this page has the lock, which it then keeps for as long as it lives. */
function holdLock(signal?: AbortSignal): Promise<void> {
  return new Promise((granted, refused) => {
    const hold = () => {
      channel.onmessage = restart;
      granted();
      return new Promise<never>(() => {});
    };
    navigator.locks.request(NAME, { signal }, hold).catch(refused);
  });
}

export const instance: Instance = {
  async claim() {
    // Without https there are no locks, and no storage either: opening the database says so.
    if (!isSecureContext) return true;
    const patience = new AbortController();
    const granted = holdLock(patience.signal).then(() => true);
    // A busy page can miss the deadline with the lock free, so the timer starts only once somebody is seen to hold it.
    void navigator.locks.query().then(
      ({ pending }) => {
        if (pending?.some((lock) => lock.name === NAME)) setTimeout(() => patience.abort(), CLAIM_TIMEOUT_MS);
      },
      () => {},
    );
    return granted.catch((error: unknown) => {
      if (patience.signal.aborted) return false;
      // Site data is blocked, which opening the database explains.
      if (error instanceof DOMException && error.name === "SecurityError") return true;
      throw error;
    });
  },
  async takeOver() {
    const granted = holdLock();
    const ask = () => channel.postMessage("hand over");
    const asking = setInterval(ask, ASK_AGAIN_MS);
    ask();
    await granted.finally(() => clearInterval(asking));
  },
  beforeLeaving(callback) {
    finish = callback;
  },
  restart,
  watchForUpdates: (onReady) => watchServiceWorker(onReady, restart),
};
