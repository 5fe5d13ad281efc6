@font-face {
  font-family: Plex;
  src: url("@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf");
}

:root {
  --paper: var(--white);
  --ink: var(--ground);
  --outline: var(--divider);
  --label: color-mix(in srgb, var(--divider) 65%, var(--muted));
  --rule: color-mix(in srgb, var(--outline) 28%, var(--paper));
  --shade: color-mix(in srgb, var(--outline) 7%, var(--paper));
  color-scheme: light;
  -webkit-text-size-adjust: 100%;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --paper: var(--ground);
    --ink: var(--white);
    --outline: var(--muted);
    --label: var(--muted);
    color-scheme: dark;
  }
}
.good {
  --signal: var(--phosphor);
}
.caution {
  --signal: var(--caution);
}
.bad {
  --signal: var(--alarm);
}

* {
  box-sizing: border-box;
  margin: 0;
  font-weight: normal;
}
[hidden] {
  display: none !important;
}
@media screen {
  .print-only {
    display: none !important;
  }
}
body {
  color: var(--ink);
  background: var(--paper);
  font:
    0.875rem/1.5 Plex,
    monospace;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
}
header,
main {
  padding: 16px max(16px, 50% - 592px);
}
header {
  --label: var(--phosphor);
  border-bottom: 2px solid var(--outline);
  color: var(--white);
  background: var(--ground);
}
h1 {
  font-size: clamp(1.2rem, 4vw, 1.6rem);
}
h1,
h2,
th,
button,
.label {
  text-transform: uppercase;
}
h2,
th,
.label {
  color: var(--label);
  font-size: 0.75rem;
  letter-spacing: 0.04em;
}
code,
button,
textarea {
  font: inherit;
}
button,
textarea {
  min-height: 44px;
  border: 2px solid var(--outline);
  border-radius: 0;
  color: inherit;
  background: var(--paper);
}
button {
  padding: 0 16px;
  white-space: nowrap;
  cursor: pointer;
}
button.main {
  color: var(--paper);
  background: var(--outline);
}
button:active {
  opacity: 0.6;
}
.note {
  padding: 2px 8px;
  border-left: 4px solid var(--caution);
  background: color-mix(in srgb, var(--caution) 18%, var(--paper));
}

#intake {
  display: grid;
  gap: 16px;
}
#intro {
  max-width: 76ch;
  margin: 8px 0;
  font-size: 1rem;
}
#drop,
.actions,
#working {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
#drop {
  gap: 8px 16px;
  padding: 12px;
  border: 2px dashed var(--outline);
}
#drop p {
  flex: 1 1 30ch;
  font-size: 0.75rem;
}
#intro:not([hidden]) + #drop {
  padding: 48px 16px;
}
.dragging #drop {
  border-style: solid;
  background: var(--shade);
}
#receipt {
  display: grid;
  grid-template-rows: auto 1fr;
  gap: 4px;
}
textarea {
  width: 100%;
  height: 48px;
  min-height: 100%;
  padding: 8px;
  /* Any smaller, and iOS zooms in on it. */
  font-size: 1rem;
  resize: vertical;
}
@media (min-width: 960px) {
  #intake {
    grid-template-columns: 1fr 320px;
  }
  #intro {
    grid-column: 1 / -1;
  }
}
@media (max-width: 599.9px) {
  #intro[hidden] + #drop {
    padding: 0;
    border: 0;
  }
  #intro[hidden] + #drop p {
    display: none;
  }
}
#working,
#failure,
#summary section,
table,
footer {
  margin-top: 20px;
}
progress {
  flex: 1;
  accent-color: var(--outline);
}

#summary section {
  border: 2px solid var(--outline);
}
.counts {
  padding: 12px 16px;
  border-bottom: 2px solid var(--outline);
  border-left: 16px solid var(--signal);
  font-size: clamp(1rem, 3vw, 1.25rem);
}
.counts span {
  display: inline-block;
  white-space: pre-wrap;
}
dl {
  display: grid;
  gap: 6px;
  padding: 12px 16px;
}
@media (min-width: 600px) {
  dl div {
    display: grid;
    grid-template-columns: 11ch 1fr;
    align-items: baseline;
  }
}
footer p {
  max-width: 100ch;
  margin: 4px 0 16px;
}
