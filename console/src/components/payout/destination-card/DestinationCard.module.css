.row {
  display: grid;
  grid-template-columns: 144px minmax(0, 1fr);
  align-items: center;
  padding-block: var(--space-xxs);
  border-top: 1px solid var(--color-borderSubtle);

  &:last-child {
    padding-bottom: 0;
  }

  dt {
    color: var(--color-textMuted);
  }

  dd {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-md);
    /* The copy button's height, so that the rows keep their size without it. */
    min-height: 32px;
    font-size: var(--text-md);
  }
}
