@font-face {
  font-family: Screen;
  src: url("@expo-google-fonts/vt323/400Regular/VT323_400Regular.ttf");
}
@font-face {
  font-family: Stamp;
  src: url("@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf");
}

body {
  margin: 0;
  color: var(--phosphor);
  background: var(--ground)
    repeating-linear-gradient(
      color-mix(in srgb, var(--divider) 45%, transparent) 0 1px,
      transparent 1px 4px
    );
  font:
    22px/1.2 Screen,
    monospace;
  font-variant-ligatures: none;
  overflow-wrap: anywhere;
}
main {
  max-width: 760px;
  margin: auto;
  padding: 16px;
}
h1,
h2 {
  margin: 0;
  font-size: 40px;
  font-weight: normal;
  text-align: center;
}
h1,
button {
  text-transform: uppercase;
}
code {
  display: block;
  font:
    14px/1.5 Stamp,
    monospace;
}
button {
  min-height: 44px;
  padding: 0 24px;
  border: 2px solid var(--phosphor);
  color: var(--ground);
  background: var(--phosphor);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}

#drop {
  padding: 8px 16px 32px;
  border: 2px dashed var(--muted);
  background: var(--ground);
  text-align: center;
}
.dragging #drop {
  border-color: var(--phosphor);
  background: var(--divider);
}
#working:not([hidden]) {
  display: flex;
  gap: 16px;
  align-items: center;
  margin-top: 16px;
}
progress {
  flex: 1;
  accent-color: var(--phosphor);
}

article {
  --signal: var(--caution);
  margin-bottom: 16px;
  border: 2px solid var(--signal);
  background: var(--ground);
}
article.good {
  --signal: var(--phosphor);
}
article.bad {
  --signal: var(--alarm);
}
article h2 {
  color: var(--ground);
  background: var(--signal);
}
article > :not(h2) {
  margin: 12px;
}
article div p {
  margin: 4px 0;
}
.problem {
  color: var(--caution);
}
.proves {
  padding-top: 8px;
  color: var(--muted);
  font-size: 19px;
}
