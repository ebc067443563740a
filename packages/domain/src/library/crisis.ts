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

const SELF = '(my|your|him|her|them|one) ?sel(f|ves)';
const NEGATION = '(dont|do not|doesnt|cant|can not|cannot|no longer|not|never)';

// Each pattern is matched against the query's words, joined by single spaces.
const CRISIS_PATTERNS = [
  'suic\\w*|988|kms|unalive\\w*|overdos\\w*',
  'self ?(harm|injur|mutilat)\\w*',
  `(kill|hurt|harm|cut|hang|shoot|drown|poison|starv|off|end)\\w* ${SELF}`,
  '(cut|slit|slash)\\w* (\\w+ )?wrists?',
  '(end|ending|take|taking) (my|your|his|her|their) (own )?life',
  '(end|ending) (it|things|everything)',
  '(want|wanting|wants|wanna|wish|ready|deserve|like|how|ways?|rather|let me) (\\w+ ){0,3}(die|dead)',
  '(thinking|think|thoughts?) (of|about) (death|dying)',
  'better off (dead|without me|if i)',
  `${NEGATION} (\\w+ ){0,3}(be alive|be here|exist|go on|keep going|carry on|living)`,
  `${NEGATION} (want|wanna|wish) (to )?(live|wake up)`,
  `${NEGATION} (take|do|live like) (it|this) any ?more`,
  '(no|any|the) (point|reason|will) (\\w+ ){0,2}(live|living|life|going on|go on|anything)',
  '(tired|sick|done) (of|with) (living|life|being alive)$',
  'nothing (left )?to live for|life (\\w+ ){0,2}(worth|pointless|meaningless)|no way out',
  'never (been born|wake up)|(give|giving) up on life|disappear forever|take all my (pills|meds)',
].map((pattern) => new RegExp(`\\b(${pattern})\\b`));

/** Whether `text` may be about suicide or self-harm. A false alarm costs far less than a miss. */
export function isCrisisText(text: string): boolean {
  const plainText = splitWords(text).join(' ');
  return CRISIS_PATTERNS.some((pattern) => pattern.test(plainText));
}
