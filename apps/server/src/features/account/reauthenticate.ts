import type { Reauthentication } from '@daymark/contracts';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { createChallenge, findChallenge, redeemChallenge } from '../auth/challenges';
import { verifyPassword } from '../auth/passwords';
import type { AccountSession } from '../auth/sessions';
import { readCredentials } from './read-account';

export type AccountRequest<Body = unknown> = { session: AccountSession; body: Body; getClientAddress(): string };

export async function requestReauthenticationCode(
  { session: { accountId }, getClientAddress }: AccountRequest,
  services: Services,
): Promise<{ challengeId: string }> {
  const { email } = await readCredentials(services.database, accountId);
  return createChallenge(services, { purpose: 'reauthenticate', email, accountId, clientAddress: getClientAddress() });
}

/** Throws unless the request proves, by password or by code, that the account's owner is holding the phone. */
export async function verifyReauthentication(
  {
    session: { accountId },
    body: { reauthentication },
    getClientAddress,
  }: AccountRequest<{ reauthentication: Reauthentication }>,
  services: Services,
): Promise<void> {
  if ('code' in reauthentication) {
    const scope = { purposes: ['reauthenticate' as const], accountId };
    const challenge = await findChallenge(services, reauthentication.challengeId, scope);
    return redeemChallenge(services, challenge, reauthentication.code);
  }
  const credentials = await readCredentials(services.database, accountId);
  if (!(await verifyPassword(services, { ...credentials, ...reauthentication, clientAddress: getClientAddress() }))) {
    throw new ApiError('invalidCredentials', "That password isn't right. Try again, or use a code instead.");
  }
}
