import { searchable } from "../records/filter";
import { findTokens, withoutTokens } from "../text/tokens";

export const CHIP_COUNT = 3;

/** A title's vote halves with every so many titles written since. */
const HALF_LIFE_TITLES = 100;
/** Tasks come in runs, so the latest title gives this much even if it shares no word, and each one before it half as much. */
const HABIT_VOTE = 0.03;

// Chinese and Japanese have no spaces, so each of their characters is a word.
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/g;
const WORD = /[\p{L}\p{M}\p{Nd}]+/gu;

function readTitle(text: string): { words: string[]; keywords: string[] } {
  const keywords = findTokens(text).filter(({ kind }) => kind === "keyword");
  const words = searchable(withoutTokens(text, keywords)).replace(UNSPACED, " $& ").match(WORD);
  return { words: [...new Set(words)], keywords: [...new Set(keywords.map(({ name }) => name))] };
}

interface Example {
  keywords: string[];
  /** How many titles are newer. */
  age: number;
  squaredLength: number;
}

/** Guesses a title's keywords by a vote of earlier titles, each weighted by its squared TF-IDF cosine and its recency. */
export class KeywordGuesser {
  private readonly examplesByWord = new Map<string, Example[]>();
  private readonly habits = new Map<string, number>();
  private readonly count: number;

  constructor(newestFirst: readonly string[]) {
    const examples = newestFirst
      .map(readTitle)
      .filter(({ keywords }) => keywords.length > 0)
      .map((title, age) => ({ ...title, age, squaredLength: 0 }));
    this.count = examples.length;
    for (const example of examples) {
      addVotes(this.habits, example.keywords, HABIT_VOTE * 0.5 ** example.age);
      for (const word of example.words) {
        const sharing = this.examplesByWord.get(word) ?? [];
        sharing.push(example);
        this.examplesByWord.set(word, sharing);
      }
    }
    for (const example of examples) example.squaredLength = this.squaredLength(example.words);
  }

  /** The likeliest keywords first, among those that `allows` lets through. */
  guess(text: string, allows: (name: string) => boolean): string[] {
    const { words } = readTitle(text);
    const products = new Map<Example, number>();
    for (const word of words) addVotes(products, this.examplesByWord.get(word) ?? [], this.squaredLength([word]));

    const squaredLength = this.squaredLength(words);
    const votes = new Map(this.habits);
    for (const [example, product] of products) {
      const squaredCosine = product ** 2 / (squaredLength * example.squaredLength);
      addVotes(votes, example.keywords, squaredCosine * 0.5 ** (example.age / HALF_LIFE_TITLES));
    }
    return [...votes]
      .filter(([name]) => allows(name))
      .sort((a, b) => b[1] - a[1])
      .slice(0, CHIP_COUNT)
      .map(([name]) => name);
  }

  /** Of the vector that gives each word its inverse document frequency. */
  private squaredLength(words: readonly string[]): number {
    const weight = (word: string): number =>
      Math.log((this.count + 1) / ((this.examplesByWord.get(word)?.length ?? 0) + 0.5));
    return words.reduce((sum, word) => sum + weight(word) ** 2, 0);
  }
}

function addVotes<Key>(totals: Map<Key, number>, keys: readonly Key[], vote: number): void {
  for (const key of keys) totals.set(key, (totals.get(key) ?? 0) + vote);
}
