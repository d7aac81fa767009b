import { UI_LANGUAGES } from '../../../domain/languages.js';
import { getAcceptedLanguage, getTexts } from '../translations/translate.js';
import { html } from './html.js';

/** Returns the texts in the language of `?lang=`, or else of the browser. */
export function getPageTexts(request) {
  const { lang } = request.query;
  return getTexts(UI_LANGUAGES.includes(lang) ? lang : getAcceptedLanguage(request));
}

function renderFooter({ language, languagesLabel, ...texts }, basePath) {
  const titlesByPath = {
    privacy: texts.privacy.title,
    terms: texts.terms.title,
    contact: texts.contact.title,
    'delete-account': texts.deletion.title,
  };
  return html`<footer>
    <nav>
      ${Object.entries(titlesByPath).map(
        ([path, title]) => html`<a href="${basePath}/${path}?lang=${language}">${title}</a>`,
      )}
    </nav>
    <nav aria-label="${languagesLabel}">
      ${UI_LANGUAGES.map(
        (code) =>
          html`<a
            href="?lang=${code}"
            hreflang="${code}"
            lang="${code}"
            aria-current="${String(code === language)}"
            >${getTexts(code).languageName}</a
          >`,
      )}
    </nav>
  </footer>`;
}

/**
 * Returns the document for a page. `basePath` is the path of PUBLIC_URL. `script` names a file in
 * assets/, because the Content-Security-Policy refuses inline scripts.
 */
export function renderLayout({ title, description, content, script }, { texts, basePath }) {
  const assetPath = `${basePath}/assets`;
  return html`<!doctype html>
    <html lang="${texts.language}" dir="${texts.direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${texts.appName}</title>
        <meta property="og:site_name" content="${texts.appName}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description ?? texts.tagline}" />
        <link rel="icon" href="${assetPath}/mark.svg" />
        <link rel="stylesheet" href="${assetPath}/page.css" />
        ${script && html`<script type="module" src="${assetPath}/${script}"></script>`}
      </head>
      <body>
        <header>
          <img src="${assetPath}/mark.svg" alt="" width="64" height="64" />
          <strong>${texts.appName}</strong>
          <p>${texts.tagline}</p>
        </header>
        <main>
          <h1><bdi>${title}</bdi></h1>
          ${content}
        </main>
        ${renderFooter(texts, basePath)}
      </body>
    </html>`.source;
}

export function renderErrorNotice(texts, error) {
  const message = texts.errors[error.code] ?? texts.errors.internal_error;
  return html`<p class="notice danger" role="alert">${message}</p>`;
}
