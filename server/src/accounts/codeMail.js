import { getTexts } from '../translations/translate.js';
import { html } from '../pages/html.js';

// Mail clients drop style sheets, and a remote image would report that the mail was opened.
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#f6fdff;font-family:system-ui,Arial,sans-serif',
  card: 'max-width:440px;margin:auto;background:#fff;color:#111827;border:1px solid #e1e9ee;border-radius:18px;overflow:hidden;text-align:center;line-height:1.5',
  brand:
    'padding:24px;background:#0b7a6b linear-gradient(150deg,#0b7a6b,#185a9d);color:#fff;font-size:26px;font-weight:600',
  button:
    'display:block;padding:13px;border-radius:14px;background:#185a9d;color:#fff;font-weight:600;text-decoration:none',
  code: 'padding:13px 4px;border-radius:14px;background:#eef3f6;font:600 22px monospace;letter-spacing:1px',
  note: 'color:#55616e;font-size:13px',
};

/** Returns `{ subject, text, html }` for a code of `purpose`. Only a sign-in mail has a `link`. */
export function renderCodeMail({ purpose, language, code, link }) {
  const { appName, direction, mail } = getTexts(language);
  const { subject, linkIntro, linkLabel, codeIntro } = mail[purpose];
  const linkLines = link ? [linkIntro, link] : [];
  const linkMarkup =
    link &&
    html`<p>${linkIntro}</p>
      <a href="${link}" style="${STYLES.button}">${linkLabel}</a>`;
  return {
    subject,
    text: [...linkLines, codeIntro, code, mail.note].join('\n\n'),
    html: html`<!doctype html>
      <html lang="${language}">
        <body style="${STYLES.body}">
          <div dir="${direction}" style="${STYLES.card}">
            <div style="${STYLES.brand}">${appName}</div>
            <div style="padding:8px 24px">
              ${linkMarkup}
              <p>${codeIntro}</p>
              <p dir="ltr" style="${STYLES.code}">${code}</p>
              <p style="${STYLES.note}">${mail.note}</p>
            </div>
          </div>
        </body>
      </html>`.source,
  };
}
