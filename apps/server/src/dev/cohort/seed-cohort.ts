import { addDays, createSeededRandom, type RandomGenerator } from '@daymark/domain';
import { withdrawParticipant } from '../../features/account/withdraw-participant';
import { uploadRecords } from '../../features/sync';
import type { Services } from '../../services';
import { enrollParticipant } from '../../testing/enroll-participant';
import { buildRecord } from '../../testing/test-records';
import { drawParticipant, simulateRecords, type SimulatedParticipant } from './simulate-participant';

export type CohortOptions = { participantCount: number; dayCount: number; seed: number };

async function seedParticipant(
  services: Services,
  participant: SimulatedParticipant,
  random: RandomGenerator,
): Promise<void> {
  const { database, clock } = services;
  const { birthDate, joinedDate, lastActiveDate, isWithdrawn } = participant;
  const signedAt = `${joinedDate}T12:00:00.000Z`;
  const { participantId, consentVersion } = await enrollParticipant(services, { birthDate, signedAt });
  const records = simulateRecords(participant, random).map(({ type, payload, ...envelope }) =>
    buildRecord(type, payload, { ...envelope, consentVersion }),
  );
  const results = await uploadRecords(database, { participantId, records, receivedAt: clock.now() });
  const rejection = results.find(({ error }) => error)?.error;
  if (rejection) throw new Error(`A simulated record was rejected: ${rejection.message}`);
  if (!isWithdrawn) return;
  const withdrawal = { participantId, actor: 'simulation', now: new Date(`${addDays(lastActiveDate, 1)}T12:00:00Z`) };
  await database.transaction().execute((transaction) => withdrawParticipant(transaction, withdrawal));
}

/** Enrolls simulated participants over the last `dayCount` days, and stores their records through the real upload. */
export async function seedCohort(
  services: Services,
  { participantCount, dayCount, seed }: CohortOptions,
): Promise<void> {
  const { database, clock } = services;
  if (await database.selectFrom('participants').select('id').limit(1).executeTakeFirst()) {
    throw new Error('The database must have no participants, so that simulated data never mixes with real data');
  }
  const random = createSeededRandom(seed);
  const lastDate = addDays(clock.now().toISOString().slice(0, 10), -1);
  for (let index = 0; index < participantCount; index += 1) {
    await seedParticipant(services, drawParticipant(random, lastDate, dayCount), random);
  }
}
