import { challengeResponseSchema, sessionSchema, type Session } from '@daymark/contracts';
import { defineStoredValue, getErrorMessage, hasErrorCode, type ApiClient } from '../../data';

export type CodePurpose = 'signUp' | 'signIn' | 'resetPassword';

export type Challenge = {
  email: string;
  purpose: CodePurpose;
  hasPassword: boolean;
  id: string;
  /** The challenge before the last "Send a new code", whose mail may arrive first. */
  previousId?: string;
};

/** Stored with the enrollment, because the system may end the app while its user reads the mail. */
export const SIGN_UP_CHALLENGE = defineStoredValue<Challenge | null>('signUpChallenge', null);

export function getSignInErrorMessage(error: unknown): string {
  return getErrorMessage(error, 'Can’t reach sign-in, try again.');
}

export async function requestChallenge(
  api: ApiClient,
  { email, purpose, password }: { email: string; purpose: CodePurpose; password?: string },
): Promise<Challenge> {
  const hasPassword = password !== undefined;
  const { challengeId } = hasPassword
    ? await api.post('/auth/signup', { email, password }, challengeResponseSchema)
    : await api.post('/auth/code/request', { email, purpose }, challengeResponseSchema);
  return { email, purpose, hasPassword, id: challengeId };
}

export async function verifyChallenge(
  api: ApiClient,
  { id, previousId }: Challenge,
  answer: { code: string; newPassword?: string },
): Promise<Session> {
  const verifyCode = (challengeId: string): Promise<Session> =>
    api.post('/auth/code/verify', { challengeId, ...answer }, sessionSchema);
  try {
    return await verifyCode(id);
  } catch (error) {
    if (previousId && hasErrorCode(error, 'invalidCode')) return verifyCode(previousId);
    throw error;
  }
}
