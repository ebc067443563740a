import type { SyncRecord } from '@daymark/contracts';
import { createSession } from '../../apps/server/src/features/auth/sessions';
import type { TestParticipant } from '../../apps/server/src/testing/enroll-participant';
import type { TestServer } from '../../apps/server/src/testing/test-server';
import type { ServerLink } from './simulated-network';
import type { SimulatedPhone } from './simulated-phone';

/** The model: one entry for each record that the app showed as saved. */
export type SavedRecord = {
  record: SyncRecord;
  accountId: string;
  phone: SimulatedPhone;
  /** The participant chose something that deletes it if it has not been uploaded. */
  isDeletionAllowed: boolean;
};

export type SimulationState = {
  server: TestServer;
  link: ServerLink;
  phones: SimulatedPhone[];
  participants: TestParticipant[];
  savedRecords: SavedRecord[];
  /** Accounts with a withdrawal, which clears any other phone of theirs whenever that phone learns of it. */
  withdrawingAccountIds: Set<string>;
  /** Accounts that turned steps off, which also covers values that a phone saves before it learns of that. */
  stepRefusingAccountIds: Set<string>;
};

/** Signs out of any account and in to `accountId`, with a session that the server has just created. */
export async function signIn({ server }: SimulationState, phone: SimulatedPhone, accountId: string) {
  await phone.getManager()?.signOut();
  await phone.getManager()?.signIn(await createSession(server.database, accountId, server.clock.now()));
}
