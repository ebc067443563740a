import { html, raw } from 'hono/html';

export type Html = ReturnType<typeof html>;

const BASE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: #f7f4ee; --surface: #fffefb; --text: #1d1b2e; --text-secondary: #4b485c;
    --primary: #3a3690; --primary-container: #e6e4fa; --accent: #f59a3c; --divider: #ddd7cb;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #14131f; --surface: #1f1e2e; --text: #efece4; --text-secondary: #bdb9cc;
      --primary: #bbb7ff; --primary-container: #2e2b5e; --accent: #f5a856; --divider: #37354b;
    }
  }
  * { box-sizing: border-box; }
  body {
    margin: 0 auto; padding: 32px 20px 64px; max-width: 44rem; overflow-wrap: anywhere;
    background: var(--background); color: var(--text); font: 1.0625rem/1.55 system-ui, sans-serif;
  }
  h1, h2, .brand { font-family: Literata, Charter, Georgia, serif; font-weight: 600; line-height: 1.25; }
  h1 { margin: 32px 0 8px; font-size: 2.25rem; }
  h2 { margin: 0 0 8px; font-size: 1.4rem; }
  p { margin: 0 0 12px; }
  a { color: var(--primary); text-underline-offset: 3px; }
  .brand { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; }
  .secondary { color: var(--text-secondary); }
  .card {
    margin-top: 12px; padding: 20px; background: var(--surface); border: 1px solid var(--divider); border-radius: 24px;
  }
  .card > :last-child { margin-bottom: 0; }
  .tags { display: flex; flex-wrap: wrap; gap: 8px; margin: 20px 0; }
  .tags a { padding: 11px 16px; border-radius: 16px; background: var(--primary-container); text-decoration: none; }
  .tags a:hover, .tags a:focus-visible { text-decoration: underline; }
`;

/** Returns a self-contained document in the app's colors. It loads nothing and runs no script. */
export function renderPage({ title, head, body }: { title: string; head?: Html; body: Html }): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Daymark</title>
        <style>
          ${raw(BASE_STYLES)}
        </style>
        ${head}
      </head>
      <body>
        <header class="brand">
          <svg width="40" height="28" viewBox="0 0 40 28" aria-hidden="true">
            <circle cx="22" cy="13" r="11" fill="var(--accent)" />
            <path d="M0 28V20Q9 12 20 18T40 17V28Z" fill="var(--primary)" />
          </svg>
          Daymark
        </header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
}
