/** Returns a number in [0, 1). */
export type RandomGenerator = () => number;

/** Returns a Mulberry32 generator. A stored 32-bit `seed` reproduces its sequence on any JavaScript engine. */
export function createSeededRandom(seed: number): RandomGenerator {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer in [0, `exclusiveMaximum`). */
export function drawInteger(random: RandomGenerator, exclusiveMaximum: number): number {
  return Math.floor(random() * exclusiveMaximum);
}

/** Returns a standard normal value, by the Box-Muller transform. */
export function drawNormal(random: RandomGenerator): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}
