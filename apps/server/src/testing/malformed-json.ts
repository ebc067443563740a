import fc from 'fast-check';

/** Each is about as deep as fits in the smallest body limit, 16 KiB. */
const ARRAY_DEPTH = 7000;
const OBJECT_DEPTH = 2000;

/** JSON texts, because JSON.stringify can produce neither 1e999 nor nesting this deep. */
export const MALFORMED_JSON_VALUES = [
  ...[null, true, 0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, 5e-324, [], [null], [[]], {}, { unknown: 1 }],
  ...['', ' ', 'a\0b', 'a\ud800b', '\udfff', '😀', 'x'.repeat(5000), `'); --"\\`, '%', '<b>', 'a\r\nb', '../a'],
  ...['constructor', '__proto__', '2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '275760-09-13'],
  ...['2027-02-30T00:00:00.000Z', '2027-03-10T24:00:00Z', '0000-01-01T00:00:00Z', '2199-12-31T23:59:59.999999999Z'],
  ...[{ 'a\0b': 1 }, { '\ud800': 1 }, { toString: 1, length: 1e9 }],
]
  .map((value) => JSON.stringify(value))
  .concat([
    '1e999',
    '-1e999',
    '{"__proto__":{"id":1}}',
    '['.repeat(ARRAY_DEPTH) + ']'.repeat(ARRAY_DEPTH),
    '{"a":'.repeat(OBJECT_DEPTH) + '1' + '}'.repeat(OBJECT_DEPTH),
  ]);

export const malformedJsonArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...MALFORMED_JSON_VALUES) },
  { weight: 1, arbitrary: fc.json({ stringUnit: 'binary' }) },
);

export type JsonPath = string[];

/** Returns the path of `value`, of each member below it, and of one new member per object. */
export function listJsonPaths(value: unknown): JsonPath[] {
  if (typeof value !== 'object' || value === null) return [[]];
  const members = Array.isArray(value) ? value.slice(0, 5) : { ...value, extra: null };
  return [
    [],
    ...Object.entries(members).flatMap(([key, member]) => listJsonPaths(member).map((path) => [key, ...path])),
  ];
}

/** Serializes `value` with the JSON text `replacement` at `path`. */
export function replaceJsonValue(value: unknown, [key, ...rest]: JsonPath, replacement: string): string {
  if (key === undefined) return replacement;
  const members = Object.entries({ ...(value as object), [key]: Reflect.get(value as object, key) })
    .filter(([name, member]) => name === key || member !== undefined)
    .map(([name, member]) => [
      name,
      name === key ? replaceJsonValue(member, rest, replacement) : JSON.stringify(member),
    ]);
  if (Array.isArray(value)) return `[${members.map(([, text]) => text).join()}]`;
  return `{${members.map(([name, text]) => `${JSON.stringify(name)}:${text}`).join()}}`;
}

/** Inputs are the same on every run. `PROPERTY_SEED` chooses others, and `PROPERTY_RUN_FACTOR` multiplies their count. */
export function getPropertyParameters(runCount: number): { seed: number; numRuns: number } {
  const runFactor = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);
  return { seed: Number(process.env.PROPERTY_SEED ?? 1), numRuns: runCount * runFactor };
}
