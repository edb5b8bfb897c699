/** Whether somebody is at the app. Each `on…` gives the function that ends the subscription. */
export interface Lifecycle {
  isVisible(): boolean;
  onVisibilityChange(listener: () => void): () => void;
  onInput(listener: () => void): () => void;
}
