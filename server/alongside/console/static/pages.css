/* Rules that belong to one page. */

.sign-in {
  align-content: center;
  max-width: 30rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 32px 20px;
}

.search-bar {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 12px;
}

.people-filters summary {
  width: fit-content;
  font-size: 1rem;
}

.people-filters details:not([open]) {
  margin-bottom: -16px;
}

.filter-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  align-items: end;
  gap: 12px;
  font-size: 1rem;
}

.person-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 20px;

  .avatar {
    font-size: 1.75rem;
  }

  div {
    flex: 1 1 12rem;
  }
}

.person-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: inherit;

  @media screen and (width >= 70rem) {
    grid-template-columns: 21rem minmax(0, 1fr);
  }
}

.person-summary {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: inherit;

  .card {
    gap: 12px;
  }
}

.timeline {
  li {
    display: flex;
    gap: 16px;
  }

  /* The background draws the line between two icons. */
  li:not(:last-child) {
    padding-bottom: 24px;
    background: linear-gradient(var(--divider) 0 0) 19px 0 / 2px 100% no-repeat;
  }

  li > div {
    display: grid;
    flex: 1;
    grid-template-columns: minmax(0, 1fr);
    gap: 2px;
  }

  audio {
    width: min(100%, 24rem);
    margin-top: 8px;
  }
}

.timeline-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--control);
}

.deleted-people {
  display: grid;
  gap: 20px;

  li {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 12px;
  }
}

.wizard-steps {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  color: var(--secondary-text);
  font-size: 1rem;
  font-weight: 600;
  counter-reset: step;

  li {
    display: flex;
    align-items: center;
    gap: 8px;
    counter-increment: step;
  }

  li::before {
    content: counter(step);
    display: grid;
    place-items: center;
    width: 2rem;
    height: 2rem;
    border-radius: 50%;
    background: var(--surface);
  }

  li[aria-current] {
    color: var(--text);
  }

  li[aria-current]::before {
    background: var(--accent);
    color: var(--on-accent);
  }

  @media (width < 44rem) {
    justify-content: space-between;
    gap: 8px;
    font-size: 0.875rem;

    li {
      flex-direction: column;
      gap: 2px;
    }
  }
}

.column-mapping thead th:not(:nth-child(2)) {
  width: 26%;
}

.row-reports thead th {
  &:first-child {
    width: 10%;
  }

  &:last-child {
    width: 60%;
  }
}
