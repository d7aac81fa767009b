import { html } from './html.js';
import { renderErrorNotice } from './layout.js';

// Both forms post to the page's own URL, which keeps its language.

export function createDeletionEmailPage(texts, { email, error } = {}) {
  const { deletion } = texts;
  const content = html`<p>${deletion.removed}</p>
    <p>${deletion.kept}</p>
    <form method="post">
      <label>
        ${deletion.emailLabel}
        <input name="email" type="email" value="${email}" autocomplete="email" dir="ltr" required />
      </label>
      ${error && renderErrorNotice(texts, error)}
      <button class="button">${deletion.sendCode}</button>
    </form>
    <p class="secondary">${deletion.inApp}</p>`;
  return { title: deletion.title, content };
}

export function createDeletionCodePage(texts, { email, error }) {
  const { deletion } = texts;
  const content = html`<p class="notice">
      <strong dir="ltr">${email}</strong><br />${deletion.codeSent}
    </p>
    <p>${deletion.removed}</p>
    <form method="post">
      <input name="email" type="hidden" value="${email}" />
      <label>
        ${deletion.codeLabel}
        <input
          name="code"
          autocomplete="one-time-code"
          autocapitalize="characters"
          spellcheck="false"
          dir="ltr"
          required
        />
      </label>
      ${error && renderErrorNotice(texts, error)}
      <button class="button danger">${deletion.confirm}</button>
    </form>`;
  return { title: deletion.title, content };
}

export function createDeletionResultPage({ deletion }, wasDeleted) {
  const message = wasDeleted ? deletion.done : deletion.noAccount;
  return { title: deletion.title, content: html`<p class="notice" role="status">${message}</p>` };
}
