import { isCrisisText } from './crisis';

describe('isCrisisText', () => {
  it.each([
    'suicide',
    'feeling SUICIDAL',
    'suici',
    'self-harm',
    'I want to die',
    'i just wish i was dead',
    'thinking of killing myself',
    'cutting my self',
    'how to end my life',
    'end it all',
    'I don’t want to be here anymore',
    'i dont want to live',
    "can't go on",
    'everyone is better off without me',
    'no reason to live',
    'life isnt worth living',
    'overdose on baclofen',
  ])('recognizes "%s"', (text) => {
    expect(isCrisisText(text)).toBe(true);
  });

  it.each([
    'my legs are killing me',
    'pain killers',
    'best diet',
    'dead leg',
    'living with ms',
    'self catheterization',
  ])('passes "%s"', (text) => {
    expect(isCrisisText(text)).toBe(false);
  });
});
