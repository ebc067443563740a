/** The topic that a key without a mapping opens. */
const GENERAL_LIBRARY_TOPIC = 'about-ms';

// The first keyword that occurs in a key decides: "walkingPain" is about pain.
const TOPIC_BY_KEYWORD: readonly (readonly [keyword: string, topic: string])[] = [
  ['fatigue', 'fatigue'],
  ['overexertion', 'fatigue'],
  ['tapping', 'fatigue'],
  ['fog', 'cognition'],
  ['memory', 'cognition'],
  ['calc', 'cognition'],
  ['cognition', 'cognition'],
  ['pain', 'pain'],
  ['numbness', 'numbness'],
  ['stiffness', 'spasticity'],
  ['spasticity', 'spasticity'],
  ['spasms', 'spasticity'],
  ['weakness', 'weakness'],
  ['walking', 'walking'],
  ['walk', 'walking'],
  ['balance', 'walking'],
  ['peg', 'coordination'],
  ['tremor', 'coordination'],
  ['hand', 'coordination'],
  ['dizziness', 'dizziness'],
  ['vision', 'vision'],
  ['bladder', 'bladder'],
  ['bowel', 'bowel'],
  ['speech', 'speech-swallowing'],
  ['swallowing', 'speech-swallowing'],
  ['sexual', 'sexual-health'],
  ['mood', 'depression'],
  ['depression', 'depression'],
  ['stress', 'anxiety'],
  ['anxiety', 'anxiety'],
  ['sleep', 'sleep'],
  ['heat', 'heat'],
  ['temp', 'heat'],
  ['illness', 'relapse'],
  ['relapse', 'relapse'],
  ['medicine', 'dmt'],
  ['exercise', 'exercise'],
  ['steps', 'exercise'],
  ['vitamin', 'vitamin-d'],
];

/**
 * Returns the id of the library topic for a symptom, daily factor, health type or task metric key.
 * `key` is matched word by word, so a key that a later survey version adds ("nervePain") also finds its topic.
 */
export function getLibraryTopic(key: string): string {
  const keyWords = key.split(/[^A-Za-z]+|(?=[A-Z])/).map((word) => word.toLowerCase());
  return TOPIC_BY_KEYWORD.find(([keyword]) => keyWords.includes(keyword))?.[1] ?? GENERAL_LIBRARY_TOPIC;
}
