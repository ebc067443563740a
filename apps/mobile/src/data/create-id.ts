import { customRandom, urlAlphabet } from 'nanoid';
import type { RandomSource } from '../platform/ports/random-source';

const ID_LENGTH = 21;

export function createId(random: RandomSource): string {
  return customRandom(urlAlphabet, ID_LENGTH, (byteCount) => random.getBytes(byteCount))();
}
