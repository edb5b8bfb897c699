/** Small values that stay out of the database, its exports and its backups. */
export interface Secrets {
  read(key: string): Promise<string | null>;
  /** Null forgets the value. */
  write(key: string, value: string | null): Promise<void>;
}
