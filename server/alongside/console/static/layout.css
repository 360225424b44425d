/* The frame of every page, and the containers within it. */

.frame {
  display: grid;
  grid-template-columns: 17rem minmax(0, 1fr);
  max-width: 88rem;
  margin-inline: auto;
}

.skip-link {
  position: absolute;
  inset: 8px auto auto 8px;
  z-index: 1;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 32px;
  height: 100dvh;
  padding: 32px 20px 20px;
  overflow-y: auto;

  nav {
    display: grid;
    gap: 4px;
  }

  nav a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: var(--touch-target);
    padding: 4px 12px;
    border-radius: 16px;
    color: var(--secondary-text);
    font-size: 1rem;
    font-weight: 600;
    text-decoration: none;

    &:hover,
    &[aria-current] {
      background: var(--surface);
      color: var(--text);
    }

    &[aria-current] .icon {
      color: var(--accent);
    }
  }

  .brand {
    padding-inline: 8px;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
  font: 700 1.25rem/1.625rem var(--heading-font);
  text-decoration: none;

  img {
    border-radius: 25%;
  }
}

.account {
  display: grid;
  justify-items: start;
  gap: 4px;
  margin-top: auto;

  p {
    display: grid;
    padding-inline: 12px;
    overflow-wrap: anywhere;
  }
}

main,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
}

main {
  padding: 32px 32px 64px 20px;
}

.page-heading {
  max-width: 46rem;

  .secondary {
    margin-top: 4px;
  }
}

.card {
  padding: 24px;
  border-radius: 16px;
  background: var(--surface);

  &.narrow {
    max-width: 42rem;
  }
}

.card-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 2px 16px;
  overflow-wrap: anywhere;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  gap: 20px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;

  &.sticky {
    position: sticky;
    bottom: 0;
    padding-block: 12px;
    background: var(--background);
  }
}

:root:has(.actions.sticky) {
  scroll-padding-bottom: 7rem;
}

.pagination {
  justify-content: end;
}

.empty-state {
  justify-items: center;
  gap: 8px;
  padding-block: 56px;
  text-align: center;

  > .icon {
    width: 2rem;
    height: 2rem;
    color: var(--secondary-text);
  }

  p {
    max-width: 30rem;
  }

  .button {
    margin-top: 12px;
  }
}

@media screen and (width < 60rem) {
  .frame {
    display: block;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 12px 12px 4px;

    nav {
      order: 1;
      grid-auto-flow: column;
      gap: 0;
      width: 100%;
    }

    nav a {
      flex-direction: column;
      gap: 2px;
      padding: 8px 4px;
      font-size: 0.8125rem;
      line-height: 1rem;
      text-align: center;
    }
  }

  .account :is(p, .icon),
  .search-bar .icon {
    display: none;
  }

  main {
    gap: 16px;
    padding: 20px 20px 48px;
  }

  .card {
    padding-inline: 16px;
  }
}
