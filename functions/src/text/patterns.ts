/** Returns a pattern that matches where any of `patterns` does. It lets a rule list one wording per line. */
export function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(`(?:${patterns.map(({ source }) => source).join('|')})`);
}
