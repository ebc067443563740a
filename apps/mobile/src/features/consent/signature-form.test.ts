import { signatureFormSchema } from './signature-form';

function getMessages(signedName: string, text = 'Test Participant') {
  const { error } = signatureFormSchema.safeParse({ signedName, signature: { method: 'typed', text } });
  return error?.issues.map(({ message }) => message) ?? [];
}

test('accepts a name with diacritics', () => {
  expect(getMessages('José Nguyễn')).toEqual([]);
});

test('names the letters that the PDF cannot print', () => {
  expect(getMessages('Lin 林')).toEqual([expect.stringContaining('We can’t print 林')]);
});

test('checks the letters of a typed signature too', () => {
  expect(getMessages('Lin', '林')).toEqual([expect.stringContaining('We can’t print 林')]);
});

test('refuses a name and a typed signature without letters', () => {
  expect(getMessages('  ', '  ')).toEqual(['Enter your full name.', 'Type your name to sign.']);
});
