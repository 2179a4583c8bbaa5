.rows {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);

  > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: var(--space-md);
  }

  dt {
    flex-shrink: 0;
    color: var(--color-textMuted);
  }

  dd {
    min-width: 0;
    text-align: end;
    overflow-wrap: anywhere;
  }
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(180px, 1fr));
  gap: var(--space-sm);

  dt {
    color: var(--color-textMuted);
    font-size: var(--text-xs);
  }
}
