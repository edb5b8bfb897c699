import { DEFAULT_ELEVATION, type Elevations, MAX_ELEVATION } from "../ranking/keywords";
import type { LoggedRow, MoveDetail } from "../ranking/move-detail";
import { scoreTerms } from "../ranking/score";

/** How many of the latest moves a fit reads. */
export const FITTED_MOVES = 300;
/** How many of the latest moves a fit is judged on. */
export const JUDGED_MOVES = 40;

/** A move counts half once this many have followed it. */
const HALF_LIFE = 100;
/** The score difference at which the higher task is preferred by e to 1. */
const SCALE = 2;
/** A row that a task stopped short of was looked at and left. One that it passed may only have been on the way. */
const SHORT_OF_WEIGHT = 2;
/** How sure the fit is, before any move, of a keyword's place and of an elevation that the person stated. */
const PRIOR_PRECISION = 1 / 2.9 ** 2;
const STATED_PRECISION = 1 / 1.5 ** 2;
/** Keywords this near a task's highest share its lesson, so that one that is too low can still take the lead. */
const SOFTNESS = 0.7;
const ROUNDS = 10;
const LONGEST_STEP = 2;

/** An elevation that the person set themselves. */
export interface Statement {
  elevation: number;
  movesSince: number;
}

export interface Evidence {
  /** Newest first. */
  moves: readonly MoveDetail[];
  statements: ReadonlyMap<string, Statement>;
}

/** How well a set of elevations predicts the latest moves. */
export interface Prediction {
  /** The share of the moves' comparisons that it gets right; a tie counts half. */
  agreement: number;
  /** The mean log loss. */
  loss: number;
}

export interface Fit {
  /** Only the keywords that some move says something about. */
  elevations: Map<string, number>;
  before: Prediction;
  after: Prediction;
}

/** Tasks with the same keywords and overdue state look alike to the fit. Its arrays are indexed by number, for speed. */
interface Kind {
  keywords: number[];
  /** What the score adds to the highest elevation. */
  bonus: number;
  score: number;
  pull: number;
  curvature: number;
}

interface Comparison {
  higher: Kind;
  lower: Kind;
  weight: number;
  isJudged: boolean;
}

/** Tasks without a keyword get a worth of their own in the fit, so that moves past them still compare keywords. */
const NO_KEYWORD = 0;
const NO_KEYWORD_PRIOR = 3;

/** A Bradley–Terry fit of elevations to moves: each row that a task passed or stopped short of is one comparison. */
export function fitElevations(current: Elevations, { moves, statements }: Evidence): Fit {
  const { names, kinds, comparisons } = compare(moves, current);
  const today = [0, ...names.map((name) => current.get(name) ?? DEFAULT_ELEVATION)];
  const level = meanOf(today.slice(1));
  const priors = [{ mean: NO_KEYWORD_PRIOR, precision: PRIOR_PRECISION }].concat(
    names.map((name) => priorOf((current.get(name) ?? level) - level, statements.get(name))),
  );

  let values = priors.map(({ mean }) => mean);
  for (let round = 0; round < ROUNDS; round++) values = improved(values, priors, kinds, comparisons);

  const centring = DEFAULT_ELEVATION - meanOf(values.slice(1));
  const fitted = values.map((value) => Math.round(10 * Math.min(MAX_ELEVATION, Math.max(0, value + centring))) / 10);
  return {
    elevations: new Map(names.map((name, index) => [name, fitted[index + 1] ?? DEFAULT_ELEVATION])),
    before: predict(today, kinds, comparisons),
    after: predict(fitted, kinds, comparisons),
  };
}

const meanOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const weightAfter = (moves: number): number => 0.5 ** (moves / HALF_LIFE);

interface Prior {
  mean: number;
  precision: number;
}

/** Centred on 5, leaning half as far as the keyword stands from the others today, and drawn to what the person stated. */
function priorOf(lead: number, statement: Statement | undefined): Prior {
  const stated = statement ? STATED_PRECISION * weightAfter(statement.movesSince) : 0;
  const precision = PRIOR_PRECISION + stated;
  const leaning = DEFAULT_ELEVATION + lead / 2;
  return { mean: (leaning * PRIOR_PRECISION + (statement?.elevation ?? 0) * stated) / precision, precision };
}

