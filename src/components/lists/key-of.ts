const OTHER_SCRIPT = /^(?![A-\u024f])[\p{L}\p{M}]+$/u;

/**
 * The key that was pressed, with letters in lower case whatever Shift or Caps Lock say. On a layout that has no Latin
 * letters, it is the one that shares the key.
 */
export function keyOf({ key, code }: { key: string; code: string }): string {
  if (OTHER_SCRIPT.test(key) && code.startsWith("Key")) return code.slice(3).toLowerCase();
  return key.length === 1 ? key.toLowerCase() : key;
}
