import { html } from 'hono/html';
import { renderPage, type Html } from '../../html/page';

export type InboxMessage = {
  id: number;
  to: string;
  subject: string;
  text: string;
  /** The six-digit code in `text`, if there is one. */
  code: string | null;
  receivedAt: string;
  attachments: { filename: string; url: string }[];
};

const HEAD = html`<meta http-equiv="refresh" content="5" />
  <style>
    .code {
      margin: 12px 0;
      color: var(--primary);
      font-size: 2.5rem;
      font-weight: 700;
      letter-spacing: 0.15em;
      user-select: all;
    }
    .text {
      white-space: pre-wrap;
    }
    .card .tags {
      margin-top: 12px;
    }
  </style>`;

function renderMessage({ to, subject, text, code, receivedAt, attachments }: InboxMessage): Html {
  const time = new Date(receivedAt).toLocaleTimeString('en-US', { timeStyle: 'short' });
  const paragraphs = text
    .trim()
    .split('\n\n')
    .map((paragraph) => html`<p class="${paragraph === code ? 'code' : 'text'}">${paragraph}</p>`);
  const links = attachments.map(({ filename, url }) => html`<a href="${url}" target="_blank">Open ${filename}</a>`);
  return html`<article class="card">
    <h2>${subject}</h2>
    <p class="secondary">To ${to} · ${time}</p>
    ${paragraphs} ${links.length > 0 ? html`<div class="tags">${links}</div>` : ''}
  </article>`;
}

const EMPTY_STATE = html`<div class="card">
  <h2>No mail yet</h2>
  <p>Join the study or ask for a sign-in code, and the message will appear here.</p>
</div>`;

export function renderInboxPage(messages: InboxMessage[]): Html {
  return renderPage({
    title: 'Inbox',
    head: HEAD,
    body: html`<p class="secondary">
        Everything that the development server sends, newest first. Nothing leaves this computer.
        <a href="/messages">View as JSON</a>
      </p>
      ${messages.length > 0 ? messages.map(renderMessage) : EMPTY_STATE}`,
  });
}
