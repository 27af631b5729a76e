// Greedy CTC decoding of a character model's logits into Arabic words.

export const BLANK_TOKEN_ID = 0;

// A space, an Arabic-script letter or a vowel mark.
const OUTPUT_TOKEN = /^( |(?=\p{L})\p{Script=Arabic}|[\u064B-\u0655\u0670])$/u;
const STANDARD_ARABIC_LETTER = /^[ء-غف-ي]$/;
const ANY_LETTER = /^\p{L}$/u;

/** Parses lines of the form "<token> <id>", where the token can be a space. Returns the tokens indexed by id. */
export function parseVocabulary(text: string): string[] {
  const tokens: string[] = [];
  for (const line of text.split(/\r?\n/).filter(Boolean)) {
    const separatorIndex = line.lastIndexOf(' ');
    tokens[Number(line.slice(separatorIndex + 1))] = line.slice(0, separatorIndex) || ' ';
  }
  if (!tokens.includes(' ') || !tokens.some((token) => STANDARD_ARABIC_LETTER.test(token))) {
    throw new Error('The vocabulary must contain a space token and Arabic letters.');
  }
  return tokens;
}

function findBestTokenId(frameLogits: Float32Array, tokenIds: number[]): number {
  let bestId = tokenIds[0] ?? BLANK_TOKEN_ID;
  for (const id of tokenIds) {
    if (frameLogits[id]! > frameLogits[bestId]!) bestId = id;
  }
  return bestId;
}

/**
 * Returns the most likely token id of each frame. A multilingual CTC model takes no language parameter and can spell
 * accented speech in another script, so a letter of another script is replaced with the frame's best Arabic letter.
 */
export function selectFrameTokens(logits: Float32Array, vocabulary: string[]): number[] {
  const allIds = [...vocabulary.keys()];
  const arabicLetterIds = allIds.filter((id) => STANDARD_ARABIC_LETTER.test(vocabulary[id] ?? ''));

  return Array.from({ length: logits.length / vocabulary.length }, (_, frame) => {
    const frameLogits = logits.subarray(frame * vocabulary.length, (frame + 1) * vocabulary.length);
    const bestId = findBestTokenId(frameLogits, allIds);
    const token = vocabulary[bestId] ?? '';
    if (OUTPUT_TOKEN.test(token)) return bestId;
    return ANY_LETTER.test(token) ? findBestTokenId(frameLogits, arabicLetterIds) : BLANK_TOKEN_ID;
  });
}

/** Merges consecutive equal tokens, removes blanks and splits on spaces. */
export function collapseFrameTokens(tokenIds: number[], vocabulary: string[]): string[] {
  return tokenIds
    .filter((id, frame) => id !== BLANK_TOKEN_ID && id !== tokenIds[frame - 1])
    .map((id) => vocabulary[id])
    .join('')
    .split(' ')
    .filter(Boolean);
}
