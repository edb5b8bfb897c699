const CHECK_EVERY_MS = 60 * 60 * 1000;

/** Installs the worker that serves the web app offline, and switches to each new version of it. */
export function watchServiceWorker(onReady: (apply: () => void) => void, restart: () => void): () => void {
  if (__DEV__ || !("serviceWorker" in navigator)) return () => {};
  const watching = new AbortController();
  const { signal } = watching;

  function offer(waiting: ServiceWorker) {
    const apply = () => {
      navigator.serviceWorker.addEventListener("controllerchange", restart);
      waiting.postMessage({ type: "SKIP_WAITING" });
    };
    // Until the first key or tap there is nothing to interrupt.
    if (navigator.userActivation?.hasBeenActive === false) apply();
    else onReady(apply);
  }

  function watch(registration: ServiceWorkerRegistration) {
    const offerIfWaiting = () => {
      const { waiting } = registration;
      if (waiting && navigator.serviceWorker.controller && !signal.aborted) offer(waiting);
    };
    const followInstall = () => registration.installing?.addEventListener("statechange", offerIfWaiting, { signal });
    const check = () => {
      if (!document.hidden) registration.update().catch(() => {});
    };
    offerIfWaiting();
    followInstall();
    registration.addEventListener("updatefound", followInstall, { signal });
    document.addEventListener("visibilitychange", check, { signal });
    const timer = setInterval(check, CHECK_EVERY_MS);
    signal.addEventListener("abort", () => clearInterval(timer));
  }

  // Where workers are forbidden the app still runs; it only needs its server in order to start.
  navigator.serviceWorker
    .register("/sw.js")
    .then(watch)
    .catch(() => {});
  return () => watching.abort();
}
