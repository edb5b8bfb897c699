/** The key that was pressed, with letters in lower case whatever Shift or Caps Lock say. */
export const keyOf = ({ key }: { key: string }): string => (key.length === 1 ? key.toLowerCase() : key);
