/// <reference types="expo/types" />

interface DateConstructor {
  /** Hermes reads month 13 as next January, so this gives no usable date. Use `parseIsoInstant` or `parseISO`. */
  new (text: string): unknown;
}
