export interface Network {
  /** A hint that a request may get through again, never a promise. Gives the function that ends the subscription. */
  onReturn(listener: () => void): () => void;
}
