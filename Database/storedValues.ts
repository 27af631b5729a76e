// Reads stored values defensively: an unknown one gives the default and never stops the app.
export function parseEnum<Value extends string, Fallback = Value>(
  storedValue: unknown,
  allowedValues: readonly Value[],
  fallback: Fallback | Value,
): Value | Fallback {
  return allowedValues.find((value) => value === storedValue) ?? fallback;
}

export function parseNumberInRange(storedValue: unknown, min: number, max: number, fallback: number): number {
  return typeof storedValue === 'number' && storedValue >= min && storedValue <= max ? storedValue : fallback;
}
