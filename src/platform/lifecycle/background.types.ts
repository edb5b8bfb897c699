/** Work that the system starts now and then, whether or not the app is open. */
export interface Background {
  /** Call it as the app's code loads: the system may start the app for this work alone, with no screen. */
  define(work: () => Promise<void>): void;
}
