const MOST_OFFERED = 20;

/** The statuses of one table that have no known meaning, such as "Shipped", and those of them that the person calls done. */
export class OwnStatuses {
  private readonly doneWords: Set<string>;
  private readonly seen = new Map<string, { word: string; isDone: boolean; count: number }>();

  constructor(doneWords: readonly string[] = []) {
    this.doneWords = new Set(doneWords.map((word) => word.trim().toLowerCase()));
  }

  /** Counts it, and gives whether it means done. */
  read(word: string): boolean {
    const key = word.toLowerCase();
    const status = this.seen.get(key) ?? { word, isDone: this.doneWords.has(key), count: 0 };
    this.seen.set(key, status);
    status.count++;
    return status.isDone;
  }

  commonest(): { word: string; isDone: boolean }[] {
    return [...this.seen.values()]
      .sort((a, b) => b.count - a.count)
      .slice(0, MOST_OFFERED)
      .map(({ word, isDone }) => ({ word, isDone }));
  }
}
