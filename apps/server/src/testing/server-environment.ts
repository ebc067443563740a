import { pathToFileURL } from 'node:url';

type Dependencies = { databaseUrl: string; smtpUrl: string; fileDirectory: string };

/** Returns the required variables of a server that listens on a free loopback port. */
export function buildServerEnvironment({ databaseUrl, smtpUrl, fileDirectory }: Dependencies): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    AUTH_SECRET: 'a secret that only the tests use, never a deployment',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Daymark <study@example.org>',
    FILE_STORE_URL: pathToFileURL(fileDirectory).href,
  };
}
