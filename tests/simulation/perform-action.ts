import { consentRecordSchema, createHealthSample } from '@daymark/contracts';
import { addDays, MS_PER_HOUR, MS_PER_MINUTE } from '@daymark/domain';
import { HELD_CONSENT, isCollectionPaused } from '../../apps/mobile/src/data/account/consent-state';
import { getEnrollmentStage } from '../../apps/mobile/src/data/account/enrollment-stage';
import { saveRecord, type NewRecord } from '../../apps/mobile/src/data/records/save-record';
import { listRejectedRecords } from '../../apps/mobile/src/data/records/upload-queue';
import type { SignedInAccount } from '../../apps/mobile/src/data/session/session-state';
import { disableSharing, enableSharing } from '../../apps/mobile/src/data/sync/sharing-changes';
import { buildSurveyRecord } from '../../apps/mobile/src/testing/record-builders';
import { buildConsentRequest } from '../../apps/server/src/testing/build-consent';
import { buildExampleRecord } from '../../apps/server/src/testing/example-records';
import { publishContentFiles } from '../../apps/server/src/testing/publish-content-files';
import mainConsent from '../../study-content/consents/main/1.json';
import type { Action } from './history';
import type { SimulatedPhone } from './simulated-phone';
import { signIn, type SavedRecord, type SimulationState } from './simulation-state';

type Context = SimulationState & { phone: SimulatedPhone };

let consentVersionCount = 1;

/** The app shows these failures to the participant, and reports nothing as done. */
const ignoreShownError = () => {};

function getEnrolledAccount(phone: SimulatedPhone): SignedInAccount | null {
  const account = phone.getAccount();
  return account && ['setup', 'active'].includes(getEnrollmentStage(account.store)) ? account : null;
}

function saveAsScreen(
  { phone, savedRecords, withdrawingAccountIds, stepRefusingAccountIds }: Context,
  buildRecord: (today: string) => NewRecord,
) {
  const store = getEnrolledAccount(phone)?.store;
  if (!store || isCollectionPaused(store)) return;
  const newRecord = buildRecord(store.clock.getLocalNow().date);
  const { accountId } = store;
  const isDeletionAllowed =
    withdrawingAccountIds.has(accountId) ||
    (newRecord.type === 'healthSample' && stepRefusingAccountIds.has(accountId));
  try {
    const record = saveRecord(store, newRecord);
    if (record) savedRecords.push({ record, accountId, phone, isDeletionAllowed });
  } catch {
    ignoreShownError();
  }
}

function allowDeletion({ savedRecords }: Context, accountId: string, isAffected: (saved: SavedRecord) => boolean) {
  for (const saved of savedRecords) saved.isDeletionAllowed ||= saved.accountId === accountId && isAffected(saved);
}

async function setStepSharing(context: Context, isEnabled: boolean) {
  const account = getEnrolledAccount(context.phone);
  if (!account) return;
  if (isEnabled) return enableSharing(account, 'steps');
  disableSharing(account.store, 'steps');
  context.stepRefusingAccountIds.add(account.store.accountId);
  allowDeletion(context, account.store.accountId, ({ record }) => record.type === 'healthSample');
}

async function withdrawFromStudy(context: Context, choice: 'send' | 'delete') {
  const manager = context.phone.getManager();
  const accountId = getEnrolledAccount(context.phone)?.store.accountId;
  if (!manager || !accountId) return;
  const rejectedIds = listRejectedRecords(manager.getState().account!.store).map(({ record }) => record.id);
  const withdrawal = manager.withdraw(choice);
  if (manager.getState().account === null) {
    context.withdrawingAccountIds.add(accountId);
    allowDeletion(
      context,
      accountId,
      ({ phone, record }) => choice === 'delete' || phone !== context.phone || rejectedIds.includes(record.id),
    );
  }
  await withdrawal;
}

/** Rejoins after a withdrawal, through a held consent, or signs an amendment. */
async function signConsent({ phone, server }: Context) {
  const request = await buildConsentRequest(server);
  const account = phone.getAccount();
  if (!account) return;
  if (getEnrollmentStage(account.store) === 'consent') {
    account.store.values.set(HELD_CONSENT, request);
  } else if (isCollectionPaused(account.store)) {
    void account.api.post('/consent', request, consentRecordSchema).then(account.sync.run, ignoreShownError);
  }
}

function amendConsent({ server }: Context) {
  consentVersionCount += 1;
  const version = String(consentVersionCount);
  return publishContentFiles(server, {
    [`consents/main/${version}.json`]: { ...mainConsent, version, requiresReconsent: true, changeSummary: 'A change.' },
  });
}

function passTime({ server, phones }: Context, durationMs: number) {
  server.clock.set(new Date(server.clock.now().getTime() + durationMs));
  for (const phone of phones) phone.device.clock.advance(durationMs);
}

export async function performAction(state: SimulationState, action: Action): Promise<unknown> {
  const { server, phones, participants } = state;
  const phone = phones[action.phoneIndex]!;
  const context = { ...state, phone };
  // Whoever picks up a phone whose app was killed launches it again.
  if (!phone.getManager()) await phone.openApp();
  switch (action.name) {
    case 'saveSurvey':
      return saveAsScreen(context, (today) =>
        buildSurveyRecord(addDays(today, -action.daysAgo), { fatigue: action.score }),
      );
    case 'saveTask':
      return saveAsScreen(context, () => buildExampleRecord('taskResult') as NewRecord);
    case 'editEvent': {
      const event = {
        eventId: `event${action.eventIndex}`,
        kind: 'fall',
        note: '',
        checklist: null,
        isDeleted: action.isDeleted,
      } as const;
      return saveAsScreen(context, (date) => ({ type: 'event', payload: { ...event, date } }));
    }
    case 'saveSteps':
      return saveAsScreen(context, (today) => ({
        type: 'healthSample',
        payload: createHealthSample({
          type: 'steps',
          date: addDays(today, -action.daysAgo),
          value: action.value,
          source: 'healthKit',
        }),
      }));
    case 'setStepSharing':
      // The history continues while this waits for a delayed response.
      return void setStepSharing(context, action.isEnabled).catch(ignoreShownError);
    case 'failRequest':
      return phone.faults.failRequest(action.fault, action.precedingRequestCount);
    case 'setConnected':
      return phone.device.network.setConnected(action.isConnected);
    case 'setDiskFull':
      return (phone.device.databaseFiles.isDiskFull = action.isDiskFull);
    case 'killApp':
      return phone.killAppAfterWrites(action.precedingWriteCount);
    case 'openApp':
      phone.faults.deliverDelayedResponses();
      return phone.openApp();
    case 'passTime':
      return passTime(context, action.minuteCount * MS_PER_MINUTE);
    case 'setClock':
      phone.device.clock.setTimeZone(action.timeZone);
      return phone.device.clock.setNow(new Date(server.clock.now().getTime() + action.offsetHours * MS_PER_HOUR));
    case 'switchAccount':
      // A sign-in waits for any pending withdrawal, so no response may stay delayed.
      phone.faults.clearDelays();
      return signIn(state, phone, participants[action.accountIndex]!.accountId).catch(ignoreShownError);
    case 'revokeSession': {
      const sessionToken = phone.getAccount()?.session.sessionToken;
      return sessionToken && server.request('POST', '/auth/logout', { sessionToken });
    }
    case 'amendConsent':
      return amendConsent(context);
    case 'signConsent':
      return signConsent(context).catch(ignoreShownError);
    case 'withdraw':
      return withdrawFromStudy(context, action.choice).catch(ignoreShownError);
  }
}
