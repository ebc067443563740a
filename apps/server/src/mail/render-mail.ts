import { html } from 'hono/html';
import { MAIL_TEMPLATES, type MailKind } from './mail-templates';

const CODE_STYLE =
  'margin:24px 0;padding:16px;border-radius:12px;background:#E6E4FA;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center';

export async function renderMail(
  kind: MailKind,
  code: string | null,
): Promise<{ subject: string; text: string; html: string }> {
  const { subject, introduction, closing } = MAIL_TEMPLATES[kind];
  const page = await html`<!doctype html>
    <html lang="en">
      <body style="margin:0;padding:24px;background:#F7F4EE;color:#1D1B2E;font:17px/1.5 system-ui,sans-serif">
        <div style="max-width:480px;margin:auto;padding:16px 32px;border-radius:16px;background:#FFFEFB">
          <h1 style="color:#3A3690;font:600 24px/1.3 Georgia,serif">${subject}</h1>
          <p>${introduction}</p>
          ${code && html`<p style="${CODE_STYLE}">${code}</p>`}
          <p style="color:#4B485C">${closing}</p>
        </div>
      </body>
    </html>`;
  return { subject, text: [introduction, code, closing].filter(Boolean).join('\n\n'), html: String(page) };
}
