/** What other apps call priority is a bias here. */
export const BIAS = { high: 1.5, medium: 1, low: 0.5, none: 0 } as const;

export function priorityOf(bias: number): keyof typeof BIAS {
  return bias >= BIAS.high ? "high" : bias >= BIAS.medium ? "medium" : bias >= BIAS.low ? "low" : "none";
}
