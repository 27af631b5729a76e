// An inclusive range of numbers.
export interface NumberRange {
  min: number;
  max: number;
}

export function isNumberInRange(value: unknown, { min, max }: NumberRange): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}
