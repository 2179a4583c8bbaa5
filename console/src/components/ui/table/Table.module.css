.scrollArea {
  margin-inline: calc(-1 * var(--space-xs));
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;

  th {
    padding: 0 var(--space-xs) var(--space-xs);
    color: var(--color-textMuted);
    font-size: var(--text-xs);
    font-weight: 600;
    text-align: start;
    white-space: nowrap;
  }

  td {
    height: 44px;
    padding: var(--space-xs);
    border-top: 1px solid var(--color-borderSubtle);
  }

  tr {
    position: relative;
  }

  tr:has(.rowLink):is(:hover, :focus-within) {
    background: var(--color-surface);
  }
}

.rowLink {
  color: var(--color-textPrimary);
  overflow-wrap: anywhere;

  &:hover {
    color: var(--color-accent);
    text-decoration: none;
  }

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
