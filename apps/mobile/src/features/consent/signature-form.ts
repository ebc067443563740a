import { MAXIMUM_SIGNED_NAME_LENGTH, removeUnstorableCharacters, signatureSchema } from '@daymark/contracts';
import { findUnsupportedNameCharacters, isSignatureBlank } from '@daymark/domain';
import { z } from 'zod';

function describeUnsupportedCharacters(text: string): string | undefined {
  const characters = findUnsupportedNameCharacters(text);
  if (characters.length === 0) return undefined;
  return `We can’t print ${characters.join(' ')} on your signed copy. Please write your name in Latin letters (A to Z).`;
}

function addIssue(context: z.RefinementCtx, message: string | undefined): void {
  if (message) context.addIssue({ code: 'custom', message });
}

export const signatureFormSchema = z.object({
  signedName: z
    .string()
    .overwrite((name) => removeUnstorableCharacters(name).trim())
    .regex(/\p{L}/u, 'Enter your full name.')
    .max(MAXIMUM_SIGNED_NAME_LENGTH, `Use ${MAXIMUM_SIGNED_NAME_LENGTH} characters or fewer.`)
    .superRefine((name, context) => addIssue(context, describeUnsupportedCharacters(name))),
  signature: signatureSchema.superRefine((signature, context) => {
    if (signature.method === 'drawn') {
      addIssue(context, isSignatureBlank(signature) ? 'Sign in the box, or choose “Type instead”.' : undefined);
    } else {
      addIssue(
        context,
        isSignatureBlank(signature) ? 'Type your name to sign.' : describeUnsupportedCharacters(signature.text),
      );
    }
  }),
});

export type SignatureFormValues = z.infer<typeof signatureFormSchema>;

export const EMPTY_SIGNATURE_FORM: SignatureFormValues = {
  signedName: '',
  signature: { method: 'drawn', strokes: [] },
};
