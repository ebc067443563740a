import assert from 'node:assert/strict';
import { getRecordKey, MAIN_STUDY_ID, type SyncRecord } from '@daymark/contracts';
import { getCurrentConsent } from '../../apps/mobile/src/data/account/consent-state';
import { listAllRecords } from '../../apps/mobile/src/data/records/record-repository';
import { countPendingRecords, listRejectedRecords } from '../../apps/mobile/src/data/records/upload-queue';
import type { SimulatedPhone } from './simulated-phone';
import { signIn, type SimulationState } from './simulation-state';

type PhoneSnapshot = {
  records: SyncRecord[];
  rejectedRecords: SyncRecord[];
  pendingCount: number;
  isEnrolled: boolean;
};

const getTypedKey = (record: SyncRecord) => `${record.type}:${getRecordKey(record)}`;

/** Returns null if the sign-in only delivered a pending withdrawal, or the account's session then ended. */
async function synchronizePhone(
  state: SimulationState,
  phone: SimulatedPhone,
  accountId: string,
): Promise<PhoneSnapshot | null> {
  if (phone.getAccount()?.store.accountId !== accountId) await signIn(state, phone, accountId).catch(() => {});
  await phone.getAccount()?.sync.run();
  await state.link.waitUntilIdle();
  const store = phone.getAccount()?.store;
  if (!store) return null;
  return {
    records: listAllRecords(store),
    rejectedRecords: listRejectedRecords(store).map(({ record }) => record),
    pendingCount: countPendingRecords(store),
    isEnrolled: getCurrentConsent(store, MAIN_STUDY_ID) !== null,
  };
}

/** The first rounds deliver withdrawals and uploads, and the last one downloads what the other phone sent. */
async function synchronizeBothPhones(state: SimulationState, accountId: string): Promise<PhoneSnapshot[]> {
  let snapshots: (PhoneSnapshot | null)[] = [];
  for (let round = 0; round < 2 || (round < 5 && snapshots.includes(null)); round += 1) {
    snapshots = [];
    for (const phone of state.phones) snapshots.push(await synchronizePhone(state, phone, accountId));
  }
  const firstSnapshot = await synchronizePhone(state, state.phones[0]!, accountId);
  return [firstSnapshot, snapshots[1]].map((snapshot) => snapshot ?? assert.fail('A phone cannot sign in'));
}

async function checkSavedRecords(
  { server, participants, savedRecords }: SimulationState,
  accountId: string,
  snapshots: PhoneSnapshot[],
) {
  const { rows } = await server.database.pool.query(
    'select id, participant_id from records where participant_id = any($1)',
    [participants.map(({ participantId }) => participantId)],
  );
  const { participantId } = participants.find((participant) => participant.accountId === accountId)!;
  const rejectedIds = snapshots.flatMap(({ rejectedRecords }) => rejectedRecords.map(({ id }) => id));
  const localIds = snapshots.flatMap(({ records }) => records.map(({ id }) => id));

  for (const { record, ...saved } of savedRecords) {
    const description = `${getTypedKey(record)} (${record.id})`;
    if (saved.accountId !== accountId) {
      assert.ok(!localIds.includes(record.id), `${description} is shown under another account`);
      continue;
    }
    const ownerIds = rows.filter(({ id }) => id === record.id).map((row) => row.participant_id);
    const isAbsenceExplained = saved.isDeletionAllowed || rejectedIds.includes(record.id);
    if (ownerIds.length === 0 && isAbsenceExplained) continue;
    assert.deepEqual(
      ownerIds,
      [participantId],
      `${description} is not on the server exactly once, under its own account`,
    );
  }
}

/** A rejected edit stays on its own phone, so its key is left out. */
function checkAgreement(snapshots: PhoneSnapshot[]) {
  const rejectedKeys = snapshots.flatMap(({ rejectedRecords }) => rejectedRecords.map(getTypedKey));
  const [firstRecords, secondRecords] = snapshots.map(({ records }) =>
    Object.fromEntries(
      records
        .filter((record) => !rejectedKeys.includes(getTypedKey(record)))
        .map((record) => [getTypedKey(record), record]),
    ),
  );
  assert.deepEqual(
    snapshots.map(({ pendingCount }) => pendingCount),
    [0, 0],
    'Records are still pending',
  );
  assert.deepEqual(firstRecords, secondRecords);
}

/** Ends all faults, lets both phones synchronize each account that saved a record, and compares the result with the model. */
export async function checkOutcome(state: SimulationState) {
  for (const phone of state.phones) {
    phone.clearFaults();
    await phone.openApp();
    await state.link.waitUntilIdle();
  }
  for (const accountId of new Set(state.savedRecords.map((saved) => saved.accountId))) {
    const snapshots = await synchronizeBothPhones(state, accountId);
    await checkSavedRecords(state, accountId, snapshots);
    if (snapshots.every(({ isEnrolled }) => isEnrolled)) checkAgreement(snapshots);
  }
}
