@page {
  margin: 14mm 14mm 16mm;
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font:
      8pt Plex,
      monospace;
  }
}

:root {
  --ink: var(--black);
  --outline: var(--black);
  --label: var(--black);
  --rule: var(--black);
  font-size: 10.5pt;
}
.screen-only {
  display: none !important;
}
header,
main {
  padding: 0;
}
header {
  --label: var(--black);
  padding-bottom: 2mm;
  color: var(--black);
}
header,
figure,
.note,
.verdict strong {
  background: none;
}
#summary section,
table {
  margin-top: 3mm;
}
.counts,
dl {
  gap: 1mm;
  padding: 2mm 3mm;
}
.counts {
  border-left: 0;
  font-size: 11pt;
}
dl {
  font-size: 8.5pt;
}
.note {
  border-color: var(--black);
}
dl div {
  break-inside: avoid;
}

table {
  border: 0;
}
tr {
  grid-template-columns: minmax(0, 1fr) 100mm;
  column-gap: 4mm;
  padding: 2.5mm 0;
  line-height: 1.4;
  break-inside: avoid;
}
.verdict strong {
  border-color: var(--black);
  color: var(--black);
}
.bad .verdict strong {
  border-width: 5px;
  border-style: double;
}
.reasons {
  margin-top: 1mm;
  font-size: 7.2pt;
}
.reasons .note {
  font-size: 8.5pt;
}
figure {
  place-items: start;
  text-align: left;
}
figure:empty::before {
  content: "This picture was not ready. Use the page's Print button.";
}
figure.video::after {
  color: var(--black);
  background: var(--white);
  print-color-adjust: exact;
}
figure img {
  max-height: 66mm;
  object-position: left top;
}

.alone tr {
  padding-top: 0;
  grid-template-columns: minmax(0, 1fr);
}
.alone td {
  grid-column: 1;
}
.alone td.picture {
  grid-row: 2;
  margin-bottom: 2mm;
}
.alone td.verdict {
  margin-bottom: 2mm;
  font-size: 1rem;
}
.alone figure img {
  max-height: 80mm;
}
.alone .reasons {
  font-size: 8pt;
}

footer {
  margin-top: 4mm;
  font-size: 8pt;
  break-inside: avoid;
}
footer p {
  max-width: none;
  margin: 0 0 2mm;
}
footer h2 {
  font-size: 9pt;
}
#signing {
  display: grid;
  grid-template-columns: 3fr 3fr 2fr;
  gap: 5mm;
}
#signing p {
  margin: 0;
  padding-top: 8mm;
  border-bottom: 1px solid var(--black);
}
