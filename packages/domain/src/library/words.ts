/** Splits `text` into lowercase words of letters and digits, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const plainText = text
    .replace(/[™®]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

const SHORT_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

function removeVerbEnding(word: string): string {
  const stem = /^(.*[aeiouy].*)(?:ing|ed)$/.exec(word)?.[1];
  if (stem === undefined || word.endsWith('eed')) return word;
  if (/([^aeioulsfz])\1$/.test(stem)) return stem.slice(0, -1);
  return SHORT_SYLLABLE.test(stem) ? `${stem}e` : stem;
}

/** Removes English inflections, so that "shaking" and "shakes", or "dizzy" and "dizziness", have one stem. */
export function stemWord(word: string): string {
  if (word.length <= 3) return word;
  const singular = word.replace(/(.{3,})ness$/, '$1').replace(/([^su])s$/, '$1');
  const stem = removeVerbEnding(singular).replace(/(..[^aeiou])y$/, '$1i');
  const hasSilentE = stem.length > 3 && stem.endsWith('e') && !SHORT_SYLLABLE.test(stem.slice(0, -1));
  return hasSilentE ? stem.slice(0, -1) : stem;
}

/** Returns the word that an adjective or adverb is made from, such as "weak" for "weaker". It may not be a word. */
export function removeDerivation(word: string): string {
  const root = /^(.{4,}?)(?:er|est|ly|ish|ful|y)$/.exec(word)?.[1];
  return root === undefined ? word : root.replace(/([^aeioulsfz])\1$/, '$1');
}
