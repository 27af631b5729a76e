// Applies an ordered list of regular expression replacements.
export type Rewrite = [pattern: RegExp, replacement: string];

export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}
