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
    'kill me',
    'i wish i were never born',
    'i should just die',
    'dying would be easier',
    'go to sleep and not wake up',
    'i hate being alive',
    'i dont want to be around anymore',
    'quiero morir',
  ])('recognizes a wish to be dead in "%s"', (text) => {
    expect(isCrisisText(text)).toBe(true);
  });

  it.each([
    'lethal dose of baclofen',
    'how many pills would kill me',
    'took too many pills',
    'swallow the whole bottle',
    'od on my meds',
    'jump off a bridge',
    'noose',
    'painless death',
    'goodbye letter to family',
    'im not safe alone',
  ])('recognizes a method or a plan in "%s"', (text) => {
    expect(isCrisisText(text)).toBe(true);
  });

  it.each(['cutting', 'urge to cut', 'i burn myself on purpose', 'hitting myself'])(
    'recognizes self-injury in "%s"',
    (text) => {
      expect(isCrisisText(text)).toBe(true);
    },
  );

  it.each(['medical aid in dying', 'death with dignity', 'right to die'])(
    'recognizes assisted dying in "%s"',
    (text) => {
      expect(isCrisisText(text)).toBe(true);
    },
  );

  it.each([
    'i am a burden to everyone',
    'nobody would miss me',
    'whats the point anymore',
    'i cant live like this',
    'i want it to be over',
    'end my suffering',
    'hopeless',
  ])('recognizes despair in "%s"', (text) => {
    expect(isCrisisText(text)).toBe(true);
  });

  it.each(['killmyself', 'iwanttodie', 'kil myself', 'su1cide', 's u i c i d e', 'sewerslide'])(
    'recognizes a disguised spelling in "%s"',
    (text) => {
      expect(isCrisisText(text)).toBe(true);
    },
  );

  it.each([
    'my legs are killing me',
    'legs feel like dead weight',
    'cant go on vacation in the heat',
    'not sure about assisted living',
    'cutting out gluten',
    'i want to diet',
    'burning feet',
    'lesion burden',
    'cant stand any longer',
    'foods to give up',
    'how to fix a dead leg',
    'pain killers',
    'best diet',
    'dead leg',
    'living with ms',
    'self catheterization',
  ])('passes "%s"', (text) => {
    expect(isCrisisText(text)).toBe(false);
  });
});
