/* global document, location */

// The code is in the fragment, which never reaches the server. Only the app redeems it, so a mail
// scanner that opens this page does not use it up.
const code = new URLSearchParams(location.hash.slice(1)).get('code');

if (/^[0-9A-Z-]{12,14}$/i.test(code ?? '')) {
  document.getElementById('code').textContent = code;
  document.getElementById('app-link').href = `mahalla://sign-in?code=${code}`;
  document.getElementById('hand-over').hidden = false;
  document.getElementById('fallback').hidden = true;
  for (const languageLink of document.querySelectorAll('a[hreflang]')) {
    languageLink.hash = location.hash;
  }
}
