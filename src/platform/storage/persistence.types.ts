/** Whether the system has promised not to clear the app's data to make room. */
export interface Persistence {
  isGranted(): Promise<boolean>;
  request(): Promise<boolean>;
}
