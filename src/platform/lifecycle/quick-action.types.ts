/** "Add a task", in the menu of the app's icon. */
export interface QuickAction {
  /** Also hears of the press that started the app. Gives the function that ends the subscription. */
  onPress(listener: () => void): () => void;
}
