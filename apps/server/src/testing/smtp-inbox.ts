import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
  attachments: { filename?: string; contentType: string; content: Buffer }[];
};

const SMTP_FAILURES = {
  temporary: { stage: 'recipient', responseCode: 451 },
  recipientRefused: { stage: 'recipient', responseCode: 550 },
  senderRefused: { stage: 'sender', responseCode: 550 },
};

export type SmtpFailure = keyof typeof SMTP_FAILURES;

export type SmtpInbox = {
  /** The value for SMTP_URL. */
  url: string;
  /** In order of arrival. */
  messages: ReceivedMail[];
  listMessages(recipient: string): ReceivedMail[];
  /** Returns the code in the newest message to `recipient` that has one. */
  getCode(recipient: string): string;
  /** Refuses every message until it is called with null. */
  setFailure(failure: SmtpFailure | null): void;
  stop(): Promise<void>;
};

/** Starts an SMTP server on the loopback interface that keeps messages in memory. */
export async function startSmtpInbox({ port = 0 }: { port?: number } = {}): Promise<SmtpInbox> {
  const messages: ReceivedMail[] = [];
  let failure: SmtpFailure | null = null;

  function getFailureError(stage: string, address: string): Error | undefined {
    if (failure === null || SMTP_FAILURES[failure].stage !== stage) return undefined;
    return Object.assign(new Error(`<${address}> refused`), { responseCode: SMTP_FAILURES[failure].responseCode });
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: ({ address }, _session, callback) => callback(getFailureError('sender', address)),
    onRcptTo: ({ address }, _session, callback) => callback(getFailureError('recipient', address)),
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, subject, text, html: html || '', attachments, receivedAt: new Date() });
        }
        callback();
      }, callback);
    },
  });
  const socketServer = server.listen(port, '127.0.0.1');
  // SMTPServer emits 'error' when a client drops its connection, which must not end the process.
  server.on('error', () => undefined);
  await once(socketServer, 'listening');

  const listMessages = (recipient: string): ReceivedMail[] => messages.filter(({ to }) => to === recipient);
  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    listMessages,
    getCode(recipient) {
      const code = listMessages(recipient)
        .flatMap(({ text }) => text.match(/^\d{6}$/m) ?? [])
        .at(-1);
      if (code === undefined) throw new Error(`No message to ${recipient} contains a code`);
      return code;
    },
    setFailure(nextFailure) {
      failure = nextFailure;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
