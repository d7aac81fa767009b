import { html } from './html.js';
import { renderErrorNotice } from './layout.js';

function renderContact({ contact }, contactEmail) {
  return html`<p>
    ${contact.intro} <a href="mailto:${contactEmail}" dir="ltr">${contactEmail}</a>
  </p>`;
}

export function createContactPage(texts, contactEmail) {
  return { title: texts.contact.title, content: renderContact(texts, contactEmail) };
}

/** `name` is 'privacy' or 'terms'. */
export function createLegalPage(texts, name, contactEmail) {
  const { title, summary, sections } = texts[name];
  const content = html`<p class="notice">${summary}</p>
    ${Object.values(sections).map(
      (section) =>
        html`<section>
          <h2>${section.title}</h2>
          <p>${section.body}</p>
        </section>`,
    )}
    <section>
      <h2>${texts.contact.title}</h2>
      ${renderContact(texts, contactEmail)}
    </section>`;
  return { title, content };
}

export function createSignInPage({ signIn, openApp }) {
  const content = html`<p id="fallback">${signIn.fallback}</p>
    <div id="hand-over" hidden>
      <p>${signIn.intro}</p>
      <a id="app-link" class="button">${openApp}</a>
      <p class="secondary">${signIn.codeIntro}</p>
      <p id="code" class="code" dir="ltr"></p>
    </div>`;
  return { title: signIn.title, content, script: 'signIn.js' };
}

export function createPlacePage(texts, place) {
  const name = (texts.language === 'ar' && place.nameAr) || place.name || texts.place.unnamed;
  const address = [place.address, place.city].filter(Boolean).join(', ');
  const content = html`<p><bdi>${address}</bdi></p>
    ${place.status === 'closed' && html`<p class="notice danger">${texts.place.closed}</p>`}
    <a class="button" href="mahalla://place/${place.id}">${texts.openApp}</a>
    <p class="secondary">${texts.place.intro}</p>
    ${
      place.source === 'openstreetmap' &&
      html`<a class="secondary" href="https://www.openstreetmap.org/copyright"
        >${texts.place.credit}</a
      >`
    }`;
  return { title: name, description: address, content };
}

export function createErrorPage(texts, error) {
  return { title: texts.errorTitle, content: renderErrorNotice(texts, error) };
}
