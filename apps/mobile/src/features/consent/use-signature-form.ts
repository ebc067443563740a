import type { ConsentDocument, ConsentRequest } from '@daymark/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { createId, getErrorMessage } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { EMPTY_SIGNATURE_FORM, signatureFormSchema, type SignatureFormValues } from './signature-form';

type SignatureForm = { control: Control<SignatureFormValues>; submit(): Promise<void> };

/** A failure of `onSign` becomes the form's root error, and the signature stays. */
export function useSignatureForm(
  { studyId, version, contentHash }: ConsentDocument,
  quizAttempts: ConsentRequest['quizAttempts'],
  onSign: (request: ConsentRequest) => unknown,
): SignatureForm {
  const { clock, random, haptics } = usePlatform();
  const form = useForm({ resolver: zodResolver(signatureFormSchema), defaultValues: EMPTY_SIGNATURE_FORM });

  async function signConsent(values: SignatureFormValues): Promise<void> {
    try {
      await onSign({
        id: createId(random),
        studyId,
        version,
        contentHash,
        ...values,
        signedAt: clock.getNow().toISOString(),
        signedDate: clock.getLocalNow().date,
        timeZone: clock.getTimeZone(),
        quizAttempts,
      });
      haptics.play('success');
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return { control: form.control, submit: form.handleSubmit(signConsent, () => haptics.play('error')) };
}
