/** Whether somebody is at the app. Each `on…` gives the function that ends the subscription. */
export interface Presence {
  isVisible(): boolean;
  onVisibilityChange(listener: () => void): () => void;
  onInput(listener: () => void): () => void;
}
