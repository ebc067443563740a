import { getLibraryTopic } from './library-topic';

describe('getLibraryTopic', () => {
  it.each([
    ['brainFog', 'cognition'],
    ['stiffness', 'spasticity'],
    ['handControl', 'coordination'],
    ['mood', 'depression'],
    ['poorSleep', 'sleep'],
    ['bodyTempC', 'heat'],
    ['vitaminDIntakeMcg', 'vitamin-d'],
    ['tappingLeftHand', 'fatigue'],
    ['peg.right', 'coordination'],
  ])('maps %s to %s', (key, expectedTopic) => {
    expect(getLibraryTopic(key)).toBe(expectedTopic);
  });

  it('maps a key of a later survey version by its words', () => {
    expect(getLibraryTopic('nervePain')).toBe('pain');
  });

  it('maps an unknown key to the general topic', () => {
    expect(getLibraryTopic('constructor')).toBe('about-ms');
  });
});
