// The three daily collections of adhkar.
export const COLLECTIONS = ['morning', 'evening', 'sleep'] as const;

export type Collection = (typeof COLLECTIONS)[number];

export function isCollection(value: unknown): value is Collection {
  return COLLECTIONS.some((collection) => collection === value);
}
