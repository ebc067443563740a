import { createTransport, type Transporter } from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|::1)$/;

export type SmtpError = Error & { code?: string; command?: string; responseCode?: number };

/** TLS is required unless the host is a loopback address. The URL's query cannot turn that off. */
export function parseSmtpUrl(smtpUrl: string): {
  host: string;
  port: number;
  secure: boolean;
  requireTLS: boolean;
  ignoreTLS: boolean;
  auth?: { user: string; pass: string };
} {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const secure = protocol === 'smtps:';
  const isLoopback = LOOPBACK_HOST.test(host);
  return {
    host,
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
  };
}

export function createSmtpTransport(smtpUrl: string): Transporter {
  return createTransport({
    ...parseSmtpUrl(smtpUrl),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
}

/** Only this failure is final. A refused sender or login is the operator's to fix, and the mail stays queued. */
export function isRecipientRefused(error: SmtpError): boolean {
  return error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;
}

/** Leaves out the SMTP server's own text, which can quote the address. */
export function describeSmtpError({ name, code, command, responseCode }: SmtpError): string {
  return [code ?? name, command, responseCode].filter(Boolean).join(' ');
}
