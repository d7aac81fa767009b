export const EMAIL_MAX_LENGTH = 254;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;

/** Crockford's Base32, which has no I, L, O or U. Twelve characters hold 60 bits. */
export const SIGN_IN_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SIGN_IN_CODE_LENGTH = 12;

// One mailbox: no name, quoting, comment or list, which a mail library would interpret.
const EMAIL_PATTERN =
  /^[\w#$&'*+/=?^`{|}~-]+(\.[\w#$&'*+/=?^`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;
const SIGN_IN_CODE_PATTERN = new RegExp(`^[${SIGN_IN_CODE_ALPHABET}]{${SIGN_IN_CODE_LENGTH}}$`);
// Control characters, line separators, the marks that reverse the text around a name, and the
// Hangul fillers, which are invisible letters.
const LAYOUT_CHARACTERS = /[\p{Cc}\u2028-\u202e\u2066-\u2069\u115f\u1160\u3164\uffa0]/u;

/** Returns the address in lower case, or null when `text` is not an e-mail address. */
export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  return email.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}

/** Returns the canonical code for typed text in any case and grouping, or null. */
export function parseSignInCode(text) {
  const code = text
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SIGN_IN_CODE_PATTERN.test(code) ? code : null;
}

/** Display names are public, so one needs a letter and must not be an e-mail address. */
export function isDisplayNameAllowed(name) {
  return /\p{L}/u.test(name) && !name.includes('@') && !LAYOUT_CHARACTERS.test(name);
}
