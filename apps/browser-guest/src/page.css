/* The colours are the app's palette, which build.js writes as variables. */
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: light dark;
  background: var(--page);
  color: var(--main);
  font:
    1rem/1.4 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 712px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px 16px 0;
}
section,
footer,
.lead {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
header,
.across,
li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
footer {
  position: sticky;
  bottom: 0;
  margin-top: auto;
  padding: 8px 0 max(16px, env(safe-area-inset-bottom));
  background: var(--page);
}
h1,
.large {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
  color: var(--main);
}
h2 {
  padding: 8px 4px 0;
  color: var(--faint);
  font-size: 0.75rem;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
small {
  color: var(--faint);
  font-size: 0.8125rem;
}
.danger {
  color: var(--danger);
}
[role='alert']:empty {
  display: none;
}
.card {
  padding: 0;
  border-radius: 12px;
  background: var(--card);
}
.lead {
  padding: 16px;
  color: var(--soft);
  text-align: center;
}
.reading {
  color: var(--main);
  font-size: 4.25rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  line-height: 1.15;
}
li,
.padded {
  padding: 10px 12px;
}
li + li {
  border-top: 1px solid var(--hairline);
}
.words {
  display: flex;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
  overflow-wrap: anywhere;
}
li .words {
  flex: 1;
}
.name {
  font-weight: 600;
}
.text {
  max-height: 12em;
  overflow: auto;
  white-space: pre-wrap;
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  margin-right: 4px;
  border-radius: 10px;
  background: var(--field);
  color: var(--accent);
  font-size: 11px;
  font-weight: 700;
  text-transform: uppercase;
  object-fit: cover;
}
progress {
  width: 100%;
  accent-color: var(--accent);
}
button,
.pill {
  min-height: 50px;
  padding: 6px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font:
    600 0.9375rem system-ui,
    sans-serif;
  cursor: pointer;
}
.across > :not(.pill) {
  flex: 1;
}
.primary {
  background: var(--accent);
  color: var(--onAccent);
}
.pill {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 22px;
  background: var(--field);
  color: var(--accent);
  text-decoration: none;
}
button:active,
a:active {
  opacity: 0.6;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
input,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--field);
  color: inherit;
  font: inherit;
  resize: none;
}
input {
  letter-spacing: 0.2em;
  text-align: center;
}
::placeholder {
  color: var(--faint);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
