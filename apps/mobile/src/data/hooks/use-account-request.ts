import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../api/api-errors';
import type { SignedInAccount } from '../session/session-state';
import { useSignedInAccount } from './use-session';

export type AccountRequest<Input> = {
  send(input: Input): void;
  isSending: boolean;
  /** Why the last attempt failed, in the participant's words. */
  errorMessage: string | null;
  error: unknown;
  reset(): void;
};

/** Tracks an action that the participant waits for, such as a change that needs the server. */
export function useAccountRequest<Input = void>(
  request: (account: SignedInAccount, input: Input) => unknown,
): AccountRequest<Input> {
  const account = useSignedInAccount();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async (input: Input) => request(account, input),
  });
  return { send: mutate, isSending: isPending, errorMessage: error && getErrorMessage(error), error, reset };
}
