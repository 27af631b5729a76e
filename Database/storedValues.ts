// Reads stored values defensively: an unknown one gives the default and never stops the app.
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
