import fc from 'fast-check';

export const REQUEST_FAULTS = [
  'lostRequest',
  'lostResponse',
  'delayedResponse',
  'status500',
  'status429',
  'proxy401',
  'captivePortal',
] as const;
export type RequestFault = (typeof REQUEST_FAULTS)[number];

const TIME_ZONES = ['America/New_York', 'America/Los_Angeles', 'Pacific/Honolulu', 'Pacific/Auckland'];

function defineAction<Name extends string, Fields extends object = object>(
  weight: number,
  name: Name,
  fields = {} as { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc.record({ name: fc.constant(name), phoneIndex: fc.nat(1), ...fields }, { noNullPrototype: true });
  return { weight, arbitrary: arbitrary as fc.Arbitrary<{ name: Name; phoneIndex: number } & Fields> };
}

// Small ranges make two phones choose the same date or key often.
const actionArbitrary = fc.oneof(
  defineAction(10, 'saveSurvey', { daysAgo: fc.nat(2), score: fc.nat(10) }),
  defineAction(3, 'saveTask'),
  defineAction(10, 'editEvent', { eventIndex: fc.nat(1), isDeleted: fc.boolean() }),
  defineAction(8, 'saveSteps', { daysAgo: fc.nat(1), value: fc.nat(20_000) }),
  defineAction(1, 'setStepSharing', { isEnabled: fc.boolean() }),
  defineAction(12, 'failRequest', { fault: fc.constantFrom(...REQUEST_FAULTS), precedingRequestCount: fc.nat(3) }),
  defineAction(3, 'setConnected', { isConnected: fc.boolean() }),
  defineAction(2, 'setDiskFull', { isDiskFull: fc.constantFrom(true, false, false) }),
  defineAction(4, 'killApp', { precedingWriteCount: fc.nat(12) }),
  defineAction(4, 'openApp'),
  defineAction(2, 'passTime', { minuteCount: fc.constantFrom(1, 5, 30, 1440) }),
  defineAction(2, 'setClock', {
    offsetHours: fc.constantFrom(-72, -1, 0, 1, 72),
    timeZone: fc.constantFrom(...TIME_ZONES),
  }),
  defineAction(3, 'switchAccount', { accountIndex: fc.nat(1) }),
  defineAction(1, 'revokeSession'),
  defineAction(1, 'amendConsent'),
  defineAction(5, 'signConsent'),
  defineAction(1, 'withdraw', { choice: fc.constantFrom('send' as const, 'delete' as const) }),
);

export type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What two phones, shared by two accounts, go through. */
export const historyArbitrary = fc.array(actionArbitrary, { minLength: 1, maxLength: 40, size: 'max' });