function compare(moves: readonly MoveDetail[], current: Elevations) {
  const numbers = new Map<string, number>();
  const kinds = new Map<string, Kind | null>();
  const numberOf = (name: string): number => numbers.get(name) ?? numbers.set(name, numbers.size + 1).size;

  // Nothing is known of a row whose keywords are all untracked or gone.
  const kindOf = (row: LoggedRow): Kind | null => {
    const key = row.overdue ? `${row.keywords.join()}!` : row.keywords.join();
    const known = kinds.get(key);
    if (known !== undefined) return known;
    const { lead, others, othersBonus, overdueBonus } = scoreTerms({ ...row, manualBias: 0 }, current);
    const keywords = lead === null ? [NO_KEYWORD] : [lead, ...others].map(numberOf);
    const isUnknown = lead === null && row.keywords.length > 0;
    const kind = isUnknown ? null : { keywords, bonus: othersBonus + overdueBonus, score: 0, pull: 0, curvature: 0 };
    kinds.set(key, kind);
    return kind;
  };

  const comparisons: Comparison[] = [];
  moves.forEach(({ direction, task, passed, shortOf }, age) => {
    const moved = kindOf(task);
    if (!moved) return;
    const add = (rows: readonly LoggedRow[], movedIsHigher: boolean, importance: number): void => {
      // The comparisons of one move share that task's quirks, so ten of them are not worth ten moves.
      const weight = (importance * weightAfter(age)) / Math.sqrt(rows.length);
      for (const row of rows) {
        const other = kindOf(row);
        if (!other || other === moved) continue;
        const isJudged = age < JUDGED_MOVES && moved.keywords[0] !== NO_KEYWORD && other.keywords[0] !== NO_KEYWORD;
        comparisons.push({
          higher: movedIsHigher ? moved : other,
          lower: movedIsHigher ? other : moved,
          weight,
          isJudged,
        });
      }
    };
    add(passed, direction === "up", 1);
    add(shortOf, direction !== "up", SHORT_OF_WEIGHT);
  });
  return { names: [...numbers.keys()], kinds: [...kinds.values()].filter((kind) => kind !== null), comparisons };
}

function rescore(kinds: readonly Kind[], values: readonly number[]): void {
  for (const kind of kinds) {
    let highest = -Infinity;
    for (const keyword of kind.keywords) highest = Math.max(highest, values[keyword] ?? 0);
    kind.score = highest + kind.bonus;
    kind.pull = 0;
    kind.curvature = 0;
  }
}

/** One damped Newton step, for each keyword by itself. */
function improved(
  values: readonly number[],
  priors: readonly Prior[],
  kinds: readonly Kind[],
  comparisons: readonly Comparison[],
): number[] {
  rescore(kinds, values);
  for (const { higher, lower, weight } of comparisons) {
    const surprise = 1 / (1 + Math.exp((higher.score - lower.score) / SCALE));
    const curvature = weight * Math.max(0.05, surprise * (1 - surprise));
    higher.pull += weight * surprise;
    lower.pull -= weight * surprise;
    higher.curvature += curvature;
    lower.curvature += curvature;
  }

  const steps = priors.map(({ mean, precision }, index) => {
    const value = values[index] ?? mean;
    return { value, claim: Math.exp(value / SOFTNESS), pull: (mean - value) * precision, curvature: precision };
  });
  for (const { keywords, pull, curvature } of kinds) {
    let claims = 0;
    for (const keyword of keywords) claims += steps[keyword]?.claim ?? 0;
    for (const keyword of keywords) {
      const step = steps[keyword];
      if (!step) continue;
      step.pull += (pull * step.claim) / claims / SCALE;
      step.curvature += (curvature * step.claim) / claims / SCALE ** 2;
    }
  }
  return steps.map(
    ({ value, pull, curvature }) => value + Math.max(-LONGEST_STEP, Math.min(LONGEST_STEP, (0.9 * pull) / curvature)),
  );
}

function predict(values: readonly number[], kinds: readonly Kind[], comparisons: readonly Comparison[]): Prediction {
  rescore(kinds, values);
  let [weights, agreement, loss] = [0, 0, 0];
  for (const { higher, lower, weight, isJudged } of comparisons) {
    if (!isJudged) continue;
    const lead = higher.score - lower.score;
    weights += weight;
    agreement += (weight * (1 + Math.sign(lead))) / 2;
    loss += weight * Math.log1p(Math.exp(-lead / SCALE));
  }
  return weights === 0 ? { agreement: 0, loss: 0 } : { agreement: agreement / weights, loss: loss / weights };
}
