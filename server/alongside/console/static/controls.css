/* Buttons, form fields and notices. */

.button {
  --edge: var(--divider);

  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding: 4px 20px;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--control);
  box-shadow: 0 2px var(--edge);
  color: var(--text);
  font: 600 1rem/1.25rem var(--body-font);
  text-decoration: none;
  cursor: pointer;
  transition:
    translate 180ms,
    box-shadow 180ms;

  .icon {
    width: 1.25rem;
    height: 1.25rem;
  }

  &:hover {
    --edge: var(--outline);
  }

  &.primary,
  &.danger {
    --fill: var(--accent);
    --edge: color-mix(in srgb, var(--fill), black 30%);

    background: var(--fill);
    color: var(--on-accent);
  }

  &.danger {
    --fill: var(--danger);
  }

  &.danger-text {
    color: var(--danger);
  }

  &.quiet {
    --edge: transparent;

    padding-inline: 12px;
    background: none;
    color: var(--secondary-text);
  }

  &.quiet:hover {
    background: var(--surface);
  }

  &:active,
  [aria-busy] & {
    box-shadow: none;
    translate: 0 2px;
    transition-duration: 80ms;
  }

  [aria-busy] & {
    opacity: 0.7;
    cursor: progress;
  }

  @media (prefers-reduced-motion) {
    transition: none;
  }
}

.back-link {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  gap: 4px;
  min-height: var(--touch-target);
  margin-block: -4px -12px;
  font-weight: 600;
  text-decoration: none;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}

input,
select {
  width: 100%;
  min-height: var(--touch-target);
  padding-inline: 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

select {
  padding-inline-end: 32px;
  background: var(--control) url('select-arrow.svg') right 12px center / 14px no-repeat;
  appearance: none;
}

::placeholder,
select:has([value='']:checked) {
  color: var(--secondary-text);
}

[type='file'] {
  padding: 20px;
  border-style: dashed;
  cursor: pointer;
}

::file-selector-button {
  min-height: var(--touch-target);
  margin-inline-end: 16px;
  padding-inline: 16px;
  border: 0;
  border-radius: 16px;
  background: var(--accent-surface);
  color: var(--text);
  font: 600 1rem var(--body-font);
  cursor: pointer;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  cursor: pointer;

  input {
    flex: none;
    width: 1.5rem;
    accent-color: var(--accent);
  }
}

summary {
  padding-block: 12px;
  font-weight: 600;
  cursor: pointer;
}

details.card {
  display: block;
  padding-block: 12px;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--accent-surface);
  overflow-wrap: anywhere;
}

.chip {
  display: inline-block;
  margin-block: 2px;
  padding: 2px 12px;
  border-radius: 16px;
  background: var(--accent-surface);
  font: 600 0.875rem/1.25rem var(--body-font);

  &.plain {
    background: none;
  }
}

.warning {
  background: var(--warning-surface);
  color: var(--warning);
}
