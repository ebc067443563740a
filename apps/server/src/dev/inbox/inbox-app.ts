import { Hono } from 'hono';
import type { ReceivedMail } from '../../testing/smtp-inbox';
import { renderInboxPage, type InboxMessage } from './inbox-page';

function toInboxMessage({ to, subject, text, receivedAt, attachments }: ReceivedMail, id: number): InboxMessage {
  return {
    id,
    to,
    subject,
    text,
    code: text.match(/^\d{6}$/m)?.[0] ?? null,
    receivedAt: receivedAt.toISOString(),
    attachments: attachments.map(({ filename = 'attachment' }, index) => ({
      filename,
      url: `/messages/${id}/attachments/${index}`,
    })),
  };
}

/** Serves `mail` newest first: `/` as a page, `/messages` as JSON. Both take `?to=` to filter by recipient. */
export function createInboxApp(mail: ReceivedMail[]): Hono {
  const listMessages = (recipient?: string): InboxMessage[] =>
    mail
      .map(toInboxMessage)
      .filter(({ to }) => !recipient || to === recipient.toLowerCase())
      .reverse();

  return new Hono()
    .get('/', (context) => context.html(renderInboxPage(listMessages(context.req.query('to')))))
    .get('/messages', (context) => context.json({ messages: listMessages(context.req.query('to')) }))
    .get('/messages/:id/attachments/:index', (context) => {
      const { id, index } = context.req.param();
      const attachment = mail[Number(id)]?.attachments[Number(index)];
      if (!attachment) return context.notFound();
      return context.body(new Uint8Array(attachment.content), 200, { 'Content-Type': attachment.contentType });
    });
}
