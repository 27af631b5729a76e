// The colour and legend icon of each kind of word in a result.
export const WORD_MARKS = {
  correct: { colorToken: 'success', icon: 'check' },
  wrong: { colorToken: 'danger', icon: 'close' },
  missing: { colorToken: 'mutedInk', icon: 'minus' },
  added: { colorToken: 'danger', icon: 'plus' },
} as const;
