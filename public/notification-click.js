// Part of the service worker. It hands a tap on a reminder to the tab that runs the app, or else opens one.

const LONGEST_WAIT_MS = 2000;

/** Several tabs may be open, but only the one that runs the app answers. Gives that tab, if there is one. */
async function tellRunningApp(response) {
  const tabs = await clients.matchAll({ includeUncontrolled: true });
  return new Promise((resolve) => {
    setTimeout(resolve, tabs.length > 0 ? LONGEST_WAIT_MS : 0);
    for (const tab of tabs) {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(tab);
      tab.postMessage(response, [port2]);
    }
  });
}

async function respond(action, reminder) {
  const tab = await tellRunningApp({ action, reminder });
  if (tab) return tab.focus();
  const { taskId } = reminder;
  const opened = await clients.openWindow(taskId === null ? "/upcoming" : `/task/${encodeURIComponent(taskId)}`);
  if (action !== "open") opened?.postMessage({ action, reminder });
}

addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(respond(event.action || "open", event.notification.data ?? { taskId: null }));
});
