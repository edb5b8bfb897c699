import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Background } from "./background.types";

const NAME = "refresh";
/** The shortest that Android allows. iOS picks its own times. */
const EVERY_MINUTES = 15;

export const background: Background = {
  define(work) {
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    // Where background work is switched off, the app catches up when it is next opened.
    registerTaskAsync(NAME, { minimumInterval: EVERY_MINUTES }).catch(() => undefined);
  },
};
