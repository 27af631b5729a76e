// Connects a text input to a stored number, which changes only when the typed text is valid.
import { useState } from 'react';

interface Options {
  value: number;
  onChange: (value: number) => void;
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

interface Draft {
  text: string;
  /** The value before typing began. It applies while `text` is invalid, so "99" never leaves its prefix "9" stored. */
  initialValue: number;
}

const INCOMPLETE_TEXT = /^\s*[+-]?\s*$/;

export function useNumberInput({ value, onChange, parseText, formatValue }: Options) {
  const [lastDraft, setLastDraft] = useState<Draft | null>(null);
  const getDraftValue = ({ text, initialValue }: Draft) => parseText(text) ?? initialValue;
  // A draft is stale once another control, or a failed write, has changed the value.
  const draft = lastDraft && getDraftValue(lastDraft) === value ? lastDraft : null;
  const isInvalid = draft !== null && parseText(draft.text) === null && !INCOMPLETE_TEXT.test(draft.text);

  function handleChangeText(text: string) {
    const newDraft = { text, initialValue: draft?.initialValue ?? value };
    setLastDraft(newDraft);
    if (getDraftValue(newDraft) !== value) onChange(getDraftValue(newDraft));
  }

  function handleBlur() {
    if (!isInvalid) setLastDraft(null);
  }

  function setValue(newValue: number) {
    setLastDraft(null);
    onChange(newValue);
  }

  const inputProps = { value: draft?.text ?? formatValue(value), onChangeText: handleChangeText, onBlur: handleBlur };
  return { inputProps, isInvalid, setValue };
}
