/** Browsers keep the data of a web app that is installed. */
export interface Installing {
  isInstalled(): boolean;
  /** Puts the browser's own question, and waits for the answer. False if the browser offers none. */
  prompt(): Promise<boolean>;
}
