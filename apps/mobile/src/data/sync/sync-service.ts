import { MS_PER_MINUTE } from '@daymark/domain';
import type { DataPlatform } from '../../platform/ports/platform';
import type { AccountStore } from '../account-store';
import { ACCOUNT, HELD_CONSENT } from '../account/consent-state';
import type { ApiClient } from '../api/api-client';
import { getValueTopic } from '../database/value-store';
import { getQueueSequence } from '../records/upload-queue';
import { createRetryingRunner, type RetryingRunner } from './retrying-runner';
import { synchronizeAccount } from './synchronize-account';

const CONSENT_MAIL_POLL_MS = MS_PER_MINUTE;

function isConsentMailPending(store: AccountStore): boolean {
  const consents = store.values.get(ACCOUNT)?.consents ?? [];
  return consents.some(({ emailStatus }) => emailStatus === 'queued' || emailStatus === 'retrying');
}

/** Synchronizes now, whenever something is queued, and while the copy of a consent is still to be mailed. */
export function startSyncService(platform: DataPlatform, store: AccountStore, api: ApiClient): RetryingRunner {
  let cancelPoll = (): void => {};
  const runner = createRetryingRunner(platform, async () => {
    cancelPoll();
    await synchronizeAccount(store, api, platform.device.appVersion);
    if (isConsentMailPending(store))
      cancelPoll = platform.clock.schedule(() => void runner.run(), CONSENT_MAIL_POLL_MS);
  });

  let queueSequence = getQueueSequence(store);
  const unsubscribe = store.database.subscribe((topics) => {
    const previousSequence = queueSequence;
    queueSequence = getQueueSequence(store);
    const hasNewConsent = topics.has(getValueTopic(HELD_CONSENT)) && store.values.get(HELD_CONSENT) !== null;
    if (hasNewConsent || queueSequence > previousSequence) void runner.run();
  });

  void runner.run();
  return {
    ...runner,
    stop() {
      unsubscribe();
      cancelPoll();
      runner.stop();
    },
  };
}
