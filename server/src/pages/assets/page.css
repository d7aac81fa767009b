:root {
  color-scheme: light dark;
  --gradient: linear-gradient(150deg, #0b7a6b, #185a9d);
  --background: #f6fdff;
  --card: #fff;
  --text: #111827;
  --text-secondary: #55616e;
  --primary: #185a9d;
  --on-primary: #fff;
  --muted: #eef3f6;
  --outline: #84919d;
  --success: #0b6b5d;
  --success-tint: #dcf6ec;
  --danger: #b4232a;
  --danger-tint: #fde8e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient: linear-gradient(150deg, #0a4a48, #10305a);
    --background: #0b1220;
    --card: #141f31;
    --text: #e6eef2;
    --text-secondary: #9fb0c0;
    --primary: #43cea2;
    --on-primary: #0b1220;
    --muted: #1c2a40;
    --outline: #66788f;
    --success: #43cea2;
    --success-tint: #123a36;
    --danger: #ff9b9b;
    --danger-tint: #421d24;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 32px 16px 72px;
  border-radius: 0 0 24px 24px;
  background: url('pattern.svg'), var(--gradient);
  color: #fff;
  text-align: center;
}

header strong {
  display: block;
  font-size: 1.75rem;
  line-height: 1.3;
}

main,
main > div,
form {
  display: grid;
  gap: 16px;
}

main {
  width: min(40rem, 100% - 32px);
  margin: -48px auto 0;
  padding: 24px 20px;
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 2px 16px rgb(17 48 84 / 12%);
}

h1 {
  font-size: 1.5rem;
  line-height: 1.3;
}

h2 {
  font-size: 1.0625rem;
}

a {
  color: var(--primary);
}

label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}

input,
.button,
.code,
.notice {
  width: 100%;
  padding: 12px;
  border: 0;
  border-radius: 14px;
  font: inherit;
}

input {
  border: 1px solid var(--outline);
  background: var(--card);
  font-weight: 400;
}

.button {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.65;
}

.code {
  background: var(--muted);
  font:
    600 1.375rem ui-monospace,
    monospace;
  text-align: center;
  user-select: all;
}

.notice {
  background: var(--success-tint);
  color: var(--success);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

footer {
  padding: 16px 8px 32px;
  font-size: 0.875rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

nav a {
  padding: 11px 8px;
}

nav a[hreflang] {
  color: var(--text-secondary);
  text-decoration: none;
}

nav a[aria-current='true'] {
  color: var(--text);
  font-weight: 600;
}
