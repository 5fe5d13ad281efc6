/* Each row is a grid, so that the same cells make a table, a card and a printed entry. */
table,
thead,
tbody,
td {
  display: block;
  min-width: 0;
  padding: 0;
}
table {
  border-top: 2px solid var(--outline);
  border-bottom: 1px solid var(--outline);
  font-size: 0.8125rem;
}
thead,
.fact:empty {
  display: none;
}
tr {
  position: relative;
  display: grid;
  grid-template-columns: 72px minmax(0, 1fr);
  grid-template-rows: repeat(6, auto) 1fr;
  column-gap: 12px;
  padding: 8px 0;
  border-bottom: 1px solid var(--rule);
}
td {
  grid-column: 2;
}
td.picture {
  grid-area: 1 / 1 / 8;
}
td.verdict {
  grid-row: 1;
  margin-bottom: 4px;
}
.verdict strong {
  display: inline-block;
  padding: 0 8px;
  border: 2px solid var(--ground);
  color: var(--ground);
  background: var(--signal);
}
.fact {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
}
.fact::before {
  width: 8ch;
  color: var(--label);
  content: attr(data-label) ":";
  text-transform: uppercase;
}
.fact bdi {
  grid-column: 2;
  justify-self: start;
  max-width: 100%;
}
.reasons {
  min-height: 1px;
}
.reasons .note {
  margin: 4px 0;
}
.reasons code {
  display: inline-block;
}
figure {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 54px;
  color: var(--label);
  background: var(--shade);
  font-size: 0.75rem;
  text-align: center;
}
figure img {
  display: block;
  width: 100%;
  object-fit: contain;
}
figure.video::after {
  position: absolute;
  top: 0;
  left: 0;
  padding: 0 4px;
  color: var(--paper);
  background: var(--ink);
  content: "VIDEO";
}

@media screen {
  .large tbody {
    content-visibility: auto;
    contain-intrinsic-height: auto 2000px;
  }
  .folds:not(.open) .reason {
    display: none;
  }
  tr:not(.open) img {
    height: 64px;
  }
  .open img {
    max-height: 75vh;
  }
  .open .reasons {
    margin-top: 8px;
  }
  .folds .verdict {
    padding-right: 11ch;
  }
  .details {
    position: absolute;
    top: -2px;
    right: 0;
    grid-column: auto;
  }
  .details button {
    padding: 0;
    border: 0;
    color: var(--label);
    background: none;
    font-size: 0.75rem;
  }
  .details button::after {
    content: " [+]";
  }
  .open .details button::after {
    content: " [-]";
  }
}

@media screen and (max-width: 959.9px) {
  table {
    font-size: 0.75rem;
  }
  .reasons {
    grid-area: 8 / 1 / auto / -1;
  }
  .folds:not(.open) .name,
  tr:not(.open) :is(.time, .place, .texts, .name)::before {
    display: none;
  }
  .open td:not(.details) {
    grid-column: 1 / -1;
  }
  .open td.picture {
    grid-row: 2;
    margin: 8px 0;
  }
}

@media screen and (min-width: 960px) {
  .open {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
    column-gap: 24px;
  }
  .alone .open {
    grid-template-columns: minmax(0, 1fr) 66ch;
    padding: 16px 0;
  }
  table:not(.alone) thead {
    position: sticky;
    top: 0;
    z-index: 1;
    display: block;
    background: var(--paper);
  }
  th {
    padding: 0;
    text-align: left;
  }
  tr:not(.open) {
    grid-template-columns: 96px 5ch minmax(0, 30fr) minmax(0, 30fr) minmax(0, 28fr) 36ch;
    grid-template-rows: auto 1fr auto;
    align-items: baseline;

    .picture {
      grid-area: 1 / 1 / 4;
      align-self: start;
    }
    .number {
      grid-area: 1 / 2;
    }
    .time {
      grid-area: 1 / 3;
    }
    .place {
      grid-area: 1 / 4;
    }
    .texts {
      grid-area: 1 / 5 / 3;
    }
    .verdict {
      grid-area: 1 / 6;
      margin: 0;
    }
    .name {
      grid-area: 2 / 3 / auto / 5;
      align-self: start;
      color: var(--label);
    }
    &:not(.folds) {
      grid-template-rows: auto 4px 1fr;
    }
    &:not(.folds) .name {
      grid-area: 1 / 3 / auto / 6;
      align-self: baseline;
    }
    .reasons {
      grid-area: 3 / 3 / auto / -1;
    }
    .fact::before {
      display: none;
    }
  }
}
.alone .picture:empty ~ td {
  grid-column: 1 / -1;
}
.alone .verdict {
  margin-bottom: 12px;
  font-size: 1.25rem;
}
.texts {
  white-space: pre-line;
}
