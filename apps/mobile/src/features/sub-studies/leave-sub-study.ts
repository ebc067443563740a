import { accountSchema, withdrawalResponseSchema } from '@daymark/contracts';
import { ACCOUNT, findActiveConsent, type SignedInAccount } from '../../data';

/** Ends the consent to `studyId` and no other. Pending answers are uploaded first, while it still covers them. */
export async function leaveSubStudy({ store, api, sync }: SignedInAccount, studyId: string): Promise<void> {
  const { error } = await sync.run();
  if (error) throw error;
  await sync.runExclusive(async () => {
    const consent = findActiveConsent(store.values.get(ACCOUNT), studyId);
    if (!consent) return;
    await api.post(`/consents/${consent.id}/leave`, {}, withdrawalResponseSchema);
    store.values.set(ACCOUNT, await api.get('/account', accountSchema));
  });
}
