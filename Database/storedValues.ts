// Validates stored values. An invalid value yields `fallback` instead of an error.
import { isNumberInRange, type NumberRange } from '../Rules/numberRange';

export function parseEnum<Value extends string, Fallback = Value>(
  storedValue: unknown,
  allowedValues: readonly Value[],
  fallback: Fallback | Value,
): Value | Fallback {
  return allowedValues.find((value) => value === storedValue) ?? fallback;
}

export function parseNumberInRange(storedValue: unknown, range: NumberRange, fallback: number): number {
  return isNumberInRange(storedValue, range) ? storedValue : fallback;
}
