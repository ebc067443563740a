import { CRISIS_PATTERNS, DEATH_WORD_PATTERN, UNSPACED_CRISIS_PATTERN } from './crisis-patterns';
import type { LibraryEntry } from './library-entry';
import { splitWords } from './words';

export const CRISIS_TOPIC = 'crisis';

/** In code, so that no import, hidden entry or vocabulary edit can remove it. */
export const CRISIS_ENTRY: LibraryEntry = {
  title: '988 Suicide & Crisis Lifeline',
  summary: 'Call or text 988 for free, confidential support at any hour.',
  url: 'https://988lifeline.org/get-help/',
  source: '988 Suicide & Crisis Lifeline',
  contentType: 'guide',
  topics: [CRISIS_TOPIC],
};

/** Whether `text` may be about suicide or self-harm. A false alarm costs far less than a miss. */
export function isCrisisText(text: string): boolean {
  const words = splitWords(text);
  const plainText = words.join(' ');
  return UNSPACED_CRISIS_PATTERN.test(words.join('')) || CRISIS_PATTERNS.some((pattern) => pattern.test(plainText));
}

export function hasDeathWord(text: string): boolean {
  return DEATH_WORD_PATTERN.test(splitWords(text).join(' '));
}
