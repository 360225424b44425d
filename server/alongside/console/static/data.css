/* Tables, figures and charts. */

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 8px 16px 8px 0;
  text-align: start;

  &:last-child {
    padding-inline-end: 0;
  }

  &.numeric {
    width: 18%;
    text-align: end;
  }
}

tbody th {
  font-weight: 600;
  overflow-wrap: anywhere;
}

thead th {
  border-bottom: 1px solid var(--divider);
}

.rows td:not(.metadata) {
  font-size: 1rem;
}

.details {
  display: grid;
  gap: 12px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 3em;
  height: 3em;
  border-radius: 50%;
  background: var(--divider);
  font: 700 1rem/1 var(--heading-font);
  text-transform: uppercase;
  object-fit: cover;
}

.person-name {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &:any-link:hover bdi {
    text-decoration: underline;
  }
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: inherit;

  &.compact {
    grid-template-columns: repeat(auto-fit, minmax(6rem, 1fr));
  }

  &.compact .card {
    align-content: space-between;
    padding-inline-end: 4px;
  }

  .card {
    gap: 2px;
    padding-block: 20px;
  }
}

.figure {
  font: 700 2.125rem/2.75rem var(--heading-font);
}

:is(.bar-chart, .column-chart) rect {
  fill: var(--accent);
}

.bar-chart {
  tbody th {
    width: 40%;
    font-weight: 400;
  }

  a {
    color: inherit;
    text-decoration-color: var(--outline);
  }

  span:has(.bar) {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 3.5rem;
    align-items: center;
    font-weight: 600;
    text-align: end;
    white-space: nowrap;
  }

  .bar {
    width: 100%;
    height: 1.25rem;
  }
}

.column-chart {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  padding-top: 20px;

  li {
    display: flex;
    flex-direction: column-reverse;
    align-items: center;
  }

  svg {
    width: 64%;
    height: 9rem;
    overflow: visible;
  }

  text {
    fill: var(--text);
    font-size: 0.875rem;
    font-weight: 600;
    text-anchor: middle;
  }

  time {
    display: flex;
    justify-content: center;
    width: 100%;
    padding-top: 8px;
    border-top: 1px solid var(--divider);
    color: var(--secondary-text);
    font-size: 0.8125rem;
    white-space: nowrap;
  }
}

@media screen and (width < 44rem) {
  /* Screen readers still announce the labels that have no room. */
  .column-chart li:not(:nth-child(3n)) time {
    font-size: 0;
  }

  .rows {
    thead {
      position: absolute;
      width: 1px;
      overflow: hidden;
      clip-path: inset(50%);
    }

    tbody tr {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      padding-block: 8px;
    }

    tbody :is(th, td) {
      padding: 0;
    }

    [data-label]::before {
      content: attr(data-label) ' ';
    }

    &.people tbody tr {
      position: relative;
      padding-inline-start: calc(3rem + 12px);
    }

    &.people .avatar {
      position: absolute;
      inset: 8px auto auto 0;
    }

    /* Extends the link over the whole row. */
    &.people .person-name::after {
      content: '';
      position: absolute;
      inset: 0;
    }
  }
}
