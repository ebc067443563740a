import type { StudyInformation } from '@daymark/contracts';
import { html } from 'hono/html';
import { renderPage, type Html } from '../../html/page';

function renderContact({ role, name, email, phone }: StudyInformation['contacts'][number]): Html {
  return html`<p>
    <strong>${role}</strong><br />${name} ${email && html`<br /><a href="mailto:${email}">${email}</a>`}
    ${phone && html`<br /><a href="tel:${phone}">${phone}</a>`}
  </p>`;
}

export function renderPrivacyPage({ privacyPolicy, contacts }: StudyInformation): Html {
  const links = privacyPolicy.map(({ title }, index) => html`<a href="#section-${index + 1}">${title}</a>`);
  const sections = privacyPolicy.map(
    ({ title, paragraphs }, index) =>
      html`<section class="card" id="section-${index + 1}">
        <h2>${title}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );
  const contactSection = html`<section class="card">
    <h2>Study contacts</h2>
    ${contacts.map(renderContact)}
  </section>`;
  return renderPage({
    title: 'Privacy policy',
    body: html`<p class="secondary">What the Daymark study collects, who can see it, and the choices you have.</p>
      <nav class="tags" aria-label="Sections">${links}</nav>
      ${sections} ${contacts.length > 0 ? contactSection : ''}`,
  });
}
