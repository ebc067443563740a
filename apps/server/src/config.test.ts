import { parseConfig } from './config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://daymark@localhost/daymark',
  PUBLIC_URL: 'https://study.example.org',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Study <study@example.org>',
  FILE_STORE_URL: 'file:///var/lib/daymark',
};

test('by default the server binds to loopback and trusts no proxy', () => {
  expect(parseConfig(VALID_ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustedProxyCount: 0 });
});

test('one error names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(new RegExp(Object.keys(VALID_ENVIRONMENT).join(': is required\\s+')));
});

test.each([
  ['AUTH_SECRET', 'too-short-secret'],
  ['PORT', 'eighty'],
  ['SMTP_URL', 'https://user:secret@mail.example.org'],
  ['FILE_STORE_URL', 's3://bucket-without-credentials'],
  ['FILE_STORE_URL', 'file://relative/directory'],
])('an invalid %s is named, and its value "%s" is not printed', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...VALID_ENVIRONMENT, [name]: value });

  expect(parseInvalidConfig).toThrow(`${name}: `);
  expect(parseInvalidConfig).not.toThrow(value);
});
