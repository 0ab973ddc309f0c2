@font-face {
  font-family: Barlow;
  font-weight: 400;
  font-display: swap;
  src: url(barlow-400.ttf);
}
@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url(barlow-600.ttf);
}
@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  font-display: swap;
  src: url(barlow-condensed-700.ttf);
}

/* The colours are the app's theme tokens. */
:root {
  color-scheme: light dark;
  --background: #f6f3ee;
  --surface: #ffffff;
  --surface-raised: #ece7df;
  --border: #ddd7cd;
  --text: #17191b;
  --text-muted: #5f666c;
  --accent: #b83d0a;
  --on-accent: #ffffff;
  --error: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #111315;
    --surface: #1b1e21;
    --surface-raised: #282c30;
    --border: #353a3f;
    --text: #f4f1ea;
    --text-muted: #a3a8ad;
    --accent: #ff6b35;
    --on-accent: #1a0c05;
    --error: #ff8a80;
  }
}

* {
  box-sizing: border-box;
}
body {
  max-width: 600px;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.45 Barlow,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 20px 0 28px;
  font-size: 1rem;
  font-weight: 600;
}
header .board {
  fill: var(--accent);
}
header .slots {
  stroke: var(--background);
  stroke-width: 4;
  stroke-linecap: round;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  margin-top: 32px;
  padding: 8px 0 24px;
  border-top: 1px solid var(--border);
}
footer a {
  padding: 12px 0;
  color: var(--text-muted);
  font-size: 0.875rem;
}
h1,
h2,
.code {
  font-family: 'Barlow Condensed', system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.1;
}
h1 {
  margin: 0 0 8px;
  font-size: 2.25rem;
}
h2 {
  margin: 32px 0 12px;
  font-size: 1.625rem;
}
p {
  margin: 0 0 12px;
}
ul {
  padding-left: 20px;
}
a {
  color: var(--accent);
}
strong {
  color: var(--text);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.muted {
  color: var(--text-muted);
}
.small {
  font-size: 0.875rem;
}
.overline,
label {
  display: block;
  margin: 0 0 4px;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.overline.accent {
  color: var(--accent);
}
.card {
  margin: 16px 0;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.secondary {
  background: var(--surface-raised);
  color: var(--text);
}
.button.destructive {
  background: var(--error);
}
.button + .button {
  margin-top: 8px;
}
input {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
}
.error {
  margin: 8px 0 12px;
  color: var(--error);
  font-size: 0.875rem;
}

/* Share page */
.board-image {
  display: block;
  max-width: 100%;
  max-height: 280px;
  margin: 0 auto 12px;
  border-radius: 12px;
}
.board-name {
  margin: 0;
  font-weight: 600;
}
.import {
  text-align: center;
}
.import .code {
  margin: 0 0 16px;
  font-size: clamp(2rem, 13vw, 3rem);
  letter-spacing: 3px;
  user-select: all;
  -webkit-user-select: all;
}
.import .small {
  margin: 12px 0;
}
.import > :last-child {
  margin-bottom: 0;
}
details.card {
  margin: 8px 0;
  padding: 0 16px;
}
summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 54px;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  margin: -4px 4px 0;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
details[open] summary::after {
  margin-top: 4px;
  rotate: 225deg;
}
summary strong {
  flex: 1;
}
.session {
  padding: 16px 0;
  border-top: 1px solid var(--border);
}
.session p {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  margin: 0;
}
.session .duration {
  flex: none;
}
.session ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.profile {
  display: block;
  width: 100%;
  height: 32px;
  margin: 8px 0 12px;
  fill: var(--accent);
}
.profile .warm-up {
  fill: var(--text-muted);
}
