/* The colours are those of common/palette.js, which assets.js puts in front of this file. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter.woff2);
}

* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  color-scheme: light dark;
  --gutter: max(16px, 50% - 30rem);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
h3 {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  font-size: 1rem;
}
p,
li {
  margin-top: 8px;
}
ul {
  padding-left: 20px;
}
a {
  color: var(--primary);
}
a:active,
button:active {
  opacity: 0.7;
}
.muted {
  color: var(--textMuted);
  font-size: 0.875rem;
}

header,
footer,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 24px;
}
header a,
nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
}
header {
  padding: 8px var(--gutter);
  background: var(--header);
}
header a {
  color: var(--onHeader);
}
header :focus-visible {
  outline-color: currentColor;
}
.brand {
  gap: 8px;
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}
footer {
  padding: 16px var(--gutter);
  border-top: 1px solid var(--border);
  background: var(--surface);
  font-size: 0.875rem;
}
address {
  display: grid;
  color: var(--textMuted);
  font-style: normal;
}

main {
  flex: 1;
  padding: 32px var(--gutter);
}
main,
.columns,
.columns > div {
  display: grid;
  align-content: start;
  gap: 16px;
}
main > p {
  margin: 0;
}
.privacy {
  --gutter: max(16px, 50% - 22rem);
}
.deletion {
  --gutter: max(16px, 50% - 16rem);
}
.card {
  padding: clamp(16px, 3vw, 24px);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 4px var(--shadow);
}

.home {
  padding-top: 16px;
}
.home .lead {
  display: grid;
  overflow: hidden;
  padding-top: 32px;
  border-radius: 12px;
  background: var(--primaryTint);
  text-align: center;
  text-wrap: balance;
}
.home .lead > * {
  padding-inline: clamp(16px, 3vw, 24px);
}
.home .lead::after {
  content: '';
  aspect-ratio: 360 / 112;
  margin-top: 24px;
  background: url(street.svg) bottom / 100% no-repeat;
}
@media (min-width: 48rem) {
  .home .lead {
    grid-template-columns: 1fr 1fr;
    text-align: left;
  }
  .home .lead p {
    padding-bottom: 32px;
  }
  .home .lead::after {
    grid-area: 1 / 2 / 3;
    align-self: end;
    width: 100%;
    mask: linear-gradient(to right, transparent, black 15%);
  }
}
.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
}
.rates div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  padding: 12px 0;
  border-bottom: 1px solid var(--border);
}
.rates dd {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
.steps {
  padding-left: 24px;
}
.steps ::marker {
  color: var(--primary);
  font-weight: 700;
}
.area {
  display: block;
  width: 100%;
  max-height: 28rem;
  margin: 16px 0;
}
.area path {
  fill: var(--primaryTint);
  fill-rule: evenodd;
  stroke: var(--primary);
  stroke-width: 1.5;
  stroke-linejoin: round;
}
.area circle {
  fill: var(--primary);
}
.area text {
  fill: var(--text);
  font-size: 12px;
  text-anchor: middle;
  paint-order: stroke;
  stroke: var(--primaryTint);
  stroke-width: 3;
}

label {
  font-weight: 600;
}
input,
.button {
  width: 100%;
  min-height: 48px;
  padding: 11px 16px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  font: inherit;
}
input {
  margin-top: 8px;
  background: var(--surface);
  color: inherit;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
.button {
  display: block;
  border-color: transparent;
  background: var(--primary);
  color: var(--onPrimary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.card .button {
  margin-top: 16px;
}
.button.danger {
  background: var(--dangerText);
  color: var(--surface);
}
.button.outlined,
.button.plain {
  background: none;
  color: var(--primary);
}
.button.outlined {
  border-color: currentColor;
}
.button.plain {
  width: auto;
  padding-inline: 0;
}
.other-ways {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}
.error {
  padding: 12px;
  border-left: 4px solid var(--danger);
  border-radius: 8px;
  background: var(--dangerTint);
  color: var(--dangerText);
}
main:has(.outcome) .lead p {
  display: none;
}
.outcome {
  border-left: 4px solid var(--primary);
}
.outcome.deleted {
  border-color: var(--success);
}
